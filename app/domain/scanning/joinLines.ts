import type { Language } from '../text/language';
import { terminateLine } from '../text/terminateLine';
import { unwrapLines } from '../text/unwrapLines';
import { concatenateTexts } from './concatenateTexts';
import { removeInlineFurigana } from './removeInlineFurigana';
import type { BlockLine, PositionedText } from './types';

function concatenateLines(
  lines: readonly BlockLine[],
  lineBreak: string,
  language: Language,
): PositionedText {
  const positioned = concatenateTexts(
    lines.map((line, index) => {
      const nextLine = lines[index + 1];
      if (!nextLine) return line;
      const text = line.isWrapped
        ? terminateLine(line.text, nextLine.text, language)
        : line.text + lineBreak;
      return { text, wordBoxes: line.wordBoxes };
    }),
  );
  return language === 'ja' ? removeInlineFurigana(positioned) : positioned;
}

/** Joins the lines of one paragraph into a text that `normalizeText` does not change. */
export function joinLines(lines: readonly BlockLine[], language: Language): PositionedText {
  const positioned = concatenateLines(lines, '\n', language);
  const { text } = positioned;
  // `unwrapLines` has no geometry and may join a deliberate break, but never across a blank line.
  const isStable = !text.includes('\n') || unwrapLines(text, language) === text;
  return isStable ? positioned : concatenateLines(lines, '\n\n', language);
}
