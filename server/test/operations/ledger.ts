import { randomUUID } from 'node:crypto';
import { localMoment, noonOf, shiftDay } from '@miplan/domain/days';
import { expect } from 'vitest';
import { fileAt, today } from '../../../testing/busyPatient';
import { pdfOfSize } from '../../../testing/pdf';
import type { Patient } from '../../../testing/clinic';

/** Writes as a phone does, remembering what the server acknowledged and what it left unanswered. */
export function ledgerOf(url: string, patient: Patient) {
  const acknowledged = { water: new Set<string>(), messages: new Set<string>(), files: new Map<string, Buffer>() };
  const unchecked = new Set<string>();
  const unanswered = new Set<() => Promise<void>>();

  async function attempt(write: () => Promise<void>) {
    unanswered.add(write);
    await write();
    unanswered.delete(write);
  }

  const writes = {
    water(clientId = randomUUID()) {
      const at = localMoment(noonOf(shiftDay(today, -(acknowledged.water.size % 100))));
      return attempt(async () => {
        await patient.write('POST', '/water', { clientId, at, ml: 1 });
        acknowledged.water.add(clientId);
      });
    },
    message: (clientId = randomUUID()) =>
      attempt(async () => {
        await patient.write('POST', '/messages', { clientId, text: pdfOfSize(2000).toString('base64') });
        acknowledged.messages.add(clientId);
      }),
    upload: (clientId = randomUUID(), bytes = pdfOfSize(200_000)) =>
      attempt(async () => {
        const form = new FormData();
        form.append('clientId', clientId);
        form.append('purpose', 'report');
        form.append('file', new Blob([bytes]));
        await patient.call('POST', '/uploads', form);
        acknowledged.files.set(clientId, bytes);
        unchecked.add(clientId);
      }),
  };

  async function stored() {
    const messages = [];
    for (let more = true; more;) {
      const page = await patient.call('GET', `/messages?after=${messages.length}`);
      messages.push(...page.messages);
      more = page.more;
    }
    expect(messages.map(({ seq }) => seq)).toEqual(messages.map((_, index) => index + 1));
    const { entries } = await patient.call('GET', '/water');
    return { water: entries.map(({ clientId }) => clientId), messages: messages.map(({ clientId }) => clientId) };
  }

  return {
    ...writes,
    count: () => acknowledged.water.size + acknowledged.messages.size + acknowledged.files.size,
    /** Sends every kind of write without pause, each until it fails. Gives the failures. */
    writeUntilFailure: () =>
      Promise.all(
        [writes.water, writes.water, writes.message, writes.upload].map(async (write) => {
          try {
            for (;;) await write();
          } catch (error) {
            return error;
          }
        }),
      ),
    /** Sends again what had no answer, and nothing else. Then every write must be there, once. */
    async settle({ everyFile = true } = {}) {
      for (const write of unanswered) await attempt(write);
      const { water, messages } = await stored();
      expect(water.sort()).toEqual([...acknowledged.water].sort());
      expect(messages.sort()).toEqual([...acknowledged.messages].sort());
      for (const path of everyFile ? acknowledged.files.keys() : unchecked) {
        expect((await fileAt(url, patient.token, path)).equals(acknowledged.files.get(path))).toBe(true);
      }
      unchecked.clear();
    },
  };
}
