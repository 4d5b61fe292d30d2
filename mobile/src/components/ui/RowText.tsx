import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '@/theme';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  tone?: ColorRole;
  struck?: boolean;
  /** How far the text may grow, where controls leave it little width. */
  mostScale?: number;
}

/** The title over a hint that fills the middle of a row. */
export function RowText({ label, hint, tone, struck, mostScale = 2 }: Props) {
  return (
    <View style={styles.words}>
      <Text
        variant="strong"
        tone={struck ? 'muted' : tone}
        maxFontSizeMultiplier={mostScale}
        style={struck && styles.struck}
      >
        {label}
      </Text>
      {!!hint && (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={mostScale}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 }, struck: { textDecorationLine: 'line-through' } });
