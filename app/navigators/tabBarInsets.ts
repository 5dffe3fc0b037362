import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '../design-system';

/** Returns the distance between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** Returns the height that the floating tab bar covers. */
export function useTabBarInset(): number {
  return useTabBarOffset() + SIZE.tabBar;
}
