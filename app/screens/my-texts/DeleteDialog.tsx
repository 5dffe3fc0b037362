import type { ReactElement } from 'react';

import { DELETION_FAILURE_MESSAGE } from '../../components/labels';
import { useAsyncAction } from '../../components/useAsyncAction';
import { ModalDialog, NoticeBanner } from '../../design-system';
import { useAppContext } from '../../stores/AppContext';
import { deletePassage } from '../../stores/dataDeletion';
import type { PassageSummary } from '../../stores/queries/passageQueries';

interface DeleteDialogProps {
  passage: PassageSummary;
  onClose: () => void;
}

export function DeleteDialog({ passage, onClose }: DeleteDialogProps): ReactElement {
  const context = useAppContext();
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    await deletePassage(context, passage.id);
    onClose();
  });

  return (
    <ModalDialog
      title={`Delete “${passage.title}”?`}
      message="The text, its pictures and its recordings will be deleted. Your scores and your streak will stay."
      confirm={{ label: 'Delete', isDestructive: true, isBusy: isPending, onPress: runAction }}
      cancel={{ label: 'Cancel', onPress: onClose }}
    >
      {hasFailed && <NoticeBanner tone="error" message={DELETION_FAILURE_MESSAGE} />}
    </ModalDialog>
  );
}
