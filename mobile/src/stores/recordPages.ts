import * as z from 'zod/mini';
import { changesReply, COLLECTIONS, type Changes, type Collection, type RowOf } from '@miplan/domain/changes';
import { monthOf } from '@miplan/domain/days';
import { placeOf, WHOLE } from '@miplan/domain/tables';
import { disk } from '@/device/disk';
import { loadDocument, loadDocuments, saveDocument } from './documents';

const MESSAGES_PER_PAGE = 200;

/** How far the server's records have been read. */
export interface SyncPosition {
  source: string;
  cursor: number;
}

/** `sums` has each page's sum of revs. A page that is lost, older or another tab's does not match it. */
const indexDocument = z.object({
  position: z.nullable(z.object({ source: z.string(), cursor: z.number() })),
  sums: z.record(z.string(), z.number()),
});
type PageIndex = z.infer<typeof indexDocument>;

interface Page {
  name: Collection;
  rows: Map<string, RowOf<Collection>>;
}

// The cache is stored by collection and month, so saving a record costs the same after years of history.
const pages = new Map<string, Page>();
const unsaved = new Set<string>();
let sums: PageIndex['sums'] = {};

function pageKey(name: Collection, row: RowOf<Collection>, bucket: string): string {
  if ('seq' in row) return `${name}_${Math.floor(row.seq / MESSAGES_PER_PAGE)}`;
  return bucket === WHOLE ? name : `${name}_${monthOf(bucket)}`;
}

const revSum = (page: Page | undefined) => [...(page?.rows.values() ?? [])].reduce((sum, row) => sum + row.rev, 0);

function fileRows(changes: Changes): Set<string> {
  const touched = new Set<string>();
  for (const name of COLLECTIONS) {
    for (const row of changes[name] ?? []) {
      const [bucket, key] = placeOf(name, row);
      const id = pageKey(name, row, bucket);
      const page = pages.get(id) ?? { name, rows: new Map() };
      page.rows.set(`${bucket}/${key}`, row);
      pages.set(id, page);
      touched.add(id);
    }
  }
  return touched;
}

export const loadPageIndex = () => loadDocument('cache', 'index', indexDocument);

export const isPageNeededFirst = (key: string, months: readonly string[]) =>
  !key.includes('_') || months.some((month) => key.endsWith(month));

export const readPages = (keys: readonly string[]) => loadDocuments('cache', keys, changesReply);

export function adoptPages(loaded: readonly Changes[]) {
  for (const changes of loaded) for (const key of fileRows(changes)) sums[key] = revSum(pages.get(key));
}

export const pagesMatch = (index: PageIndex) => Object.entries(index.sums).every(([key, sum]) => sums[key] === sum);

/** Pages that fail to save are tried again with the next ones. The index goes last, so it never runs ahead of them. */
export async function savePages(news: Changes, position: SyncPosition | null) {
  for (const key of fileRows(news)) unsaved.add(key);
  const saving = [...unsaved].flatMap((key) => {
    const page = pages.get(key);
    sums[key] = revSum(page);
    return page ? saveDocument('cache', key, { [page.name]: [...page.rows.values()] }) : [];
  });
  const keys = [...unsaved];
  const index = { position, sums: { ...sums } } satisfies PageIndex;
  const generation = sums;
  await Promise.all(saving);
  if (generation !== sums) return;
  for (const key of keys) if (sums[key] === index.sums[key]) unsaved.delete(key);
  await saveDocument('cache', 'index', index);
}

export function forgetPages() {
  pages.clear();
  unsaved.clear();
  sums = {};
}

export async function erasePages() {
  forgetPages();
  await disk.remove('cache', 'index');
  await disk.clear('cache');
}
