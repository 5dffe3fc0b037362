import { findListMarkers } from './findListMarkers';
import type { Language } from './language';
import { containsCharIndex } from './ranges';

const EMOJI = String.raw`[\p{Extended_Pictographic}\p{Emoji_Modifier}\u200d\ufe0f]`;
/** Closing quotation marks and emoji belong to the sentence before them. */
const TRAILER = String.raw`(?:["'”’)\]」』]|[^\S\n]?(?:»|${EMOJI}))*`;
const TERMINATOR_PATTERN = new RegExp(
  [
    String.raw`\n`,
    String.raw`(?:[。！？｡]+|．(?![\d０-９]))(?:[」』”’）)]|${EMOJI})*`,
    // The lookbehind lets only the first mark of a run start a match, which keeps the time linear.
    String.raw`[.!?…](?<![.!?…].)[.!?…]*${TRAILER}(?=\s|$)`,
    // The space after a sentence can be missing: "好!我", "home.The".
    String.raw`(?:[!?]|\.(?<=[\u3041-\u9fff].))(?=[\u3041-\u9fff])`,
    String.raw`[.!?](?<=\p{Ll}{2}.)(?=\p{Lu}\p{Ll})`,
  ].join('|'),
  'gu',
);
/** The particles that follow a quotation, but not the words that start with と. */
const QUOTATIVE_PATTERN = /^(?:と(?!ころ|ても|つぜん|うとう|きどき|なり)|って|하고|라고)/;
const LAST_WORD_PATTERN = /[\p{L}\p{N}.]+$/u;
const NEXT_WORD_PATTERN = /^[^\p{L}\p{N}\n]*([\p{L}\p{N}]+)/u;
const LOWER_CASE_PATTERN = /^\p{Ll}/u;
const CONTEXT_LENGTH = 24;

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

/** Abbreviations that precede a name or an example, and so never end a sentence. */
const PREFIX_ABBREVIATIONS: Partial<Record<Language, ReadonlySet<string>>> = {
  es: createWordSet('sr sra srta sres dr dra dña prof av avda sto sta ej ee'),
  fr: createWordSet('m mm mme mlle dr pr st ste av bd cf ex'),
};
const ENGLISH_PREFIX_ABBREVIATIONS = createWordSet(
  'mr mrs ms dr prof st mt rev sgt capt gen lt col gov sen vs e.g i.e cf',
);
const NUMBER_ABBREVIATIONS = createWordSet(
  'no nos p pp pág págs núm fig vol ch art jan feb aug sept oct nov dec',
);
/** Like an initial, these can also end a sentence: "St. Paul", but "Baker St. It was late". */
const AMBIGUOUS_ABBREVIATIONS = createWordSet('St m ex');
const LONG_ABBREVIATIONS = createWordSet('approx aprox dept corp bros misc incl');
/** Words that mark a new sentence after an initial: "plan B. Then", but "J. K. Rowling". */
const SENTENCE_STARTERS = createWordSet(
  'I The It He She We They You This That Then There But And El La Los Las Le Les Il Elle',
);

function isAbbreviation(word: string, nextWord: string, language: Language): boolean {
  const lowerCaseWord = word.toLowerCase();
  const prefixes = PREFIX_ABBREVIATIONS[language] ?? ENGLISH_PREFIX_ABBREVIATIONS;
  if (AMBIGUOUS_ABBREVIATIONS.has(word) && SENTENCE_STARTERS.has(nextWord)) return false;
  if (prefixes.has(lowerCaseWord) || LONG_ABBREVIATIONS.has(lowerCaseWord)) return true;
  if (NUMBER_ABBREVIATIONS.has(lowerCaseWord)) return /^\d/.test(nextWord);
  // Before lower case, only a long word ends a sentence: "etc. and", but "cats. they".
  if (LOWER_CASE_PATTERN.test(nextWord)) return !/^\p{L}{4,}$/u.test(word);
  const isInitial = word !== 'I' && /^(?:\p{Lu}\.)*\p{Lu}$/u.test(word);
  return isInitial && !SENTENCE_STARTERS.has(nextWord);
}

function isSentenceEnd(text: string, match: RegExpExecArray, language: Language): boolean {
  const terminator = match[0];
  if (terminator === '\n') return true;

  const matchEnd = match.index + terminator.length;
  const following = text.slice(matchEnd, matchEnd + CONTEXT_LENGTH);
  const nextWord = NEXT_WORD_PATTERN.exec(following)?.[1] ?? '';
  // A reporting clause continues the sentence: "Run!" she said. 「おはよう。」と言った。
  if (/[」』”"]$/.test(terminator) && QUOTATIVE_PATTERN.test(nextWord)) return false;
  if (terminator !== '.') return /^[。｡]/.test(terminator) || !LOWER_CASE_PATTERN.test(nextWord);

  const preceding = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const word = LAST_WORD_PATTERN.exec(preceding)?.[0] ?? '';
  return !isAbbreviation(word, nextWord, language);
}

/** Returns the offset that follows each sentence of `text`. A line break always ends a sentence. */
export function findSentenceEnds(text: string, language: Language): number[] {
  const markers = findListMarkers(text);
  const sentenceEnds = Array.from(text.matchAll(TERMINATOR_PATTERN))
    .filter((match) => !containsCharIndex(markers, match.index))
    .filter((match) => isSentenceEnd(text, match, language))
    .map((match) => match.index + match[0].length);
  return [...sentenceEnds, text.length];
}
