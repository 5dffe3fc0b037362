import { matchEqualItems, type Match } from './matchEqualItems';

const MAXIMUM_RETYPED_WORD_COUNT = 3;
const MAXIMUM_CORRECTED_WORD_COUNT = 12;

function getLetters(words: readonly string[]): { letters: string[]; wordIndexes: number[] } {
  const lettersByWord = words.map((word) => Array.from(word.toLowerCase()));
  return {
    letters: lettersByWord.flat(),
    wordIndexes: lettersByWord.flatMap((letters, wordIndex) => letters.map(() => wordIndex)),
  };
}

/** Matches the words that share most of the shorter one's letters: typos, splits and merges. */
function matchSimilarWords(originalWords: string[], editedWords: string[]): Match[] {
  const original = getLetters(originalWords);
  const edited = getLetters(editedWords);
  const sharedCounts = originalWords.map(() => editedWords.map(() => 0));
  for (const [originalIndex, editedIndex] of matchEqualItems(original.letters, edited.letters)) {
    const counts = sharedCounts[original.wordIndexes[originalIndex] ?? 0] ?? [];
    const wordIndex = edited.wordIndexes[editedIndex] ?? 0;
    counts[wordIndex] = (counts[wordIndex] ?? 0) + 1;
  }
  return originalWords.flatMap((originalWord, originalIndex) =>
    editedWords.flatMap((editedWord, editedIndex): Match[] => {
      const sharedCount = sharedCounts[originalIndex]?.[editedIndex] ?? 0;
      const isSimilar = sharedCount * 2 > Math.min(originalWord.length, editedWord.length);
      return isSimilar ? [[originalIndex, editedIndex]] : [];
    }),
  );
}

function matchReplacedWords(original: string[], edited: string[]): Match[] {
  const wordCount = Math.max(original.length, edited.length);
  if (wordCount > MAXIMUM_CORRECTED_WORD_COUNT) return [];
  if (wordCount > MAXIMUM_RETYPED_WORD_COUNT) return matchSimilarWords(original, edited);

  // A few retyped words take the positions of those they replace, however unlike they are.
  const matches = original.length === edited.length ? [] : matchSimilarWords(original, edited);
  if (matches.length > 0) return matches;
  return edited.slice(0, original.length).map((_, index) => [index, index]);
}

/** Matches the unchanged and the corrected words of `edited` with those of `original`, in order. */
export function matchWords(original: string[], edited: string[]): Match[] {
  const matches: Match[] = [];
  let originalStart = 0;
  let editedStart = 0;
  const matchGap = (originalEnd: number, editedEnd: number): void => {
    if (originalEnd === originalStart || editedEnd === editedStart) return;
    const replaced = matchReplacedWords(
      original.slice(originalStart, originalEnd),
      edited.slice(editedStart, editedEnd),
    );
    for (const match of replaced) matches.push([originalStart + match[0], editedStart + match[1]]);
  };

  for (const match of matchEqualItems(original, edited)) {
    matchGap(...match);
    matches.push(match);
    originalStart = match[0] + 1;
    editedStart = match[1] + 1;
  }
  matchGap(original.length, edited.length);
  return matches;
}
