import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { DayMeal } from '@miplan/domain/meals';
import { LinkRow } from '@/components/ui/LinkRow';
import { askDraft } from '@/i18n/optionText';
import { proposeInChat } from '@/stores/chatDraft';

/** Opens the chat with a draft that names the meal. Nothing is sent until the patient sends it. */
export function AskInChat({ meal }: { meal: DayMeal }) {
  const { t } = useTranslation('alternatives');
  const hasAlternatives = meal.prescribed.alternatives.length > 0;

  function openChat() {
    proposeInChat(askDraft(meal));
    router.dismissTo('/chat');
  }

  return (
    <LinkRow
      icon="chatbubble-outline"
      label={t(hasAlternatives ? 'ask.none' : 'ask.other')}
      hint={t(hasAlternatives ? 'ask.hint' : 'none')}
      onPress={openChat}
    />
  );
}
