import { useState, type ReactElement } from 'react';

import { STORAGE_ADVICE } from '../../components/labels';
import { useAsyncAction } from '../../components/useAsyncAction';
import { LabeledInput, ModalDialog } from '../../design-system';
import { MAXIMUM_TITLE_LENGTH } from '../../domain/passages/passage';
import { normalizeTitle } from '../../domain/passages/titles';
import { useAppContext } from '../../stores/AppContext';
import { renamePassage } from '../../stores/passages/renamePassage';
import type { PassageSummary } from '../../stores/queries/passageQueries';

interface RenameDialogProps {
  passage: PassageSummary;
  onClose: () => void;
}

export function RenameDialog({ passage, onClose }: RenameDialogProps): ReactElement {
  const context = useAppContext();
  const [title, setTitle] = useState(passage.title);
  const normalizedTitle = normalizeTitle(title);
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    if (normalizedTitle === '') return;
    await renamePassage(context, passage.id, normalizedTitle);
    onClose();
  });
  const saveError = hasFailed ? `The title was not saved. ${STORAGE_ADVICE}` : undefined;

  return (
    <ModalDialog
      title="Rename this text"
      confirm={{ label: 'Save', isBusy: isPending, onPress: runAction }}
      cancel={{ label: 'Cancel', onPress: onClose }}
    >
      <LabeledInput
        label="Title"
        value={title}
        maxLength={MAXIMUM_TITLE_LENGTH}
        error={normalizedTitle === '' ? 'Type a title.' : saveError}
        autoFocus
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={() => runAction()}
      />
    </ModalDialog>
  );
}
