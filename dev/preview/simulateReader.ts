import type { FakeRecognizer } from '../stand-ins/FakeRecognizer';
import type { PreviewOptions } from './previewOptions';

const WORD_INTERVAL_MS = 330;
const MISTAKE_INTERVAL = 7;
const NEXT_LABEL_SUFFIX = ', next';

function getWord(element: Element | undefined): string | undefined {
  return element?.getAttribute('aria-label')?.replace(/, (next|correct)$/, '');
}

/** Reads from the screen as a learner does: the underlined word, or the word of a drill. */
function findWordsToSay(isMistake: boolean): (string | undefined)[] {
  const buttons = [...document.querySelectorAll('[role=button]')];
  const nextIndex = buttons.findIndex((button) =>
    button.getAttribute('aria-label')?.endsWith(NEXT_LABEL_SUFFIX),
  );
  if (nextIndex >= 0)
    return isMistake ? ['um', getWord(buttons[nextIndex + 1])] : [getWord(buttons[nextIndex])];
  return [document.querySelector('[data-testid=drill-word]')?.textContent];
}

/** Speaks into `recognizer` until the current recognition ends. */
export function simulateReader(
  recognizer: FakeRecognizer,
  getMode: () => PreviewOptions['reading'],
): void {
  const options = recognizer.activeOptions;
  const separator = /^(zh|ja)/.test(options?.locale ?? '') ? '' : ' ';
  const spokenWords: string[] = [];

  const timer = setInterval(() => {
    if (recognizer.activeOptions !== options) return clearInterval(timer);
    if (getMode() === 'silent') return;
    const isMistake =
      getMode() === 'withMistakes' && (spokenWords.length + 1) % MISTAKE_INTERVAL === 0;
    spokenWords.push(...findWordsToSay(isMistake).filter((word) => word !== undefined));
    recognizer.emitEvent({ type: 'level', level: 0.4 + 0.6 * Math.random() });
    recognizer.emitTranscript(spokenWords.join(separator));
  }, WORD_INTERVAL_MS);
}
