import { dayAdherence, weeklyAdherence } from '@miplan/domain/adherence';
import { listDays, mondayOf, shiftDay, type Day } from '@miplan/domain/days';
import type { DayMeal, TitleOf } from '@miplan/domain/meals';
import { recordReply, type DishSwaps, type RecordedMeal } from '@miplan/domain/proReplies';
import type { Stamp } from '@miplan/domain/records';
import { drunkMl, waterGoalOn } from '@miplan/domain/water';
import { readTogether } from '../db/records';
import { readReports } from '../files/reportRoutes';
import { openTo } from '../http/access';
import { idParams, rangeQuery, readRange, todayOf, type Api } from '../http/api';
import { dayMealsOf, readPlanRange, readTitles } from '../plans/planQueries';
import type { Services } from '../services';
import { readCheckIns, readMetricEntries } from '../tracking/trackingRoutes';
import { readWater } from '../tracking/waterRoutes';

const readTracked = readTogether({
  water: readWater,
  checkIns: readCheckIns,
  metrics: readMetricEntries,
  reports: readReports,
});

const withoutStamp = <Row extends { stamp: Stamp }>({ stamp: _stamp, ...row }: Row) => row;

function byDate<Row extends { date: Day }>(rows: Row[]): (date: Day) => Row[] {
  const groups = new Map<Day, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.date) ?? [];
    group.push(row);
    groups.set(row.date, group);
  }
  return (date) => groups.get(date) ?? [];
}

function recordedMeal({ id, prescribed, status, chosen, log }: DayMeal, titleOf: TitleOf): RecordedMeal {
  const { slot, recipeId, portionText, kcal, time } = prescribed;
  return { id, slot, status, planned: { title: titleOf(recipeId), portionText, kcal, time }, chosen, log };
}

function swapsOf(meals: DayMeal[]): DishSwaps[] {
  const dishes = new Map<string, DishSwaps>();
  for (const { chosen, status } of meals) {
    const title = chosen.plannedTitle;
    const dish = dishes.get(title) ?? { title, planned: 0, swapped: 0, swappedFor: [] };
    dishes.set(title, dish);
    dish.planned += 1;
    if (chosen.alternativeId === null || status === 'skipped') continue;
    dish.swapped += 1;
    const swap = dish.swappedFor.find((other) => other.title === chosen.title);
    if (swap) swap.times += 1;
    else dish.swappedFor.push({ title: chosen.title, times: 1 });
    dish.swappedFor.sort((a, b) => b.times - a.times);
  }
  return [...dishes.values()].sort((a, b) => b.swapped - a.swapped);
}

export function recordRoute(api: Api, { database: { db }, now }: Services): void {
  const schema = {
    summary: 'All that the patient logged, day by day, beside what was planned',
    params: idParams,
    querystring: rangeQuery,
    response: { 200: recordReply },
  };
  api.get('/pro/care-links/:id/record', { config: openTo('linkOwner'), schema }, async ({ ownedLink, query }) => {
    const { id } = ownedLink;
    const today = todayOf(ownedLink, now());
    const range = readRange(query, today);
    // A week's figure is the patient's own, even where the range cuts the week.
    const wholeWeeks = { from: mondayOf(range.from), to: shiftDay(mondayOf(range.to), 6) };
    const held = await readPlanRange(db, id, wholeWeeks);
    const { water, checkIns, metrics, reports } = await readTracked(db, id, range);
    const titleOf = await readTitles(db, id, held.prescribed);
    const meals = dayMealsOf(held, titleOf);
    const [mealsOn, waterOn, checkInsOn] = [byDate(meals), byDate(water), byDate(checkIns.map(withoutStamp))];
    const days = listDays(range).map((date) => ({
      date,
      adherence: dayAdherence(mealsOn(date)),
      waterMl: drunkMl(waterOn(date)),
      waterGoalMl: waterGoalOn(held.plans[0], date),
      checkIn: checkInsOn(date)[0] ?? null,
      meals: mealsOn(date).map((meal) => recordedMeal(meal, titleOf)),
    }));
    const weeks = weeklyAdherence(
      listDays(wholeWeeks).map((date) => ({ date, adherence: dayAdherence(mealsOn(date)) })),
      today,
    );
    const swaps = swapsOf(listDays(range).flatMap(mealsOn));
    return { today, days, weeks, swaps, metrics: metrics.map(withoutStamp), reports };
  });
}
