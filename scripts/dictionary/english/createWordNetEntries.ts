import type { DictionaryEntry } from '../../../app/domain/dictionary/types';
import { groupValues } from '../../../app/domain/utils/groupValues';
import { selectSuitableSenses } from '../selectSuitableSenses';
import { rankWordNetSenses } from './rankWordNetSenses';
import { readWordNet, type WordNetSense } from './readWordNet';

const LEMMA_PATTERN = /^[a-z]{2,}(?:['-][a-z]+)*$/;
/** Words whose everyday use is obscene, although WordNet marks few of their senses. */
const OBSCENE_WORD_PATTERN =
  /fuck|shit|^(?:cunt|piss|wank|nigg[ae]r?s?$|slut|whor(?:e|ish)|twat|dildo|blowjob|ars?se?holes?|bitch|fag(?:got)?$|boob|tits?$|titty|dick$|horny|arse$|bugger|bollock|porn|pussy|bastard|hooker|rap(?:e|ist)$)/;
const MAX_DEFINITION_COUNT = 3;

function selectSenses(senses: readonly WordNetSense[]): WordNetSense[] {
  const suitableSenses = selectSuitableSenses(senses, ({ labeledGloss }) => labeledGloss);
  const personCount = senses.filter(({ isPerson }) => isPerson).length;
  return rankWordNetSenses(suitableSenses).filter(({ headword, isPerson, tagCount }) => {
    // Without corpus evidence, a two-letter word is a symbol, and a shared surname is ambiguous.
    const needsEvidence = headword.length <= 2 || (isPerson && personCount > 1);
    return tagCount > 0 || !needsEvidence;
  });
}

/**
 * The glossary replaces WordNet for its own parts of speech, and for capitalised words. WordNet
 * adds another part of speech only if it is in real use, or is a verb, which has forms of its own.
 */
function isSuperseded(sense: WordNetSense, glossaryEntries: readonly DictionaryEntry[]): boolean {
  const isCapitalized = (word: string): boolean => word !== word.toLowerCase();
  const isRare = sense.tagCount === 0 && sense.partOfSpeech !== 'verb';
  return glossaryEntries.some(({ headword, partOfSpeech }) =>
    isCapitalized(headword)
      ? isCapitalized(sense.headword)
      : isRare || partOfSpeech === sense.partOfSpeech,
  );
}

function createEntries(senses: readonly WordNetSense[]): DictionaryEntry[] {
  const groups = groupValues(senses.map((sense) => [sense.headword + sense.partOfSpeech, sense]));
  return [...groups.values()].flatMap((group) =>
    group.slice(0, 1).map(({ headword, partOfSpeech }) => ({
      headword,
      reading: null,
      partOfSpeech,
      definitions: [...new Set(group.map(({ definition }) => definition))].slice(
        0,
        partOfSpeech === 'name' ? 1 : MAX_DEFINITION_COUNT,
      ),
    })),
  );
}

/** Returns WordNet's entries for `words`, in their order, except those that `glossary` replaces. */
export function createWordNetEntries(
  words: ReadonlySet<string>,
  glossary: readonly DictionaryEntry[],
): DictionaryEntry[] {
  const glossaryEntries = groupValues(
    glossary.map((entry) => [entry.headword.toLowerCase(), entry]),
  );
  const senses = readWordNet(
    (lemma) => words.has(lemma) && LEMMA_PATTERN.test(lemma) && !OBSCENE_WORD_PATTERN.test(lemma),
  );
  const lemmaSenses = groupValues(senses.map((sense) => [sense.headword.toLowerCase(), sense]));
  return [...words].flatMap((word) =>
    createEntries(
      selectSenses(lemmaSenses.get(word) ?? []).filter(
        (sense) => !isSuperseded(sense, glossaryEntries.get(word) ?? []),
      ),
    ),
  );
}
