import { router } from 'expo-router';

export const openMeal = ({ date, id }: { date: string; id: string }) =>
  router.navigate({ pathname: '/comida/[day]/[id]', params: { day: date, id } });
