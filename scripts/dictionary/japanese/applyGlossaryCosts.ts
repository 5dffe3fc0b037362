import { convertToHiragana, isKanaText } from '../../../app/domain/dictionary/japanese/kana';
import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { getBaseReading, isProperName, type IpadicEntry } from './readIpadic';

/** In hundreds of IPADIC's unit. An ordinary noun costs about 55. */
export const GLOSSARY_WORD_COST = 35;
const PENALTIES = { unlistedReading: 40, secondReading: 36, unlistedAffix: 12, unlistedKanji: 15 };
const CORE_WORD_DISCOUNT = 8;
const CORE_WORD_COUNT = 1300;
/** An adjective of this length is not a chance sequence of shorter words: とんでもない. */
const LONG_WORD_LENGTH = 5;

interface GlossaryReading {
  reading: string;
  isAffix: boolean;
  rank: number;
}

function adjustCost(entry: IpadicEntry, glossaryReadings: readonly GlossaryReading[]): number {
  const { spelling, tag, cost } = entry;
  const isAffix = /接尾|接頭|非自立/.test(tag);
  if (glossaryReadings.length === 0) {
    return spelling.length === 1 && tag.startsWith('名詞,一般')
      ? cost + PENALTIES.unlistedKanji
      : cost;
  }
  const baseReading = getBaseReading(entry);
  const match = glossaryReadings.find(({ reading }) => reading === baseReading);
  if (!match) return cost + (isAffix ? PENALTIES.unlistedAffix : PENALTIES.unlistedReading);
  if (isAffix) return cost;
  if (entry.conjugationType !== '*') {
    return match.rank < CORE_WORD_COUNT ? cost - CORE_WORD_DISCOUNT : cost;
  }
  const usualReading = glossaryReadings.find((other) => !other.isAffix) ?? match;
  if (usualReading.reading !== baseReading) return cost + PENALTIES.secondReading;
  return spelling.length > 1 ? Math.min(cost, GLOSSARY_WORD_COST) : cost;
}

/** After の or a verb, IPADIC has only the literary のち for 後. The glossary's あと replaces it. */
function correctDependentReading(
  entry: IpadicEntry,
  glossaryReadings: readonly GlossaryReading[],
): IpadicEntry {
  const usualReading = glossaryReadings.find(({ isAffix }) => !isAffix);
  if (!usualReading || !entry.tag.startsWith('名詞,非自立,副詞可能')) return entry;
  return { ...entry, reading: usualReading.reading };
}

/**
 * Shifts IPADIC's costs, which come from newspapers, towards the glossary's words and readings:
 * 日本 is にほん before にっぽん, and 間 is あいだ before ま.
 */
export function applyGlossaryCosts(
  entries: readonly IpadicEntry[],
  glossary: readonly DictionaryEntry[],
): IpadicEntry[] {
  const readingsByHeadword = groupValues(
    glossary.map(({ headword, reading, partOfSpeech }, rank) => [
      headword,
      {
        reading: convertToHiragana(reading ?? ''),
        isAffix: ['prefix', 'suffix', 'counter'].includes(partOfSpeech),
        rank,
      },
    ]),
  );
  return entries.flatMap((entry) => {
    const readings = readingsByHeadword.get(entry.baseForm) ?? [];
    if (
      readings.length > 0 &&
      entry.tag.startsWith('形容詞') &&
      entry.baseForm.length >= LONG_WORD_LENGTH
    ) {
      return { ...entry, cost: Math.min(entry.cost, GLOSSARY_WORD_COST) };
    }
    // 来る changes its reading as it inflects, and numerals are read by rule.
    if (
      isKanaText(entry.baseForm) ||
      entry.baseForm === '来る' ||
      entry.tag.startsWith('名詞,数')
    ) {
      return entry;
    }
    const isListed = readings.some(({ reading }) => reading === entry.reading);
    if (isProperName(entry) && readings.length > 0 && !isListed) return [];
    const correctedEntry = isListed ? entry : correctDependentReading(entry, readings);
    return { ...correctedEntry, cost: adjustCost(correctedEntry, readings) };
  });
}
