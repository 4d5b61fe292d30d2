import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible?: boolean;
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible = true,
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onCancel} place="center">
      <Card style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {/* Takes the first focus, so that a repeated Enter confirms nothing. */}
          <Text variant="section" heading={2} {...{ tabIndex: -1 }}>
            {title}
          </Text>
          {!!text && <Text tone="muted">{text}</Text>}
          {children}
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'filled'}
            busy={busy}
            onPress={onConfirm}
            style={styles.confirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="outlined" onPress={onCancel} />
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, flexShrink: 1, padding: 0, marginBottom: space.xl },
  content: { gap: space.sm, padding: space.xl },
  confirm: { marginTop: space.md },
});
