import type { Day } from './days';
import type { Plan } from './records';
import { rowAt, rowsAt, type Bucket, type Tables } from './tables';
import { drunkMl, metGoalStreak, waterGoalOn } from './water';

const metGoal = (tables: Tables, day: Day): boolean =>
  drunkMl(rowsAt(tables, 'water', day)) >= waterGoalOn(rowAt(tables, 'plans'), day);

interface PastRun {
  today: Day;
  plan: Plan | undefined;
  length: number;
  /** Each day of the run and the one that ended it, as they were when counted. */
  read: [Day, Bucket<'water'> | undefined][];
}

function countPastRun(tables: Tables, today: Day): PastRun {
  const read: PastRun['read'] = [];
  const length = metGoalStreak(today, (day) => {
    if (day === today) return false;
    read.push([day, tables.water.get(day)]);
    return metGoal(tables, day);
  });
  return { today, plan: rowAt(tables, 'plans'), length, read };
}

const stillHolds = (run: PastRun, tables: Tables, today: Day): boolean =>
  run.today === today &&
  run.plan === rowAt(tables, 'plans') &&
  run.read.every(([day, entries]) => tables.water.get(day) === entries);

/** Makes a function that gives the streak, and counts the past again only when the past has changed. */
export function rememberingStreak(): (tables: Tables, today: Day) => number {
  let past: PastRun | undefined;
  return (tables, today) => {
    if (!past || !stillHolds(past, tables, today)) past = countPastRun(tables, today);
    return past.length + (metGoal(tables, today) ? 1 : 0);
  };
}
