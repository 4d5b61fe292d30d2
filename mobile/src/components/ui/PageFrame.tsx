import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/device/keyboard';
import { keyboardScrollable } from '@/device/keys';
import { PullControl } from '@/device/PullControl';
import { setToastFloor } from '@/stores/toast';
import { space, themedStyles, useTheme } from '@/theme';

export interface PageProps {
  /** Drawn at the right of the title. */
  accessory?: ReactNode;
  /** False gives an unpadded body that fills the page, for a list that scrolls by itself. */
  scroll?: boolean;
  /** Turns on pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface Props extends Omit<PageProps, 'accessory'> {
  header: ReactNode;
  bottomInset?: number;
}

/** What `TabPage` and `StackPage` share. */
export function PageFrame({ header, scroll = true, onRefresh, footer, bottomInset = 0, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [bodyEnd, setBodyEnd] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (bodyEnd > 0) setToastFloor(bodyEnd);
    }, [bodyEnd]),
  );

  function measureBody({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setBodyEnd(layout.height > 0 ? layout.y + layout.height : 0);
  }

  function refresh() {
    const stop = () => setRefreshing(false);
    setRefreshing(true);
    onRefresh?.().then(stop, stop);
  }

  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottomInset }]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.body} onLayout={measureBody}>
        {scroll ? (
          <FormScroll
            {...keyboardScrollable}
            clearance={footerHeight + space.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={
              onRefresh && (
                <PullControl
                  refreshing={refreshing}
                  onRefresh={refresh}
                  tintColor={colors.olive}
                  colors={[colors.olive]}
                  progressBackgroundColor={colors.card}
                />
              )
            }
          >
            {children}
          </FormScroll>
        ) : (
          children
        )}
      </View>
      {!!footer && (
        <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
