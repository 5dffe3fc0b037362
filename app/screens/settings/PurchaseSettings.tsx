import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking, Platform } from 'react-native';

import { getRestoreMessage } from '../../components/billingMessages';
import { useAsyncAction } from '../../components/useAsyncAction';
import { ListRow, NoticeBanner, RowGroup, useColors } from '../../design-system';
import { useAppContext } from '../../stores/AppContext';
import type { BillingOutcome } from '../../stores/premiumStore';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function PurchaseSettings(): ReactElement {
  const { premiumStore } = useAppContext();
  const { accentText } = useColors();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const restore = useAsyncAction(async () => {
    setOutcome(null);
    setOutcome(await premiumStore.getState().restorePurchases());
  });
  const manage = useAsyncAction(async () => {
    await Linking.openURL(SUBSCRIPTIONS_URL);
  });

  return (
    <>
      <RowGroup>
        <ListRow
          title="Restore purchases"
          tile={{ icon: 'refresh', color: 'green' }}
          trailing={
            restore.isPending ? (
              <ActivityIndicator accessibilityLabel="Restoring" color={accentText} />
            ) : undefined
          }
          onPress={restore.runAction}
        />
        <ListRow
          title="Manage Premium"
          tile={{ icon: 'card', color: 'yellow' }}
          onPress={manage.runAction}
        />
      </RowGroup>
      {outcome === 'unlocked' && <NoticeBanner tone="success" message="Premium is restored." />}
      {outcome !== null && outcome !== 'unlocked' && (
        <NoticeBanner tone="error" message={getRestoreMessage(outcome)} />
      )}
      {manage.hasFailed && (
        <NoticeBanner tone="error" message="Open your subscriptions in the store app." />
      )}
    </>
  );
}
