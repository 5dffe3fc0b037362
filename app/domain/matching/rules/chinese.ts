import { CHINESE_NUMBERS } from '../numbers/chineseNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { CoveringWord, LanguageRules, Sound, SoundLookup, TokenContext } from './types';

const SYLLABLE_PATTERN = /\D+\d/g;

const expandAbbreviation = createExpansionTable({
  km: '公里|千米',
  m: '米',
  cm: '厘米',
  mm: '毫米',
  kg: '公斤|千克',
  g: '克',
  ml: '毫升',
  〇: '零',
});

/** Selects a character's reading by its word: 行 is hang2 in 银行, and xing2 in 行走. */
function getSoundsInWord(
  { text, after }: TokenContext,
  word: CoveringWord,
  lookUpSound: SoundLookup,
): Sound[] {
  const keys = lookUpSound(word.text).flatMap((wordKey) => {
    const [syllable, nextSyllable = lookUpSound(after.charAt(0))[0]] =
      wordKey.match(SYLLABLE_PATTERN)?.slice(word.offset) ?? [];
    if (!syllable) return [];
    const toneless = syllable.slice(0, -1);
    // Alone, a neutral-tone character is listed with its full tone: the second 妈 of 妈妈.
    if (syllable.endsWith('5')) {
      return [syllable, ...lookUpSound(text).filter((key) => key.slice(0, -1) === toneless)];
    }
    // A third tone is pronounced as a second before another third.
    const hasSandhi = syllable.endsWith('3') && nextSyllable?.endsWith('3');
    return hasSandhi ? [syllable, `${toneless}2`] : [syllable];
  });
  return keys.map((key) => ({ key, extraLength: 0 }));
}

export const CHINESE_RULES: LanguageRules = {
  jumpWeight: 4,
  numbers: CHINESE_NUMBERS,
  getSpellingKey: (word) => word,
  expandWord: ({ text }) => expandAbbreviation(text),
  contextRules: [],
  getSoundsInWord,
};
