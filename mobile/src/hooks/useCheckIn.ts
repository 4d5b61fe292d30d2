import { reviewCheckIn } from '@miplan/domain/checkIns';
import type { Day } from '@miplan/domain/days';
import { checkInDrafts } from '@/stores/checkInDrafts';
import { useLocalValue } from './useLocalValue';
import { useRow } from './useRecords';

/** A day's saved check-in, and its form with the patient's draft on top. */
export function useCheckIn(day: Day) {
  const saved = useRow('checkIns', day);
  const draft = useLocalValue(checkInDrafts)[day];
  return { saved, ...reviewCheckIn(saved, draft) };
}
