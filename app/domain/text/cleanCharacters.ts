const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/** A soft hyphen at a line end is a printed hyphen, which `unwrapLines` removes with the break. */
const PRINTED_SOFT_HYPHEN_PATTERN = /\u00ad *\n(?=\p{Ll})/gu;
/** Includes the Hangul filler and the mark of a copied picture. An emoji keeps its joiners. */
const INVISIBLE_PATTERN =
  /\u00ad\n?|[\u3164\ufffc]|(?![\n\t]|\u200d\p{Extended_Pictographic})[\p{Cc}\p{Cf}\p{Cs}]/gu;
/** Ligatures, Kangxi radicals, half-width katakana and styled letters, which replace plain ones. */
const COMPATIBILITY_PATTERN = /[\ufb00-\ufb06\u2f00-\u2fd5\uff66-\uff9f\u{1d400}-\u{1d7ff}]+/gu;
/** Unicode's limit for a run of combining marks. Composing a longer run takes quadratic time. */
const EXCESS_MARK_PATTERN = /(\p{M}{30})\p{M}+/gu;
/** An accent key that was typed for an apostrophe. */
const APOSTROPHE_SUBSTITUTE_PATTERN = /[´`′](?<=\p{L}.)(?=\p{L})/gu;
/** The private-use characters of Microsoft Word's list bullets. */
const SYMBOL_BULLET_PATTERN = /[\uf0a7\uf0b7]/g;

/** Returns `text` with composed letters, `\n` line breaks, single spaces and nothing invisible. */
export function cleanCharacters(text: string): string {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(PRINTED_SOFT_HYPHEN_PATTERN, '-\n')
    .replace(INVISIBLE_PATTERN, '')
    .replace(EXCESS_MARK_PATTERN, '$1')
    .replace(COMPATIBILITY_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(/[\u2010\u2011]/g, '-')
    .replace(SYMBOL_BULLET_PATTERN, '•')
    .normalize('NFC')
    .replace(APOSTROPHE_SUBSTITUTE_PATTERN, '’')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}
