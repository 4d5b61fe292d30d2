import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/device/afterPaint';

/** How many of a list's `total` rows to draw: a screenful at first, and another after each paint, so that taps get through. */
export function useDrawnCount(total: number, screenful: number): number {
  const [count, setCount] = useState(screenful);
  const isComplete = count >= total;
  useEffect(() => {
    if (!isComplete) afterPaint(() => startTransition(() => setCount(count + screenful)));
  }, [count, isComplete, screenful]);
  return count;
}
