import type { Language } from '../text/language';
import type { LanguageDictionary } from './LanguageDictionary';

export const LANGUAGE_DICTIONARIES: Partial<Record<Language, LanguageDictionary>> = {
  // One line per language: `zh: chineseDictionary,`
};
