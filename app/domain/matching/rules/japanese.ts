import { createSoundKey, isKanaText } from '../../dictionary/japanese/kana';
import { JAPANESE_NUMBERS } from '../numbers/japaneseNumbers';
import { createExpansionTable } from './createExpansionTable';
import { WEAK_TOKEN_WEIGHT } from './createWeightFunction';
import type { CoveringWord, LanguageRules, Sound, SoundLookup, TokenContext } from './types';

/** The characters after a kanji that can belong to its word: 全て, 美味しい. */
const WORD_TAIL_PATTERN = /^[\p{Script=Han}ぁ-ゖ]{1,3}/u;

const expandAbbreviation = createExpansionTable({
  km: 'キロメートル|キロ',
  m: 'メートル',
  cm: 'センチメートル|センチ',
  mm: 'ミリメートル|ミリ',
  kg: 'キログラム|キロ',
  g: 'グラム',
  ml: 'ミリリットル',
  ヶ: 'か',
  ヵ: 'か',
});

function expandWord({ before, text }: TokenContext): readonly string[] {
  if (text === '々') return [before.slice(-1)];
  if (text === 'ー') return [createSoundKey(before.slice(-1) + text).slice(1)];
  if (text === 'は' && /こん(?:にち|ばん)$/.test(before)) return ['わ'];
  return expandAbbreviation(text);
}

/** は and へ sound like わ and え only as particles, which only segmentation can tell. */
function getKanaSounds(text: string): Sound[] {
  return isKanaText(text) ? [{ key: createSoundKey(text), extraLength: 0 }] : [];
}

function getSoundsWithoutWord({ text, after }: TokenContext, lookUpSound: SoundLookup): Sound[] {
  if (isKanaText(text)) return getKanaSounds(text);
  const tail = WORD_TAIL_PATTERN.exec(after)?.[0] ?? '';
  return Array.from({ length: tail.length + 1 }, (_, extraLength) =>
    lookUpSound(text + tail.slice(0, extraLength)).map((key) => ({ key, extraLength })),
  ).flat();
}

function getSoundsInWord(
  { text }: TokenContext,
  { text: word, offset, annotation }: CoveringWord,
  lookUpSound: SoundLookup,
): Sound[] {
  const sounds = getKanaSounds(text);
  if (annotation) {
    const extraLength = annotation.charEnd - annotation.charStart - text.length;
    sounds.push({ key: createSoundKey(annotation.text), extraLength });
  }
  // A longer word may have a second reading (明日), but a lone kanji has only that of its context.
  if (offset === 0 && (word !== text || !annotation)) {
    const extraLength = word.length - text.length;
    sounds.push(...lookUpSound(word).map((key) => ({ key, extraLength })));
  }
  return sounds;
}

export const JAPANESE_RULES: LanguageRules = {
  jumpWeight: 4,
  // Endings such as ています recur in any text, so a kana counts for less than a kanji.
  getTokenWeight: (token) => (isKanaText(token) ? WEAK_TOKEN_WEIGHT : 1),
  numbers: JAPANESE_NUMBERS,
  getSpellingKey: createSoundKey,
  expandWord,
  // A long loanword is spelled with or without its last ー: コンピューター, コンピュータ.
  contextRules: [
    {
      before: /[ァ-ー]{3}$/,
      text: /[タダラザサヤャバパィ]/,
      after: /^ー(?![ァ-ー])/,
      templates: ['#'],
    },
  ],
  getSoundsWithoutWord,
  getSoundsInWord,
};
