import type { ReactElement } from 'react';

import { formatAccuracy } from '../../components/labels';
import { MascotHeader } from '../../components/MascotHeader';
import { AppText } from '../../design-system';
import { getHeadline, isBestScore, type HeadlineFacts } from './getHeadline';
import { useCountUp } from './useCountUp';

function Accuracy({ accuracy }: { accuracy: number }): ReactElement {
  const shownAccuracy = useCountUp(accuracy);
  return (
    <AppText
      variant="display"
      role="heading"
      aria-label={`${formatAccuracy(accuracy)} accuracy`}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1}
    >
      {formatAccuracy(shownAccuracy)}
    </AppText>
  );
}

interface ResultHeaderProps extends HeadlineFacts {
  title: string;
  isFresh: boolean;
}

export function ResultHeader({ title, isFresh, ...facts }: ResultHeaderProps): ReactElement {
  return (
    <MascotHeader isCelebrating={isFresh && (isBestScore(facts) || facts.accuracy === 100)}>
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
