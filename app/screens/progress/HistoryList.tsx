import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useListContentStyle } from '../../components/contentLayout';
import { GroupedRow } from '../../design-system';
import { FREE_HISTORY_LENGTH } from '../../domain/premium/allowance';
import type { Session } from '../../domain/sessions/session';
import { useAppNavigation } from '../../navigators/routes';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import { useIsPremium } from '../../stores/premiumStore';
import { HistoryRow } from './HistoryRow';
import { LockedHistory } from './LockedHistory';

interface HistoryListProps {
  sessions: readonly Session[];
  header: ReactElement;
  onEndReached: () => void;
}

export function HistoryList({ sessions, header, onEndReached }: HistoryListProps): ReactElement {
  const navigation = useAppNavigation();
  const contentStyle = useListContentStyle(useTabBarInset());
  const isPremium = useIsPremium();
  const openSessions = isPremium ? sessions : sessions.slice(0, FREE_HISTORY_LENGTH);
  const lockedSessions = sessions.slice(openSessions.length);

  return (
    <FlashList
      data={openSessions}
      keyExtractor={(session) => session.id}
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={isPremium ? onEndReached : undefined}
      ListHeaderComponent={header}
      ListFooterComponent={
        lockedSessions.length > 0 ? <LockedHistory sessions={lockedSessions} /> : null
      }
      renderItem={({ item: session, index }) => (
        <GroupedRow index={index} rowCount={openSessions.length}>
          <HistoryRow
            session={session}
            onPress={() =>
              navigation.navigate('Result', { sessionId: session.id, origin: 'history' })
            }
          />
        </GroupedRow>
      )}
    />
  );
}
