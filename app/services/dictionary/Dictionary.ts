import type { PronunciationTable, WordContext, WordLookup } from '../../domain/dictionary/types';
import type { Accent, Language } from '../../domain/text/language';

/** Both functions reject if an asset is unreadable, and read it again on the next call. */
export interface Dictionary {
  /**
   * `word` is a printed form, as delimited by `findWordRange`. With `context`, a Chinese or
   * Japanese word has the reading that `segmentWords` gives it there, and that entry comes first.
   * In English, Spanish and French, the preceding words choose between a verb and a noun.
   * An integer in digits has one `number` entry, whose definition gives it in words.
   */
  lookUpWord: (
    word: string,
    language: Language,
    accent: Accent,
    context?: WordContext,
  ) => Promise<WordLookup>;
  loadPronunciations: (language: Language) => Promise<PronunciationTable>;
}
