import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadingIndicator, MascotMessage, PillButton, ScrollContent } from '../design-system';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
}

/** What a screen shows while its query has no data. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  if (!query.isError) return <LoadingIndicator />;
  return (
    <ScrollContent>
      <MascotMessage
        title="This did not load"
        message="Nothing has been deleted. Please try again."
        badge={{ icon: 'construct', color: 'yellow' }}
      >
        <PillButton label="Retry" onPress={() => void query.refetch()} />
      </MascotMessage>
    </ScrollContent>
  );
}
