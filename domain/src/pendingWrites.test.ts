import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileOf, pendingWrite, routeOf, targetRevOf, withPending } from './pendingWrites';
import { NO_TABLES, rowAt, rowsAt, withChanges } from './tables';

const date = '2027-01-13';
const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [plannedMealId, file] = [id(100), id(101)];
const names = { title: 'Lentejas', plannedTitle: 'Lentejas' };
const option = { alternativeId: null, recipeId: 'r', portionText: '1 plato', kcal: 600, ...names, planVersion: 1 };

const QUEUE = [
  ['water', { ml: 250 }],
  ['report', { type: 'lab', date, filePath: file }, { mime: 'application/pdf', sizeBytes: 15 }],
  ['waterUndo', { entryClientId: id(0) }, { date }],
  ['reportRemoval', { reportId: id(1) }],
  ['choice', { plannedMealId, alternativeId: id(102) }, { date, title: 'Pollo' }],
  ['mealLog', { plannedMealId, planVersion: 1, status: 'photo', photoPath: file }, { date, option }],
  ['checkIn', { date, mood: 4, energy: 3, rest: 2 }],
  ['checkIn', { date, mood: 5, energy: 3, rest: 2 }],
  ['groceryCheck', { itemKey: 'avena', rangeStart: date, rangeEnd: date, qty: 80, haveAtHome: true }],
  ['metricEntry', { metric: 'weight', value: 93.5, date }],
  ['metricSetting', { metric: 'hip', enabled: false, frequency: 'weekly' }],
  ['message', { imagePath: file }],
  ['messagesRead', { upTo: 2 }],
].map(([kind, fields, beside], deviceSeq) => {
  const header = { clientId: id(deviceSeq), at: `${date}T15:00:00Z`, deviceId: 'a', deviceSeq };
  return pendingWrite.parse({ kind, body: { ...header, ...fields }, ...beside });
});

const thread = { lastSeq: 3, patientReadUpTo: 0, professionalReadUpTo: 0, patientUnread: 3, rev: 1 };
const confirmed = withChanges(NO_TABLES, { threads: [thread] });

test('every kind of write shows before it is sent, and leaves the confirmed records alone', () => {
  expect(new Set(QUEUE.map(({ kind }) => kind)).size).toBe(pendingWrite.def.options.length);
  const untouched = structuredClone(confirmed);
  const shown = withPending(confirmed, QUEUE);
  const rows = Object.keys(shown).map((name) => [name, [...rowsAt(shown, name), ...rowsAt(shown, name, date)]]);
  expect(Object.fromEntries(rows)).toMatchObject({
    water: [{ ml: 250, undone: true }],
    reports: [{ filePath: file, removed: true }],
    mealStates: [{ choice: { title: 'Pollo' }, log: { status: 'photo', kcal: 600 } }],
    checkIns: [{ mood: 5, edited: true }],
    groceryChecks: [{ haveAtHome: true }],
    metricEntries: [{ value: 93.5, unit: 'kg' }],
    metricSettings: [{ enabled: false }],
    messages: [{ seq: 0, imagePath: file }],
    threads: [{ patientReadUpTo: 2, patientUnread: 1 }],
  });
  expect(confirmed).toEqual(untouched);
});

test('writes that are confirmed and still queued count once', () => {
  const countsOnce = fc.property(fc.subarray(QUEUE), fc.nat(QUEUE.length), (queue, answered) => {
    const partly = withPending(confirmed, queue.slice(0, answered));
    expect(withPending(partly, queue)).toEqual(withPending(confirmed, queue));
  });
  fc.assert(countsOnce, { seed: 1 });
});

test('a write knows its route, its upload and the record that it replaces', () => {
  expect(routeOf(QUEUE[3])).toEqual(['DELETE', `/reports/${id(1)}`]);
  expect(QUEUE.filter(fileOf).map(({ kind }) => kind)).toEqual(['report', 'mealLog', 'message']);
  const checkIn = { ...rowAt(withPending(confirmed, QUEUE), 'checkIns', date), rev: 7 };
  const tables = withChanges(confirmed, { checkIns: [checkIn] });
  expect([QUEUE[6], QUEUE[0]].map((pending) => targetRevOf(tables, pending))).toEqual([7, undefined]);
});
