import type { UseQueryResult } from '@tanstack/react-query';

import { getBoxes } from '../../database/boxRepository';
import {
  findPassage,
  getLibraryScores,
  listPassages,
  type PassageSummary,
} from '../../database/passageRepository';
import type { Passage, PassageBoxes } from '../../domain/passages/passage';
import { useStoredData } from './queryClient';

export type { PassageSummary };

export interface PassageDetails {
  passage: Passage;
  boxes: PassageBoxes;
}

export function usePassageList(): UseQueryResult<PassageSummary[]> {
  return useStoredData(['passages'], ({ database }) => listPassages(database));
}

export function usePassageDetails(passageId: string): UseQueryResult<PassageDetails | null> {
  return useStoredData(['passage', passageId], async ({ database }) => {
    const passage = await findPassage(database, passageId);
    return passage && { passage, boxes: await getBoxes(database, passageId) };
  });
}

export function useLibraryScores(): UseQueryResult<Record<string, number>> {
  return useStoredData(['libraryScores'], ({ database }) => getLibraryScores(database));
}
