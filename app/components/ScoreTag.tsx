import type { ReactElement } from 'react';

import { Tag } from '../design-system';
import { formatWholeAccuracy } from './labels';

const GOOD_ACCURACY = 90;

export function ScoreTag({ accuracy }: { accuracy: number }): ReactElement {
  return (
    <Tag
      label={formatWholeAccuracy(accuracy)}
      variant={accuracy >= GOOD_ACCURACY ? 'correct' : 'neutral'}
    />
  );
}
