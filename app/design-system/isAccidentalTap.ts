import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 20;

let previousTap: { label: string; time: number; x: number; y: number } | undefined;

/**
 * Records a tap on the button named `label`. Returns whether it is the second half of a double tap
 * whose first half put this button under the finger, as Stop does with Done.
 */
export function isAccidentalTap(label: string, event: GestureResponderEvent | undefined): boolean {
  // A screen reader's activation has no position, and the distance is then NaN.
  const tap = {
    label,
    time: Date.now(),
    x: event?.nativeEvent.pageX ?? NaN,
    y: event?.nativeEvent.pageY ?? NaN,
  };
  const isAccidental =
    previousTap !== undefined &&
    previousTap.label !== label &&
    Math.abs(tap.time - previousTap.time) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isAccidental) previousTap = tap;
  return isAccidental;
}
