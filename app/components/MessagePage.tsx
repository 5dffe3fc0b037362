import type { ReactElement } from 'react';

import {
  MascotMessage,
  PageLayout,
  PillButton,
  ScreenFooter,
  ScrollContent,
  type ButtonAction,
  type MascotMessageProps,
} from '../design-system';

interface MessagePageProps extends Omit<MascotMessageProps, 'children'> {
  /** The first is the main one. */
  actions: readonly ButtonAction[];
  onBack?: () => void;
}

/** A whole screen that explains why something cannot continue, and offers ways forward. */
export function MessagePage({ actions, onBack, ...messageProps }: MessagePageProps): ReactElement {
  return (
    <PageLayout onBack={onBack}>
      <ScrollContent>
        <MascotMessage {...messageProps} />
      </ScrollContent>
      <ScreenFooter>
        {actions.map((action, index) => (
          <PillButton
            key={action.label}
            {...action}
            variant={index === 0 ? 'primary' : 'neutral'}
          />
        ))}
      </ScreenFooter>
    </PageLayout>
  );
}
