import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ListRow,
  MascotMessage,
  PageLayout,
  RowGroup,
  ScrollContent,
  SectionTitle,
} from '../../design-system';
import type { ScreenProps } from '../../navigators/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <PageLayout title="About" onBack={() => navigation.goBack()}>
      <ScrollContent bottomInset={bottom}>
        <MascotMessage
          title="Readlark"
          message={`Version ${Constants.expoConfig?.version ?? 'unknown'}`}
        />
        <SectionTitle title="Your privacy" />
        <RowGroup>
          <ListRow
            title="Your voice stays here"
            subtitle="Listening happens on this device. Recordings are never uploaded or backed up."
            tile={{ icon: 'mic', color: 'blue' }}
          />
          <ListRow
            title="Your pages stay yours"
            subtitle="They are kept only on this device and in your own backup."
            tile={{ icon: 'document-text', color: 'green' }}
          />
          <ListRow
            title="No account, no tracking"
            subtitle="We collect nothing about you. Only buying Premium uses the internet."
            tile={{ icon: 'shield-checkmark', color: 'violet' }}
          />
        </RowGroup>
        <SectionTitle title="Good to know" />
        <RowGroup>
          <ListRow
            title="What green means"
            subtitle="Your device heard that word. Readlark does not judge your accent."
            tile={{ icon: 'checkmark-circle', color: 'green' }}
          />
          <ListRow
            title="Credits and licences"
            tile={{ icon: 'book', color: 'yellow' }}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
      </ScrollContent>
    </PageLayout>
  );
}
