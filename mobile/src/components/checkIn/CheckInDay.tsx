import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { canAnswerFor } from '@miplan/domain/checkIns';
import type { Day } from '@miplan/domain/days';
import { AwaitedRecords } from '@/components/shell/AwaitedRecords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { refreshRecords } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useRow } from '@/hooks/useRecords';
import { fullDay, sentenceCase } from '@/i18n/format';
import { CommentButton } from './CommentButton';
import { GivenAnswers } from './GivenAnswers';
import { MealsBeside } from './MealsBeside';

export function CheckInDay({ day }: { day: Day }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const checkIn = useRow('checkIns', day);
  const isOpen = canAnswerFor(day, useCurrentDay());
  return (
    <StackPage
      title={sentenceCase(fullDay(day))}
      subtitle={t('day.title')}
      back="/check-in/historial"
      onRefresh={refreshRecords}
    >
      <AwaitedRecords>
        {checkIn ? (
          <GivenAnswers checkIn={checkIn} />
        ) : (
          <Card>
            <Text tone="muted">{t('day.none')}</Text>
          </Card>
        )}
        {isOpen && (
          <Button label={t(checkIn ? 'common:edit' : 'day.fill')} onPress={() => router.push(`/check-in?dia=${day}`)} />
        )}
        {checkIn && <CommentButton day={day} />}
        {!isOpen && (
          <Text variant="caption" tone="muted">
            {t('day.readOnly')}
          </Text>
        )}
        <MealsBeside day={day} />
      </AwaitedRecords>
    </StackPage>
  );
}
