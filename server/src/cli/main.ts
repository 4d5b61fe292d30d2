import { Command } from 'commander';
import { version } from '../../../package.json';
import { isRefusal } from './api';
import { addBackupCommands } from './backupCommands';
import { addChatCommands } from './chatCommands';
import { addOperatorCommands } from './operatorCommands';
import { addPatientCommands } from './patientCommands';
import { Problem } from './problem';
import { addPublishCommands } from './publishCommands';
import { addRecordCommands } from './recordCommands';
import { indented, warn } from './terminal';

const program = new Command('miplan')
  .description("Mi Plan's server, and the commands of those who run it and write the plans.")
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.');

// The server is imported only by these two, so that the other commands start quickly.
program.commandsGroup('Run a server:');
program
  .command('demo')
  .description('run the demo, with its data in .miplan-demo')
  .option('--lan', 'let phones on the local network reach it')
  .action(async (options) => (await import('./demo')).demo(options));
program
  .command('serve')
  .description('run the real server, set up by environment variables')
  .option('--api-only', 'do not serve the browser app')
  .action(async (options) => (await import('./serve')).serve(options));

program.commandsGroup('Nutritionist (MIPLAN_URL, MIPLAN_TOKEN):');
addPatientCommands(program);
addPublishCommands(program);
addRecordCommands(program);
addChatCommands(program);

program.commandsGroup('Operator (MIPLAN_URL, ADMIN_TOKEN):');
addOperatorCommands(program);
addBackupCommands(program);

// A reader such as `head` may leave before the end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

function linesOf(error: Error): string[] {
  if (isRefusal(error, 'unauthorized'))
    return ['The server refused the token. Check MIPLAN_TOKEN, or ADMIN_TOKEN for an operator command.'];
  return error instanceof Problem ? [error.message, ...error.details] : error.message.split('\n');
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof Error)) throw error;
  const [summary, ...rest] = linesOf(error);
  warn([`miplan: ${summary}`, ...indented(rest)]);
  process.exitCode = 1;
}
