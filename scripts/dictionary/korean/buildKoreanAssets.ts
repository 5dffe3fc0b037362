import {
  KOREAN_ENTRIES,
  KOREAN_STEMS,
  type StemKind,
  type StemRecord,
} from '../../../app/domain/dictionary/korean/koreanTables';
import type { DictionaryEntry, PartOfSpeech } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { createEntryTable } from '../createEntryTable';
import { createShards } from '../createShards';
import { readGlossary } from '../readGlossary';
import type { AssetContents } from '../writeAssets';
import { conjugateKorean, contractPronoun } from './conjugateKorean';

const PREDICATES: readonly PartOfSpeech[] = ['verb', 'adjective', 'auxiliary'];
const STEM_KINDS: Partial<Record<PartOfSpeech, StemKind>> = {
  noun: 'noun',
  name: 'noun',
  number: 'number',
  counter: 'counter',
  adverb: 'adverb',
};
/** Particles and affixes are rarely printed alone, however frequent they are. */
const BOUND_PARTS_OF_SPEECH: readonly PartOfSpeech[] = ['particle', 'prefix', 'suffix'];
/** Ranks among the commonest words say little, so this offset evens out their ratios. */
const RANK_OFFSET = 30;

function getStems({ headword, partOfSpeech }: DictionaryEntry): [StemKind, string][] {
  if (partOfSpeech === 'pronoun') return [['noun', headword], ...contractPronoun(headword)];
  const isPredicate = PREDICATES.includes(partOfSpeech) && /^[가-힣]+다$/.test(headword);
  if (!isPredicate) return [[STEM_KINDS[partOfSpeech] ?? 'invariable', headword]];
  return [['invariable', headword], ...conjugateKorean(headword)];
}

export function buildKoreanAssets(): AssetContents {
  const entries = readGlossary('ko');
  const { records, createReferences } = createEntryTable(entries);
  const stemRecords = entries.flatMap((entry, index) => {
    const rank = BOUND_PARTS_OF_SPEECH.includes(entry.partOfSpeech)
      ? entries.length
      : index + RANK_OFFSET;
    return createReferences([entry]).flatMap((reference) =>
      getStems(entry).map(([kind, stem]): [string, ...StemRecord] => [
        stem,
        kind,
        rank,
        ...reference,
      ]),
    );
  });
  return {
    ...createShards(KOREAN_ENTRIES, records),
    ...createShards(
      KOREAN_STEMS,
      groupValues(stemRecords.map((record) => [record[0].charAt(0), record])),
    ),
  };
}
