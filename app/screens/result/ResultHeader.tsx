import type { ReactElement } from 'react';

import { useContentWidth } from '../../components/contentLayout';
import { formatAccuracy } from '../../components/labels';
import { MascotHeader } from '../../components/MascotHeader';
import { AppText } from '../../design-system';
import { getHeadline, isBestScore, isPerfect, type HeadlineFacts } from './getHeadline';
import { useCountUp } from './useCountUp';

function Accuracy({ accuracy }: { accuracy: number }): ReactElement {
  const shownAccuracy = useCountUp(accuracy);
  // 100.0% must fit beside the mascot.
  const fontSize = Math.min(52, useContentWidth() / 6.8);
  return (
    <AppText
      variant="display"
      role="heading"
      aria-label={`${formatAccuracy(accuracy)} accuracy`}
      maxFontSizeMultiplier={1}
      style={{ fontSize }}
    >
      {formatAccuracy(shownAccuracy)}
    </AppText>
  );
}

interface ResultHeaderProps extends HeadlineFacts {
  title: string;
  isNewResult: boolean;
}

export function ResultHeader({ title, isNewResult, ...facts }: ResultHeaderProps): ReactElement {
  return (
    <MascotHeader isCelebrating={isNewResult && (isBestScore(facts) || isPerfect(facts))}>
      <AppText
        variant="overline"
        tone="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {title}
      </AppText>
      <Accuracy accuracy={facts.accuracy} />
      <AppText variant="strong" maxFontSizeMultiplier={1.4}>
        {getHeadline(facts)}
      </AppText>
    </MascotHeader>
  );
}
