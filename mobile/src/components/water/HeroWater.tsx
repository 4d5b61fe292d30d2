import type { Day } from '@miplan/domain/days';

export function HeroWater(_props: { day: Day }) {
  return null;
}
