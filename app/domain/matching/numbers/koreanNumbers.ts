import { toCardinal } from 'n2words/ko-KR';

import { combinePhrases } from '../rules/combinePhrases';
import type { TokenContext } from '../rules/types';
import { createOperatorRules } from './createOperatorRules';
import type { NumberRules } from './types';

const NATIVE_TENS = ['', ...'열 스물 서른 마흔 쉰 예순 일흔 여든 아흔'.split(' ')];
const NATIVE_UNITS = ['', ...'하나 둘 셋 넷 다섯 여섯 일곱 여덟 아홉'.split(' ')];
/** The shortened units that precede a counter: 한 개, 두 명. */
const COUNTING_UNITS = ['', '한', '두', '세', '네', ...NATIVE_UNITS.slice(5)];
/** These counters take only Sino-Korean numbers: 삼 년, never 세 년. */
const SINO_COUNTER_PATTERN = /^ ?(?:[년월일분초원층도%]|개월|학년|퍼센트|[십백천만억])/;
/** These counters take only native numbers up to twelve: 세 시, never 삼 시. */
const NATIVE_COUNTER_PATTERN = /^ ?(?:[시살명]|마리|개(?![월국년])|가지|사람)/;

function spellNative(value: number): string[] {
  const remainder = value % 100;
  if (remainder === 0 || value >= 1000) return [];
  const hundreds = value > 100 ? toCardinal(value - remainder) : '';
  const tens = hundreds + NATIVE_TENS[Math.floor(remainder / 10)];
  const counting = remainder === 20 ? `${hundreds}스무` : tens + COUNTING_UNITS[value % 10];
  return [counting, tens + NATIVE_UNITS[value % 10]];
}

function spellInteger(value: number, { after }: TokenContext): string[] {
  if (value === 0) return ['영', '공'];
  if (value === 1 && /^ ?번째/.test(after)) return ['첫'];
  const cardinal = toCardinal(value);
  const sino = [cardinal, cardinal.replace(/^(?=[백천만억조])/, '일')];
  // 1만 is read 만.
  if (value === 1 && /^[백천만]/.test(after)) sino.push('');
  // June and October drop a consonant: 유월, 시월.
  if (after.startsWith('월') && (value === 6 || value === 10)) sino.push(value === 6 ? '유' : '시');
  if (SINO_COUNTER_PATTERN.test(after)) return sino;
  const isNativeOnly = value <= 12 && NATIVE_COUNTER_PATTERN.test(after);
  return [...new Set([...(isNativeOnly ? [] : sino), ...spellNative(value)])];
}

function spellTime(hour: number, minute: number): string[] {
  const hours = combinePhrases([...spellNative(hour).slice(0, 1), toCardinal(hour)], ['시']);
  if (minute === 0) return hours;
  return combinePhrases(hours, [`${toCardinal(minute)} 분`, ...(minute === 30 ? ['반'] : [])]);
}

function spellFraction(numerator: number, denominator: number): string[] {
  return [`${toCardinal(denominator)}분의 ${toCardinal(numerator)}`];
}

export const KOREAN_NUMBERS: NumberRules = {
  spellInteger,
  spellTime,
  spellFraction,
  digitNames: ['영일이삼사오육칠팔구', '공일이삼사오육칠팔구'].map((names) => Array.from(names)),
  minusWords: ['마이너스', '영하'],
  decimalWords: ['점'],
  ratioWords: ['대'],
  currencyNames: { '₩': ['원'], $: ['달러'], '£': ['파운드'], '€': ['유로'], '¥': ['엔'] },
  priceTemplates: [],
  symbolRules: [
    ...createOperatorRules({
      '+': '더하기',
      '−': '빼기',
      '×': '곱하기',
      '÷': '나누기',
      '=': '은|는',
    }),
    { after: /^ ?%/, templates: ['# 퍼센트', '# 프로'] },
    { after: /^ ?°c?/, templates: ['# 도'] },
    { after: /^ ?[-–~] ?(?=\d)/, templates: ['# 에서', '# 대'] },
  ],
};
