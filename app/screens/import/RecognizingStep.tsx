import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  LinearProgress,
  MascotMessage,
  PageLayout,
  PillButton,
  ScreenFooter,
  ScrollContent,
  useColors,
} from '../../design-system';

interface RecognizingStepProps {
  pageIndex: number;
  pageCount: number;
  onCancel: () => void;
}

export function RecognizingStep({
  pageIndex,
  pageCount,
  onCancel,
}: RecognizingStepProps): ReactElement {
  const { accentText } = useColors();
  const hasSeveralPages = pageCount > 1;
  return (
    <PageLayout>
      <ScrollContent>
        <MascotMessage
          title={
            hasSeveralPages ? `Reading page ${pageIndex + 1} of ${pageCount}` : 'Reading your page'
          }
          message="This happens on your device. Nothing is uploaded."
          badge={{ icon: 'scan', color: 'green' }}
        >
          {hasSeveralPages ? (
            <LinearProgress label="Pages read" fraction={pageIndex / pageCount} />
          ) : (
            <ActivityIndicator accessibilityLabel="Reading" color={accentText} />
          )}
        </MascotMessage>
      </ScrollContent>
      <ScreenFooter>
        <PillButton label="Cancel" variant="neutral" onPress={onCancel} />
      </ScreenFooter>
    </PageLayout>
  );
}
