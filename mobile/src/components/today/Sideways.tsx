import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { space } from '@/theme';

const CLAIM_DISTANCE = 24;
const SWIPE_DISTANCE = 56;

/** Reports a sideways swipe over its children: 1 towards what comes next, -1 back. */
export function Sideways({
  onSwipe,
  grow,
  children,
}: {
  onSwipe: (step: 1 | -1) => void;
  grow?: boolean;
  children: ReactNode;
}) {
  const start = useRef({ x: 0, y: 0 });

  function begin({ nativeEvent }: GestureResponderEvent) {
    start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSideways({ nativeEvent }: GestureResponderEvent) {
    const across = Math.abs(nativeEvent.pageX - start.current.x);
    return across > CLAIM_DISTANCE && across > 2 * Math.abs(nativeEvent.pageY - start.current.y);
  }

  function finish({ nativeEvent }: GestureResponderEvent) {
    const moved = nativeEvent.pageX - start.current.x;
    if (Math.abs(moved) > SWIPE_DISTANCE) onSwipe(moved < 0 ? 1 : -1);
  }

  return (
    <View
      onStartShouldSetResponderCapture={begin}
      onMoveShouldSetResponderCapture={isSideways}
      onResponderTerminationRequest={() => false}
      onResponderRelease={finish}
      style={[styles.area, grow && styles.grow]}
    >
      {children}
    </View>
  );
}

// A browser would take a sideways swipe for its own back and forward.
const ownSideways = Platform.select({ web: { touchAction: 'pan-y pinch-zoom' } });

const styles = StyleSheet.create({ area: { gap: space.sm, ...ownSideways }, grow: { flexGrow: 1 } });
