import { Redirect } from 'expo-router';
import { useState } from 'react';
import { canAnswerFor } from '@miplan/domain/checkIns';
import { localDay } from '@miplan/domain/days';
import { dayField } from '@miplan/domain/fields';
import { CheckInForm } from './CheckInForm';

/** Opens the form for today or yesterday, and an older day's page. A future or unreadable day counts as today. */
export function CheckInGate({ requested }: { requested: unknown }) {
  // A reminder's tap can open this before the app's clock has caught up with a resume.
  const [openedOn] = useState(() => localDay(new Date()));
  const asked = dayField.safeParse(requested).data;
  const day = asked && asked < openedOn ? asked : openedOn;
  if (!canAnswerFor(day, openedOn)) return <Redirect href={`/check-in/${day}`} />;
  return <CheckInForm openedFor={day} />;
}
