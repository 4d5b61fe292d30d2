import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/device/keyboard';
import { corner, space, themedStyles } from '@/theme';

export const TABS = [
  { route: 'index', word: 'today', icon: 'restaurant' },
  { route: 'compra', word: 'grocery', icon: 'basket' },
  { route: 'progreso', word: 'progress', icon: 'stats-chart' },
  { route: 'chat', word: 'chat', icon: 'chatbubble-ellipses' },
  { route: 'mas', word: 'more', icon: 'grid' },
] as const;

const MAX_BADGE = 99;

export function TabStrip({ state, navigation, insets, unreadChat }: BottomTabBarProps & { unreadChat: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useKeyboardOpen()) return null;

  return (
    <View role="navigation" aria-label={t('tabs.label')} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, word, icon }) => {
          const name = t(`tabs.${word}`);
          const active = state.routes[state.index]?.name === route;
          const count = route === 'chat' ? unreadChat : 0;
          return (
            <Tappable
              key={route}
              role="tab"
              label={count > 0 ? t('tabs.unread', { tab: name, count }) : name}
              aria-selected={active}
              haptic="tick"
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, active && styles.activePill]}>
                <Icon name={active ? icon : `${icon}-outline`} size={22} tone={active ? 'spruce' : 'muted'} />
                {count > 0 && (
                  <View style={styles.badge}>
                    <Text variant="label" tone="onFill" center allowFontScaling={false} style={styles.name}>
                      {count > MAX_BADGE ? `${MAX_BADGE}+` : count}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="label"
                tone={active ? 'spruce' : 'muted'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.outline },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: corner.control },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  activePill: { backgroundColor: colors.sage },
  name: { fontSize: 12, lineHeight: 16 },
  badge: {
    position: 'absolute',
    top: -2,
    left: 30,
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: corner.round,
    backgroundColor: colors.olive,
  },
}));
