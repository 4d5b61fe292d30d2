import type { Failure } from './http';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 60_000;

/** Doubles with each failure. The jitter keeps phones from returning to a recovered server all at once. */
export function pauseAfter(failures: number): number {
  return Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}

interface BackgroundJob {
  /** Resolves, with the failure if there was one, after a pass that began no earlier than this call. */
  run(): Promise<Failure | null>;
  cancelRetry(): void;
}

const STORAGE_FAILED: Failure = { outcome: 'unavailable', code: 'phone_storage' };

/** Runs one pass at a time, and comes back by itself after a pass that fails. */
export function backgroundJob(pass: () => Promise<Failure | null>): BackgroundJob {
  let running: Promise<Failure | null> | null = null;
  let next: Promise<Failure | null> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let mayRetry = true;

  async function runPass() {
    clearTimeout(timer);
    mayRetry = true;
    const failure = await pass().catch(() => STORAGE_FAILED);
    failures = failure ? failures + 1 : 0;
    if (mayRetry && failure?.outcome === 'unavailable') {
      timer = setTimeout(run, Math.max(pauseAfter(failures), failure.retryAfterMs ?? 0));
    }
    running = null;
    return failure;
  }

  function run(): Promise<Failure | null> {
    if (!running) return (running = runPass());
    return (next ??= running.then(() => {
      next = null;
      return running ?? run();
    }));
  }

  function cancelRetry() {
    mayRetry = false;
    clearTimeout(timer);
  }

  return { run, cancelRetry };
}
