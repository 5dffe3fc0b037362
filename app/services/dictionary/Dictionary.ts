import type { PronunciationTable, WordLookup } from '../../domain/dictionary/types';
import type { Accent, Language } from '../../domain/text/language';

/** Both functions reject if an asset is unreadable, and read it again on the next call. */
export interface Dictionary {
  /** `word` is a printed form, as delimited by `findWordRange`. */
  lookUpWord: (word: string, language: Language, accent: Accent) => Promise<WordLookup>;
  loadPronunciations: (language: Language) => Promise<PronunciationTable>;
}
