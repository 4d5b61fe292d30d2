import { Animated, StyleSheet } from 'react-native';
import type { CheckInScale } from '@miplan/domain/checkIns';
import { useSprung } from '@/components/ui/useSprung';
import { StopDrawing } from './StopDrawing';

export const THUMB_SIZE = 54;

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
