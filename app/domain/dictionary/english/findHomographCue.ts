import { findContextRange } from '../findContextRange';
import { getLookupKey } from '../getLookupKey';
import type { WordClass } from '../predictWordClass';
import type { WordContext } from '../types';

/** `pattern` is tested on the clause in lower case, with `#` instead of the word. */
interface HomographCue {
  words: readonly string[];
  pattern: RegExp;
  wordClass?: WordClass;
  /** Set where the part of speech does not decide it. It is the same in both accents. */
  ipa?: string;
}

const CLAUSE_BOUNDARY_PATTERN = /[\n.!?;:"“”]/;
const ADVERBS = String.raw`(?: (?:not|never|ever|just|already|also|once|often|always|all|both|then|\w+ly))*`;
const SUBJECT = '(?: (?:i|you|he|she|it|we|they|anyone|everyone))?';
const INFINITIVE_CUE = String.raw`to|please|let's|do|does|did|will|won't|would|can|can't|cannot|could|shall|should|must|may|might|(?:do|does|did|would|could|should|must)n't|\w+'ll|let|lets|make|makes|made|help|helps|helped`;
const PARTICIPLE_CUE = String.raw`(?:has|have|had|is|are|was|were)(?:n't)?|having|be|been|being|\w+'ve|\w+'s`;
const PAST_TIME = String.raw`yesterday|ago|last (?:night|week|weekend|month|year|term|summer|winter|\w+day)`;

function createPattern(source: string): RegExp {
  return new RegExp(String.raw`(?:^|\W)(?:${source})(?!\w)`);
}

/** The first cue that matches applies. */
const HOMOGRAPH_CUES: readonly HomographCue[] = [
  {
    words: ['read'],
    pattern: createPattern(
      `(?:${INFINITIVE_CUE})${SUBJECT}(?: (?:me|him|her|us|them))?${ADVERBS} #`,
    ),
    ipa: 'riːd',
  },
  {
    words: ['read'],
    // After "he" or "she", the present tense would be "reads".
    pattern: createPattern(
      String.raw`(?:(?:${PARTICIPLE_CUE})${SUBJECT}|he|she)${ADVERBS} #|\w.* #[^,]* (?:${PAST_TIME})|(?:${PAST_TIME}),? .*#|(?:sat|went|took|opened) .*and #`,
    ),
    ipa: 'red',
  },
  {
    words: ['lead'],
    pattern: createPattern(
      '(?:of|as|pencil) #(?! singer| role)|# (?:pencils?|pipes?|paint|poisoning|weights?)',
    ),
    wordClass: 'nonVerb',
    ipa: 'led',
  },
  {
    words: ['bow'],
    pattern: createPattern(String.raw`(?:takes?|took|taking) a(?: \w+)? #|# of the (?:ship|boat)`),
    wordClass: 'nonVerb',
    ipa: 'baʊ',
  },
  {
    words: ['row'],
    pattern: createPattern(String.raw`(?:ha[sd]|have|having) a(?: \w+)? #(?! of)`),
    wordClass: 'nonVerb',
    ipa: 'raʊ',
  },
  {
    words: ['bow', 'bows'],
    pattern: createPattern('(?:her|with|and a) #|# (?:and arrows?|ties?)'),
    wordClass: 'nonVerb',
  },
  {
    words: ['close'],
    pattern: createPattern(
      `(?:very|too|quite|how|is|are|was|were|be|stay(?:ed)?|came|come|get|got)(?: so)?${ADVERBS} #|# (?:to|by|together|enough|behind|friends?)`,
    ),
    wordClass: 'nonVerb',
  },
  { words: ['use'], pattern: createPattern('(?:no|any|of|in|for|much) #'), wordClass: 'nonVerb' },
  {
    words: ['bow', 'close', 'lead', 'row', 'tear', 'use', 'wind'],
    pattern: createPattern(String.raw`an? \w+ #`),
    wordClass: 'nonVerb',
  },
  {
    words: ['row', 'rows', 'tear', 'tears', 'wind', 'winds'],
    pattern: createPattern(
      '# (?:the|an?|my|your|his|her|our|their|it|them|up|off|out|open|apart)|you #',
    ),
    wordClass: 'verb',
  },
];

/** Returns what the clause around `word` shows of its class or its pronunciation, if anything. */
export function findHomographCue(
  word: string,
  { text, charStart }: WordContext,
): HomographCue | undefined {
  const cues = HOMOGRAPH_CUES.filter(({ words }) => words.includes(word.toLowerCase()));
  const range = findContextRange(text, charStart, CLAUSE_BOUNDARY_PATTERN);
  const before = text.slice(range.charStart, charStart);
  const after = text.slice(charStart + word.length, range.charEnd);
  const clause = getLookupKey(`${before}#${after}`);
  return cues.find(({ pattern }) => pattern.test(clause));
}
