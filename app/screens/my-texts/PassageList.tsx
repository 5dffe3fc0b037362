import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { useListContentStyle } from '../../components/contentLayout';
import { AppText, GroupedRow, SPACING } from '../../design-system';
import { useAppNavigation } from '../../navigators/routes';
import { useTabBarInset } from '../../navigators/tabBarInsets';
import type { PassageSummary } from '../../stores/queries/passageQueries';
import { DeleteDialog } from './DeleteDialog';
import { PassageRow } from './PassageRow';
import { RenameDialog } from './RenameDialog';
import { ResumeCard } from './ResumeCard';

interface OpenDialog {
  kind: 'rename' | 'delete';
  passage: PassageSummary;
}

/** `passages` must not be empty. */
export function PassageList({ passages }: { passages: readonly PassageSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const contentStyle = useListContentStyle(useTabBarInset());
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const latestPassage = passages.reduce((latest, passage) =>
    passage.lastUsedAt > latest.lastUsedAt ? passage : latest,
  );

  function openPassage({ id, nextSentenceIndex }: PassageSummary): void {
    navigation.navigate('Practice', {
      passageId: id,
      sentenceIndex: nextSentenceIndex ?? undefined,
    });
  }

  return (
    <>
      <FlashList
        data={passages}
        keyExtractor={(passage) => passage.id}
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ResumeCard
            title={latestPassage.title}
            isNew={latestPassage.lastAccuracy === null}
            onPress={() => openPassage(latestPassage)}
          />
        }
        ListFooterComponent={
          <AppText
            variant="secondary"
            tone="secondaryText"
            isCentered
            style={{ marginTop: SPACING.lg }}
          >
            Swipe a text to rename or delete it.
          </AppText>
        }
        renderItem={({ item: passage, index }) => (
          <GroupedRow index={index} rowCount={passages.length}>
            <PassageRow
              key={passage.id}
              passage={passage}
              onOpen={() => openPassage(passage)}
              onAction={(kind) => setDialog({ kind, passage })}
            />
          </GroupedRow>
        )}
      />
      {dialog?.kind === 'rename' && (
        <RenameDialog passage={dialog.passage} onClose={() => setDialog(null)} />
      )}
      {dialog?.kind === 'delete' && (
        <DeleteDialog passage={dialog.passage} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
