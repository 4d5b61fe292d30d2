import type { AddressInfo } from 'node:net';
import type { SendLink } from './accounts/mail';
import { replayDeletions } from './backup/replayDeletions';
import { scheduleHousekeeping } from './housekeeping';
import { buildApp, type WebOptions } from './http/app';
import { openServices } from './openServices';
import type { Services } from './services';
import type { Settings } from './settings';

export interface ServerOptions extends WebOptions {
  demo?: boolean;
  /** Takes the place of SMTP. */
  sendLink?: SendLink;
  now?: () => number;
}

interface RunningServer {
  url: string;
  publicUrl: string;
  adminToken: string;
  services: Services;
  close(): Promise<void>;
}

const CLOSING_GRACE_MS = 5000;

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const opened = await openServices(settings);
  const { database } = opened;
  try {
    let url = '';
    const services: Services = {
      ...opened,
      sendLink: options.sendLink ?? opened.sendLink,
      demo: options.demo ?? opened.demo,
      publicUrl: () => settings.publicUrl ?? url,
      now: options.now ?? opened.now,
    };
    await replayDeletions(services);
    const app = await buildApp(services, settings, options);
    await app.listen({ port: settings.port, host: settings.host });
    url = urlOf(app.server.address() as AddressInfo);
    const stopHousekeeping = scheduleHousekeeping(services, app.log);

    async function shutDown(): Promise<void> {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
      // A connection whose request was under way would otherwise be kept alive after its reply.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      await Promise.all([app.close(), stopHousekeeping()]);
      [cutOff, sweep].forEach(clearTimeout);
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
