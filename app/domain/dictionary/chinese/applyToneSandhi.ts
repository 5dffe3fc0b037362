const BEFORE_ORDINAL_PATTERN = /[第初零〇一二三四五六七八九十]/;
const AFTER_ORDINAL_PATTERN = /^(?:[零〇一二三四五六七八九十月号號楼樓]|年[级級])/;

function isOrdinalOrDigit(text: string, charIndex: number): boolean {
  return (
    BEFORE_ORDINAL_PATTERN.test(text.charAt(charIndex - 1)) ||
    AFTER_ORDINAL_PATTERN.test(text.slice(charIndex + 1, charIndex + 3))
  );
}

/**
 * Returns the syllable of `text[charIndex]` with the tone that school books print: 一 and 不 change
 * with `nextSyllable`. Third-tone sandhi is never printed, so it is not applied.
 */
export function applyToneSandhi(
  text: string,
  charIndex: number,
  syllable: string,
  nextSyllable: string | undefined,
): string {
  if (nextSyllable === undefined) return syllable;
  const character = text[charIndex];
  if (character === '不')
    return syllable === 'bu4' && nextSyllable.endsWith('4') ? 'bu2' : syllable;
  if (character !== '一' || syllable !== 'yi1' || isOrdinalOrDigit(text, charIndex))
    return syllable;
  // 个 is neutral in 一个, but its underlying fourth tone still applies.
  if (nextSyllable.endsWith('4') || nextSyllable === 'ge5') return 'yi2';
  return nextSyllable.endsWith('5') ? syllable : 'yi4';
}
