import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** The header stays on screen, so it must leave room for the page. */
const MOST_SCALE = 1.5;

interface Props {
  title?: string;
  subtitle?: string;
  variant: 'title' | 'section';
}

export function PageTitle({ title, subtitle, variant }: Props) {
  return (
    <View style={styles.titles}>
      {!!title && (
        <Text variant={variant} heading={1} maxFontSizeMultiplier={MOST_SCALE}>
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MOST_SCALE}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
