import { applyReplacements, type Replacement } from '../applyReplacements';
import { applySoundChanges } from './applySoundChanges';
import { HANGUL_WORD_PATTERN, type Syllable } from './hangul';
import { respellKorean } from './respellKorean';

const JAMO = [
  ...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ',
];
/** The IPA of each element of `JAMO`, in the same order. */
const SYMBOLS = (
  'k k͈ n t t͈ l m p p͈ s s͈ ŋ tɕ tɕ͈ tɕʰ kʰ tʰ pʰ h ' +
  'a ɛ ja jɛ ʌ e jʌ je o wa wɛ we jo u wʌ we wi ju ɯ ɰi i'
).split(' ');

function createVoicingRule(symbol: string, voicedSymbol: string): Replacement {
  return [new RegExp(`(?<=[aɛʌeouɯimnŋl])${symbol}(?=[aɛʌeouɯijwɰ])`, 'g'), voicedSymbol];
}

const ALLOPHONE_RULES: readonly Replacement[] = [
  createVoicingRule('k', 'ɡ'),
  createVoicingRule('t', 'd'),
  createVoicingRule('p', 'b'),
  createVoicingRule('tɕ', 'dʑ'),
  [/(?<!l)l(?=[aɛʌeouɯijwɰh])/g, 'ɾ'],
  [/s(\u0348?)(?:j|(?=w?i))/g, 'ɕ$1'],
];
/** Variants that the standard permits: 시계 as 시게, 되 as 뒈, and a non-initial 의 as 이. */
const VARIANT_RULES: readonly Replacement[] = [
  [/(?<=[ㄱㅁㅍㅎ])ㅖ/g, 'ㅔ'],
  [/ㅚ/g, 'ㅞ'],
  [/(?<=.)ㅢ/g, 'ㅣ'],
];

/** Returns one jamo per phoneme. The onset ㅇ is silent. */
function joinJamo(syllables: readonly Syllable[]): string {
  return syllables
    .map(({ onset, vowel, coda }) => (onset === 'ㅇ' ? '' : onset) + vowel + coda)
    .join('');
}

/** Returns the IPA of `word` in standard pronunciation, or null if it is not all Hangul. */
export function getKoreanIpa(word: string): string | null {
  if (!HANGUL_WORD_PATTERN.test(word)) return null;
  const jamo = [...joinJamo(applySoundChanges(respellKorean(word)))];
  const symbols = jamo.map((letter) => SYMBOLS[JAMO.indexOf(letter)]);
  return applyReplacements(symbols.join(''), ALLOPHONE_RULES);
}

export function findKoreanSoundKeys(word: string): string[] {
  if (!HANGUL_WORD_PATTERN.test(word)) return [];
  // The particle 의 is usually pronounced 에.
  const spellings = new Set([respellKorean(word), word, word.replace(/(?<=.)의$/, '에')]);
  return Array.from(spellings, (spelling) =>
    applyReplacements(joinJamo(applySoundChanges(spelling)), VARIANT_RULES),
  );
}
