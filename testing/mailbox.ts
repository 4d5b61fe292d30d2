import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { poll } from './poll';

const fromQuotedPrintable = (raw: string) =>
  raw.replace(/=\r\n/g, '').replace(/=([\dA-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** Waits for the oldest unread mail to `address`, and gives its sign-in link. Each mail is read once. */
export function mailedLink(mailDir: string, address: string): Promise<string> {
  return poll(`a mail to ${address}`, () => {
    for (const name of readdirSync(mailDir).sort()) {
      if (!name.endsWith('.json')) continue;
      const readMark = join(mailDir, `${name}.read`);
      const { to, raw } = JSON.parse(readFileSync(join(mailDir, name), 'utf8')) as { to: string[]; raw: string };
      if (!to.includes(address) || existsSync(readMark)) continue;
      writeFileSync(readMark, '');
      return /https?:\/\/[^\s"<>]+#token=[^\s"<>]+/.exec(fromQuotedPrintable(raw))?.[0];
    }
    return undefined;
  });
}
