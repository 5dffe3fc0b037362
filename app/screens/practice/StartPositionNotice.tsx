import type { ReactElement } from 'react';

import { NoticeBanner } from '../../design-system';
import type { TokenizedText } from '../../domain/text/types';
import { useAppNavigation } from '../../navigators/routes';

const QUOTED_TOKEN_COUNT = 3;

interface StartPositionNoticeProps {
  passage: TokenizedText;
  tokenStart: number;
}

/** Tells the learner that this reading continues an earlier one. */
export function StartPositionNotice({
  passage,
  tokenStart,
}: StartPositionNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const tokens = passage.tokens.slice(tokenStart, tokenStart + QUOTED_TOKEN_COUNT);
  const firstWords = passage.text
    .slice(tokens[0]?.charStart, tokens.at(-1)?.charEnd)
    .replace(/\s+/g, ' ');
  return (
    <NoticeBanner
      icon="bookmark"
      message={`Start at “${firstWords}…”`}
      action={{
        label: 'Start from the top',
        onPress: () => navigation.setParams({ tokenStart: 0 }),
      }}
    />
  );
}
