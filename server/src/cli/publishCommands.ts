import { localDay } from '@miplan/domain/days';
import type { Command } from 'commander';
import { nameOf, PATIENT_HELP, pickPatient } from './pickPatient';
import { readPrescription, type PrescriptionKind } from './prescriptionFile';
import { publishedLines, type PublishReply } from './publishedLines';
import { print, report } from './terminal';

async function publish<Reply>(kind: PrescriptionKind, patient: string, file: string) {
  const withMediaOn = await readPrescription(kind, file);
  const { api, link, path } = await pickPatient(patient);
  return { name: nameOf(link), reply: await api.call<Reply>('PUT', `${path}/${kind}`, await withMediaOn(api)) };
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
      report(reply, options, () => publishedLines(name, reply, localDay(new Date())));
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
