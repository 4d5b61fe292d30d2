import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CHECK_IN_SCALES, type CheckInScale } from '@miplan/domain/checkIns';
import { shiftDay, type Day } from '@miplan/domain/days';
import { LIMITS } from '@miplan/domain/limits';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { InputField } from '@/components/ui/InputField';
import { Segments } from '@/components/ui/Segments';
import { StackPage } from '@/components/ui/StackPage';
import { Text } from '@/components/ui/Text';
import { afterPaint } from '@/device/afterPaint';
import { announce, announceShown } from '@/device/announce';
import { haptics } from '@/device/haptics';
import { savedOrTold } from '@/hooks/actions';
import { useCheckIn } from '@/hooks/useCheckIn';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useProfessionalName } from '@/hooks/useSession';
import { fullDay, relativeDay, sentenceCase } from '@/i18n/format';
import { submit } from '@/services/submit';
import { changeDraft, dropDraft } from '@/stores/checkInDrafts';
import { showToast } from '@/stores/toast';
import { space } from '@/theme';
import { CommentButton } from './CommentButton';
import { DeliveryLine } from './DeliveryLine';
import { scaleName } from './scales';
import { ScaleSlider } from './ScaleSlider';

/** The day stays as it was opened, or as the patient picks it, whatever the clock does meanwhile. */
export function CheckInForm({ openedFor }: { openedFor: Day }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const today = useCurrentDay();
  const yesterday = shiftDay(today, -1);
  const name = useProfessionalName();
  const [day, setDay] = useState(openedFor);
  const { saved, answers, typedNote, missing, noteFits, changed, ready } = useCheckIn(day);
  const [refused, setRefused] = useState<{ times: number; first?: CheckInScale } | null>(null);
  const isSaving = useRef(false);

  const unanswered = missing.length > 0 && t('missing', { scales: missing.map(scaleName).join(', ') });
  const obstacle = unanswered || (!noteFits && t('note.tooLong'));

  async function save() {
    if (!ready) {
      if (unanswered) Keyboard.dismiss();
      if (obstacle) announceShown(obstacle);
      return setRefused({ times: (refused?.times ?? 0) + 1, first: missing[0] });
    }
    if (isSaving.current) return;
    isSaving.current = true;
    // Saving the same answers again would mark them as edited.
    const isKept = !changed || (await savedOrTold(submit({ kind: 'checkIn', body: { date: day, ...ready } })));
    isSaving.current = isKept;
    if (!isKept) return;
    haptics.success();
    // The form says that it is saved, and only then gives way to Hoy.
    afterPaint(() => {
      dropDraft(day);
      router.dismissTo('/');
    });
    // Hoy shows today's check-in by itself.
    const text = t('savedFor', { day: relativeDay(day, today) });
    if (day === today) announce(text);
    else showToast({ text });
  }

  const answer = (scale: CheckInScale, value: number) => changeDraft(day, { [scale]: value });

  function switchTo(other: Day) {
    setDay(other);
    setRefused(null);
  }

  const footer = (
    <>
      {refused && obstacle && (
        <Text role="alert" variant="label" tone="amberText">
          {obstacle}
        </Text>
      )}
      {saved && !changed && <DeliveryLine checkIn={saved} />}
      {saved && changed && (
        <Text variant="caption" tone="muted">
          {t('unsaved')}
        </Text>
      )}
      <Button label={t('common:save')} onPress={() => void save()} />
    </>
  );

  return (
    <StackPage
      title={t(`title.${day === today ? 'today' : day === yesterday ? 'yesterday' : 'older'}`)}
      subtitle={sentenceCase(fullDay(day))}
      accessory={
        <IconButton
          icon="calendar-outline"
          label={t('history.title')}
          onPress={() => router.navigate('/check-in/historial')}
        />
      }
      footer={footer}
    >
      <Segments
        label={t('whichDay')}
        options={[yesterday, today].map((value) => ({ value, label: sentenceCase(relativeDay(value, today)) }))}
        value={day}
        onChange={switchTo}
      />
      {CHECK_IN_SCALES.map((scale) => (
        <ScaleSlider
          key={scale}
          scale={scale}
          question={t(`${scale}.${day === today ? 'question' : 'pastQuestion'}`)}
          value={answers[scale]}
          onChange={answer}
          isMissing={refused !== null && missing.includes(scale)}
          focusRequest={refused?.first === scale ? refused.times : 0}
        />
      ))}
      <InputField
        multiline
        label={t('note.label')}
        placeholder={t('note.placeholder', { name })}
        limit={LIMITS.noteChars}
        value={typedNote}
        onChangeText={(note) => changeDraft(day, { note })}
        style={styles.note}
      />
      {(!!typedNote || (saved && changed)) && (
        <View style={styles.actions}>
          {saved && changed && <Button compact variant="bare" label={t('discard')} onPress={() => dropDraft(day)} />}
          {!!typedNote && (
            <Button compact variant="bare" label={t('note.clear')} onPress={() => changeDraft(day, { note: '' })} />
          )}
        </View>
      )}
      <Text variant="caption" tone="muted">
        {t('notLive')}
      </Text>
      {saved && <CommentButton day={day} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 68 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
});
