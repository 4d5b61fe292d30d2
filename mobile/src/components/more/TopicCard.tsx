import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { Glyph } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tint } from '@/components/ui/tints';
import { space } from '@/theme';

interface Props {
  icon: Glyph;
  tint?: Tint;
  title: string;
  text: string;
}

export function TopicCard({ icon, tint, title, text }: Props) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconDisc icon={icon} tint={tint} />
        <Text variant="section" heading={2} maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="muted">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
