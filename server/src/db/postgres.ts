import pg from 'pg';
import type { Engine, Subscriber } from './database';
import { PLANNER_SETTINGS } from './planner';

const RECONNECT_MS = 1000;

// A dropped connection also fails its query, which is where it is reported.
const ignore = () => {};

export function openPostgres(connectionString: string): Engine {
  const config = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // The time-out frees the locks of an instance that vanished in the middle of a write.
    options: [...PLANNER_SETTINGS, 'datestyle=ISO', 'idle_in_transaction_session_timeout=60s']
      .map((setting) => `-c ${setting}`)
      .join(' '),
  };
  const pool = new pg.Pool({ ...config, max: 16 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  let listener: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function listen(channel: string, subscriber: Subscriber): Promise<void> {
    const client = (listener = new pg.Client(config));
    client.on('error', ignore).on('notification', ({ payload = '' }) => subscriber.hear(payload));
    client.once('end', () => {
      if (pool.ending) return;
      subscriber.lost();
      retry = setTimeout(() => listen(channel, subscriber).then(subscriber.lost, ignore), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  return {
    pool,
    listen,
    async close() {
      clearTimeout(retry);
      await Promise.all([pool.end(), listener?.end()]);
    },
  };
}
