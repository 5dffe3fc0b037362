import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, PillButton, RADIUS, SPACING, useColors, useScheme } from '../../design-system';
import type { Session } from '../../domain/sessions/session';
import { useAppNavigation } from '../../navigators/routes';
import { HistoryRow } from './HistoryRow';

const BLURRED_ROW_COUNT = 3;

export function LockedHistory({ sessions }: { sessions: readonly Session[] }): ReactElement {
  const navigation = useAppNavigation();
  const { card } = useColors();
  const scheme = useScheme();
  const rowsRef = useRef<View>(null);

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BlurTargetView ref={rowsRef} style={[StyleSheet.absoluteFill, { backgroundColor: card }]}>
          {sessions.slice(0, BLURRED_ROW_COUNT).map((session) => (
            <HistoryRow key={session.id} session={session} />
          ))}
        </BlurTargetView>
        <BlurView
          blurTarget={rowsRef}
          blurMethod="dimezisBlurView"
          tint={scheme}
          intensity={45}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <AppText variant="strong" isCentered>
        Your older sessions are safe
      </AppText>
      <PillButton
        label="See them with Premium"
        icon="lock-closed"
        isCompact
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 200,
    marginTop: SPACING.md,
    padding: SPACING.lg,
    gap: SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
