import { toCardinal } from 'n2words/zh-Hans-CN';

import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

const DIGIT_NAMES = ['零一二三四五六七八九', '〇一二三四五六七八九', '零幺二三四五六七八九'].map(
  (names) => Array.from(names),
);

function spellCardinal(value: number): string {
  return toCardinal(value, { formal: false }).replace(/^一十/, '十');
}

function spellInteger(value: number, { before }: TokenContext): string[] {
  const cardinal = spellCardinal(value);
  const phrases = [cardinal];
  // 两 counts things, hundreds and thousands, but is never an ordinal.
  if (!before.endsWith('第')) {
    phrases.push(cardinal.replace(/^二$|(?<!十)二(?=[百千万亿])/g, '两'));
    phrases.push(cardinal.replace(/(?<!十)二(?=[千万亿])/g, '两'));
  }
  // A last unit that follows the next larger one is often omitted: 1500 is 一千五.
  const shortForms = phrases.map((phrase) =>
    phrase.replace(/(?<=万.)千$|(?<=千.)百$|(?<=百.)十$/, ''),
  );
  return [...new Set([...phrases, ...shortForms])];
}

function spellTime(hour: number, minute: number): string[] {
  const hours = hour === 2 ? ['两', '二'] : [spellCardinal(hour)];
  if (minute === 0) return combinePhrases(hours, ['点', '点钟', '点整', '时']);
  const minuteCount = `${minute < 10 ? '零' : ''}${spellCardinal(minute)}`;
  const minutes = [minuteCount, `${minuteCount}分`];
  if (minute === 15) minutes.push('一刻');
  if (minute === 30) minutes.push('半');
  if (minute === 45) minutes.push('三刻');
  return combinePhrases(hours, ['点', '时'], minutes);
}

function spellFraction(numerator: number, denominator: number): string[] {
  return [`${spellCardinal(denominator)}分之${spellCardinal(numerator)}`];
}

export const CHINESE_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: DIGIT_NAMES,
  minusWords: ['负', '零下'],
  decimalWords: ['点'],
  ratioWords: ['比'],
  currencyNames: { '¥': ['元', '块', '日元'], $: ['美元'], '£': ['英镑'], '€': ['欧元'] },
  priceTemplates: [],
  symbolRules: [
    ...createOperatorRules({ '+': '加', '−': '减', '×': '乘|乘以', '÷': '除以', '=': '等于' }),
    { after: /^ ?%/, templates: ['百分之#'] },
    { after: /^%?[-–~](?=[\d.]+%)/, templates: ['百分之#到', '百分之#至'] },
    { after: /^ ?‰/, templates: ['千分之#'] },
    { after: /^ ?°c/, templates: ['#摄氏度', '摄氏#度', '#度'] },
    { after: /^ ?°f/, templates: ['#华氏度', '华氏#度'] },
    { after: /^ ?°/, templates: ['#度'] },
    { after: /^ ?[-–~] ?(?=\d)/, templates: ['#到', '#至'] },
  ],
};
