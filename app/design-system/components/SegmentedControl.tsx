import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SIZE, SPACING } from '../tokens/dimensions';
import { AnimatedPressable } from './AnimatedPressable';
import { AppText } from './AppText';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
  isOnCard?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  onSelect,
  isOnCard = false,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const trackColor = isOnCard ? colors.control : colors.card;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: trackColor }]}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <AnimatedPressable
            key={value}
            role="radio"
            aria-label={labels[value]}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary.fill }]}
          >
            <AppText
              variant="label"
              color={isSelected ? colors.primary.text : colors.secondaryText}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {labels[value]}
            </AppText>
          </AnimatedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget - TRACK_PADDING,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
