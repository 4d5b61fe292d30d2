import { StyleSheet, View } from 'react-native';
import { corner, useTheme } from '@/theme';
import { filledShare, meterAccess, type MeterProps } from './meter';

export function BarMeter({ tone = 'olive', track = 'sage', ...meter }: MeterProps) {
  const { colors } = useTheme();
  return (
    <View {...meterAccess(meter)} style={[styles.bar, { backgroundColor: colors[track] }]}>
      <View style={[styles.bar, { width: `${filledShare(meter.value) * 100}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: corner.round } });
