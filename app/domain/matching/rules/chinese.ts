import { CHINESE_NUMBERS } from '../numbers/chineseNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { LanguageRules } from './types';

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

export const CHINESE_RULES: LanguageRules = {
  jumpMatchCount: 4,
  numbers: CHINESE_NUMBERS,
  getSpellingKey: (word) => word,
  expandWord: ({ text }) => expandAbbreviation(text),
  wordRules: [],
};
