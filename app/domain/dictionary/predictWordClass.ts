import type { Language } from '../text/language';
import { getLookupKey } from './getLookupKey';
import type { WordContext } from './types';

export type WordClass = 'verb' | 'nonVerb';

const CONTEXT_LENGTH = 24;

function createCuePattern(words: string): RegExp {
  return new RegExp(String.raw`(?:^|[^\p{L}'-])(?:${words}) $`, 'u');
}

/** The words that precede only a verb, and those that never do. Verb cues take precedence. */
const CUES: Partial<Record<Language, Record<WordClass, RegExp>>> = {
  en: {
    verb: createCuePattern(
      String.raw`i|we|they|he|she|who|please|let's|\w+n't|\w+'ll|will|would|can|cannot|could|should|must|might|(?:wants?|wanted|how|going|ha[sd]|have|tr(?:y|ied)|likes?|needs?) to`,
    ),
    nonVerb: createCuePattern('the|an?|my|your|his|its|our|their|every'),
  },
  es: {
    verb: createCuePattern(
      '(?:yo|tú|él|ella|ellos|ellas|no|me|te|se|nos|les?)(?: l[ao]s?)?|he|has?|han|hemos|había',
    ),
    nonVerb: createCuePattern(
      'el|la|los|las|un|una|unos|unas|del|al|mis?|tus?|sus?|nuestr[ao]s?|cada',
    ),
  },
  fr: {
    verb: createCuePattern(
      '(?:je|tu|ils?|elles?|on|nous|vous|qui|ne|me|te|se)(?: (?:l[ae]|les|lui|leur|nous|vous))?',
    ),
    nonVerb: createCuePattern(
      "l[ae]|les|(?:d')?une?|des|du|aux?|[mts](?:on|a|es)|ce|cet|cette|ces|[nv]otre|[nv]os|leurs|chaque",
    ),
  },
};

/** Tells "la règle" from "il règle", and "the leaves" from "she leaves". Null means either. */
export function predictWordClass(
  { text, charStart }: WordContext,
  language: Language,
): WordClass | null {
  const precedingText = getLookupKey(
    text.slice(Math.max(0, charStart - CONTEXT_LENGTH), charStart).replace(/\s+/g, ' '),
  );
  const wordClasses = ['verb', 'nonVerb'] as const;
  return wordClasses.find((wordClass) => CUES[language]?.[wordClass].test(precedingText)) ?? null;
}
