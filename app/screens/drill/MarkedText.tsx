import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { sliceText } from '../../domain/text/ranges';
import type { CharRange } from '../../domain/text/types';

interface MarkedTextProps {
  text: string;
  range: CharRange | null;
  markStyle: TextStyle;
}

/** Nested text in which `range` has its own style. */
export function MarkedText({ text, range, markStyle }: MarkedTextProps): ReactElement {
  if (!range) return <Text>{text}</Text>;
  return (
    <Text>
      {text.slice(0, range.charStart)}
      <Text style={markStyle}>{sliceText(text, range)}</Text>
      {text.slice(range.charEnd)}
    </Text>
  );
}
