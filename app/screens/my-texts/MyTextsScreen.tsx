import type { ReactElement } from 'react';

import { QueryFallback } from '../../components/QueryFallback';
import { MascotMessage, PageLayout, PillButton, ScrollContent } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import { usePassageList } from '../../stores/queries/passageQueries';
import { PassageList } from './PassageList';

export function MyTextsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const bottomInset = useTabBarInset();
  const query = usePassageList();
  const addAction = {
    label: 'Add',
    icon: 'add',
    onPress: () => navigation.navigate('AddText'),
  } as const;

  if (query.data?.length === 0) {
    return (
      <PageLayout title="My Texts">
        <ScrollContent bottomInset={bottomInset}>
          <MascotMessage
            title="Scan or paste your first text"
            message="A page from your school book, a worksheet, an article."
          >
            <PillButton {...addAction} />
            <PillButton
              label="Or try one from the Library"
              variant="link"
              onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
            />
          </MascotMessage>
        </ScrollContent>
      </PageLayout>
    );
  }
  return (
    <PageLayout
      title="My Texts"
      headerAction={query.data && <PillButton {...addAction} isCompact />}
    >
      {query.data ? <PassageList passages={query.data} /> : <QueryFallback query={query} />}
    </PageLayout>
  );
}
