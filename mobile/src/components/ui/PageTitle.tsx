import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface Props {
  title?: string;
  subtitle?: string;
  variant: 'title' | 'section';
}

export function PageTitle({ title, subtitle, variant }: Props) {
  return (
    <View style={styles.titles}>
      {!!title && (
        <Text variant={variant} heading={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
