import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ModalDialog } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import type { Import } from '../../stores/import/createImport';
import { hasUnsavedWork } from '../../stores/import/importState';

/** Asks before any kind of Back discards an unsaved text. */
export function LeaveGuard({ textImport }: { textImport: Import }): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const shouldAsk = useStore(textImport.store, hasUnsavedWork);

  usePreventRemove(shouldAsk, ({ data }) => {
    const { kind } = textImport.store.getState().phase;
    // Saving ends with its own navigation, which can precede the render that lifts the guard.
    if (kind === 'saved') navigation.dispatch(data.action);
    else if (kind === 'reviewing') setBlockedAction(data.action);
    else if (kind !== 'saving') textImport.cancelStep();
  });

  if (!blockedAction) return null;
  return (
    <ModalDialog
      title="Leave without saving?"
      message="This text will not be added to My Texts."
      confirm={{
        label: 'Leave',
        isDestructive: true,
        onPress: () => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        },
      }}
      cancel={{ label: 'Keep editing', onPress: () => setBlockedAction(null) }}
    />
  );
}
