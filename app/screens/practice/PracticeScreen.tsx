import { useMemo, type ReactElement } from 'react';

import { LockedPage } from '../../components/LockedPage';
import { PendingPage } from '../../components/PendingPage';
import { isPremiumPassage } from '../../domain/library/library';
import type { ScreenProps } from '../../navigators/routes';
import { useIsPremium } from '../../stores/premiumStore';
import { usePassageDetails } from '../../stores/queries/passageQueries';
import { PracticeContent } from './PracticeContent';

export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const query = usePassageDetails(route.params.passageId);
  const details = query.data;
  const isPremium = useIsPremium();
  const requiresPremium = useMemo(
    () => details != null && isPremiumPassage(details.passage),
    [details],
  );

  if (!details) return <PendingPage query={query} />;
  if (requiresPremium && !isPremium)
    return <LockedPage message="Premium opens every passage in the Library." />;
  return <PracticeContent key={details.passage.id} {...details} params={route.params} />;
}
