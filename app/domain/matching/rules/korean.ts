import { KOREAN_NUMBERS } from '../numbers/koreanNumbers';
import { createExpansionTable } from './createExpansionTable';
import type { LanguageRules, TokenContext } from './types';

const LETTER_NAMES = (
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 ' +
  '엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'
).split(' ');
const ACRONYM_PATTERN = /^[a-z]{1,4}$/;

const expandAbbreviation = createExpansionTable({
  km: '킬로미터|킬로',
  m: '미터',
  cm: '센티미터|센티',
  mm: '밀리미터|밀리',
  kg: '킬로그램|킬로',
  g: '그램',
  ml: '밀리리터',
});

function spellAcronym(text: string): string[] {
  const names = Array.from(
    text,
    (letter) => LETTER_NAMES[letter.charCodeAt(0) - 'a'.charCodeAt(0)],
  );
  const acronym = names.join('');
  return [acronym, acronym.replace(/씨/g, '시').replace(/브이/g, '비')];
}

function expandWord({ text }: TokenContext): readonly string[] {
  return ACRONYM_PATTERN.test(text) ? [...expandAbbreviation(text), ...spellAcronym(text)] : [];
}

/** ㅐ and ㅔ have merged in Seoul speech, and a stop is absorbed by a following one like it: 집필. */
function foldSoundKey(soundKey: string): string {
  return soundKey
    .replace(/ㅐ/g, 'ㅔ')
    .replace(/ㅒ/g, 'ㅖ')
    .replace(/ㅙ/g, 'ㅞ')
    .replace(/ㄱ(?=[ㄲㅋ])|ㄷ(?=[ㄸㅌㅆㅉㅊ])|ㅂ(?=[ㅃㅍ])/g, '');
}

export const KOREAN_RULES: LanguageRules = {
  jumpWeight: 2,
  numbers: KOREAN_NUMBERS,
  getSpellingKey: (word) => word.replace(/'/g, ''),
  expandWord,
  contextRules: [],
  foldSoundKey,
};
