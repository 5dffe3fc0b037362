import type { ReactElement } from 'react';

import { useAppNavigation } from '../navigators/routes';
import { MessagePage } from './MessagePage';

export function LockedPage({ message }: { message: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MessagePage
      title="This is part of Premium"
      message={message}
      badge={{ icon: 'lock-closed', color: 'yellow' }}
      actions={[{ label: 'See Premium', onPress: () => navigation.navigate('Paywall') }]}
      onBack={() => navigation.goBack()}
    />
  );
}
