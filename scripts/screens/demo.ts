import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface Demo {
  url: string;
  invitationLink: string;
}

/** Runs `work` against a fresh demo on a free port, then deletes it. */
export async function withDemo(work: (demo: Demo) => Promise<void>) {
  const folder = mkdtempSync(join(tmpdir(), 'miplan-demo-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    env: { ...process.env, PORT: '0', MIPLAN_DEMO_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  try {
    for await (const line of createInterface(server.stdout)) {
      const invitationLink = /^\s*Link\s+(http\S+)/.exec(line)?.[1];
      if (invitationLink) return await work({ url: new URL(invitationLink).origin, invitationLink });
    }
    throw new Error('The demo did not start.');
  } finally {
    server.kill();
    await ended;
    rmSync(folder, { recursive: true, force: true });
  }
}
