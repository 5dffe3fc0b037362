import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { selectDrillWords } from '../../domain/coaching/selectDrillWords';
import type { MissedWord } from '../../domain/sessions/session';
import { useAppContext } from '../AppContext';
import { useSettings } from '../settingsStore';

/** Bounds the look-ups for a reading with very many missed words. */
const MAXIMUM_CANDIDATE_COUNT = 20;

export function useDrillWords(missedWords: readonly MissedWord[]): UseQueryResult<MissedWord[]> {
  const { dictionary } = useAppContext().services;
  const { accent } = useSettings().settings;

  async function loadDrillWords(): Promise<MissedWord[]> {
    const candidates = missedWords.slice(0, MAXIMUM_CANDIDATE_COUNT).map(async (missedWord) => {
      const lookup = await dictionary
        .lookUpWord(missedWord.word, missedWord.language, accent)
        .catch(() => null);
      return { missedWord, partOfSpeech: lookup?.entries[0]?.partOfSpeech };
    });
    return selectDrillWords(await Promise.all(candidates));
  }

  return useQuery({ queryKey: ['drillWords', missedWords], queryFn: loadDrillWords });
}
