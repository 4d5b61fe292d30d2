import type { PatientRecord } from '@miplan/domain/proReplies';
import type { Command } from 'commander';
import { rangeOf, withRange, type RangeOptions } from './dates';
import { nameOf, PATIENT_HELP, pickPatient } from './pickPatient';
import { checkInsLines, daysLines, metricsLines, reportsLines, swapsLines } from './recordLines';
import { printSaved, saveFiles } from './saveFiles';
import { report } from './terminal';

async function readRecord(patient: string, options: RangeOptions, days: number) {
  const { from, to } = rangeOf(options, days);
  const { api, link, path } = await pickPatient(patient);
  const record = await api.call<PatientRecord>('GET', `${path}/record?from=${from}&to=${to}`);
  return { api, record, heading: `${nameOf(link)}, ${from} to ${to}` };
}

const ranged = (command: Command, days: number) => withRange(command.argument('<patient>', PATIENT_HELP), days);

function printing<Part>(
  command: Command,
  days: number,
  partOf: (record: PatientRecord) => Part,
  linesOf: (part: Part) => string[],
) {
  ranged(command, days)
    .option('--json', 'print JSON')
    .action(async (patient: string, options) => {
      const { record, heading } = await readRecord(patient, options, days);
      report(partOf(record), options, (part) => [heading, '', ...linesOf(part)]);
    });
}

const mealPhotos = ({ days }: PatientRecord) =>
  days.flatMap(({ date, meals }) =>
    meals.flatMap(({ slot, log }) => (log?.photoPath ? { label: `${date}-${slot}`, filePath: log.photoPath } : [])),
  );

const reportFiles = ({ reports }: PatientRecord) =>
  reports.map(({ date, type, filePath }) => ({ label: `${date}-${type}`, filePath }));

const checkedInDays = ({ days }: PatientRecord) =>
  days.flatMap(({ date, adherence, checkIn }) => (checkIn ? { date, adherence, checkIn } : []));

export function addRecordCommands(program: Command) {
  const command = (name: string, description: string, parent = program) =>
    parent.command(name).description(description);

  printing(
    command('days', 'each day: planned beside eaten, adherence, water, check-in'),
    7,
    ({ days, weeks }) => ({ days, weeks }),
    daysLines,
  );
  printing(command('check-ins', "check-ins beside each day's adherence"), 28, checkedInDays, checkInsLines);
  printing(command('swaps', 'how often each dish was swapped, and for what'), 28, ({ swaps }) => swaps, swapsLines);
  printing(command('metrics', 'weight, waist and hip'), 92, ({ metrics }) => metrics, metricsLines);

  ranged(command('photos', 'save meal photos'), 7)
    .requiredOption('--out <folder>', 'where to save them')
    .action(async (patient: string, options) => {
      const { api, record } = await readRecord(patient, options, 7);
      printSaved(await saveFiles(api, mealPhotos(record), options.out));
    });

  // The record holds every report, whatever its range.
  const reports = command('reports', 'list or download lab and scale reports');
  reports
    .command('list', { isDefault: true })
    .description('list reports')
    .argument('<patient>', PATIENT_HELP)
    .option('--json', 'print JSON')
    .action(async (patient: string, options) => {
      report((await readRecord(patient, {}, 1)).record.reports, options, reportsLines);
    });
  command('download', 'save every report', reports)
    .argument('<patient>', PATIENT_HELP)
    .requiredOption('--out <folder>', 'where to save them')
    .action(async (patient: string, options) => {
      const { api, record } = await readRecord(patient, {}, 1);
      printSaved(await saveFiles(api, reportFiles(record), options.out));
    });
}
