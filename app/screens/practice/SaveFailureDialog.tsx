import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { STORAGE_ADVICE } from '../../components/labels';
import { ModalDialog, PillButton } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import type { Practice } from '../../stores/practice/createPractice';

export function SaveFailureDialog({ practice }: { practice: Practice }): ReactElement | null {
  const navigation = useAppNavigation();
  const phase = useStore(practice.store, (state) => state.phase);
  if (phase.kind !== 'saveFailed') return null;

  return (
    <ModalDialog
      title="Your score is not saved yet"
      message={STORAGE_ADVICE}
      confirm={{
        label: 'Try again',
        onPress: () => void practice.retrySave({ shouldKeepRecording: true }),
      }}
      cancel={{ label: 'Leave without the score', onPress: () => navigation.goBack() }}
    >
      {phase.reading.recordingUris.length > 0 && (
        <PillButton
          label="Save without the recording"
          variant="link"
          onPress={() => void practice.retrySave({ shouldKeepRecording: false })}
        />
      )}
    </ModalDialog>
  );
}
