import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '@/theme';
import { filledShare, meterAccess, type MeterProps } from './meter';

interface Props extends MeterProps {
  size?: number;
  thickness?: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function RingMeter({ size = 72, thickness = 7, tone = 'olive', track = 'sage', children, ...meter }: Props) {
  const { colors } = useTheme();
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - thickness / 2, strokeWidth: thickness, fill: 'none' };
  const around = 2 * Math.PI * circle.r;
  const share = filledShare(meter.value);
  return (
    <View {...meterAccess(meter)} style={[styles.ring, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[track]} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[around * share, around]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
