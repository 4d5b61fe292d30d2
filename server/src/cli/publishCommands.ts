import type { publishReply } from '@miplan/domain/proReplies';
import type { Command } from 'commander';
import type * as z from 'zod/mini';
import { nameOf, PATIENT_HELP, pickPatient } from './pickPatient';
import { readPrescription, type PrescriptionKind } from './prescriptionFile';
import { counted, indented, print, report } from './terminal';

type PublishReply = z.infer<typeof publishReply>;

const KEPT_BECAUSE = { past: 'the day has passed', logged: 'the patient has logged it' };

async function publish<Reply>(kind: PrescriptionKind, patient: string, file: string) {
  const withMediaOn = await readPrescription(kind, file);
  const { api, link, path } = await pickPatient(patient);
  return { name: nameOf(link), reply: await api.call<Reply>('PUT', `${path}/${kind}`, await withMediaOn(api)) };
}

function publishedLines(name: string, { plan, unchanged }: PublishReply): string[] {
  const summary = `The plan of ${name} is at version ${plan.version}, from ${plan.startDate} to ${plan.endDate}.`;
  if (unchanged.length === 0) return [summary];
  const kept = unchanged.map(({ date, slot, reason }) => `${date} ${slot}: ${KEPT_BECAUSE[reason]}`);
  return [summary, `${counted(kept.length, 'meal')} kept as before:`, ...indented(kept)];
}

export function addPublishCommands(program: Command) {
  program
    .command('plan')
    .description('publish a plan')
    .command('publish')
    .description('replace the plan from its startDate onward')
    .argument('<patient>', PATIENT_HELP)
    .argument('<file>', 'the plan as JSON; a photoUrl may be a path from this file')
    .option('--json', 'print JSON')
    .action(async (patient: string, file: string, options) => {
      const { name, reply } = await publish<PublishReply>('plan', patient, file);
      report(reply, options, () => publishedLines(name, reply));
    });

  const routine = program.command('routine').description('publish or remove a workout routine');

  routine
    .command('publish')
    .description('replace the routine')
    .argument('<patient>', PATIENT_HELP)
    .argument('<file>', 'the routine as JSON; a videoUrl may be a path from this file')
    .action(async (patient: string, file: string) => {
      const { name } = await publish('routine', patient, file);
      print([`The routine of ${name} is published.`]);
    });

  routine
    .command('remove')
    .description('remove the routine')
    .argument('<patient>', PATIENT_HELP)
    .action(async (patient: string) => {
      const { api, link, path } = await pickPatient(patient);
      await api.call('DELETE', `${path}/routine`);
      print([`${nameOf(link)} has no routine now.`]);
    });
}
