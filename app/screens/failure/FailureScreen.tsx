import type { ReactElement } from 'react';

import { MessagePage } from '../../components/MessagePage';
import type { StartupFailure } from '../../stores/useStartup';

const MESSAGES = {
  storage: {
    title: 'Readlark could not start',
    message: 'Nothing has been deleted. If your device is full, free some space and try again.',
  },
  newerDatabase: {
    title: 'Please update Readlark',
    message:
      'Your texts were saved by a newer Readlark. They are safe, and will open after the update.',
  },
  rendering: { title: 'Something went wrong', message: 'Your texts and your progress are safe.' },
};

interface FailureScreenProps {
  cause: StartupFailure | 'rendering';
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  return (
    <MessagePage
      {...MESSAGES[cause]}
      badge={{ icon: 'construct', color: 'yellow' }}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
