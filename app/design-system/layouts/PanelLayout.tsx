import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceView } from '../components/SurfaceView';
import { CONTENT_COLUMN, RADIUS, SPACING } from '../tokens/dimensions';

interface PanelLayoutProps {
  header: ReactNode;
  children: ReactNode;
}

/** A screen with a header on the brand colour above a rounded panel. */
export function PanelLayout({ header, children }: PanelLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <SurfaceView kind="brand" style={styles.screen}>
      <StatusBar style="dark" />
      <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>{header}</View>
      <SurfaceView kind="panel" style={styles.panel}>
        {children}
      </SurfaceView>
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { ...CONTENT_COLUMN, padding: SPACING.lg },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
});
