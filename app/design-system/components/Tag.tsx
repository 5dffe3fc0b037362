import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING } from '../tokens/dimensions';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  variant?: 'neutral' | 'correct' | 'missed';
}

export function Tag({ label, variant = 'neutral' }: TagProps): ReactElement {
  const { fill, text } = useColors()[variant];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <AppText variant="label" color={text} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.md, paddingVertical: 5, borderRadius: RADIUS.pill },
});
