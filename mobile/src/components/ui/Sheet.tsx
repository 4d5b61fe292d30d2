import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { keyboardScrollable } from '@/device/keys';
import { Rise } from '@/device/Rise';
import { COLUMN_WIDTH, corner, space, themedStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useBottomInset } from './useBottomInset';

interface Props {
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ visible = true, title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} place="flex-end">
      <Rise distance={320} style={[styles.sheet, { paddingBottom: bottomInset + space.md }]}>
        <View style={styles.header}>
          <Text variant="section" heading={2} maxFontSizeMultiplier={1.5} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} variant="soft" onPress={onClose} />
        </View>
        <ScrollView {...keyboardScrollable} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {!!footer && <View style={styles.content}>{footer}</View>}
      </Rise>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    gap: space.xs,
    backgroundColor: colors.page,
    borderTopLeftRadius: corner.card,
    borderTopRightRadius: corner.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
}));
