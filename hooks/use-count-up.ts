import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/constants/theme';

/** Rises from 0 to `target`, or is `target` at once when disabled or under reduced motion. */
export function useCountUp(target: number, isEnabled = true): number {
  const isAnimated = !useReducedMotion() && isEnabled;
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!isAnimated) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function advanceFrame() {
      const fraction = Math.min(1, (Date.now() - startTime) / durations.slow);
      setProgress(1 - (1 - fraction) ** 3);
      if (fraction < 1) frameId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAnimated]);

  return isAnimated ? target * progress : target;
}
