import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useColors } from '../theme';
import { RADIUS } from '../tokens/dimensions';
import { SPRING } from '../tokens/motion';
import { FIXED_COLORS } from '../tokens/themes';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'tile'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { primary, outline } = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_OFFSET : 0, SPRING) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? primary.fill : outline }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? primary.text : FIXED_COLORS.switchThumb },
          thumbStyle,
        ]}
      />
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      trailing={<SwitchMark isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 4, paddingRight: 4 + THUMB_OFFSET, borderRadius: RADIUS.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
