import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { announceShown } from '@/device/announce';
import { corner, space, useTheme } from '@/theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Tappable, type Action } from './Tappable';
import { Text } from './Text';
import { TINTS } from './tints';

interface Props {
  icon: Glyph;
  text: string;
  detail?: string;
  /** An error is read out when it appears. */
  tint?: 'sage' | 'neutral' | 'amber' | 'water' | 'error';
  /** Makes the message itself a button, named by `text`. */
  onPress?: () => void;
  action?: Action;
  onDismiss?: () => void;
  dismissLabel?: string;
}

export function Banner({ icon, text, detail, tint = 'sage', onPress, action, onDismiss, dismissLabel }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, ink } = TINTS[tint];
  const isError = tint === 'error';

  useEffect(() => {
    if (isError) announceShown(text);
  }, [isError, text]);

  const message = (
    <>
      <Icon name={icon} size={22} tone={ink} />
      <View style={styles.words}>
        <Text variant={onPress || detail || onDismiss ? 'chip' : 'body'} style={styles.text}>
          {text}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {onPress && !onDismiss && <Icon name="chevron-forward" tone={ink} />}
    </>
  );

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <View style={styles.content}>
        {onPress ? (
          <Tappable label={text} accessibilityHint={detail} onPress={onPress} style={styles.message}>
            {message}
          </Tappable>
        ) : (
          <View style={styles.message}>{message}</View>
        )}
        {action && <Button {...action} variant="bare" tone={isError ? ink : 'spruce'} compact style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon="close" label={dismissLabel ?? t('dismiss')} variant="bare" tone="muted" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: corner.control },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.control,
  },
  words: { flex: 1 },
  text: { fontSize: 15, lineHeight: 20 },
  action: { maxWidth: '100%' },
});
