const TONE_MARKS: Record<string, string> = { 1: '\u0304', 2: '\u0301', 3: '\u030c', 4: '\u0300' };
/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel or a lone nasal. */
const MARKED_LETTER_PATTERN = /[ae]|o(?=u)|[iouü](?![aeiou])|^[mn](?=g?$)/;

/** Converts a syllable with a tone digit to one with a tone mark: lv4 becomes lǜ. */
export function formatPinyin(syllable: string): string {
  const toneMark = TONE_MARKS[syllable.slice(-1)] ?? '';
  return syllable
    .slice(0, -1)
    .replace('v', 'ü')
    .replace(MARKED_LETTER_PATTERN, `$&${toneMark}`)
    .normalize('NFC');
}

/** The inverse of `formatPinyin`: lǜ becomes lv4, and de becomes de5. */
export function parsePinyin(pinyin: string): string {
  const letters = pinyin.normalize('NFD').replace('u\u0308', 'v');
  const tone = Object.entries(TONE_MARKS).find(([, mark]) => letters.includes(mark))?.[0] ?? '5';
  return letters.replace(/[^a-z]/g, '') + tone;
}
