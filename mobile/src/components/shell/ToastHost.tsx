import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { liveRegion } from '@/device/announce';
import { Rise } from '@/device/Rise';
import { hideToast, useToastStore } from '@/stores/toast';
import { corner, space, themedStyles } from '@/theme';

export function ToastHost() {
  const styles = useStyles();
  const { toast, floor } = useToastStore();
  const action = toast?.action;

  function act() {
    hideToast();
    action?.onPress();
  }

  return (
    <View {...liveRegion} style={[styles.area, { height: floor ?? '100%' }]}>
      {toast && (
        <Rise distance={space.lg} style={styles.toast}>
          <Text tone="onFill" numberOfLines={action && 3} maxFontSizeMultiplier={1.4} style={styles.text}>
            {toast.text}
          </Text>
          {action && <Button label={action.label} onPress={act} variant="bare" tone="onInkAction" compact />}
        </Rise>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    padding: space.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
    backgroundColor: colors.ink,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.22)',
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingHorizontal: space.md, marginVertical: 14, fontSize: 15 },
}));
