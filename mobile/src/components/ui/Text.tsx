import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { styleFor, textStyles, useTheme, type ColorRole, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: ColorRole;
  /** Makes it a heading of that level. */
  heading?: 1 | 2 | 3;
  center?: boolean;
  /** Digits of equal width, for figures that change or line up. */
  tabular?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', heading, center, tabular, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={variant === 'hero' ? 1.4 : 2}
      style={[lookOf(variant, colors[tone]), center && styles.center, tabular && styles.tabular, style]}
      {...rest}
    />
  );
}

const lookOf = styleFor((variant: TextVariant, color: string) => ({ ...textStyles[variant], color }));

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
