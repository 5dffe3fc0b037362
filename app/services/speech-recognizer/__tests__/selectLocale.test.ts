import { selectLocale } from '../selectLocale';

test.each([
  [['en-US', 'en-GB'], 'en', 'uk', 'en-GB', false],
  [['en_US'], 'en', 'us', 'en_US', false],
  [['en-AU', 'en-US'], 'en', 'uk', 'en-US', true],
  [['en-IN'], 'en', 'us', 'en-IN', true],
  [['es-MX', 'es-ES'], 'es', 'uk', 'es-ES', false],
  [['es-419'], 'es', 'uk', 'es-419', false],
  [['fr-CA', 'fr-FR'], 'fr', 'us', 'fr-FR', false],
  [['cmn-Hant-TW', 'cmn-Hans-CN'], 'zh', 'uk', 'cmn-Hans-CN', false],
  [['yue-CN', 'zh-HK', 'zh-CN'], 'zh', 'uk', 'zh-CN', false],
])('%j for %s (%s) selects %s', (locales, language, accent, locale, isFallbackAccent) => {
  expect(selectLocale(locales, language, accent)).toEqual({ locale, isFallbackAccent });
});

test.each([
  [['cmn-Hant-TW', 'zh-TW', 'zh-HK', 'yue-CN'], 'zh'],
  [['kok-IN'], 'ko'],
  [[], 'en'],
])('%j has no locale for %s', (locales, language) => {
  expect(selectLocale(locales, language, 'uk')).toBeNull();
});
