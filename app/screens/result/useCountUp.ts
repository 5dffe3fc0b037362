import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS } from '../../design-system';

/** Returns a number that rises from 0 to `value`, or `value` at once under reduced motion. */
export function useCountUp(value: number): number {
  const isMotionReduced = useReducedMotion();
  const [progress, setProgress] = useState(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    let startTime: number | undefined;
    let frameId = requestAnimationFrame(function advanceFrame(time) {
      startTime ??= time;
      const newProgress = Math.min(1, (time - startTime) / DURATION_MS.countUp);
      setProgress(newProgress);
      if (newProgress < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced]);

  return value * (1 - (1 - progress) ** 3);
}
