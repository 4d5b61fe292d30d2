import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useCalmMotion } from '@/theme';

/** A number that springs to each new target, or jumps there under reduced motion. */
export function useSprung(target: number, from = target) {
  const calm = useCalmMotion();
  const [value] = useState(() => new Animated.Value(calm ? target : from));
  useEffect(() => {
    if (calm) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 22,
      bounciness: 5,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [calm, target, value]);
  return value;
}
