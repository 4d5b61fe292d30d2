import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '@/device/afterPaint';

/** The rows of a list to draw: a screenful at first, and another after each paint, so that taps get through. */
export function useDrawnRows<Row>(rows: readonly Row[], screenful: number): Row[] {
  const [count, setCount] = useState(screenful);
  const isComplete = count >= rows.length;
  useEffect(() => {
    if (!isComplete) afterPaint(() => startTransition(() => setCount(count + screenful)));
  }, [count, isComplete, screenful]);
  return rows.slice(0, count);
}
