import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import {
  AppIcon,
  AppText,
  FIXED_COLORS,
  RADIUS,
  SIZE,
  SPACING,
  SPRING,
  useColors,
  type AppIconName,
} from '../design-system';
import type { TabParams } from './routes';
import { useTabBarOffset } from './tabBarInsets';

const SELECTED_TAB_FLEX_GROW = 2.4;

interface Tab {
  name: keyof TabParams;
  label: string;
  icon: AppIconName;
}

const TABS: readonly Tab[] = [
  { name: 'MyTexts', label: 'My Texts', icon: 'document-text' },
  { name: 'Library', label: 'Library', icon: 'library' },
  { name: 'Progress', label: 'Progress', icon: 'stats-chart' },
  { name: 'Settings', label: 'Settings', icon: 'settings' },
];

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { primary, tabBar } = useColors();
  const widthStyle = useAnimatedStyle(() => ({
    flexGrow: withSpring(isSelected ? SELECTED_TAB_FLEX_GROW : 1, SPRING),
  }));
  return (
    <Animated.View style={[styles.slot, widthStyle]}>
      <Pressable
        role="tab"
        aria-label={tab.label}
        aria-selected={isSelected}
        onPress={onPress}
        style={({ pressed }) => [
          styles.tab,
          isSelected && { backgroundColor: primary.fill },
          pressed && styles.pressed,
        ]}
      >
        <AppIcon name={tab.icon} color={isSelected ? primary.text : tabBar.text} />
        {isSelected && (
          <AppText
            variant="label"
            color={primary.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {tab.label}
          </AppText>
        )}
      </Pressable>
    </Animated.View>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { tabBar } = useColors();
  const bottom = useTabBarOffset();
  return (
    <View style={[styles.container, { bottom }]}>
      <View role="tablist" style={[styles.bar, { backgroundColor: tabBar.fill }]}>
        {TABS.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index]?.name === tab.name}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    height: SIZE.tabBar,
    padding: 10,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    boxShadow: `0 6px 18px ${FIXED_COLORS.shadow}`,
  },
  slot: { flexBasis: 0 },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  pressed: { opacity: 0.7 },
});
