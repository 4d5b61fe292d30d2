import { OptionsPage } from '@/components/alternatives/OptionsPage';
import { WithMeal } from '@/components/alternatives/WithMeal';

export default function OptionsRoute() {
  return <WithMeal page={OptionsPage} />;
}
