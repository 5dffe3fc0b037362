import type { ReactElement } from 'react';

import { STORAGE_ADVICE } from '../../components/labels';
import { NoticeBanner, PageLayout, ScrollContent, SectionTitle } from '../../design-system';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import { useSettings } from '../../stores/settingsStore';
import { DataSettings } from './DataSettings';
import { PracticeSettings } from './PracticeSettings';
import { PremiumCard } from './PremiumCard';
import { PurchaseSettings } from './PurchaseSettings';

export function SettingsScreen(): ReactElement {
  const bottomInset = useTabBarInset();
  const { hasSaveFailed } = useSettings();
  return (
    <PageLayout title="Settings">
      <ScrollContent bottomInset={bottomInset}>
        <PremiumCard />
        {hasSaveFailed && (
          <NoticeBanner
            tone="error"
            message={`That setting will not be remembered. ${STORAGE_ADVICE}`}
          />
        )}
        <SectionTitle title="Practice" />
        <PracticeSettings />
        <SectionTitle title="Purchases" />
        <PurchaseSettings />
        <SectionTitle title="Privacy and data" />
        <DataSettings />
      </ScrollContent>
    </PageLayout>
  );
}
