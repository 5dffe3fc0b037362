/** A Hangul syllable as compatibility jamo. `coda` is empty in an open syllable. */
export interface Syllable {
  onset: string;
  vowel: string;
  coda: string;
}

export const HANGUL_WORD_PATTERN = /^[가-힣]+$/;

const FIRST_SYLLABLE_CODE = 0xac00;
const ONSETS = [...'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ'];
const VOWELS = [...'ㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ'];
const CODAS = ['', ...'ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ'];

export function decomposeSyllable(character: string): Syllable {
  const offset = character.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const openOffset = Math.floor(offset / CODAS.length);
  return {
    onset: ONSETS[Math.floor(openOffset / VOWELS.length)] ?? '',
    vowel: VOWELS[openOffset % VOWELS.length] ?? '',
    coda: CODAS[offset % CODAS.length] ?? '',
  };
}

export function composeSyllable({ onset, vowel, coda }: Syllable): string {
  const openOffset = ONSETS.indexOf(onset) * VOWELS.length + VOWELS.indexOf(vowel);
  return String.fromCharCode(FIRST_SYLLABLE_CODE + openOffset * CODAS.length + CODAS.indexOf(coda));
}
