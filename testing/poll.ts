import { setTimeout as pause } from 'node:timers/promises';

/** Asks until `probe` gives a value. */
export async function poll<Value>(what: string, probe: () => Value | undefined, timeoutMs = 15_000): Promise<Value> {
  for (let waited = 0; waited < timeoutMs; waited += 25) {
    const value = probe();
    if (value !== undefined) return value;
    await pause(25);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
