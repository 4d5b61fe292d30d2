import { useRef, useState } from 'react';
import type { Reply } from '@/services/http';

/** One call to the server at a time. `fault` is the error code of the last one, and `attempt` says whether it worked. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string | null>(null);
  const running = useRef(false);

  async function attempt(call: () => Promise<Reply<unknown>>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFault(null);
    const code = await call().then(
      (reply) => (reply.outcome === 'ok' ? null : reply.code),
      () => 'phone_storage',
    );
    running.current = false;
    setBusy(false);
    setFault(code);
    return code === null;
  }

  return { busy, fault, attempt, clearFault: () => setFault(null) };
}
