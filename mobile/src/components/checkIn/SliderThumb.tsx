import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import type { CheckInScale } from '@miplan/domain/checkIns';
import { useCalmMotion } from '@/theme';
import { StopDrawing } from './StopDrawing';

export const THUMB_SIZE = 54;

/** A number that springs to each new target, or jumps there under reduced motion. */
function useSprung(target: number, from = target) {
  const calm = useCalmMotion();
  const [value] = useState(() => new Animated.Value(calm ? target : from));
  useEffect(() => {
    if (calm) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 20,
      bounciness: 7,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [calm, target, value]);
  return value;
}

interface Props {
  scale: CheckInScale;
  value: number;
  stopWidth: number;
  isHeld: boolean;
}

export function SliderThumb({ scale, value, stopWidth, isHeld }: Props) {
  const translateX = useSprung((value - 0.5) * stopWidth - THUMB_SIZE / 2);
  const swell = useSprung(isHeld ? 1.08 : 1, 0.6);
  return (
    <Animated.View style={[styles.thumb, { transform: [{ translateX }, { scale: swell }] }]}>
      <StopDrawing scale={scale} value={value} size={THUMB_SIZE} chosen />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ thumb: { position: 'absolute', top: 0, left: 0 } });
