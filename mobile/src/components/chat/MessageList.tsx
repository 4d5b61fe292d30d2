import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { localDay, type Day } from '@miplan/domain/days';
import type { Message } from '@miplan/domain/records';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { keyboardScrollable } from '@/device/keys';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { errorText } from '@/i18n/errorText';
import { dayWithYear, fullDay, relativeDay, sentenceCase } from '@/i18n/format';
import { readOlderMessages } from '@/services/chatHistory';
import { showToast } from '@/stores/toast';
import { space } from '@/theme';
import { MessageBubble } from './MessageBubble';

interface Props {
  /** Newest first. */
  messages: Message[];
  hasOlder: boolean;
  readUpTo: number;
}

/** A new message moves the list only for a patient who is already at its end. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

const dayOfMessage = (message: Message | undefined) => message && localDay(new Date(message.sentAt));

export function MessageList({ messages, hasOlder, readUpTo }: Props) {
  const { t } = useTranslation('chat');
  const list = useRef<FlatList<Message>>(null);
  const [isPaging, setPaging] = useState(false);
  const justWritten = messages[0]?.seq === 0 ? messages[0].clientId : null;

  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  async function showOlder() {
    if (!hasOlder || isPaging) return null;
    setPaging(true);
    const failure = await readOlderMessages();
    setPaging(false);
    return failure;
  }

  async function showOlderOrTell() {
    const failure = await showOlder();
    if (failure) showToast({ text: errorText(failure.code) });
  }

  return (
    <FlatList
      {...keyboardScrollable}
      ref={list}
      role="region"
      aria-label={t('thread')}
      inverted
      data={messages}
      keyExtractor={({ clientId }) => clientId}
      renderItem={({ item, index }) => {
        const day = dayOfMessage(item);
        return (
          <View style={styles.item}>
            {day && day !== dayOfMessage(messages[index + 1]) && <DayMark day={day} />}
            <MessageBubble message={item} isRead={item.seq <= readUpTo} />
          </View>
        );
      }}
      initialNumToRender={12}
      windowSize={7}
      maintainVisibleContentPosition={KEEP_PLACE}
      onEndReached={showOlder}
      ListFooterComponent={
        hasOlder ? <Button label={t('older')} variant="bare" compact busy={isPaging} onPress={showOlderOrTell} /> : null
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function DayMark({ day }: { day: Day }) {
  const today = useCurrentDay();
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <Text variant="label" tone="muted" heading={2} center style={styles.day}>
      {sentenceCase(relativeDay(day, today, isThisYear ? fullDay : dayWithYear))}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  item: { paddingVertical: space.xs },
  day: { paddingTop: space.sm, paddingBottom: space.md },
});
