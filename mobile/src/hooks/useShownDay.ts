import { useState } from 'react';
import type { Day, DayRange } from '@miplan/domain/days';
import { useCurrentDay } from './useCurrentDay';
import { useRow } from './useRecords';

/** The day on screen, within the plan's range and today. A new date on the phone brings it back to today. */
export function useShownDay() {
  const today = useCurrentDay();
  const plan = useRow('plans');
  const [picked, setPicked] = useState({ day: today, on: today });
  const range: DayRange = {
    from: plan && plan.startDate < today ? plan.startDate : today,
    to: plan && plan.endDate > today ? plan.endDate : today,
  };
  const within = (day: Day) => (day < range.from ? range.from : day > range.to ? range.to : day);
  return {
    today,
    range,
    day: picked.on === today ? within(picked.day) : today,
    select: (day: Day) => setPicked({ day, on: today }),
  };
}
