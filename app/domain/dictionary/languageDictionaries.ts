import type { Language } from '../text/language';
import { chineseDictionary } from './chinese/chineseDictionary';
import { japaneseDictionary } from './japanese/japaneseDictionary';
import type { LanguageDictionary } from './LanguageDictionary';

export const LANGUAGE_DICTIONARIES: Partial<Record<Language, LanguageDictionary>> = {
  // One line per language: `zh: chineseDictionary,`
  zh: chineseDictionary,
  ja: japaneseDictionary,
};
