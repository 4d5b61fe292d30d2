import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { FirstSync } from '@/components/shell/FirstSync';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { keyboardScrollable } from '@/device/keys';
import { useConversation } from '@/hooks/useConversation';
import { useReadMarks } from '@/hooks/useReadMarks';
import { useProfessionalName } from '@/hooks/useSession';
import { space, themedStyles } from '@/theme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function ChatScreen() {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const name = useProfessionalName();
  const { messages, shownUpTo, hasOlder, isKnownEmpty, professionalReadUpTo } = useConversation();
  useReadMarks(shownUpTo);

  return (
    <TabPage title={t('common:tabs.chat')} subtitle={name} scroll={false} footer={<Composer />}>
      <View style={styles.notice}>
        <Icon name="information-circle-outline" size={18} tone="muted" />
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3} style={styles.noticeText}>
          {t('notLive')}
        </Text>
      </View>
      {messages.length > 0 ? (
        <MessageList messages={messages} hasOlder={hasOlder} readUpTo={professionalReadUpTo} />
      ) : (
        <ScrollView {...keyboardScrollable} contentContainerStyle={styles.blank}>
          {isKnownEmpty ? (
            <EmptyState drawing="chat" title={t('empty.title')} text={t('empty.text', { name })} />
          ) : (
            <FirstSync />
          )}
        </ScrollView>
      )}
    </TabPage>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.inset,
  },
  noticeText: { flex: 1 },
  blank: { flexGrow: 1, paddingHorizontal: space.lg },
}));
