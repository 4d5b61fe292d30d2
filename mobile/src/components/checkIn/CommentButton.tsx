import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Day } from '@miplan/domain/days';
import { Button } from '@/components/ui/Button';
import { fullDay } from '@/i18n/format';
import { proposeInChat } from '@/stores/chatDraft';

export function CommentButton({ day }: { day: Day }) {
  const { t } = useTranslation('checkIn');
  function comment() {
    proposeInChat(t('chatOpening', { day: fullDay(day) }));
    router.dismissTo('/chat');
  }
  return <Button variant="outlined" icon="chatbubble-outline" label={t('comment')} onPress={comment} />;
}
