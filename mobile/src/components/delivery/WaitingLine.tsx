import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsConnected } from '@/hooks/useConnection';
import { useWaitingCount } from '@/hooks/useOutbox';
import { space, themedStyles } from '@/theme';

export function WaitingLine() {
  const { t } = useTranslation('delivery');
  const styles = useStyles();
  const count = useWaitingCount();
  const isConnected = useIsConnected();
  if (isConnected && count === 0) return null;
  return (
    <View role="status" style={styles.line}>
      <Icon name={isConnected ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={16} tone="muted" />
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4} style={styles.text}>
        {count > 0 ? t('waiting', { count }) : t('offline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  text: { flexShrink: 1 },
}));
