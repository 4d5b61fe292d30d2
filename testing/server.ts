import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnMiplan, type Env } from './miplan';
import { startSmtp } from './smtp';

interface ServerOptions {
  env?: Env;
  /** Also serve the browser build, which must exist. */
  web?: boolean;
  /** Send sign-in links through a local mail server, into `mailDir`. */
  mail?: boolean;
}

export interface TestServer {
  /** The origin, without `/api`. */
  url: string;
  adminToken: string;
  mailDir: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the real `miplan serve` on a free port, with data that lasts until `stop`. */
export async function launchServer({ env, web = false, mail = false }: ServerOptions = {}): Promise<TestServer> {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-test-'));
  const mailDir = join(folder, 'mail');
  mkdirSync(mailDir);
  const smtp = mail ? await startSmtp(mailDir) : undefined;
  const adminToken = env?.ADMIN_TOKEN ?? randomUUID();
  const miplan = spawnMiplan(web ? ['serve'] : ['serve', '--api-only'], {
    PORT: '0',
    DATA_DIR: join(folder, 'data'),
    ADMIN_TOKEN: adminToken,
    ...(smtp && { SMTP_URL: smtp.url, MAIL_FROM: 'miplan@example.com' }),
    ...env,
  });

  async function stop(signal?: NodeJS.Signals) {
    await miplan.stop(signal);
    await smtp?.close();
    rmSync(folder, { recursive: true, force: true });
  }

  try {
    return { url: await miplan.printed(/listening on (http\S+)\s/), adminToken, mailDir, stop };
  } catch (error) {
    await stop('SIGKILL');
    throw error;
  }
}
