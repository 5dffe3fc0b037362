import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PageLayout } from '../design-system';
import { useAppNavigation } from '../navigators/routes';
import { MessagePage } from './MessagePage';
import { QueryFallback } from './QueryFallback';

/** A whole screen for a query that is loading, has failed, or found that its row is deleted. */
export function PendingPage({ query }: { query: UseQueryResult }): ReactElement {
  const navigation = useAppNavigation();
  const goBack = (): void => navigation.goBack();

  if (query.data === null) {
    return (
      <MessagePage
        title="This has been deleted"
        message="Choose another text to read."
        actions={[{ label: 'Go back', onPress: goBack }]}
      />
    );
  }
  return (
    <PageLayout onBack={goBack}>
      <QueryFallback query={query} />
    </PageLayout>
  );
}
