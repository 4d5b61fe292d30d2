import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { poll } from './poll';

export type Env = Record<string, string | undefined>;

const ENTRY = 'server/src/cli/main.ts';

// Jest has no import.meta and vitest no __dirname, so the checkout is found from the working folder.
function checkoutAbove(folder: string): string {
  if (existsSync(join(folder, ENTRY))) return folder;
  if (folder === dirname(folder)) throw new Error('Run the tests from inside the checkout');
  return checkoutAbove(dirname(folder));
}

export const checkout = checkoutAbove(process.cwd());

/** Starts `miplan`, by default from source. It inherits no setting, so a developer's own server is never touched. */
export function spawnMiplan(args: string[], env: Env = {}, program = ['--import', 'tsx', ENTRY]) {
  const { PATH, SystemRoot, TMPDIR, TEMP, TZ } = process.env;
  const child = spawn(process.execPath, [...program, ...args], {
    cwd: checkout,
    env: { PATH, SystemRoot, TMPDIR, TEMP, TZ, ...env } as unknown as NodeJS.ProcessEnv,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));

  let running = true;
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const ended = new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) =>
    child.once('close', (code) => {
      running = false;
      process.off('exit', killOnExit);
      resolve({ code, ...output });
    }),
  );

  return {
    pid: child.pid,
    output,
    ended,
    /** The first group of `pattern`, once it has been printed. */
    printed: (pattern: RegExp) =>
      poll(
        `miplan to print ${pattern}`,
        () => {
          const found = pattern.exec(output.stdout)?.[1];
          if (found === undefined && !running) throw new Error(`miplan ended early:\n${output.stdout}${output.stderr}`);
          return found;
        },
        120_000,
      ),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
