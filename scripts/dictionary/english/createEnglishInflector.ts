import lemmatizer from 'wink-lemmatizer';

import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { normalizeToken } from '../../../app/domain/text/normalizeToken';
import { parseWordTable } from '../../../app/domain/dictionary/parseWordTable';
import { groupValues } from '../../../app/domain/utils/groupValues';

type Category = keyof typeof lemmatizer;

const CATEGORIES: readonly Category[] = ['noun', 'verb', 'adjective'];
/** The lemmatiser errs on regular forms ("hoped" gives hop), so those are generated instead. */
const REGULAR_ENDING_PATTERNS: Record<Category, RegExp> = {
  noun: /(?<!ve|[sxc]e)s$/,
  verb: /(?:s|ed|ing)$/,
  adjective: /(?:er|est)$/,
};
/** Complete paradigms, for words that the regular rules or the lemmatiser get wrong. */
const PARADIGMS = parseWordTable(`
  be:verb am is are was were been being, have:verb has had having, do:verb does did done doing,
  go:verb goes went gone going, see:verb sees saw seen seeing, sing:verb sings sang sung singing,
  feed:verb feeds fed feeding, lead:verb leads led leading, flee:verb flees fled fleeing,
  bleed:verb bleeds bled bleeding, breed:verb breeds bred breeding, shed:verb sheds shedding,
  speed:verb speeds sped speeding, lie:verb lies lied lay lain lying, person:noun people persons,
  good:adjective better best, bad:adjective worse worst, ox:noun oxen, new:noun,
  far:adjective farther farthest further furthest`);
const SHORT_SYLLABLE_PATTERN = /(?:[^aeiou]|qu|^)[aeiou][^aeiouwxyh]$/;

function addSuffixS(word: string): string[] {
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`];
  if (/(?:s|x|z|sh)$/.test(word)) return [`${word}es`];
  // Spelling does not predict the choice: heroes but pianos, churches but stomachs.
  return /(?:[^aeiou]o|ch)$/.test(word) ? [`${word}es`, `${word}s`] : [`${word}s`];
}

/** Returns the possible spellings of `word` with a `suffix` that starts with a vowel. */
function addVowelSuffix(word: string, suffix: string): string[] {
  const stem = word.slice(0, -1);
  if (suffix === 'ing' && word.endsWith('ie')) return [`${word.slice(0, -2)}ying`];
  if (suffix === 'ing' && /[eoyg]e$/.test(word)) return [stem + suffix, word + suffix];
  if (word.endsWith('e')) return [stem + suffix];
  if (suffix !== 'ing' && /[^aeiou]y$/.test(word)) return [`${stem}i${suffix}`];
  if (!SHORT_SYLLABLE_PATTERN.test(word)) return [word + suffix];
  const doubledForm = word + word.slice(-1).replace('c', 'k') + suffix;
  // In a longer word, doubling depends on stress and on the spelling convention.
  return /[aeiouy].*[^aeiouy][aeiou].$/.test(word) ? [word + suffix, doubledForm] : [doubledForm];
}

function getRegularForms(word: string, category: Category): string[] {
  if (category === 'noun') return [...addSuffixS(word), word.replace(/man$/, 'men')];
  const suffixes = category === 'verb' ? ['ed', 'ing'] : ['er', 'est'];
  const forms = suffixes.flatMap((suffix) => addVowelSuffix(word, suffix));
  return category === 'verb' ? [...addSuffixS(word), ...forms] : forms;
}

function getCategory({ headword, partOfSpeech }: DictionaryEntry): Category | undefined {
  if (partOfSpeech === 'auxiliary' && PARADIGMS.has(`${headword}:verb`)) return 'verb';
  if (partOfSpeech === 'number') return 'noun';
  return CATEGORIES.find((category) => category === partOfSpeech);
}

/** Returns a function that lists an entry's unaccented form and its forms in `knownWords`. */
export function createEnglishInflector(
  knownWords: ReadonlySet<string>,
): (entry: DictionaryEntry) => string[] {
  const irregularForms = groupValues(
    CATEGORIES.flatMap((category) =>
      [...knownWords]
        .filter((word) => !REGULAR_ENDING_PATTERNS[category].test(word))
        .map((word) => [`${lemmatizer[category](word)}:${category}`, word] as const),
    ),
  );

  return (entry) => {
    const word = normalizeToken(entry.headword);
    const category = getCategory(entry);
    if (!category) return [word];
    const paradigm = PARADIGMS.get(`${word}:${category}`);
    if (paradigm || word.length <= 2) return paradigm ?? [];
    const regularForms = getRegularForms(word, category).filter((form) => knownWords.has(form));
    return [word, ...regularForms, ...(irregularForms.get(`${word}:${category}`) ?? [])];
  };
}
