import { randomUUID } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * A mail server on loopback that files each mail in `mailDir`, where any process can read it. It refuses an address
 * such as `refuse-550@example.com`, with that code.
 */
export async function startSmtp(mailDir: string) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      const responseCode = Number(/^refuse-(\d{3})@/.exec(address)?.[1]);
      done(responseCode ? Object.assign(new Error(`No mail for ${address}`), { responseCode }) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const mail = { to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) };
      const file = join(mailDir, `${Date.now()}-${randomUUID()}`);
      writeFileSync(file, JSON.stringify(mail));
      renameSync(file, `${file}.json`);
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
