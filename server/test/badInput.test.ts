import { randomUUID } from 'node:crypto';
import { errorReply } from '@miplan/domain/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callRoute, soundCalls, stageWithRoutes } from './everyRoute';
import { JPEG, PDF } from './stage';

const stage = await stageWithRoutes();
const seed = Number(process.env.BAD_INPUT_SEED ?? 20270113);
const numRuns = Number(process.env.BAD_INPUT_RUNS ?? 40);

const AWKWARD = [
  ...[undefined, null, true, [], [null], {}, { toString: 1 }, JSON.parse('{"__proto__":{"a":1}}')],
  ...[0, -0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\\u0000', "'; --", '%', '{}', 'constructor', '../..', 'ñ'.repeat(1001)],
  ...['0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2027-02-29', '24:00', randomUUID()],
  ...['1900-01-01T00:00:00+23:59', '2199-12-31T23:59:59-23:59', '2027-01-13T12:00:60Z', '2027-01-13T12:00+99:00'],
];
const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 6 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function placesIn(value, path) {
  if (typeof value !== 'object' || value === null) return [path];
  const entries = Object.entries(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return [path, ...entries.flatMap(([key, inner]) => placesIn(inner, [...path, key]))];
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : (JSON.stringify(value) ?? ''));

function withValue(call, [part, ...path], value) {
  const changed = structuredClone(call);
  if (changed.body?.clientId) changed.body.clientId = randomUUID();
  const holder = [part, ...path].slice(0, -1).reduce((inner, key) => inner[key], changed);
  const text = part === 'params' ? encodeURIComponent(asText(value)) : asText(value);
  holder[path.at(-1) ?? part] = part === 'body' ? value : text;
  return changed;
}

/** The sound call with one thing wrong: a field, a path's part, the query, the file, the whole body or a header. */
function spoilt(route, call) {
  const fields = ['params', 'query', 'form'].flatMap((part) => Object.keys(call[part] ?? {}).map((key) => [part, key]));
  const places = [...fields, ...(call.body ? placesIn(call.body, ['body']) : [])];
  const header = fc.constantFrom('range', 'if-none-match', 'accept-encoding', 'content-encoding', 'content-type');
  const headerValue = fc.constantFrom(
    'bytes=9-1',
    `bytes=${'9'.repeat(400)}-`,
    '*',
    'gzip',
    'multipart/form-data',
    ';',
  );
  const file = fc.tuple(fc.constantFrom(JPEG, PDF), fc.nat(JPEG.length), fc.uint8Array());
  const takesBody = !/^(GET|HEAD)/.test(route);
  const ways = [
    [true, 1, () => fc.tuple(header, headerValue).map(([name, value]) => ({ ...call, headers: { [name]: value } }))],
    [places.length, 8, () => fc.tuple(fc.constantFrom(...places), oddValue).map((edit) => withValue(call, ...edit))],
    [takesBody, 1, () => fc.string().map((text) => ({ ...call, form: undefined, body: `{"a":${text}` }))],
    [
      call.form,
      8,
      () =>
        file.map(([bytes, cut, noise]) => ({
          ...call,
          form: { ...call.form, clientId: randomUUID() },
          bytes: Buffer.concat([bytes.subarray(0, cut), noise, bytes.subarray(cut + noise.length)]),
        })),
    ],
  ];
  return fc.oneof(...ways.filter(([applies]) => applies).map(([, weight, make]) => ({ weight, arbitrary: make() })));
}

test.each(stage.routes)('%s never fails on bad input, and a refusal changes nothing', async (route) => {
  const { calls } = await soundCalls(stage);
  const state = async () => ({ ...(await stage.tables()), throttles: [], files: stage.filesIn('files') });
  let before = await state();
  for (const call of fc.sample(spoilt(route, calls[route]), { seed, numRuns })) {
    stage.changeCaller();
    const response = await callRoute(stage, route, call);
    const text = await response.text();
    const what = `${JSON.stringify({ ...call, bytes: undefined }).slice(0, 2000)} → ${text.slice(0, 200)}`;
    expect(response.status, what).toBeLessThan(500);
    const after = await state();
    if (response.status >= 400) {
      expect(after, what).toEqual(before);
      const hasBody = !route.startsWith('HEAD') && response.status !== 416;
      if (hasBody) expect(errorReply.safeParse(JSON.parse(text)).success, what).toBe(true);
    }
    before = after;
  }
  expect(stage.filesIn('incoming')).toEqual([]);
});
