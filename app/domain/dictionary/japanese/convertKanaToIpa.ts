import { applyReplacements, type Replacement } from '../applyReplacements';
import { convertToHiragana } from './kana';

const VOWELS = ['a', 'i', 'ɯ', 'e', 'o'];
/** Each row is a consonant, then its kana in the order of `VOWELS`. */
const KANA_ROWS =
  ':あいうえお k:かきくけこ ɡ:がぎぐげご s:さしすせそ z:ざじずぜぞ t:たちつてと d:だぢづでど n:なにぬねの ' +
  'h:はひふへほ b:ばびぶべぼ p:ぱぴぷぺぽ m:まみむめも j:や-ゆ-よ ɾ:らりるれろ w:わ v:--ゔ :-ゐ-ゑを';
const IRREGULAR_CONSONANTS: Record<string, string> = {
  し: 'ɕ',
  じ: 'dʑ',
  ち: 'tɕ',
  ぢ: 'dʑ',
  つ: 'ts',
  づ: 'z',
  に: 'ɲ',
  ひ: 'ç',
  ふ: 'ɸ',
};
const SMALL_VOWELS = 'ぁぃぅぇぉ';
const SMALL_GLIDES = 'ゃ-ゅ-ょ';
const MORA_PATTERN = /([^ぁぃぅぇぉゃゅょ]?)([ぁぃぅぇぉゃゅょ]?)/g;
/** Applied in order to the concatenated morae, in which ん, っ and ー are still kana. */
const SOUND_CHANGES: readonly Replacement[] = [
  [/([aiɯeo])(?:ー+|\1)|(o)ɯ|(e)i/g, '$1$2$3ː'],
  [/ん(?=[pbm])/g, 'm'],
  [/ん(?=[kɡ])/g, 'ŋ'],
  [/ん(?=[tdnzɾɲ])/g, 'n'],
  [/ん/g, 'ɴ'],
  [/っ([^aiɯeoっー|])/g, '$1$1'],
  [/っ/g, 'ʔ'],
  [/[ー|]/g, ''],
];

function splitKana(kana: string): [consonant: string, vowel: string] {
  const row = KANA_ROWS.split(' ').find((candidate) => kana !== '' && candidate.includes(kana));
  if (!row) return [kana, ''];
  const [consonant = '', members = ''] = row.split(':');
  return [IRREGULAR_CONSONANTS[kana] ?? consonant, VOWELS[members.indexOf(kana)] ?? ''];
}

function convertMora(kana: string, smallKana: string): string {
  const [consonant, vowel] = splitKana(kana);
  if (smallKana === '') return consonant + vowel;
  const glideVowel = VOWELS[SMALL_GLIDES.indexOf(smallKana)];
  if (glideVowel) return consonant + (/[ɕʑɲç]$/.test(consonant) ? '' : 'j') + glideVowel;

  const smallVowel = VOWELS[SMALL_VOWELS.indexOf(smallKana)] ?? '';
  if (smallVowel === vowel) return consonant + vowel + vowel;
  if (kana === 'う' || kana === 'く') return `${consonant}w${smallVowel}`;
  return (kana === 'い' ? 'j' : consonant) + smallVowel;
}

/** Returns broad IPA without pitch accent. A | in `reading` keeps two vowels from merging. */
export function convertKanaToIpa(reading: string): string {
  const morae = convertToHiragana(reading).replace(
    MORA_PATTERN,
    (_, kana: string, smallKana: string) => convertMora(kana, smallKana),
  );
  return applyReplacements(morae, SOUND_CHANGES);
}
