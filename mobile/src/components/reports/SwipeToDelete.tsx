import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { corner, space, themedStyles, useCalmMotion } from '@/theme';

const STARTS_AT = 12;
const ASKS_AT = 80;

// In a browser, this leaves sideways drags to the row and upright ones to the page.
const SIDEWAYS_DRAGS = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;

/** A row that follows a leftward swipe, and calls `onSwiped` when it is let go far enough. */
export function SwipeToDelete({ onSwiped, children }: { onSwiped: () => void; children: ReactNode }) {
  const styles = useStyles();
  const calm = useCalmMotion();
  const [shift] = useState(() => new Animated.Value(0));
  const [isDragging, setDragging] = useState(false);

  function settle() {
    const back = Animated.timing(shift, { toValue: 0, duration: calm ? 0 : 160, useNativeDriver: false });
    back.start(() => setDragging(false));
  }

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => -dx > STARTS_AT && -dx > 2 * Math.abs(dy),
    onPanResponderGrant: () => setDragging(true),
    onPanResponderMove: (_, { dx }) => shift.setValue(Math.min(0, dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderTerminate: settle,
    onPanResponderRelease: (_, { dx }) => {
      settle();
      if (-dx > ASKS_AT) onSwiped();
    },
  });

  return (
    <View {...panHandlers} style={SIDEWAYS_DRAGS}>
      {isDragging && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon name="trash-outline" size={24} tone="onFill" />
        </View>
      )}
      <Animated.View style={[isDragging && styles.untouchable, { transform: [{ translateX: shift }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: corner.control,
    backgroundColor: colors.red,
  },
  // Letting go of a mouse over the row would otherwise click it.
  untouchable: { pointerEvents: 'none' },
}));
