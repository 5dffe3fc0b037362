import type { Language } from '../../text/language';
import type { LanguageRules } from './types';

export function getLanguageRules(language: Language): LanguageRules {
  return {
    jumpMatchCount: { en: 3, es: 3, fr: 3, zh: 4, ja: 4, ko: 2 }[language],
    getSpellingKey: (normalized) => normalized,
    getSpokenForms: () => [],
  };
}
