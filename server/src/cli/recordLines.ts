import { CHECK_IN_SCALES } from '@miplan/domain/checkIns';
import { isEaten } from '@miplan/domain/meals';
import type { DishSwaps, PatientRecord, RecordedDay, RecordedMeal } from '@miplan/domain/proReplies';
import { dayLabel } from './dates';
import { columns, indented, quoted, table } from './terminal';

const percent = (adherence: number | null) => (adherence === null ? '-' : `${adherence}%`);

const serving = ({ title, portionText, kcal }: Omit<RecordedMeal['planned'], 'time'>) =>
  `${title} (${portionText}, ${kcal} kcal)`;

function checkInLines(checkIn: NonNullable<RecordedDay['checkIn']>): string[] {
  const answers = CHECK_IN_SCALES.map((scale) => `${scale} ${checkIn[scale]}/5`).join(', ');
  const marks = (['late', 'edited'] as const).filter((mark) => checkIn[mark]).join(', ');
  return [marks ? `${answers} (${marks})` : answers, ...quoted(checkIn.note)];
}

function mealRows({ slot, status, planned, chosen, log }: RecordedMeal): string[][] {
  // A revision can change the portion of a dish that was already logged.
  const how = chosen.title === planned.title ? 'it as' : 'instead';
  const instead = `${isEaten(status) ? 'ate' : 'chose'} ${how}: ${serving(chosen)}`;
  const details = [...(serving(chosen) === serving(planned) ? [] : [instead]), ...quoted(log?.note ?? null)];
  return [[planned.time, slot, status, serving(planned)], ...details.map((line) => ['', '', '', line])];
}

function dayLines({ date, adherence, waterMl, waterGoalMl, checkIn, meals }: RecordedDay): string[] {
  const [answers, ...note] = checkIn ? checkInLines(checkIn) : [];
  return [
    `${dayLabel(date)}  adherence ${percent(adherence)}  water ${waterMl} of ${waterGoalMl} ml`,
    ...indented(meals.length ? columns(meals.flatMap(mealRows)) : ['No meals planned.']),
    ...indented(answers ? [`check-in: ${answers}`, ...indented(note)] : []),
    '',
  ];
}

export const daysLines = ({ days, weeks }: Pick<PatientRecord, 'days' | 'weeks'>) => [
  ...days.flatMap(dayLines),
  ...weeks.map(({ weekStart, adherence }) => `Week of ${weekStart}: adherence ${percent(adherence)}`),
];

export function checkInsLines(days: Pick<RecordedDay, 'date' | 'adherence' | 'checkIn'>[]): string[] {
  const rows = days.flatMap(({ date, adherence, checkIn }) =>
    (checkIn ? checkInLines(checkIn) : []).map((line, index) =>
      index === 0 ? [dayLabel(date), percent(adherence), line] : ['', '', line],
    ),
  );
  return table(['DAY', 'ADHERENCE', 'CHECK-IN'], rows, 'No check-ins on those days.');
}

export function swapsLines(dishes: DishSwaps[]): string[] {
  const rows = dishes.flatMap(({ title, planned, swapped, swappedFor }) =>
    swappedFor.map((eaten, index) => [
      ...(index === 0 ? [title, `${swapped} of ${planned}`] : ['', '']),
      `${eaten.title} ×${eaten.times}`,
    ]),
  );
  return table(['PLANNED', 'SWAPPED', 'FOR'], rows, 'No swaps on those days.');
}

export function metricsLines(metrics: PatientRecord['metrics']): string[] {
  const rows = metrics.map(({ date, metric, value, unit }) => [date, metric, `${value} ${unit}`]);
  return table(['DAY', 'METRIC', 'VALUE'], rows, 'No measurements on those days.');
}

export function reportsLines(reports: PatientRecord['reports']): string[] {
  const rows = reports.map(({ date, type, mime, sizeBytes }) => [
    date,
    type,
    mime,
    `${Math.ceil(sizeBytes / 1024)} KB`,
  ]);
  return table(['DAY', 'TYPE', 'FORMAT', 'SIZE'], rows, 'No reports.');
}
