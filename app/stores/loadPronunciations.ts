import type { PronunciationTable } from '../domain/dictionary/types';
import type { Language } from '../domain/text/language';
import type { AppContext } from './AppContext';

/** Resolves to an empty table if the asset is unreadable, so that reading still works by spelling. */
export function loadPronunciations(
  { services }: AppContext,
  language: Language,
): Promise<PronunciationTable> {
  return services.dictionary
    .loadPronunciations(language)
    .catch(() => ({ language, getSoundKeys: () => [], segmentWords: () => [] }));
}
