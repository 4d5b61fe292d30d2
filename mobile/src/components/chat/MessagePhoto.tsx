import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { useLocalCopy } from '@/hooks/useLocalCopy';
import { space } from '@/theme';

const OPEN_SHARE_OF_WINDOW = 0.65;

/** A message's picture, cropped to its bubble; a tap shows it whole. */
export function MessagePhoto({ path, time }: { path: string; time: string }) {
  const { t } = useTranslation('chat');
  const uri = useLocalCopy(path);
  const [isOpen, setOpen] = useState(false);
  const height = useWindowDimensions().height * OPEN_SHARE_OF_WINDOW;
  return (
    <>
      <Tappable label={t('openPhoto', { time })} onPress={() => setOpen(true)}>
        <Picture source={uri} label={null} height={180} fallbackIcon="image-outline" style={styles.inBubble} />
      </Tappable>
      {isOpen && (
        <Sheet title={t('photo')} onClose={() => setOpen(false)}>
          <Picture source={uri} label={t('photo')} height={height} fit="contain" fallbackIcon="image-outline" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ inBubble: { borderRadius: space.sm } });
