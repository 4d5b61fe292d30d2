import { useLocalSearchParams } from 'expo-router';
import { CheckInGate } from '@/components/checkIn/CheckInGate';

export default function CheckInRoute() {
  const { dia } = useLocalSearchParams();
  return <CheckInGate key={String(dia)} requested={dia} />;
}
