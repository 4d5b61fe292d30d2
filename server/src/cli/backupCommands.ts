import { resolve } from 'node:path';
import type { Command } from 'commander';
import type { RestoreOptions } from '../backup/restore';
import { asOperator } from './connection';
import { Problem } from './problem';
import { counted, print } from './terminal';

const contents = ({ rowCount, fileCount }: { rowCount: number; fileCount: number }) =>
  `${counted(rowCount, 'record')} and ${counted(fileCount, 'file')}`;

export function addBackupCommands(program: Command) {
  program
    .command('backup')
    .description("save the running server's records and files")
    .argument('<folder>', 'a new folder')
    .action(async (folder: string) => {
      const { takeBackup } = await import('../backup/takeBackup');
      const taken = await takeBackup(asOperator(), resolve(folder));
      print([`Saved ${contents(taken)} in ${resolve(folder)}`]);
      if (taken.lost.length > 0) throw new Problem("These files are missing from the server's store:", taken.lost);
    });

  program
    .command('restore')
    .description('fill a new DATA_DIR or DATABASE_URL from a backup; takes the settings of "serve"')
    .argument('<folder>', 'a backup')
    .option(
      '--deletions-from <folders...>',
      'the old data folder, or a later backup: its deleted accounts stay deleted',
    )
    .option('--allow-old', 'accept a backup that is over 30 days old')
    .action(async (folder: string, options: RestoreOptions) => {
      const [{ restoreBackup }, { readSettings }] = await Promise.all([
        import('../backup/restore'),
        import('../settings'),
      ]);
      const restored = await restoreBackup(readSettings(process.env), resolve(folder), options);
      print([
        `Restored ${contents(restored)}, as of ${restored.takenAt}`,
        `Left out ${counted(restored.deletedAgain, 'account')} deleted since.`,
      ]);
    });
}
