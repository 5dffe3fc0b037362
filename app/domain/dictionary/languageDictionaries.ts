import type { Language } from '../text/language';
import { chineseDictionary } from './chinese/chineseDictionary';
import { englishDictionary } from './english/englishDictionary';
import { frenchDictionary } from './french/frenchDictionary';
import { japaneseDictionary } from './japanese/japaneseDictionary';
import { koreanDictionary } from './korean/koreanDictionary';
import type { LanguageDictionary } from './LanguageDictionary';
import { spanishDictionary } from './spanish/spanishDictionary';

export const LANGUAGE_DICTIONARIES: Record<Language, LanguageDictionary> = {
  en: englishDictionary,
  zh: chineseDictionary,
  ja: japaneseDictionary,
  ko: koreanDictionary,
  es: spanishDictionary,
  fr: frenchDictionary,
};
