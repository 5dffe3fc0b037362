const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** Ligatures, Kangxi radicals and half-width katakana, which PDFs substitute for plain letters. */
const COMPATIBILITY_PATTERN = /[\ufb00-\ufb06\u2f00-\u2fd5\uff66-\uff9f]+/g;
/** A zero-width joiner is kept inside an emoji sequence. */
const INVISIBLE_PATTERN =
  /\u00ad\n?|(?![\n\t]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Returns `text` with composed letters, `\n` line breaks, single spaces and nothing invisible. */
export function cleanCharacters(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(COMPATIBILITY_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(/[\u2010\u2011]/g, '-')
    .normalize('NFC')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}
