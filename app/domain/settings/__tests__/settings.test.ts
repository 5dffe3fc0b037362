import { parseSettings } from '../settings';

const BRITISH_LOCALE = { languageCode: 'en', regionCode: 'GB' };
const DEFAULTS = {
  practiceLanguage: 'en',
  accent: 'uk',
  speechRate: 1,
  hasHaptics: true,
  textSize: 'medium',
  hasWideSpacing: false,
  hasSentenceFocus: false,
  hasRuby: true,
};

test.each([[null], [undefined], ['text'], [7], [[]], [{}]])(
  'uses the defaults for %j',
  (stored) => {
    expect(parseSettings(stored, BRITISH_LOCALE)).toEqual(DEFAULTS);
  },
);

test.each([
  ['ja', 'JP', 'ja', 'uk'],
  ['es', 'US', 'es', 'us'],
  ['de', 'DE', 'en', 'uk'],
  [null, null, 'en', 'uk'],
])(
  'the locale %s-%s defaults to %s and %s',
  (languageCode, regionCode, practiceLanguage, accent) => {
    expect(parseSettings(null, { languageCode, regionCode })).toMatchObject({
      practiceLanguage,
      accent,
    });
  },
);

test('keeps valid fields, replaces invalid ones and drops unknown ones', () => {
  const stored = { practiceLanguage: 'ko', accent: 'au', hasHaptics: false, hasRuby: 0, extra: 1 };

  expect(parseSettings(stored, BRITISH_LOCALE)).toEqual({
    ...DEFAULTS,
    practiceLanguage: 'ko',
    hasHaptics: false,
  });
});

test.each([
  [0.5, 0.5],
  [1.5, 1.5],
  [0.49, 1],
  [1.51, 1],
  ['1.2', 1],
])('reads the speech rate %j as %d', (speechRate, expectedRate) => {
  expect(parseSettings({ speechRate }, BRITISH_LOCALE).speechRate).toBe(expectedRate);
});
