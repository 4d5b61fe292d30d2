import { useEffect, useState } from 'react';
import { readServerHealth } from '@/services/signIn';
import { useIsConnected } from './useConnection';

/** Whether the server can mail sign-in links. Null until it has said so. */
export function useServerMail(): boolean | null {
  const [mail, setMail] = useState<boolean | null>(null);
  const isConnected = useIsConnected();
  useEffect(() => {
    if (mail === null) void readServerHealth().then((reply) => reply.outcome === 'ok' && setMail(reply.value.mail));
  }, [mail, isConnected]);
  return mail;
}
