import { ComparisonPage } from '@/components/alternatives/ComparisonPage';
import { WithMeal } from '@/components/alternatives/WithMeal';

export default function ComparisonRoute() {
  return <WithMeal page={ComparisonPage} />;
}
