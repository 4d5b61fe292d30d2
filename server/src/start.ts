import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { smtpSender, type SendLink } from './accounts/mail';
import { openDatabase } from './db/database';
import { openDiskStore } from './files/diskStore';
import { scheduleHousekeeping } from './housekeeping';
import { buildApp, type WebOptions } from './http/app';
import { newToken } from './secrets';
import type { Services } from './services';
import type { Settings } from './settings';

export interface ServerOptions extends WebOptions {
  demo?: boolean;
  /** Takes the place of SMTP. */
  sendLink?: SendLink;
  now?: () => number;
}

export interface RunningServer {
  url: string;
  publicUrl: string;
  adminToken: string;
  services: Services;
  close(): Promise<void>;
}

const CLOSING_GRACE_MS = 5000;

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

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { dataDir, s3 } = settings;
  const incomingDir = join(dataDir, 'incoming');
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  const database = await openDatabase(settings);
  try {
    let url = '';
    const services: Services = {
      database,
      store: s3 ? (await import('./files/s3Store')).openS3Store(s3) : await openDiskStore(join(dataDir, 'files')),
      incomingDir,
      sendLink: options.sendLink ?? smtpSender(settings),
      adminToken: settings.adminToken ?? (await storedAdminToken(dataDir)),
      demo: options.demo ?? false,
      publicUrl: () => settings.publicUrl ?? url,
      now: options.now ?? Date.now,
    };
    const app = await buildApp(services, settings, options);
    await app.listen({ port: settings.port, host: settings.host });
    url = urlOf(app.server.address() as AddressInfo);
    const stopHousekeeping = scheduleHousekeeping(services, app.log);

    async function shutDown(): Promise<void> {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
      await Promise.all([app.close(), stopHousekeeping()]);
      clearTimeout(cutOff);
      await database.close();
    }
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= shutDown());
    return { url, publicUrl: services.publicUrl(), adminToken: services.adminToken, services, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
