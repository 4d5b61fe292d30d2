import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useCalmMotion } from '@/theme';

const RISE_MS = 220;

/** Slides up into place by `distance` when it mounts. */
export function Rise({ distance, style, ...rest }: ViewProps & { distance: number }) {
  const calm = useCalmMotion();
  const [offset] = useState(() => new Animated.Value(calm ? 0 : distance));

  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);

  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]} {...rest} />;
}
