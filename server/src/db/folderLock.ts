import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { digestOf } from '../secrets';

type Unlock = () => Promise<void>;

const inUse = (folder: string) => new Error(`Another server is using the data folder ${folder}`);

async function listenOn(path: string): Promise<Server> {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(path), 'listening');
  return server;
}

function answers(path: string): Promise<boolean> {
  const socket = connect(path);
  return once(socket, 'connect')
    .then(() => true)
    .catch(({ code }: NodeJS.ErrnoException) => code !== 'ECONNREFUSED' && code !== 'ENOENT')
    .finally(() => socket.destroy());
}

async function lockByPipe(folder: string): Promise<Unlock> {
  const pipe = `\\\\.\\pipe\\miplan-${digestOf(await realpath(folder))}`;
  const server = await listenOn(pipe).catch(() => Promise.reject(inUse(folder)));
  return async () => void server.close();
}

/** Each claimant listens first and looks for others after, so two that start together never both win. */
async function lockBySocket(folder: string): Promise<Unlock> {
  const locks = join(folder, 'locks');
  const name = randomBytes(6).toString('hex');
  // A socket's path is limited to about 100 bytes, so the folder is reached through a short link.
  const shortcut = join(tmpdir(), `miplan-${name}`);
  await mkdir(locks, { recursive: true });
  await symlink(locks, shortcut);
  try {
    const server = await listenOn(join(shortcut, name));
    const unlock = async () => {
      server.close();
      await rm(join(locks, name), { force: true });
    };
    for (const other of (await readdir(locks)).filter((entry) => entry !== name)) {
      if (await answers(join(shortcut, other))) {
        await unlock();
        throw inUse(folder);
      }
      await rm(join(locks, other), { force: true });
    }
    return unlock;
  } finally {
    await rm(shortcut);
  }
}

/** The lock is a listening socket, which the system closes however the process ends. */
export const lockFolder = process.platform === 'win32' ? lockByPipe : lockBySocket;
