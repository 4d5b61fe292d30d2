import type { Stamp } from './records';
import type { WriteHeader } from './writes';

/** A write as it meets a record. A clock that runs ahead counts as no later than `arrivedMs`. */
export interface Arrival<Write extends WriteHeader> {
  write: Write;
  arrivedMs: number;
}

export function stampOf({ write, arrivedMs }: Arrival<WriteHeader>): Stamp {
  return {
    clientId: write.clientId,
    atMs: Math.min(Date.parse(write.at), arrivedMs),
    deviceId: write.deviceId ?? null,
    deviceSeq: write.deviceSeq ?? null,
  };
}

/** Whether a write replaces the value that `held` stamps, in a record now at `heldRev`. */
export function supersedes(arrival: Arrival<WriteHeader>, held: Stamp | null, heldRev: number): boolean {
  const { clientId, deviceId, deviceSeq, seenRev } = arrival.write;
  if (!held) return true;
  if (held.clientId === clientId) return false;
  if (
    held.deviceId === deviceId &&
    held.deviceSeq !== null &&
    deviceSeq !== undefined &&
    deviceSeq !== held.deviceSeq
  ) {
    return deviceSeq > held.deviceSeq;
  }
  // Changing what is on the screen comes after it, whatever either phone's clock says.
  if (seenRev === heldRev) return true;
  return stampOf(arrival).atMs >= held.atMs;
}

/** The record after a write that replaces it whole: `held` itself when the write loses. */
export function replaceWhole<Row extends { stamp: Stamp; rev: number }>(
  held: Row | undefined,
  arrival: Arrival<WriteHeader>,
  fields: Omit<Row, 'stamp' | 'rev'>,
): Row {
  if (held && !supersedes(arrival, held.stamp, held.rev)) return held;
  return { ...fields, stamp: stampOf(arrival), rev: held?.rev ?? 0 } as Row;
}
