import { useState, type ReactElement } from 'react';

import { DELETION_FAILURE_MESSAGE } from '../../components/labels';
import { useAsyncAction } from '../../components/useAsyncAction';
import { ListRow, ModalDialog, NoticeBanner, RowGroup } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import { useAppContext } from '../../stores/AppContext';
import { deleteAllData } from '../../stores/dataDeletion';

export function DataSettings(): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const [deletion, setDeletion] = useState<'idle' | 'confirming' | 'finished'>('idle');
  const { runAction, isPending, hasFailed } = useAsyncAction(async () => {
    await deleteAllData(context);
    setDeletion('finished');
  });

  return (
    <>
      {deletion === 'finished' && (
        <NoticeBanner tone="success" message="Your data has been deleted." />
      )}
      <RowGroup>
        <ListRow
          title="About Readlark"
          tile={{ icon: 'shield-checkmark', color: 'blue' }}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          title="Credits and licences"
          tile={{ icon: 'book', color: 'violet' }}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          title="Delete all data"
          tile={{ icon: 'trash', color: 'red' }}
          isDestructive
          onPress={() => setDeletion('confirming')}
        />
      </RowGroup>
      {deletion === 'confirming' && (
        <ModalDialog
          title="Delete all data?"
          message="Every text, picture, recording, score and setting will be deleted for ever. Only Premium and the number of sessions used this week will stay."
          confirm={{
            label: 'Delete everything',
            isDestructive: true,
            isBusy: isPending,
            onPress: runAction,
          }}
          cancel={{ label: 'Cancel', onPress: () => setDeletion('idle') }}
        >
          {hasFailed && <NoticeBanner tone="error" message={DELETION_FAILURE_MESSAGE} />}
        </ModalDialog>
      )}
    </>
  );
}
