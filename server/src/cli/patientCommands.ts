import { readInvitationCode } from '@miplan/domain/accounts';
import { localDay, type Day } from '@miplan/domain/days';
import type { CareLinkSummary, Invitation } from '@miplan/domain/proReplies';
import type { Command } from 'commander';
import type { Api } from './api';
import { asProfessional } from './connection';
import { dayOption, timeLabel } from './dates';
import { isCurrent, listCareLinks, nameOf, PATIENT_HELP, patientRow, pickPatient } from './pickPatient';
import { Problem } from './problem';
import { print, printJson, report, table } from './terminal';

/** A second invitation would start a second, empty care link, and the address would then name both. */
async function refuseIfInvited(api: Api, email: string): Promise<void> {
  const link = (await listCareLinks(api)).find(
    (one) => isCurrent(one) && one.patientEmail === email.trim().toLowerCase(),
  );
  if (!link) return;
  if (link.active) throw new Problem(`${nameOf(link)} is already your patient, and signs in with "Ya tengo cuenta".`);
  throw new Problem(`${nameOf(link)} already has the unused code ${link.invitationCode}.`, [
    `Send it again, or withdraw it first: miplan invitations revoke ${link.invitationCode}`,
  ]);
}

async function invite(patientEmail: string | undefined, { expires, json }: { expires?: Day; json?: boolean }) {
  if (expires && expires < localDay(new Date())) throw new Problem(`--expires (${expires}) has already passed.`);
  const api = asProfessional();
  if (patientEmail) await refuseIfInvited(api, patientEmail);
  const expiresAt = expires && new Date(`${expires}T23:59:59`).toISOString();
  const invitation = await api.call<Invitation>('POST', '/pro/invitations', { patientEmail, expiresAt });
  if (json) return printJson(invitation);
  const { default: qr } = await import('qrcode');
  // On a terminal it sets its own colours, so that it scans on a dark background too.
  const type = process.stdout.isTTY ? 'terminal' : 'utf8';
  process.stdout.write(`${await qr.toString(invitation.link, { type, small: true })}\n`);
  print([
    `Code  ${invitation.code}`,
    `Link  ${invitation.link}`,
    `It works once, until ${timeLabel(invitation.expiresAt)}.`,
    '',
    `Publish their plan now, so that it is there when they sign in: miplan plan publish ${invitation.code} <file>`,
  ]);
}

function patientsLines(links: CareLinkSummary[]): string[] {
  const rows = links.map((link) => [...patientRow(link), link.plan?.endDate ?? '-', String(link.unread || '-')]);
  const heading = ['ID', 'NAME', 'EMAIL', 'CODE', 'STATE', 'PLAN UNTIL', 'UNREAD'];
  return table(heading, rows, 'No patients yet. "miplan invite" adds one.');
}

export function addPatientCommands(program: Command) {
  program
    .command('invite')
    .description('invite a patient: prints a code, a link and a QR code')
    .argument('[email]', 'only this address can accept it')
    .addOption(dayOption('--expires <date>', 'its last day (default: in 14 days)'))
    .option('--json', 'print JSON')
    .action(invite);

  const invitations = program.command('invitations').description('list or revoke invitations');

  invitations
    .command('list', { isDefault: true })
    .description('list invitations')
    .option('--json', 'print JSON')
    .action(async (options) => {
      const reply = await asProfessional().call<{ invitations: Invitation[] }>('GET', '/pro/invitations');
      const rows = reply.invitations.map((one) => [
        one.code,
        one.status,
        one.patientEmail ?? '-',
        timeLabel(one.expiresAt),
      ]);
      report(reply.invitations, options, () => table(['CODE', 'STATUS', 'FOR', 'EXPIRES'], rows, 'No invitations.'));
    });

  invitations
    .command('revoke')
    .description('withdraw an invitation that has not been accepted')
    .argument('<code>', 'its code or link', readInvitationCode)
    .action(async (code: string) => {
      await asProfessional().call('DELETE', `/pro/invitations/${encodeURIComponent(code)}`);
      print([`Invitation ${code} is revoked.`]);
    });

  program
    .command('patients')
    .description('list patients')
    .option('--json', 'print JSON')
    .action(async (options) => {
      report(await listCareLinks(asProfessional()), options, patientsLines);
    });

  program
    .command('end')
    .description("end a patient's care link")
    .argument('<patient>', PATIENT_HELP)
    .option('--yes', 'confirm: it cannot be undone')
    .action(async (patient: string, { yes }: { yes?: boolean }) => {
      const { api, link, path } = await pickPatient(patient);
      if (!yes) {
        throw new Problem(`${nameOf(link)} would lose their plan, and you their record, for good. Add --yes to go on.`);
      }
      await api.call('DELETE', path);
      print([`The care link with ${nameOf(link)} has ended.`]);
    });
}
