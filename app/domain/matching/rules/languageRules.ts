import type { Language } from '../../text/language';
import { CHINESE_RULES } from './chinese';
import { ENGLISH_RULES } from './english';
import { FRENCH_RULES } from './french';
import { JAPANESE_RULES } from './japanese';
import { KOREAN_RULES } from './korean';
import { SPANISH_RULES } from './spanish';
import type { LanguageRules } from './types';

export const LANGUAGE_RULES: Readonly<Record<Language, LanguageRules>> = {
  en: ENGLISH_RULES,
  zh: CHINESE_RULES,
  ja: JAPANESE_RULES,
  ko: KOREAN_RULES,
  es: SPANISH_RULES,
  fr: FRENCH_RULES,
};
