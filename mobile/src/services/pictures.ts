import { listDays, shiftDay, type Day } from '@miplan/domain/days';
import { mealsOn, recipeIn, rowsAt, type Tables } from '@miplan/domain/tables';
import { files } from '@/device/files';
import { serverAddress } from '@/device/serverAddress';
import { clockStore } from '@/stores/clock';
import { recordsStore } from '@/stores/records';
import { sessionStore } from '@/stores/session';
import { bearer, exchange, NO_ANSWER } from './http';
import { filesInUse, removeFilesExcept } from './keptFiles';

const DAYS_KEPT = { before: 7, after: 14 };

/** A recipe's `photoUrl` starts with a slash; the path of a patient's own file does not. */
const isRecipePhoto = (source: string) => source.startsWith('/');

const nameOf = (source: string) => (isRecipePhoto(source) ? `recipe-${source.split('/').at(-1)}` : source);

export const mediaUrl = (source: string) => `${serverAddress()}${source}`;

async function download(source: string, name: string): Promise<void> {
  const { session, era } = sessionStore.getState();
  if (!session) return;
  const reply = await exchange(async (signal, stillAlive) => {
    const url = mediaUrl(isRecipePhoto(source) ? source : `/api/files/${source}`);
    const response = await fetch(url, { headers: bearer(session.token), signal });
    const mime = response.headers.get('Content-Type') ?? '';
    if (response.status === 404) return { outcome: 'refused', status: 404, code: 'not_found' };
    if (!response.ok || !/^(image\/|application\/pdf)/.test(mime)) return NO_ANSWER;
    stillAlive();
    return { outcome: 'ok', value: { mime, bytes: await response.arrayBuffer() } };
  });
  if (reply.outcome === 'ok' && sessionStore.getState().era === era) {
    await files.put(name, reply.value.bytes, reply.value.mime);
  }
}

const fetching = new Map<string, Promise<string | null>>();

async function fetchCopy(source: string, name: string) {
  const kept = await files.uriOf(name);
  if (kept) return kept;
  await download(source, name);
  return files.uriOf(name);
}

/** The address of this phone's copy of a recipe photo or a patient's file, fetched if need be; null when out of reach. */
export function localCopy(source: string): Promise<string | null> {
  const name = nameOf(source);
  const copy =
    fetching.get(name) ??
    fetchCopy(source, name)
      .catch(() => null)
      .finally(() => fetching.delete(name));
  fetching.set(name, copy);
  return copy;
}

export const copyAtHand = (source: string) => files.uriAtHand(nameOf(source));

const daysAround = (today: Day) => [
  ...listDays({ from: today, to: shiftDay(today, DAYS_KEPT.after) }),
  ...listDays({ from: shiftDay(today, -DAYS_KEPT.before), to: shiftDay(today, -1) }).reverse(),
];

/** Every option's photo and the patient's own, the nearest days first. */
function picturesAround(tables: Tables, today: Day): Set<string> {
  const sources = daysAround(today)
    .flatMap((day) => mealsOn(tables, day))
    .flatMap(({ chosen, prescribed, log }) => [
      ...[chosen, prescribed, ...prescribed.alternatives].map(({ recipeId }) => recipeIn(tables, recipeId)?.photoUrl),
      log?.photoPath,
    ]);
  return new Set(sources.filter((source) => typeof source === 'string'));
}

const RECENT_CHAT_PICTURES = 30;
let isKeeping = false;
let hasTidied = false;

/** Fetches the pictures that the coming days need without signal and, once a launch, drops the old ones. */
export async function keepComingPictures() {
  if (isKeeping) return;
  isKeeping = true;
  try {
    const { view } = recordsStore.getState();
    const wanted = picturesAround(view, clockStore.getState().today);
    if (!hasTidied && fetching.size === 0 && filesInUse.size === 0) {
      hasTidied = true;
      const chat = rowsAt(view, 'messages').sort((a, b) => a.seq - b.seq);
      const recent = chat.flatMap(({ imagePath }) => imagePath ?? []).slice(-RECENT_CHAT_PICTURES);
      await removeFilesExcept([...wanted, ...recent].map(nameOf));
    }
    const kept = new Set(await files.names());
    for (const source of wanted) if (!kept.has(nameOf(source))) await localCopy(source);
  } catch {
    // Pictures are fetched again on the next refresh, and when they are shown.
  } finally {
    isKeeping = false;
  }
}
