import type { ChineseContext } from '../../../app/domain/dictionary/chinese/chineseAssets';
import type { PartOfSpeech } from '../../../app/domain/dictionary/types';
import type { ChineseWord } from './collectChineseWords';

const CONTEXTS_BY_PART_OF_SPEECH: Partial<Record<PartOfSpeech, ChineseContext>> = {
  verb: 'verb',
  auxiliary: 'verb',
  phrase: 'adjective',
  adjective: 'adjective',
  adverb: 'adverb',
  conjunction: 'adverb',
  pronoun: 'pronoun',
  preposition: 'preposition',
  number: 'number',
  determiner: 'number',
  counter: 'counter',
  particle: 'particle',
  interjection: 'particle',
};

/** Each pattern matches a headword followed by its pinyin. */
const FUNCTION_WORD_CONTEXTS: readonly [RegExp, ChineseContext][] = [
  [/^(?:很|太|真|最|更|挺|越|多|非常|特别|[这那多]么|比较|越来越)[a-z]/, 'degreeAdverb'],
  [/^(?:了le5|着zhe5|过guo5|得de5)/, 'verbSuffix'],
  [/^地de5/, 'adverbialSuffix'],
  [/^的de5/, 'attributiveSuffix'],
  [/^(?:得dei3|会hui4)/, 'modal'],
  [/^不bu4/, 'negation'],
  [/^了liao3/, 'potentialComplement'],
  // These readings are the usual ones only before a suffix: 长得, 背着.
  [/^(?:长zhang3|背bei1)/, 'suffixedVerb'],
  // And these only after a counter: 一条缝.
  [/^(?:缝feng4|曲qu3|铺pu4|钉ding1|磨mo4)/, 'countedNoun'],
  [/^[这那哪每几两半][a-z]/, 'number'],
];

/** In the unit of word costs: 10 is a factor of e in probability. An unlisted pair costs 0. */
const CONNECTION_COSTS: readonly [ChineseContext[], ChineseContext[], number][] = [
  [['number'], ['counter'], -25],
  [['negation'], ['potentialComplement'], -20],
  [['degreeAdverb'], ['adjective'], -25],
  [['counter'], ['countedNoun'], -20],
  [['verb', 'adjective'], ['verbSuffix'], -25],
  [['suffixedVerb'], ['verbSuffix'], -40],
  [['adjective'], ['attributiveSuffix'], -14],
  [['boundary', 'pronoun', 'noun'], ['modal'], -15],
  [['adverb'], ['modal'], -28],
  [['modal'], ['boundary', 'verbSuffix', 'degreeAdverb'], 20],
  [['adjective', 'adverb'], ['adverbialSuffix'], -10],
  [['adverbialSuffix'], ['verb', 'preposition'], -13],
  [['boundary', 'preposition', 'number', 'attributiveSuffix'], ['adverbialSuffix'], 40],
  [['adverbialSuffix'], ['boundary', 'attributiveSuffix', 'particle'], 40],
];

export function getChineseContext({ headword, pinyin, partOfSpeech }: ChineseWord): ChineseContext {
  const functionWord = FUNCTION_WORD_CONTEXTS.find(([pattern]) => pattern.test(headword + pinyin));
  return functionWord?.[1] ?? CONTEXTS_BY_PART_OF_SPEECH[partOfSpeech] ?? 'noun';
}

export function getConnectionCost(preceding: ChineseContext, following: ChineseContext): number {
  const rule = CONNECTION_COSTS.find(
    ([precedingContexts, followingContexts]) =>
      precedingContexts.includes(preceding) && followingContexts.includes(following),
  );
  return rule?.[2] ?? 0;
}
