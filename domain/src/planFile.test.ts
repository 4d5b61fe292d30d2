import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplePlan } from '../../testing/plans';
import { readPlanFile, readRoutineFile } from './planFile';

const isOwnMedia = (url) => url === '/api/pro/media/own.jpg';
const placesOf = ({ faults = [] }) => faults.map(({ place }) => place);

function edited(edit) {
  const plan = samplePlan({ from: '2027-01-11', days: 2 });
  edit(plan);
  return readPlanFile(plan, isOwnMedia);
}

test('what is left out gets its default, and text is tidied', () => {
  const { content } = edited((plan) => {
    delete plan.waterGoalMl;
    delete plan.meals[0].alternatives;
    plan.recipes[0].ingredients = [{ name: ' Jamo\u0301n ', aisle: 'meat_fish' }];
    plan.recipes[0].photoUrl = '/api/pro/media/own.jpg';
  });
  expect([content.waterGoalMl, content.meals[0].alternatives]).toEqual([2000, []]);
  expect(content.recipes[0].ingredients).toEqual([{ name: 'Jamón', qty: null, unit: '', aisle: 'meat_fish' }]);
});

const repeated = (list, length) => Array(length).fill(list[0]);

test.each([
  [[], (plan) => (plan.endDate = '2028-01-11')],
  [['endDate'], (plan) => (plan.endDate = '2028-01-12')],
  [['endDate'], (plan) => Object.assign(plan, { endDate: '2027-01-10', meals: [] })],
  [['meals[1].date'], ({ meals }) => (meals[1].date = '2027-01-13')],
  [['meals[1].slot'], ({ meals }) => (meals[1].slot = 'breakfast')],
  [['meals[1].time'], ({ meals }) => (meals[1].time = '24:00')],
  [['meals[1].alternatives[1].recipe'], ({ meals }) => (meals[1].alternatives[1].recipe = 'paella')],
  [[], ({ meals: [meal] }) => (meal.alternatives = repeated(meal.alternatives, 20))],
  [['meals[0].alternatives'], ({ meals: [meal] }) => (meal.alternatives = repeated(meal.alternatives, 21))],
  [[], ({ recipes: [recipe] }) => (recipe.ingredients = repeated(recipe.ingredients, 60))],
  [['recipes[0].ingredients'], ({ recipes: [recipe] }) => (recipe.ingredients = repeated(recipe.ingredients, 61))],
  [['recipes[0].ingredients[1].aisle'], ({ recipes }) => (recipes[0].ingredients[1].aisle = 'lácteos')],
  [['recipes[0].photoUrl'], ({ recipes }) => (recipes[0].photoUrl = 'https://example.com/own.jpg')],
  [['recipes[1].key'], ({ recipes }) => recipes.unshift(recipes[0])],
  [['meals[2].kcal', 'meals[2].recipe'], ({ meals }) => Object.assign(meals[2], { kcal: '200', recipe: 'paella' })],
])('case %# has its faults at %j', (places, edit) => expect(placesOf(edited(edit))).toEqual(places));

test('reading stops soon after the faults that a refusal can name', () => {
  const recipes = Array(5000).fill({ steps: Array(100).fill(0) });
  const { faults } = edited((plan) => Object.assign(plan, { recipes, meals: [] }));
  expect(faults.length).toBeGreaterThan(1000);
  expect(faults.length).toBeLessThan(1200);
});

test('a routine names faults of every kind together', () => {
  const exercises = [{ name: 'Puente', sets: 0, reps: 12, restSec: 60, videoUrl: 'https://example.com/a.mp4' }];
  const reading = readRoutineFile({ title: 'Fuerza', exercises }, isOwnMedia);
  expect(placesOf(reading)).toEqual(['exercises[0].sets', 'exercises[0].videoUrl']);
});

test('any other JSON gives faults, never an exception', () => {
  const json = fc.jsonValue({ maxDepth: 3 });
  const input = fc.oneof(json, fc.record({ recipes: json, meals: fc.array(json), exercises: fc.array(json) }));
  const refuses = fc.property(input, fc.constantFrom(readPlanFile, readRoutineFile), (file, read) => {
    expect(placesOf(read(file, isOwnMedia))).not.toEqual([]);
  });
  fc.assert(refuses, { seed: 1 });
});
