import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@miplan/domain/limits';
import { eq } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { openClinic } from '../../testing/clinic';
import { pdfOfSize } from '../../testing/pdf';
import { samplePlan } from '../../testing/plans';
import { files } from '../src/db/careTables';
import { migrationsFolder } from '../src/paths';
import { ROUTINE } from './everyWrite';
import { expectRefusal, formOf, JPEG, PDF, picture, stageForFile, TODAY } from './stage';

const { server, clinic, send, enrol, filesIn } = await stageForFile();

const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());
const download = async ({ token }, path) => bytesOf(await send('GET', `/files/${path}`, { token }));
const stored = async (patient, purpose, bytes) =>
  sharp(await download(patient, await patient.upload(purpose, bytes))).metadata();
const isoMedia = (brand) => Buffer.concat([Buffer.from(`\0\0\0\x18ftyp${brand}\0\0\0\0${brand}isom`)], 100);

describe('uploads', () => {
  test.each([
    ['meal', 1600, 1067],
    ['chat', 1600, 1067],
    ['report', 1800, 1200],
  ])('a %s picture is stored upright, with no metadata', async (purpose, width, height) => {
    const sideways = picture(1200, 1800)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } });
    const photo = await sideways.jpeg().toBuffer();
    expect((await sharp(photo).metadata()).exif).toBeDefined();
    const { exif, icc, xmp, orientation, ...size } = await stored(await enrol(), purpose, photo);
    expect([exif, icc, xmp, orientation].filter(Boolean)).toEqual([]);
    expect(size).toMatchObject({ width, height });
  });

  test.each(['jpeg', 'png', 'webp'])('a small %s keeps its format and size, and loses its tags', async (format) => {
    const tagged = picture().withExif({ IFD0: { Artist: 'Ana' } });
    const { exif, ...rest } = await stored(await enrol(), 'meal', await tagged.toFormat(format).toBuffer());
    expect([exif, rest.format, rest.width]).toEqual([undefined, format, 40]);
  });

  test('a file is judged by its content, whatever its name', async () => {
    const { upload } = await enrol();
    const before = filesIn('files');
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>');
    for (const bytes of [PDF, svg, isoMedia('heic'), JPEG.subarray(0, 200), Buffer.alloc(0)]) {
      await expectRefusal(upload('meal', bytes, 'plato.jpg'), 415, 'unsupported_file');
    }
    expect([filesIn('files'), filesIn('incoming')]).toEqual([before, []]);
  });

  test('a PDF of up to 15 × 1024² bytes is stored byte for byte', async () => {
    const patient = await enrol();
    const largest = pdfOfSize(LIMITS.uploadBytes);
    expect(largest.equals(await download(patient, await patient.upload('report', largest)))).toBe(true);
    await expectRefusal(patient.upload('report', pdfOfSize(LIMITS.uploadBytes + 1)), 413, 'too_large', '15 MB');
  });

  function startUpload(path, token, bytes) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge' };
    const sending = request(`${server.url}/api${path}`, { method: 'POST', headers }).on('error', () => {});
    sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n');
    sending.write(bytes);
    return sending;
  }

  test('a file past its limit is refused before it has ended', async () => {
    for (const [path, { token }, limit] of [
      ['/uploads', await enrol(), LIMITS.uploadBytes],
      ['/pro/media', clinic, LIMITS.videoBytes],
    ]) {
      const sending = startUpload(path, token, pdfOfSize(limit + 1024));
      const [{ statusCode }] = await once(sending, 'response');
      sending.destroy();
      expect([statusCode, filesIn('incoming')]).toEqual([413, []]);
    }
  });

  test('an upload that is cut off leaves nothing behind', async () => {
    const sending = startUpload('/uploads', (await enrol()).token, pdfOfSize(100_000));
    await expect.poll(() => filesIn('incoming'), { timeout: 20_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(() => filesIn('incoming'), { timeout: 20_000 }).toEqual([]);
  });

  test('a picture past 110 megapixels is refused by its header', async () => {
    const huge = Buffer.from(JPEG);
    const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
    for (const offset of [5, 7]) huge.writeUInt16BE(10_500, frame + offset);
    await expectRefusal((await enrol()).upload('meal', huge), 413, 'too_large', '110 megapixels');
  });

  test("one patient's files take at most 2 GB", async () => {
    const { upload } = await enrol();
    const sizeBytes = LIMITS.patientFileBytes - PDF.length;
    const path = await upload('report', PDF);
    await server.services.database.db.update(files).set({ sizeBytes }).where(eq(files.path, path));
    await upload('report', PDF);
    const before = filesIn('files');
    await expectRefusal(upload('report', PDF), 413, 'storage_quota', '2 GB');
    expect(filesIn('files')).toEqual(before);
  });

  test('the path is the clientId, and a repeat stores nothing more', async () => {
    const patient = await enrol();
    const before = filesIn('files').length;
    const clientId = randomUUID();
    const post = (bytes) => patient.call('POST', '/uploads', formOf({ clientId, purpose: 'report' }, bytes));
    expect([...(await Promise.all([post(PDF), post(PDF)])), await post(JPEG)]).toEqual(
      Array(3).fill({ path: clientId }),
    );
    expect([await download(patient, clientId), filesIn('files').length]).toEqual([PDF, before + 1]);
  });

  test("an upload reaches neither another care link nor another patient's path", async () => {
    const [patient, other] = [await enrol(), await enrol()];
    const post = (fields) =>
      patient.call('POST', '/uploads', formOf({ clientId: randomUUID(), purpose: 'meal', ...fields }, JPEG));
    const taken = await other.upload('report', PDF);
    await expectRefusal(post({ careLinkId: other.careLinkId }), 409, 'care_link_mismatch');
    await expectRefusal(post({ clientId: taken }), 409, 'care_link_mismatch');
    expect(await download(other, taken)).toEqual(PDF);
    await post({ careLinkId: patient.careLinkId });
  });

  test("a photo's upload fills the path that its log named, without touching the log", async () => {
    const { write, call, meal } = await enrol({ plan: samplePlan({ from: TODAY, days: 1 }) });
    const photoPath = randomUUID();
    const plannedMealId = (await meal(TODAY, 'lunch')).id;
    await write('POST', '/meal-logs', { plannedMealId, planVersion: 1, status: 'photo', photoPath });
    const before = await call('GET', '/sync');
    await call('POST', '/uploads', formOf({ clientId: photoPath, purpose: 'meal' }, JPEG));
    expect(await call('GET', '/sync')).toEqual(before);
    const response = await send('GET', `/files/${photoPath}`, { token: clinic.token });
    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });
});

describe('a meal photo', () => {
  async function photographer() {
    const patient = await enrol({ plan: samplePlan({ from: TODAY, days: 1 }) });
    const plannedMealId = (await patient.meal(TODAY, 'lunch')).id;
    const log = (fields) =>
      patient.write('POST', '/meal-logs', { plannedMealId, planVersion: 1, status: 'photo', ...fields });
    const statuses = (path) =>
      Promise.all([patient, clinic].map(async ({ token }) => (await send('GET', `/files/${path}`, { token })).status));
    return { ...patient, log, statuses };
  }

  test.each([
    ['replaced', { photoPath: randomUUID() }],
    ['removed', { photoPath: null }],
    ['cleared with its log', { status: 'pending' }],
  ])('that is %s closes to the nutritionist at once, and opens again on an undo', async (_how, change) => {
    const { upload, log, statuses } = await photographer();
    const photoPath = await upload('meal', JPEG);
    await log({ photoPath });
    await log({ note: 'Con pan' });
    expect(await statuses(photoPath)).toEqual([200, 200]);
    await log(change);
    expect(await statuses(photoPath)).toEqual([200, 404]);
    await log({ photoPath });
    expect(await statuses(photoPath)).toEqual([200, 200]);
  });

  test('stays closed when its upload, or the log that named it, arrives after its removal', async () => {
    const { call, upload, log, statuses } = await photographer();
    const [lateFile, lateLog] = [randomUUID(), await upload('meal', JPEG)];
    await log({ photoPath: lateFile });
    await log({ photoPath: null });
    await call('POST', '/uploads', formOf({ clientId: lateFile, purpose: 'meal' }, JPEG));
    await log({ photoPath: lateLog, at: `${TODAY}T08:00:00Z` });
    for (const path of [lateFile, lateLog]) expect(await statuses(path)).toEqual([200, 404]);
  });

  test('that was replaced under release 0.1.0 closes with the upgrade', async () => {
    const { upload, log, statuses } = await photographer();
    const [old, current] = [await upload('meal', JPEG), await upload('meal', JPEG)];
    for (const photoPath of [old, current]) await log({ photoPath });
    const [, upgrade] = readMigrationFiles({ migrationsFolder });
    for (const statement of ['drop table withdrawn_photos', ...upgrade.sql])
      await server.services.database.db.execute(statement);
    expect([await statuses(old), await statuses(current)]).toEqual([
      [200, 404],
      [200, 200],
    ]);
  });
});

test('a report waits for its file, and takes it along when it is deleted', async () => {
  const { write, call, upload } = await enrol();
  const before = filesIn('files');
  const report = (date, filePath) => write('POST', '/reports', { type: 'lab', date, filePath });
  await expectRefusal(report(TODAY, randomUUID()), 404, 'unknown_file');
  const filePath = await upload('report', PDF);
  for (const date of ['2026-06-15', TODAY]) await report(date, filePath);
  const { reports } = await call('GET', '/reports');
  expect(reports).toMatchObject([{ date: TODAY, mime: 'application/pdf', sizeBytes: 15 }, { date: '2026-06-15' }]);

  await call('DELETE', `/reports/${reports[0].id}`);
  expect(filesIn('files')).toHaveLength(before.length + 1);
  for (const { id } of reports) await call('DELETE', `/reports/${id}`);
  expect([await call('GET', '/reports'), filesIn('files')]).toEqual([{ reports: [] }, before]);
});

describe('photos and videos', () => {
  const VIDEO = isoMedia('mp42');
  const routineWith = (videoUrl) => ({ ...ROUTINE, exercises: [{ ...ROUTINE.exercises[0], videoUrl }] });

  async function viewer() {
    const patient = await enrol();
    await patient.pro('PUT', '/routine', routineWith(await clinic.uploadMedia(VIDEO)));
    return { ...patient, url: server.url + (await patient.call('GET', '/routine')).routine.exercises[0].videoUrl };
  }

  test.each([
    [undefined, 200, null, 0, 100],
    ['bytes=0-1', 206, 'bytes 0-1/100', 0, 2],
    ['bytes=4-', 206, 'bytes 4-99/100', 4, 100],
    ['bytes=-10', 206, 'bytes 90-99/100', 90, 100],
    ['bytes=8-999', 206, 'bytes 8-99/100', 8, 100],
    ['bytes=100-', 416, 'bytes */100', 0, 0],
    ['bytes=0-1,5-6', 200, null, 0, 100],
  ])('a player with no token asks for %s', async (range, status, contentRange, start, end) => {
    const response = await fetch((await viewer()).url, { headers: range && { range } });
    expect([response.status, response.headers.get('content-range')]).toEqual([status, contentRange]);
    expect(await bytesOf(response)).toEqual(VIDEO.subarray(start, end));
  });

  test('each care link has its own key, which stops answering when the link ends', async () => {
    const [leaving, staying] = [await viewer(), await viewer()];
    await leaving.pro('DELETE');
    expect((await fetch(leaving.url)).status).toBe(404);
    const { headers } = await fetch(staying.url, { method: 'HEAD' });
    expect([headers.get('content-type'), headers.get('content-length')]).toEqual(['video/mp4', '100']);
  });

  test("a recipe's photo is served from the plan, and publishing it again changes nothing", async () => {
    const plan = samplePlan({ from: TODAY, days: 1 });
    plan.recipes[0].photoUrl = await clinic.uploadMedia(JPEG);
    const { call, pro } = await enrol({ plan });
    const { photoUrl } = (await call('GET', '/plan')).recipes.find((recipe) => recipe.photoUrl);
    expect((await fetch(server.url + photoUrl)).headers.get('content-type')).toBe('image/jpeg');
    plan.recipes[0].photoUrl = server.url + (await clinic.uploadMedia(JPEG));
    expect((await pro('PUT', '/plan', plan)).plan.version).toBe(1);
  });

  test("another professional's video cannot be prescribed", async () => {
    const routine = routineWith(await (await openClinic(server)).uploadMedia(VIDEO));
    await expectRefusal((await enrol()).pro('PUT', '/routine', routine), 422, 'invalid_plan', 'videoUrl');
  });
});
