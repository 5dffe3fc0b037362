import type { CharRange } from '../../text/types';
import { splitWhere } from '../splitWhere';
import type { WordBox } from '../types';
import type { Match } from './matchEqualItems';

function getLength(range: CharRange): number {
  return range.charEnd - range.charStart;
}

function groupBoxesByToken(
  tokens: readonly CharRange[],
  wordBoxes: readonly WordBox[],
): WordBox[][] {
  let boxIndex = 0;
  return tokens.map((token) => {
    const group: WordBox[] = [];
    for (
      let box = wordBoxes[boxIndex];
      box && box.charStart < token.charEnd;
      box = wordBoxes[boxIndex]
    ) {
      if (box.charEnd > token.charStart) group.push(box);
      boxIndex += 1;
    }
    return group;
  });
}

/** Gives each of `tokens`, into which one printed word was split, its share of the word's box. */
function divideBox(box: WordBox, tokens: readonly CharRange[]): WordBox[] {
  const characterWidth = box.w / tokens.reduce((sum, token) => sum + getLength(token), 0);
  let x = box.x;
  return tokens.map((token) => {
    const part = { ...box, ...token, x, w: characterWidth * getLength(token) };
    x += part.w;
    return part;
  });
}

/** Gives each of `boxes`, such as the halves of a hyphenated word, its share of `token`. */
function divideToken(token: CharRange, boxes: readonly WordBox[]): WordBox[] {
  const parts: WordBox[] = [];
  let { charStart } = token;
  boxes.forEach((box, index) => {
    const remainingCount = boxes.length - 1 - index;
    const limit = token.charEnd - remainingCount;
    const charEnd = remainingCount === 0 ? limit : Math.min(limit, charStart + getLength(box));
    if (charEnd <= charStart) return;
    const { imageIndex, x, y, w, h } = box;
    parts.push({ charStart, charEnd, imageIndex, x, y, w, h });
    charStart = charEnd;
  });
  return parts;
}

/** Moves `wordBoxes` from the original tokens to the edited tokens that `matches` pairs them with. */
export function transferBoxes(
  wordBoxes: readonly WordBox[],
  originalTokens: readonly CharRange[],
  editedTokens: readonly CharRange[],
  matches: readonly Match[],
): WordBox[] {
  const boxesByOriginal = groupBoxesByToken(originalTokens, wordBoxes);
  const boxesByEdited = editedTokens.map((): WordBox[] => []);

  for (const run of splitWhere(matches, (match, next) => match[0] !== next[0])) {
    const boxes = boxesByOriginal[run[0]?.[0] ?? 0] ?? [];
    const [box] = boxes;
    const isSplit = run.length > 1 && box !== undefined && boxes.length !== run.length;
    const parts = isSplit
      ? divideBox(
          box,
          run.flatMap((match) => editedTokens[match[1]] ?? []),
        )
      : boxes;
    run.forEach((match, index) => {
      boxesByEdited[match[1]]?.push(...(run.length > 1 ? parts.slice(index, index + 1) : parts));
    });
  }
  return editedTokens.flatMap((token, index) => divideToken(token, boxesByEdited[index] ?? []));
}
