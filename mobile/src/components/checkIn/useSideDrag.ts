import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const SLOP = 8;

/**
 * Reports where a view was tapped or dragged to, from its left edge. A finger that only lands on it
 * while scrolling the page reports nothing. The view's children must not take touches.
 */
export function useSideDrag(onReach: (x: number) => void) {
  const touch = useRef({ x: 0, pageX: 0, pageY: 0, intent: 'tap' as 'tap' | 'drag' | 'scroll' });
  const [isHeld, setHeld] = useState(false);

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = touch.current;
    const [across, down] = [Math.abs(pageX - start.pageX), Math.abs(pageY - start.pageY)];
    if (start.intent === 'tap' && Math.max(across, down) > SLOP) start.intent = across > down ? 'drag' : 'scroll';
    if (start.intent === 'drag') onReach(start.x + pageX - start.pageX);
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { locationX, pageX, pageY } }) {
      touch.current = { x: locationX, pageX, pageY, intent: 'tap' };
      setHeld(true);
    },
    onResponderMove: follow,
    onResponderTerminationRequest: () => touch.current.intent !== 'drag',
    onResponderTerminate: () => setHeld(false),
    onResponderRelease(event) {
      follow(event);
      if (touch.current.intent === 'tap') onReach(touch.current.x);
      setHeld(false);
    },
  };
  return { handlers, isHeld };
}
