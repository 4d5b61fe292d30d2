import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CheckIn } from '@miplan/domain/records';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { liveRegion } from '@/device/announce';
import { useDelivery } from '@/hooks/useDelivery';
import { useProfessionalName } from '@/hooks/useSession';
import { space } from '@/theme';

const ICONS = { saved: 'phone-portrait-outline', sent: 'checkmark-done', refused: 'alert-circle' } as const;

export function useCheckInDelivery({ stamp }: CheckIn) {
  const { t } = useTranslation('checkIn');
  const state = useDelivery(stamp.clientId);
  const name = useProfessionalName();
  return { icon: ICONS[state], text: t(`delivery.${state}`, { name }) };
}

export function DeliveryLine({ checkIn, lines }: { checkIn: CheckIn; lines?: number }) {
  const { icon, text } = useCheckInDelivery(checkIn);
  return (
    <View {...liveRegion} style={styles.line}>
      <Icon name={icon} size={16} tone="muted" />
      <Text variant="caption" tone="muted" numberOfLines={lines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
