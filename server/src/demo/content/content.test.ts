import { describe, expect, it } from 'vitest';
import { demoPlan } from './plan';

const planOn = (today, span) => demoPlan(today, (key) => `/media/${key}`, span);
const plan = planOn('2027-01-06');
const mealsOn = ({ meals }, date) => meals.filter((meal) => meal.date === date);

describe('the demo plan', () => {
  it('has four meals a day for four weeks around today', () => {
    expect(plan).toMatchObject({ startDate: '2026-12-23', endDate: '2027-01-19' });
    expect(plan.meals).toHaveLength(28 * 4);
  });

  it('gives a date the same menu whenever it starts', () => {
    expect(mealsOn(planOn('2027-01-20'), '2027-01-10')).toEqual(mealsOn(plan, '2027-01-10'));
  });

  it('never serves a dish two days running', () => {
    const { meals } = planOn('2027-01-06', { daysBefore: 0, daysAfter: 60 });
    expect(meals.filter((meal, index) => meal.recipe === meals[index + 4]?.recipe)).toEqual([]);
  });

  it('offers two to four other dishes of similar kcal for each meal', () => {
    for (const { recipe, kcal, alternatives } of plan.meals) {
      expect([2, 3, 4]).toContain(alternatives.length);
      for (const alternative of alternatives) {
        expect(alternative.recipe).not.toBe(recipe);
        expect(Math.abs(alternative.kcal - kcal)).toBeLessThanOrEqual(60);
      }
    }
  });

  it('leaves a quantity out exactly when it is "al gusto"', () => {
    const ingredients = plan.recipes.flatMap((recipe) => recipe.ingredients);
    expect(ingredients.filter(({ qty, unit }) => (qty === null) !== (unit === 'al gusto'))).toEqual([]);
  });
});
