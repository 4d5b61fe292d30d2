import type { professionalsReply, professionalTokenReply } from '@miplan/domain/proReplies';
import type { Command } from 'commander';
import type * as z from 'zod/mini';
import { asOperator } from './connection';
import { report, table } from './terminal';

type IssuedToken = z.infer<typeof professionalTokenReply>;

const tokenLines = (url: string) => (issued: IssuedToken) => [
  `Professional ${issued.id}`,
  'Give them these two settings. The token is not shown again.',
  '',
  `export MIPLAN_URL=${url}`,
  `export MIPLAN_TOKEN=${issued.token}`,
];

export function addOperatorCommands(program: Command) {
  const professionals = program.command('professionals').description('add or list nutritionists, or replace a token');

  professionals
    .command('list', { isDefault: true })
    .description('list nutritionists')
    .option('--json', 'print JSON')
    .action(async (options) => {
      const reply = await asOperator().call<z.infer<typeof professionalsReply>>('GET', '/admin/professionals');
      const rows = reply.professionals.map(({ id, name }) => [id, name]);
      report(reply.professionals, options, () => table(['ID', 'NAME'], rows, 'No professionals yet.'));
    });

  professionals
    .command('add')
    .description('add a nutritionist and print their token')
    .argument('<name...>', 'as their patients will see it')
    .option('--json', 'print JSON')
    .action(async (name: string[], options) => {
      const api = asOperator();
      const issued = await api.call<IssuedToken>('POST', '/admin/professionals', { name: name.join(' ') });
      report(issued, options, tokenLines(api.url));
    });

  professionals
    .command('replace-token')
    .description('issue a new token; the old one stops working')
    .argument('<id>', "the professional's id")
    .option('--json', 'print JSON')
    .action(async (id: string, options) => {
      const api = asOperator();
      const issued = await api.call<IssuedToken>('POST', `/admin/professionals/${encodeURIComponent(id)}/token`, {});
      report(issued, options, tokenLines(api.url));
    });

  program
    .command('sign-in-link')
    .description('issue a one-time link for a patient who is locked out')
    .argument('<email>')
    .option('--json', 'print JSON')
    .action(async (email: string, options) => {
      const issued = await asOperator().call<{ link: string }>('POST', '/admin/sign-in-links', { email });
      report(issued, options, ({ link }) => [link, 'It opens the account without a password, once, for 10 minutes.']);
    });
}
