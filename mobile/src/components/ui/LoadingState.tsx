import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '@/theme';
import { Text } from './Text';

export function LoadingState({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.olive} />
      <Text tone="muted" center>
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
});
