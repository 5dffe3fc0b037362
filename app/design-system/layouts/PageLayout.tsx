import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { CircleButton } from '../components/CircleButton';
import { Row } from '../components/Stack';
import { SurfaceView } from '../components/SurfaceView';
import { CONTENT_COLUMN, SIZE, SPACING } from '../tokens/dimensions';

interface PageLayoutProps {
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A screen on the plain background. Its content stays above the keyboard. */
export function PageLayout({
  title,
  onBack,
  headerAction,
  children,
}: PageLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceView kind="page" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row style={[styles.header, { marginTop: insets.top + SPACING.md }]}>
          {onBack && <CircleButton label="Back" icon="arrow-back" onPress={onBack} />}
          {title !== undefined && (
            <AppText variant={onBack ? 'heading' : 'title'} role="heading" style={styles.fill}>
              {title}
            </AppText>
          )}
          {headerAction}
        </Row>
        {children}
      </KeyboardAvoidingView>
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    marginBottom: SPACING.xs,
  },
});
