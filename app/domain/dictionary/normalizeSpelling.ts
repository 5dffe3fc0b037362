/** Returns `word` in NFC, with straight apostrophes and hyphens. Case and accents are preserved. */
export function normalizeSpelling(word: string): string {
  return word
    .normalize('NFC')
    .replace(/[’‘ʼ]/g, "'")
    .replace(/[\u2010\u2011]/g, '-');
}
