import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

export function SectionTitle({ title, accessory }: { title: string; accessory?: ReactNode }) {
  return (
    <View style={styles.line}>
      <Text variant="section" heading={2} style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginTop: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
