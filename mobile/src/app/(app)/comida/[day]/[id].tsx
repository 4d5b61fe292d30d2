import { useLocalSearchParams } from 'expo-router';
import { MealPage } from '@/components/meal/MealPage';

export default function MealRoute() {
  const { day, id } = useLocalSearchParams<{ day: string; id: string }>();
  return <MealPage day={day} id={id} />;
}
