import { localDay, shiftDay } from '@miplan/domain/days';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { apiCaller, newEmail, openClinic } from '../../testing/clinic';
import { checkout, spawnMiplan } from '../../testing/miplan';
import { samplePlan } from '../../testing/plans';
import { launchServer } from '../../testing/server';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const today = localDay(new Date());
const yesterday = shiftDay(today, -1);
const folder = mkdtempSync(join(tmpdir(), 'miplan-cli-'));
const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();
const HOSTILE = '\x1b[2J\x1b]0;title\x07\u202eevil';
const UNSAFE = /(?!\n)[\p{Cc}\u202e]/u;

let server, clinic;
beforeAll(async () => {
  server = await launchServer();
  clinic = await openClinic(server);
});
afterAll(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

const run = (args, env = {}) =>
  spawnMiplan(args, {
    MIPLAN_URL: server.url,
    MIPLAN_TOKEN: clinic.token,
    ADMIN_TOKEN: server.adminToken,
    MIPLAN_DEMO_DIR: folder,
    ...env,
  }).ended;

async function miplan(...args) {
  const { code, stdout, stderr } = await run(args);
  expect({ code, stderr }).toMatchObject({ code: 0 });
  return stdout;
}

const json = async (...args) => JSON.parse(await miplan(...args, '--json'));

async function failure(args, env = {}) {
  const { code, stderr } = await run(args, env);
  expect(code).toBe(1);
  expect(stderr).not.toMatch(/\n\s+at /);
  return stderr;
}

function saved(name, content) {
  writeFileSync(
    join(folder, name),
    Buffer.isBuffer(content) || typeof content === 'string' ? content : JSON.stringify(content),
  );
  return join(folder, name);
}

describe('the operator', () => {
  test('adds a professional, and replacing their token ends the old one', async () => {
    const added = await json('professionals', 'add', 'Inés', 'Prueba');
    expect(await miplan('professionals')).toMatch(new RegExp(`${added.id} +Inés Prueba`));
    const { token } = await json('professionals', 'replace-token', added.id);
    await expect(apiCaller(server.url, added.token)('GET', '/pro/care-links')).rejects.toMatchObject({ status: 401 });
    expect(await apiCaller(server.url, token)('GET', '/pro/care-links')).toEqual({ careLinks: [] });
  });

  test('issues a link that signs a patient in', async () => {
    const { email, user } = await clinic.enrol();
    const linkToken = (await json('sign-in-link', email)).link.split('#token=')[1];
    expect((await apiCaller(server.url)('POST', '/auth/link', { linkToken })).user.id).toBe(user.id);
  });
});

describe('settings', () => {
  test.each([
    [{ MIPLAN_URL: undefined, MIPLAN_TOKEN: undefined }, 'Set MIPLAN_URL and MIPLAN_TOKEN'],
    [{ MIPLAN_TOKEN: undefined }, 'Set MIPLAN_TOKEN too'],
    [{ MIPLAN_URL: 'localhost:4000' }, 'MIPLAN_URL must start with https://'],
    [{ MIPLAN_TOKEN: 'wrong' }, 'MIPLAN_TOKEN'],
  ])('a client with %o says what to do', async (env, advice) => {
    expect(await failure(['patients'], env)).toContain(advice);
  });

  test('serve names a bad setting and a port in use', async () => {
    const env = { DATA_DIR: join(folder, 'refused') };
    expect(await failure(['serve'], { ...env, PORT: 'eighty' })).toContain('PORT');
    const { port } = new URL(server.url);
    expect(await failure(['serve'], { ...env, PORT: port })).toContain(`Port ${port} is in use`);
  });

  test('serve stops cleanly on SIGTERM, and a client then says that it is gone', async () => {
    const serving = spawnMiplan(['serve', '--api-only'], { PORT: '0', DATA_DIR: join(folder, 'stopped') });
    const url = await serving.printed(/listening on (\S+)\s/);
    expect((await serving.stop()).code).toBe(0);
    expect(await failure(['patients'], { MIPLAN_URL: url })).toContain(`No answer from ${url}`);
  });
});

describe('patients', () => {
  test('an invitation is printed with its QR code, listed and revoked', async () => {
    const email = newEmail();
    const printed = await miplan('invite', email, '--expires', 'mañana');
    const code = /Code +(\w{8})/.exec(printed)[1];
    expect(printed).toContain(`/invitacion/${code}`);
    expect(printed).toContain('█▀▀▀▀▀█');
    expect(await miplan('invitations')).toMatch(new RegExp(`${code} +pending +${email} +${shiftDay(today, 1)} 23:59`));
    expect(await failure(['invite', email.toUpperCase()])).toContain(`already has the unused code ${code}`);
    expect(await failure(['invite', '--expires', 'ayer'])).toContain('has already passed');
    await miplan('invitations', 'revoke', code.toLowerCase());
    await expect(apiCaller(server.url)('POST', '/invitations/validate', { code })).rejects.toMatchObject({
      status: 410,
    });
  });

  test('ending a link needs --yes', async () => {
    const patient = await clinic.enrol();
    expect(await failure(['end', patient.email])).toContain('--yes');
    expect((await patient.call('GET', '/me')).careLink.active).toBe(true);
    expect(await failure(['invite', patient.email])).toContain('already your patient');
    await miplan('end', patient.email, '--yes');
    expect(await failure(['days', patient.email])).toContain('has ended');
    expect((await patient.call('GET', '/me')).careLink).toBeNull();
  });
});

describe('publishing', () => {
  const example = readFileSync(join(checkout, 'docs/examples/plan.json'), 'utf8');

  test('the example is the same plan with a byte-order mark, CRLF and decomposed accents', async () => {
    const { code } = await clinic.invite();
    expect(await miplan('plan', 'publish', code, 'docs/examples/plan.json')).toContain('version 1');
    const resaved = saved('windows.json', `\uFEFF${example.replaceAll('\n', '\r\n').normalize('NFD')}`);
    expect(await miplan('plan', 'publish', code, resaved)).toContain('version 1');
  });

  test('photos are uploaded from beside the file, and publishing again changes nothing', async () => {
    const patient = await clinic.enrol();
    const plan = samplePlan({ from: today, days: 1 });
    mkdirSync(join(folder, 'fotos'));
    saved('fotos/gachas.jpg', picture);
    plan.recipes[0].photoUrl = 'fotos\\gachas.jpg';
    const file = saved('photos.json', plan);
    await miplan('plan', 'publish', patient.email, file);
    expect((await json('plan', 'publish', patient.email, file)).plan.version).toBe(1);

    const { recipes } = await patient.call('GET', `/plan?from=${today}&to=${today}`);
    const photo = await fetch(new URL(recipes.find(({ photoUrl }) => photoUrl).photoUrl, server.url));
    expect(await sharp(await photo.arrayBuffer()).metadata()).toMatchObject({ width: 40, height: 30 });
  });

  test('every fault is listed by its place', async () => {
    const plan = samplePlan({ from: today, days: 1 });
    plan.recipes[1].photoUrl = 'missing.jpg';
    plan.recipes[2].photoUrl = join(checkout, 'server/demo-media/clips/puente.mp4');
    plan.meals[0].kcal = '350 kcal';
    plan.meals[1].date = '07/01/2030';
    plan.meals[2].recipe = 'paella';
    delete plan.meals[3].portionText;
    const printed = await failure(['plan', 'publish', 'anyone', saved('faults.json', plan)]);
    expect(printed.match(/(?<=^ {2})\S+(?=:)/gm)).toEqual([
      'meals[0].kcal',
      'meals[1].date',
      'meals[3].portionText',
      'meals[2].recipe',
      'recipes[1].photoUrl',
      'recipes[2].photoUrl',
    ]);
    expect(printed).toContain('recipes[2].photoUrl: The file is MP4; send one of JPG, PNG, WEBP');
    expect(printed).toContain('meals[1].date: must be a real date, as YYYY-MM-DD');
    expect(printed).toContain('meals[3].portionText: is missing');
  });

  test.each([
    ['{\r\n  "waterGoalMl": 2000\r\n  "meals": []\r\n}', 'line 3, column 3'],
    [Buffer.from(example, 'latin1'), 'not UTF-8'],
  ])('an unreadable file names the cause', async (content, cause) => {
    expect(await failure(['plan', 'publish', 'anyone', saved('broken.json', content)])).toContain(cause);
  });

  test('a misspelt field is pointed out', async () => {
    const { code } = await clinic.invite();
    const { stderr } = await run([
      'plan',
      'publish',
      code,
      saved('typo.json', example.replace('alternatives', 'alternativas')),
    ]);
    expect(stderr).toContain('meals[0].alternativas');
  });

  test('a routine is published with its video, and removed', async () => {
    const patient = await clinic.enrol();
    const videoUrl = join(checkout, 'server/demo-media/clips/puente.mp4');
    const exercises = [{ name: 'Puente', videoUrl, sets: 2, reps: 15, restSec: 45 }];
    await miplan('routine', 'publish', patient.email, saved('routine.json', { title: 'En casa', exercises }));
    const { routine } = await patient.call('GET', '/routine');
    const video = await fetch(new URL(routine.exercises[0].videoUrl, server.url));
    expect(Buffer.from(await video.arrayBuffer()).equals(readFileSync(videoUrl))).toBe(true);
    await miplan('routine', 'remove', patient.email);
    expect((await patient.call('GET', '/routine')).routine).toBeNull();
  });
});

describe("a patient's record", () => {
  const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');
  let patient;

  beforeAll(async () => {
    patient = await clinic.enrol({ plan: samplePlan({ from: yesterday, days: 3 }) });
    const [breakfast, lunch, snack] = (await patient.call('GET', `/plan?from=${yesterday}&to=${yesterday}`)).meals;
    const log = (meal, fields) =>
      patient.write('POST', '/meal-logs', { plannedMealId: meal.id, planVersion: 1, ...fields });
    await patient.call('PATCH', '/me', { displayName: `Eva ${HOSTILE}` });
    await log(breakfast, { status: 'photo', photoPath: await patient.upload('meal', picture, '../../x.jpg') });
    await log(lunch, { status: 'done', alternativeId: lunch.alternatives[0].id, note: `Muy rico\n${HOSTILE}` });
    await log(snack, { status: 'skipped' });
    await patient.write('POST', '/water', { ml: 750 });
    await patient.write('POST', '/checkins', { date: yesterday, mood: 1, energy: 1, rest: 1 });
    await patient.write('POST', '/checkins', { date: yesterday, mood: 4, energy: 3, rest: 2, note: 'Dormí poco' });
    await patient.write('POST', '/metric-entries', { metric: 'weight', value: 71.5, date: today });
    await patient.write('POST', '/reports', {
      type: 'lab',
      date: '2020-05-04',
      filePath: await patient.upload('report', pdf, '../../x.sh'),
    });
  });

  test('days show planned beside eaten, with adherence, water and the check-in', async () => {
    const printed = await miplan('days', patient.email, '--from', 'ayer');
    expect(printed).toContain(`${yesterday}  adherence 50%`);
    expect(printed).toContain(`${today}  adherence 0%  water 750 of 2000 ml`);
    expect(printed).toMatch(
      /lunch +done +Lentejas estofadas \(1 plato, 600 kcal\)\n +ate instead: Pollo con arroz \(1 ración, 560 kcal\)\n +> Muy rico\n/,
    );
    expect(printed).toMatch(/mood 4\/5, energy 3\/5, rest 2\/5 \(late, edited\)\n +> Dormí poco/);
    expect(printed).toMatch(/Week of \S+: adherence 50%/);
  });

  test('check-ins, swaps, measurements and reports are listed', async () => {
    expect(await miplan('check-ins', patient.email)).toMatch(/50% +mood 4\/5/);
    expect(await miplan('swaps', patient.email, '--to', yesterday)).toMatch(
      /Lentejas estofadas +1 of 1 +Pollo con arroz ×1/,
    );
    expect(await miplan('metrics', patient.email)).toMatch(/weight +71\.5 kg/);
    expect(await miplan('reports', patient.email)).toMatch(/2020-05-04 +lab/);
  });

  test("a patient's escapes stay text, and --json keeps them exactly", async () => {
    const days = await miplan('days', patient.email, '--from', yesterday, '--json');
    expect(JSON.parse(days).days[0].meals[1].log.note).toContain(HOSTILE);
    expect(days + (await miplan('days', patient.email)) + (await miplan('patients'))).not.toMatch(UNSAFE);
  });

  test('photos and reports are saved under names of our own, for their owner alone', async () => {
    const out = join(folder, 'saved');
    await miplan('photos', patient.email, '--out', out);
    await miplan('reports', 'download', patient.email, '--out', out);
    const [report, photo] = readdirSync(out).sort();
    expect(report).toMatch(/^2020-05-04-lab-\w{8}\.pdf$/);
    expect(photo).toMatch(new RegExp(`^${yesterday}-breakfast-\\w{8}\\.jpg$`));
    expect(readFileSync(join(out, report))).toEqual(pdf);
    expect(statSync(join(out, photo)).mode & 0o077).toBe(0);
  });

  test('chat is read with its pictures, marked as read and answered', async () => {
    const imagePath = await patient.upload('chat', picture);
    await patient.write('POST', '/messages', { text: `Hola ${HOSTILE}`, imagePath });
    const printed = await miplan('chat', 'read', patient.email);
    expect(printed).toMatch(/Patient \(new\)\n +\[picture\]\n +> Hola /);
    expect(printed).not.toMatch(UNSAFE);
    await miplan('chat', 'reply', patient.email, 'Hola,', 'Eva');

    const { messages, readUpTo } = await patient.call('GET', '/messages');
    expect(readUpTo).toBe(1);
    expect(messages[1]).toMatchObject({ senderRole: 'professional', text: 'Hola, Eva' });
    await miplan('chat', 'read', patient.email, '--out', join(folder, 'chat'));
    expect(readdirSync(join(folder, 'chat'))).toEqual([`chat-1-${imagePath.slice(0, 8)}.jpg`]);
  });
});
