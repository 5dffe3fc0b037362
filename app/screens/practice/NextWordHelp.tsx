import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PillButton, Row } from '../../design-system';
import type { Practice } from '../../stores/practice/createPractice';

const NO_PROGRESS_TIMEOUT_MS = 5_000;

interface NextWordHelpProps {
  practice: Practice;
  onPlayWord: (charIndex: number) => void;
}

/** Offers to say the next word after the reader has stayed on it for a while. */
export function NextWordHelp({ practice, onPlayWord }: NextWordHelpProps): ReactElement | null {
  const { store, tokenizedText } = practice;
  const nextToken = useStore(store, (state) => tokenizedText.tokens[state.nextTokenIndex ?? -1]);
  const [stalledTokenIndex, setStalledTokenIndex] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setStalledTokenIndex(nextToken?.index), NO_PROGRESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [nextToken]);

  if (!nextToken || nextToken.index !== stalledTokenIndex) return null;
  return (
    <Row justify="center">
      <PillButton
        label="Hear the next word"
        icon="volume-high"
        isCompact
        onPress={() => onPlayWord(nextToken.charStart)}
      />
    </Row>
  );
}
