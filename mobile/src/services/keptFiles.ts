import { fileOf } from '@miplan/domain/pendingWrites';
import { files } from '@/device/files';
import { outboxStore } from '@/stores/outbox';

/** Names of files that are being picked or filled in, which nothing stored refers to yet. */
export const filesInUse = new Set<string>();

/** Removes every kept file but those named and those that the outbox still needs. */
export async function removeFilesExcept(wanted: Iterable<string>) {
  const { writes, uploads } = outboxStore.getState();
  const unsent = [...uploads.map(({ path }) => path), ...writes.map(({ write }) => fileOf(write))];
  const kept = new Set([...wanted, ...unsent, ...filesInUse]);
  const names = await files.names();
  await Promise.all(names.filter((name) => !kept.has(name) && !filesInUse.has(name)).map(files.remove));
}
