import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { smtpSender } from './accounts/mail';
import { deletionLogIn } from './backup/deletionLog';
import { openDatabase } from './db/database';
import { openDiskStore } from './files/diskStore';
import { newToken } from './secrets';
import type { Services } from './services';
import type { Settings } from './settings';

async function storedAdminToken(dataDir: string): Promise<string> {
  const path = join(dataDir, 'admin-token');
  if (!existsSync(path)) {
    await writeFile(`${path}.new`, `${newToken()}\n`, { mode: 0o600, flush: true });
    await rename(`${path}.new`, path);
  }
  const token = (await readFile(path, 'utf8')).trim();
  if (!token) throw new Error(`${path} is empty: delete it to get a new token, or set ADMIN_TOKEN`);
  return token;
}

/** Opens what the settings name. The caller closes `database`. */
export async function openServices(
  settings: Settings,
  { upToMigration }: { upToMigration?: number } = {},
): Promise<Services> {
  const { dataDir, s3 } = settings;
  const incomingDir = join(dataDir, 'incoming');
  const deletionLog = deletionLogIn(dataDir);
  for (const folder of [incomingDir, deletionLog]) {
    await mkdir(folder, { recursive: true, mode: 0o700 }).catch((error: Error) => {
      throw new Error(`DATA_DIR cannot be used: ${error.message}`, { cause: error });
    });
  }
  const database = await openDatabase(settings, upToMigration);
  try {
    return {
      database,
      store: s3 ? await (await import('./files/s3Store')).openS3Store(s3) : await openDiskStore(join(dataDir, 'files')),
      incomingDir,
      deletionLog,
      sendLink: smtpSender(settings),
      adminToken: settings.adminToken ?? (await storedAdminToken(dataDir)),
      demo: false,
      publicUrl: () => settings.publicUrl ?? '',
      now: Date.now,
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
