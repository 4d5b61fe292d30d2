import type { Day } from '@miplan/domain/days';
import type { publishReply } from '@miplan/domain/proReplies';
import type * as z from 'zod/mini';
import { counted } from './terminal';

export type PublishReply = z.infer<typeof publishReply>;

export function publishedLines(name: string, { plan, unchanged }: PublishReply, today: Day): string[] {
  const { version, startDate, endDate } = plan;
  const past = unchanged.filter(({ reason }) => reason === 'past').map(({ date }) => date);
  const pastDays = [...new Set([past[0], past.at(-1)])].join(' to ');
  const logged = unchanged.filter(({ reason }) => reason === 'logged');
  return [
    `The plan of ${name} is at version ${version}, from ${startDate} to ${endDate}.`,
    ...(startDate > today || endDate < today ? [`It has no meals for today, ${today}.`] : []),
    ...(past.length ? [`Past days keep their meals: ${counted(past.length, 'change')} left out, ${pastDays}.`] : []),
    ...logged.map(({ date, slot }) => `The ${slot} of ${date} stays, since the patient has logged it.`),
  ];
}
