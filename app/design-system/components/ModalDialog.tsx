import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../tokens/dimensions';
import { FIXED_COLORS } from '../tokens/themes';
import { AppText } from './AppText';
import { PillButton, type ButtonAction } from './PillButton';
import { Column } from './Stack';
import { SurfaceView } from './SurfaceView';

interface ModalDialogProps {
  title: string;
  message?: string;
  confirm: ButtonAction & { isDestructive?: boolean; isBusy?: boolean };
  /** Also runs on Android's back button. */
  cancel: ButtonAction;
  children?: ReactNode;
}

/** A question that blocks the screen for as long as it is mounted. */
export function ModalDialog({
  title,
  message,
  confirm,
  cancel,
  children,
}: ModalDialogProps): ReactElement {
  const { isDestructive, ...confirmProps } = confirm;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={cancel.onPress}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <SurfaceView kind="panel" style={styles.dialog}>
            <Column gap="sm">
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText tone="secondaryText">{message}</AppText>}
            </Column>
            {children}
            <Column gap="sm">
              <PillButton {...confirmProps} variant={isDestructive ? 'missed' : 'primary'} />
              <PillButton {...cancel} variant="neutral" />
            </Column>
          </SurfaceView>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    padding: SPACING.xl,
    gap: 20,
    borderRadius: RADIUS.panel,
  },
});
