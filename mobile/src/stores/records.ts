import { create } from 'zustand';
import type { Changes } from '@miplan/domain/changes';
import { monthOf, shiftDay, type Day } from '@miplan/domain/days';
import { withPending } from '@miplan/domain/pendingWrites';
import { newerThan, NO_TABLES, withChanges, type Tables } from '@miplan/domain/tables';
import { outboxStore, queuedWrites } from './outbox';
import {
  adoptPages,
  erasePages,
  forgetPages,
  isPageNeededFirst,
  loadPageIndex,
  pagesMatch,
  readPages,
  savePages,
  type SyncPosition,
} from './recordPages';
import { sessionStore } from './session';

interface RecordsState {
  /** What the server has answered. */
  confirmed: Tables;
  /** What the screens show: `confirmed` with the queued writes on top. */
  view: Tables;
  /** Null until the server has been read once. */
  position: SyncPosition | null;
  /** False just after launch, while only the days around today are in memory. */
  historyLoaded: boolean;
}

const EMPTY: RecordsState = { confirmed: NO_TABLES, view: NO_TABLES, position: null, historyLoaded: true };

export const recordsStore = create<RecordsState>(() => EMPTY);

function show(confirmed: Tables, rest?: Partial<RecordsState>) {
  recordsStore.setState({ confirmed, view: withPending(confirmed, queuedWrites(outboxStore.getState())), ...rest });
}

outboxStore.subscribe(({ writes }, before) => {
  if (writes === before.writes) return;
  const { confirmed, view } = recordsStore.getState();
  if (!before.writes.every((entry, index) => entry === writes[index])) return show(confirmed);
  recordsStore.setState({ view: withPending(view, queuedWrites({ writes: writes.slice(before.writes.length) })) });
});

/** Shows the server's records at once, and resolves when they are on disk. */
export async function confirmRecords(changes: Changes, reached?: SyncPosition): Promise<void> {
  const { confirmed, position } = recordsStore.getState();
  const news = newerThan(confirmed, changes);
  if (Object.keys(news).length > 0) show(withChanges(confirmed, news), { position: reached ?? position });
  else if (reached) recordsStore.setState({ position: reached });
  await savePages(news, reached ?? position);
}

const PAGES_PER_TURN = 6;
const DAYS_NEEDED_FIRST = [-7, 0, 7];

/** Loads what Hoy needs, and gives back a function that loads the rest without blocking the screen. */
export async function loadRecords(today: Day): Promise<() => Promise<void>> {
  forgetRecords();
  const { era } = sessionStore.getState();
  const index = await loadPageIndex();
  if (!index) return async () => {};
  const months = DAYS_NEEDED_FIRST.map((count) => monthOf(shiftDay(today, count)));
  const keys = Object.keys(index.sums);
  const later = keys.filter((key) => !isPageNeededFirst(key, months));

  const load = async (tables: Tables, batch: string[]) => {
    const loaded = await readPages(batch);
    if (sessionStore.getState().era !== era) return null;
    adoptPages(loaded);
    return loaded.reduce((next, changes) => withChanges(next, changes), tables);
  };

  const first = keys.filter((key) => isPageNeededFirst(key, months));
  let tables = await load(NO_TABLES, first);
  if (tables) show(tables, { position: index.position, historyLoaded: false });

  return async () => {
    while (tables && later.length > 0) {
      await new Promise((resume) => setTimeout(resume));
      tables = await load(tables, later.splice(0, PAGES_PER_TURN));
    }
    if (!tables || sessionStore.getState().era !== era) return;
    // A damaged cache keeps what it can show, and is fetched again from the start.
    const position = index.position && { ...index.position, cursor: pagesMatch(index) ? index.position.cursor : 0 };
    show(tables, { position, historyLoaded: true });
  };
}

export function forgetRecords() {
  forgetPages();
  show(NO_TABLES, { position: null, historyLoaded: true });
}

export function eraseRecords(): Promise<void> {
  forgetRecords();
  return erasePages();
}
