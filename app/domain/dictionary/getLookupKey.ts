import { ASCII_PATTERN } from '../text/characterClasses';
import { normalizeSpelling } from './normalizeSpelling';

/** Returns the key of `word` in the form and sound tables. Accents are preserved: été is not ete. */
export function getLookupKey(word: string): string {
  if (ASCII_PATTERN.test(word)) return word.toLowerCase();
  return normalizeSpelling(word).toLowerCase().replace(/œ/g, 'oe').replace(/æ/g, 'ae');
}
