import { findRangeFrom, hasOverlap, sliceText } from '../../domain/text/ranges';
import type { CharRange, TokenizedText } from '../../domain/text/types';
import type { SpeechOutcome } from '../../services/speech-synthesizer/SpeechSynthesizer';
import type { AppContext } from '../AppContext';
import { speakText } from '../speakText';

interface PlaybackRequest {
  passage: TokenizedText;
  range: CharRange;
  signal: AbortSignal;
  /** Returns the word to highlight for a boundary at `charIndex` of the passage. */
  findWord: (charIndex: number) => CharRange | undefined;
  onHighlight: (range: CharRange) => void;
}

/**
 * Speaks `range` one sentence at a time. A sentence is highlighted whole until its first word
 * boundary, unless the previous sentence showed that the voice reports boundaries.
 */
export async function playPassage(
  context: AppContext,
  request: PlaybackRequest,
): Promise<SpeechOutcome> {
  const { passage, range, signal, findWord, onHighlight } = request;
  let hasBoundaries = false;

  for (const sentence of passage.sentences.filter((candidate) => hasOverlap(candidate, range))) {
    const firstToken = findRangeFrom(passage.tokens, Math.max(sentence.charStart, range.charStart));
    // The marks before a sentence's first token change how it is spoken: "¿Dónde", "$5".
    const charStart =
      firstToken?.index === sentence.tokenStart ? sentence.charStart : range.charStart;
    const spokenRange = { charStart, charEnd: sentence.charEnd };
    onHighlight(hasBoundaries && firstToken ? firstToken : spokenRange);
    hasBoundaries = false;

    const outcome = await speakText(
      context,
      sliceText(passage.text, spokenRange),
      passage.language,
      {
        onWordBoundary: (charIndex) => {
          const word = findWord(charStart + charIndex);
          if (signal.aborted || !word || !hasOverlap(word, spokenRange)) return;
          hasBoundaries = true;
          onHighlight(word);
        },
      },
    );
    if (signal.aborted) return 'stopped';
    if (outcome !== 'completed') return outcome;
  }
  return 'completed';
}
