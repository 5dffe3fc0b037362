import type { ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { MascotMessage, PageLayout, PillButton, ScrollContent } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import { useHistory, useProgressSummary } from '../../stores/queries/progressQueries';
import { HistoryList } from './HistoryList';
import { ProgressOverview } from './ProgressOverview';

function ProgressContent(): ReactElement {
  const navigation = useAppNavigation();
  const bottomInset = useTabBarInset();
  const summary = useProgressSummary();
  const history = useHistory();

  if (!summary.data) return <QueryFallback query={summary} />;
  if (!history.data) return <QueryFallback query={history} />;
  if (history.data.length === 0) {
    return (
      <ScrollContent bottomInset={bottomInset}>
        <MascotMessage
          title="Finish a session to see progress."
          message="Your streak, your scores and your history will be here."
          badge={{ icon: 'stats-chart', color: 'green' }}
        >
          <PillButton
            label="Choose a passage"
            onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
          />
        </MascotMessage>
      </ScrollContent>
    );
  }
  return (
    <HistoryList
      sessions={history.data}
      header={<ProgressOverview summary={summary.data} />}
      onEndReached={() =>
        history.hasNextPage && !history.isFetching && void history.fetchNextPage()
      }
    />
  );
}

export function ProgressScreen(): ReactElement {
  return (
    <PageLayout title="Progress">
      <ProgressContent />
    </PageLayout>
  );
}
