import { JAPANESE_NUMBERS } from '../numbers/japaneseNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { LanguageRules, TokenContext } from './types';

const KATAKANA_OFFSET = 0x60;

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
  を: 'お',
});

/** The kana that ー can stand for, after each row of the syllabary. */
const LONG_VOWELS: readonly (readonly [RegExp, readonly string[]])[] = [
  [/[あかがさざただなはばぱまやらわぁゃ]$/, ['あ']],
  [/[いきぎしじちにひびぴみりぃ]$/, ['い']],
  [/[うくぐすずつぬふぶぷむゆるぅゅ]$/, ['う']],
  [/[えけげせぜてでねへべぺめれぇ]$/, ['え', 'い']],
  [/[おこごそぞとどのほぼぽもよろぉょ]$/, ['お', 'う']],
];

function getSpellingKey(word: string): string {
  return word
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(/ぢ/g, 'じ')
    .replace(/づ/g, 'ず');
}

function expandWord({ before, text }: TokenContext): readonly string[] {
  if (text === '々') return [before.slice(-1)];
  if (text !== 'ー') return expandAbbreviation(text);
  const precedingKana = getSpellingKey(before.slice(-1));
  return LONG_VOWELS.find(([pattern]) => pattern.test(precedingKana))?.[1] ?? [];
}

export const JAPANESE_RULES: LanguageRules = {
  jumpMatchCount: 4,
  numbers: JAPANESE_NUMBERS,
  getSpellingKey,
  expandWord,
  // A long loanword is spelled with or without its last ー: コンピューター, コンピュータ.
  wordRules: [{ before: /[ァ-ー]{3}$/, after: /^ー(?![ァ-ー])/, templates: ['#'] }],
};
