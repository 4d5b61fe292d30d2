import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useKeyboardOpen } from '@/device/keyboard';
import type { TabBarProps } from '@/device/navigators';
import { useRow } from '@/hooks/useRecords';
import { corner, space, themedStyles } from '@/theme';

export const TABS = [
  { route: 'index', word: 'today', icon: 'restaurant' },
  { route: 'compra', word: 'grocery', icon: 'basket' },
  { route: 'progreso', word: 'progress', icon: 'stats-chart' },
  { route: 'chat', word: 'chat', icon: 'chatbubble-ellipses' },
  { route: 'mas', word: 'more', icon: 'grid' },
] as const;

const MAX_BADGE = 99;

interface TabProps {
  tab: (typeof TABS)[number];
  active: boolean;
  unread: number;
  open: TabBarProps['open'];
}

function Tab({ tab: { route, word, icon }, active, unread, open }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`tabs.${word}`);
  const tone = active ? 'spruce' : 'muted';
  return (
    <Tappable
      role="tab"
      label={unread > 0 ? t('tabs.unread', { tab: name, count: unread }) : name}
      aria-selected={active}
      haptic="tick"
      onPress={() => open(route)}
      style={styles.tab}
    >
      <View style={[styles.pill, active && styles.activePill]}>
        <Icon name={active ? icon : `${icon}-outline`} size={22} tone={tone} />
        {unread > 0 && (
          <View style={styles.badge}>
            <Text variant="label" tone="onFill" center allowFontScaling={false} style={styles.name}>
              {unread > MAX_BADGE ? `${MAX_BADGE}+` : unread}
            </Text>
          </View>
        )}
      </View>
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.15} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Tappable>
  );
}

export function TabStrip({ openRoute, open }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const unreadChat = useRow('threads')?.patientUnread ?? 0;
  if (useKeyboardOpen()) return null;

  return (
    <View role="navigation" aria-label={t('tabs.label')} style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            active={tab.route === openRoute}
            unread={tab.route === 'chat' ? unreadChat : 0}
            open={open}
          />
        ))}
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
