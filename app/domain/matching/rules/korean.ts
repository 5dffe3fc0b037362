import { KOREAN_NUMBERS } from '../numbers/koreanNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { LanguageRules } from './types';

const expandAbbreviation = createExpansionTable({
  km: '킬로미터|킬로',
  m: '미터',
  cm: '센티미터|센티',
  mm: '밀리미터|밀리',
  kg: '킬로그램|킬로',
  g: '그램',
  ml: '밀리리터',
});

export const KOREAN_RULES: LanguageRules = {
  jumpMatchCount: 2,
  numbers: KOREAN_NUMBERS,
  getSpellingKey: (word) => word,
  expandWord: ({ text }) => expandAbbreviation(text),
  wordRules: [],
};
