import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

export interface Fact {
  icon: Glyph;
  text: string;
}

export function OptionFacts({ facts }: { facts: readonly Fact[] }) {
  return (
    <View style={styles.facts}>
      {facts.map(({ icon, text }) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} size={14} tone="muted" />
          <Text variant="caption" tone="muted" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
