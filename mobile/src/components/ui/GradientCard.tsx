import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { corner, space, useTheme } from '@/theme';

/** At most one to a screen. What is on it uses the `hero…` colours. */
export function GradientCard({ style, ...rest }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroFrom, colors.heroTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, padding: space.lg, gap: space.md, overflow: 'hidden' },
});
