import { shiftDay, type Day } from '../domain/src/days';
import type { Aisle, Slot } from '../domain/src/records';

type Item = [name: string, qty: number | null, unit: string, aisle: Aisle];

function recipe(key: string, title: string, ...items: Item[]) {
  return {
    key,
    title,
    steps: ['Prepara los ingredientes.', 'Sirve al momento.'],
    ingredients: items.map(([name, qty, unit, aisle]) => ({ name, qty, unit, aisle })),
  };
}

const OIL: Item = ['Aceite de oliva', 10, 'ml', 'pantry'];
const SALT: Item = ['Sal', null, 'al gusto', 'pantry'];

const ORIGINALS = [
  recipe('gachas', 'Gachas de avena', ['Avena', 40, 'g', 'pantry'], ['Leche', 200, 'ml', 'dairy']),
  recipe('tostada', 'Tostada con tomate', ['Pan integral', 60, 'g', 'bakery'], ['Tomate', 1, 'unidad', 'produce']),
  recipe('lentejas', 'Lentejas estofadas', ['Lentejas', 80, 'g', 'pantry'], ['Zanahoria', 100, 'g', 'produce'], OIL),
  recipe('manzana', 'Manzana con nueces', ['Manzana', 1, 'unidad', 'produce'], ['Nueces', 20, 'g', 'pantry']),
  recipe('merluza', 'Merluza al horno', ['Merluza', 150, 'g', 'meat_fish'], ['Patata', 200, 'g', 'produce'], SALT),
];

/** The first two alternatives of each slot; any further ones are numbered. */
const ALTERNATIVES = {
  breakfast: [
    recipe('yogur', 'Yogur con fresas', ['Yogur natural', 125, 'g', 'dairy'], ['Fresas', 100, 'g', 'produce']),
    recipe('batido', 'Batido de plátano', ['Plátano', 1, 'unidad', 'produce'], ['Leche', 250, 'ml', 'dairy']),
  ],
  lunch: [
    recipe('pollo', 'Pollo con arroz', ['Pollo', 150, 'g', 'meat_fish'], ['Arroz', 70, 'g', 'pantry'], OIL),
    recipe('garbanzos', 'Ensalada de garbanzos', ['Garbanzos', 200, 'g', 'pantry'], ['Pepino', 80, 'g', 'produce']),
  ],
  snack: [],
  dinner: [
    recipe('tortilla', 'Tortilla de espinacas', ['Huevo', 2, 'unidad', 'dairy'], ['Espinacas', 100, 'g', 'frozen']),
    recipe('crema', 'Crema de calabaza', ['Calabaza', 300, 'g', 'produce'], ['Patata', 100, 'g', 'produce']),
  ],
};

/** 1,600 kcal a day. */
const MEALS = [
  { slot: 'breakfast', time: '08:00', recipe: 'tostada', portionText: '1 ración', kcal: 350 },
  { slot: 'lunch', time: '14:00', recipe: 'lentejas', portionText: '1 plato', kcal: 600 },
  { slot: 'snack', time: '17:30', recipe: 'manzana', portionText: '1 pieza', kcal: 200 },
  { slot: 'dinner', time: '21:00', recipe: 'merluza', portionText: '1 filete', kcal: 450 },
] as const;

function alternativeRecipes(slot: Slot, count: number) {
  if (slot === 'snack') return [];
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    const item: Item = [`Ingrediente ${number}`, 50, 'g', 'other'];
    return ALTERNATIVES[slot][index] ?? recipe(`${slot}-${number}`, `Opción ${number}`, item);
  });
}

/** The first alternative has 40 kcal fewer than its original, the second 30 more, and each further one 10 more again. */
const kcalDifference = (index: number) => (index === 0 ? -40 : 20 + 10 * index);

/**
 * Four meals a day, and a water goal of 2,000 ml. Breakfast is "Gachas de avena", the only dish with oats (40 g), on
 * the first and third days, and "Tostada con tomate" on the others. The snack has no alternatives.
 */
export function samplePlan({ from, days, alternatives = 2 }: { from: Day; days: number; alternatives?: number }) {
  const meals = Array.from({ length: days }, (_, day) =>
    MEALS.map((meal) => ({
      ...meal,
      date: shiftDay(from, day),
      recipe: meal.slot === 'breakfast' && (day === 0 || day === 2) ? 'gachas' : meal.recipe,
      alternatives: alternativeRecipes(meal.slot, alternatives).map(({ key }, index) => ({
        recipe: key,
        portionText: '1 ración',
        kcal: meal.kcal + kcalDifference(index),
      })),
    })),
  ).flat();
  const recipes = [...ORIGINALS, ...MEALS.flatMap(({ slot }) => alternativeRecipes(slot, alternatives))];
  const used = new Set(meals.flatMap((meal) => [meal, ...meal.alternatives].map((option) => option.recipe)));
  return {
    startDate: from,
    endDate: shiftDay(from, days - 1),
    waterGoalMl: 2000,
    recipes: structuredClone(recipes.filter(({ key }) => used.has(key))),
    meals,
  };
}
