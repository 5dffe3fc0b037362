import { LANGUAGE_RULES } from '../matching/rules/languageRules';
import type { Accent, Language } from '../text/language';
import type { WordLookup } from './types';

/** At most 15 digits, so that the value is a safe integer. A leading zero marks a code. */
const INTEGER_PATTERN = /^(?:0|[1-9]\d{0,14})$/;
const COMMA_GROUP_PATTERN = /,(?=\d{3}(?:,|$))/g;
/** In these languages a comma starts the fraction. */
const POINT_GROUP_LANGUAGES: readonly Language[] = ['es', 'fr'];
const POINT_GROUP_PATTERN = /\.(?=\d{3}(?:\.|$))/g;

/** Returns the integer `numeral` in words, or null if it is no integer. */
export function spellOutInteger(
  numeral: string,
  language: Language,
  accent: Accent,
): string | null {
  const hasPointGroups = POINT_GROUP_LANGUAGES.includes(language);
  const text = numeral
    .normalize('NFKC')
    .replace(hasPointGroups ? POINT_GROUP_PATTERN : COMMA_GROUP_PATTERN, '');
  if (!INTEGER_PATTERN.test(text)) return null;
  const context = { before: '', text, after: '' };
  const phrases = LANGUAGE_RULES[language].numbers.spellInteger(Number(text), context);
  // British speakers say "one hundred and five".
  const britishPhrase = phrases.find((phrase) => accent === 'uk' && phrase.includes(' and '));
  return britishPhrase ?? phrases[0] ?? null;
}

/** Looks up `numeral` by the words of `phrase`, which is the result of `spellOutInteger`. */
export async function lookUpInteger(
  numeral: string,
  phrase: string,
  lookUpWord: (word: string) => Promise<WordLookup>,
): Promise<WordLookup> {
  // French "vingt et un" is one compound, with a liaison.
  const words = phrase.replace(/ et /g, '-et-').split(' ');
  const lookups = await Promise.all(words.map(lookUpWord));
  const ipas = lookups.map(({ ipa }) => ipa);
  const reading = lookups[0]?.reading ?? null;
  return {
    ipa: ipas.includes(null) ? null : ipas.join(' '),
    reading,
    entries: [{ headword: numeral, reading, partOfSpeech: 'number', definitions: [phrase] }],
  };
}
