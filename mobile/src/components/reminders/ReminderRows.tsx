import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderKind } from '@miplan/domain/reminders';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { savedOrTold } from '@/hooks/actions';
import { useCurrentDay } from '@/hooks/useCurrentDay';
import { useReminder } from '@/hooks/useReminders';
import { relativeDay } from '@/i18n/format';
import { setReminderHour, turnReminderOff, turnReminderOn } from '@/services/reminders';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const hourText = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

/** One reminder's switch and, while it is on, its hour. */
export function ReminderRows({ kind }: { kind: ReminderKind }) {
  const { t } = useTranslation('reminders');
  const { isOn, hour, nextDay } = useReminder(kind);
  const today = useCurrentDay();
  const [picking, setPicking] = useState(false);

  function pick(picked: number) {
    setPicking(false);
    void savedOrTold(setReminderHour(kind, picked));
  }

  return (
    <>
      <ToggleRow
        icon={kind === 'checkIn' ? 'happy-outline' : 'stats-chart-outline'}
        label={t(`${kind}.name`)}
        hint={t(`${kind}.hint`)}
        value={isOn}
        onChange={(on) => void savedOrTold(on ? turnReminderOn(kind) : turnReminderOff(kind))}
      />
      {isOn && (
        <LinkRow
          icon="time-outline"
          label={t('hourIs', { label: t(`${kind}.hour`), time: hourText(hour) })}
          hint={nextDay && t('next', { day: relativeDay(nextDay, today) })}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <ChoiceSheet
          title={t(`${kind}.hour`)}
          options={HOURS}
          textOf={hourText}
          value={hour}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
