import { applyReplacements, type Replacement } from '../applyReplacements';
import { formatIpa } from '../formatIpa';

const WORD_PATTERN = /^[a-zñáéíóúü]+$/;
const ONSET_PATTERN = /^(?:[pbfkɡ][ɾl]|[td]ɾ|tʃ|[^jw])?[jw]?$/;
const VOWELS = 'aeiou';
const ACCENTED_VOWELS = 'áéíóú';

/** Castilian spelling rules, with ll and y merged. Each phoneme is one character. */
const SPELLING_RULES: readonly Replacement[] = [
  [/^(m[eé]|te(?=xa[sn])|oa)x(?=ic|a)/, '$1j'],
  [/^x/, 's'],
  [/xc(?=[eiéí])/g, 'ksθ'],
  [/x/g, 'ks'],
  [/ch/g, 'ʧ'],
  [/^sh/, 'ʃ'],
  [/^p(?=s)/, ''],
  [/ll(?!$)|(?:^h?i|y)(?=[aeiouáéíóú])/g, 'ʝ'],
  [/z|c(?=[eiéí])/g, 'θ'],
  [/qu(?=[eiéí])|c?k|[cq]/g, 'k'],
  [/j|g(?=[eiéí])/g, 'x'],
  [/gu(?=[eiéí])|g/g, 'ɡ'],
  [/r/g, 'ɾ'],
  [/ɾɾ|(?<=^|[nls])ɾ/g, 'r'],
  [/v/g, 'b'],
  [/ñ/g, 'ɲ'],
  [/y/g, 'i'],
  [/[üw]/g, 'u'],
  [/h/g, ''],
  [/([bdfklmpstθ])\1|(n)n(?![aeiouáéíóú])/g, '$1$2'],
];
/** Each rule gives another standard pronunciation of a word. */
const VARIANT_RULES: readonly Replacement[] = [
  // A loanword's h is aspirated: hockey and jóquey.
  [/^h(?=.*(?:[kw]|sh|([bfpst])\1|[^aeiou]y$|[mn]ster|ll$))/, 'j'],
  // A prefix merges with an equal vowel: antiincendios and antincendios.
  [/^(ant|sem|mult|min|r|pr|sobr|contr|extr|micr|aut|c)([aeio])h?\2(?=.{4})/, '$1$2'],
  // An initial w is reinforced: whisky and güisqui.
  [/^(?:wh?|hu)(?=[aeiáéí])/, 'gü'],
];
const GLIDE_RULES: readonly Replacement[] = [
  [/i(?=[aeouáéóú])|(?<=[aeoáéó])i/g, 'j'],
  [/u(?=[aeioáéíó])|(?<=[aeoáéó])u/g, 'w'],
];

function removeAccent(symbol: string): string {
  return VOWELS[ACCENTED_VOWELS.indexOf(symbol)] ?? symbol;
}

function findStressIndex(word: string, symbols: string[]): number {
  const accentIndex = symbols.findIndex((symbol) => ACCENTED_VOWELS.includes(symbol));
  if (accentIndex >= 0 && !word.endsWith('mente')) return accentIndex;
  const vowelIndexes = symbols.flatMap((symbol, index) => (VOWELS.includes(symbol) ? [index] : []));
  return vowelIndexes.at(/[aeiou][ns]?$/.test(word) ? -2 : -1) ?? -1;
}

/** Returns the phonemic IPA of a lower-case `word`, or null if it has other than Spanish letters. */
export function getSpanishIpa(word: string): string | null {
  if (!WORD_PATTERN.test(word)) return null;
  const symbols = [...applyReplacements(applyReplacements(word, SPELLING_RULES), GLIDE_RULES)];
  const stressIndex = findStressIndex(word, symbols);
  const ipa = formatIpa(
    symbols.map(removeAccent).map((symbol, index) => ({
      symbol: symbol === 'ʧ' ? 'tʃ' : symbol,
      isVowel: VOWELS.includes(symbol),
      stressMark: index === stressIndex ? 'ˈ' : '',
    })),
    ONSET_PATTERN,
  );
  return ipa === '' ? null : ipa;
}

/** m and n are one phoneme before b or p, and so are d and t at the end of a word. */
function getSoundKey(spelling: string): string {
  return applyReplacements(spelling, SPELLING_RULES)
    .replace(/[áéíóú]/g, removeAccent)
    .replace(/m(?=[bp])/g, 'n')
    .replace(/t$/, 'd');
}

/** Keys omit stress, as scoring ignores accents. */
export function findSpanishSoundKeys(word: string): string[] {
  if (!WORD_PATTERN.test(word)) return [];
  const spellings = [word, ...VARIANT_RULES.map((rule) => word.replace(...rule))];
  return [...new Set([...new Set(spellings)].map(getSoundKey))].filter(
    (soundKey) => soundKey !== '',
  );
}
