import { Redirect, useLocalSearchParams } from 'expo-router';
import { dayField } from '@miplan/domain/fields';
import { CheckInDay } from '@/components/checkIn/CheckInDay';

export default function CheckInDayRoute() {
  const day = dayField.safeParse(useLocalSearchParams().day).data;
  return day ? <CheckInDay day={day} /> : <Redirect href="/check-in/historial" />;
}
