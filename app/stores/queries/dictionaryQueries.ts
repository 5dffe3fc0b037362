import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PronunciationTable, WordContext, WordLookup } from '../../domain/dictionary/types';
import type { Language } from '../../domain/text/language';
import { useAppContext } from '../AppContext';
import { loadPronunciations } from '../loadPronunciations';
import { useSettings } from '../settingsStore';

/** The query is disabled while `word` is null. */
export function useWordLookup(
  word: string | null,
  language: Language,
  wordContext?: WordContext,
): UseQueryResult<WordLookup> {
  const { dictionary } = useAppContext().services;
  const { accent } = useSettings().settings;
  return useQuery({
    queryKey: ['word', word, language, accent, wordContext],
    queryFn: () => dictionary.lookUpWord(word ?? '', language, accent, wordContext),
    enabled: word !== null,
  });
}

/** Returns undefined while the table loads. */
export function usePronunciations(language: Language): PronunciationTable | undefined {
  const context = useAppContext();
  return useQuery({
    queryKey: ['pronunciations', language],
    queryFn: () => loadPronunciations(context, language),
    structuralSharing: false,
  }).data;
}
