import { toCardinal } from 'n2words/ja-JP';

import { combinePhrases } from '../rules/combinePhrases';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

const DIGIT_NAMES = ['〇一二三四五六七八九', '零一二三四五六七八九'].map((names) =>
  Array.from(names),
);

function spellInteger(value: number): string[] {
  if (value === 0) return ['零', '〇', 'ゼロ'];
  const cardinal = toCardinal(value);
  const phrases = [cardinal, cardinal.replace(/(?<=^|[万億])千/g, '一千')];
  return [...new Set(phrases)];
}

function spellTime(hour: number, minute: number): string[] {
  const hours = [`${toCardinal(hour)}時`];
  if (minute === 0) return hours;
  return combinePhrases(hours, [`${toCardinal(minute)}分`, ...(minute === 30 ? ['半'] : [])]);
}

function spellFraction(numerator: number, denominator: number): string[] {
  return [`${toCardinal(denominator)}分の${toCardinal(numerator)}`];
}

export const JAPANESE_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: DIGIT_NAMES,
  minusWords: ['マイナス'],
  decimalWords: ['点'],
  ratioWords: ['対'],
  currencyNames: { '¥': ['円'], $: ['ドル'], '£': ['ポンド'], '€': ['ユーロ'] },
  priceTemplates: [],
  symbolRules: [
    ...createOperatorRules({
      '+': 'たす|プラス',
      '−': 'ひく|マイナス',
      '×': 'かける',
      '÷': 'わる',
      '=': 'イコール',
    }),
    // A counter changes the reading of its number, so both are looked up together: 一人, 三本.
    { after: /^([\p{Script=Han}つ])/u, templates: ['#$1'] },
    { before: /月 ?$/, text: /^1$/, after: /^ ?日/, templates: ['ついたち'] },
    { text: /^20$/, after: /^ ?[歳才]/, templates: ['にじゅっさい'] },
    { after: /^ ?%/, templates: ['# パーセント'] },
    { after: /^ ?°c?/, templates: ['# 度'] },
    { after: /^[-–~〜](?=\d)/, templates: ['# から'] },
  ],
};
