import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import { Drawing, type DrawingName } from './Drawing';
import type { Action } from './Tappable';
import { Text } from './Text';

interface Props {
  drawing: DrawingName;
  title: string;
  /** 1 on a page that has no other title. */
  heading?: 1 | 2;
  text?: string;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ drawing, title, heading = 2, text, action, children }: Props) {
  return (
    <View style={styles.state}>
      <Drawing name={drawing} />
      <Text variant={heading === 1 ? 'title' : 'section'} heading={heading} center>
        {title}
      </Text>
      {!!text && (
        <Text tone="muted" center style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  text: { maxWidth: 340 },
  action: { marginTop: space.md, minWidth: 180, maxWidth: '100%' },
});
