import { ASCII_PATTERN } from './characterClasses';

const LATIN_DIACRITIC_PATTERN = /(n\u0303)|[\u0300-\u036f\ufe0f\u20e3]/g;

/**
 * Returns the form in which spellings are compared: lower case, with straight apostrophes and
 * without Latin diacritics. ñ, dakuten and Hangul are preserved.
 */
export function normalizeToken(text: string): string {
  if (ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_DIACRITIC_PATTERN, '$1')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .normalize('NFC');
}
