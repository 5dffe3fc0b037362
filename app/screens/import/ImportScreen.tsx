import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { LoadingIndicator, PageLayout } from '../../design-system';
import type { ScreenProps } from '../../navigators/routes';
import { useAppContext } from '../../stores/AppContext';
import { createImport, type Import } from '../../stores/import/createImport';
import { CropStep } from './CropStep';
import { FailureStep } from './FailureStep';
import { LeaveGuard } from './LeaveGuard';
import { PageRangeStep } from './PageRangeStep';
import { RecognizingStep } from './RecognizingStep';
import { ReviewStep } from './ReviewStep';

function CurrentStep({ textImport }: { textImport: Import }): ReactElement {
  const phase = useStore(textImport.store, (state) => state.phase);
  const onCancel = textImport.cancelStep;

  switch (phase.kind) {
    case 'cropping':
      return (
        <CropStep
          image={phase.image}
          onConfirm={(edit) => textImport.recognizePhoto(phase.image, edit)}
          onRetake={textImport.pickPage}
          onCancel={onCancel}
        />
      );
    case 'choosingPages':
      return (
        <PageRangeStep
          pageCount={phase.document.pageCount}
          onConfirm={(pageIndex) => textImport.recognizeDocument(phase.document, pageIndex)}
          onCancel={onCancel}
        />
      );
    case 'recognizing':
      return <RecognizingStep {...phase} onCancel={onCancel} />;
    case 'failed':
      return <FailureStep {...phase} textImport={textImport} />;
    case 'reviewing':
    case 'saving':
    case 'saved':
      return <ReviewStep textImport={textImport} />;
    case 'picking':
    case 'canceled':
      return (
        <PageLayout onBack={onCancel}>
          <LoadingIndicator />
        </PageLayout>
      );
  }
}

export function ImportScreen({ route, navigation }: ScreenProps<'Import'>): ReactElement {
  const context = useAppContext();
  const [textImport] = useState(() =>
    createImport(context, route.params.source, route.params.image),
  );
  const phaseKind = useStore(textImport.store, (state) => state.phase.kind);

  useEffect(() => {
    const releaseFiles = context.temporaryFiles.retainFiles();
    if (textImport.store.getState().phase.kind === 'picking') textImport.pickPage();
    return () => {
      textImport.cancelStep();
      releaseFiles();
    };
  }, [context, textImport]);

  useEffect(() => {
    if (!navigation.isFocused()) return;
    if (phaseKind === 'canceled') navigation.goBack();
    if (phaseKind === 'saved') navigation.popTo('Tabs', { screen: 'MyTexts' });
  }, [navigation, phaseKind]);

  return (
    <>
      <CurrentStep textImport={textImport} />
      <LeaveGuard textImport={textImport} />
    </>
  );
}
