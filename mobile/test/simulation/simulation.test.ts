import { randomUUID } from 'node:crypto';
import { dayAdherence } from '@miplan/domain/adherence';
import { COLLECTIONS } from '@miplan/domain/changes';
import { listDays, localDay, localMoment, shiftDay } from '@miplan/domain/days';
import { mealsOn } from '@miplan/domain/tables';
import { apiCaller, openClinic } from '../../../testing/clinic';
import { samplePlan } from '../../../testing/plans';
import { server } from '../support/network';
import { resetPhoneClock, setPhoneClock } from '../support/phoneClock';
import { sharp } from '../support/pictures';
import { badNetwork } from './badNetwork';
import { seededDice } from './dice';
import { patientActions } from './patientActions';
import { simulatedPhone } from './phone';

const WRITES = Number(process.env.SIMULATED_WRITES ?? 150);
const SEEDS = process.env.SIMULATION_SEED?.split(',') ?? ['1', '2'];
const HOUR_MS = 3_600_000;

/** Withdraws alternatives, changes portions and drops meals, from today on. */
function revisedPlan(dice, today) {
  const plan = samplePlan({ from: today, days: 3, alternatives: dice.below(4) });
  const meals = plan.meals.filter((_, index) => index === 0 || dice.chance(0.85));
  return { ...plan, meals: meals.map((meal) => ({ ...meal, kcal: meal.kcal + 10 * dice.below(3) })) };
}

/** Which record a write replaces, for the kinds where the last one wins. */
function recordOf({ kind, body }) {
  const key = { mealLog: body.plannedMealId, checkIn: body.date, groceryCheck: body.itemKey, metricEntry: body.date };
  return key[kind] && `${kind}/${key[kind]}`;
}

const rowsOf = (tables, name) => [...tables[name].values()].flatMap((bucket) => [...bucket.values()]);

function contents(tables) {
  const synced = COLLECTIONS.filter((name) => name !== 'messages');
  return Object.fromEntries(
    synced.map((name) => [
      name,
      rowsOf(tables, name)
        .map((row) => JSON.stringify(row))
        .sort(),
    ]),
  );
}

async function allMessages(patient) {
  const all = [];
  for (let more = true; more;) {
    const page = await patient.call('GET', `/messages?after=${all.at(-1)?.seq ?? 0}`);
    all.push(...page.messages);
    more = page.more;
  }
  return all;
}

async function drain(phone) {
  await phone.wake();
  phone.setOnline(true);
  for (let round = 0; round < 200; round += 1) {
    await new Promise((turn) => setTimeout(turn, 5));
    await phone.wake();
    for (const { path } of phone.outbox().uploads) await phone.app.retryUpload(path);
    await phone.app.uploadSender.run();
    const failure = await phone.app.syncNow();
    const { writes, uploads } = phone.outbox();
    const isIdle = [...writes, ...uploads].every(({ refusal }) => refusal);
    if (
      !failure &&
      isIdle &&
      phone.app.recordsStore.getState().historyLoaded &&
      phone.app.recordsStore.getState().position
    )
      return;
  }
  throw new Error('The outbox never emptied');
}

test.each(SEEDS)(
  'two phones on a bad network lose nothing and end in agreement (seed %s)',
  async (seed) => {
    const dice = seededDice(seed);
    const today = localDay(new Date());
    const days = listDays({ from: shiftDay(today, -3), to: shiftDay(today, 2) });
    const clinic = await openClinic(server);
    const patient = await clinic.enrol({ plan: samplePlan({ from: days[0], days: days.length }) });
    const network = badNetwork(dice);
    const phones = [0, 1].map(() => simulatedPhone(patient, network.intercept));
    const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .jpeg()
      .toBuffer();
    const actions = patientActions({ dice, days, today, picture });
    const saved = [];
    let interrupted = 0;

    const mishaps = [
      (phone) => phone.kill(),
      (phone) => phone.killAfter(dice.below(12), dice.below(200)),
      (phone) => phone.killAfter(dice.below(4), dice.below(200)),
      (phone) => phone.setOnline(false),
      (phone) => phone.setOnline(true),
      (phone) => phone.setOnline(true),
      (phone) =>
        apiCaller(server.url, phone.app.sessionStore.getState().session?.token)('POST', '/auth/sign-out').catch(
          () => {},
        ),
      () => clinic.publish(patient.careLinkId, revisedPlan(dice, today)),
      () => {
        const reply = { clientId: randomUUID(), at: localMoment(new Date()), text: 'Hola' };
        return clinic.call('POST', `/pro/care-links/${patient.careLinkId}/messages`, reply);
      },
    ];

    while (saved.length < WRITES) {
      const phone = dice.pick(phones);
      await phone.wake();
      if (dice.chance(0.1)) setPhoneClock(new Date(Date.now() + dice.pick([-72, -1, 1, 72]) * HOUR_MS));
      const saving = dice.pick(actions)(phone);
      resetPhoneClock();
      const writes = await saving?.catch(() => void (interrupted += 1));
      saved.push(...(writes ?? []).map((write) => ({ ...write, phone })));
      if (dice.chance(0.15) && !phone.dead) await dice.pick(mishaps)(phone);
      if (dice.chance(0.3) && !phone.dead) void phone.app.syncNow();
      if (dice.chance(0.6)) network.releaseOne();
      if (dice.chance(0.6)) await network.settle();
    }

    network.heal();
    await network.settle();
    for (const phone of phones) phone.kill();
    const newcomer = simulatedPhone(patient, network.intercept);
    for (const phone of [...phones, ...phones, newcomer]) await drain(phone);
    const truth = newcomer.view();
    const refusals = new Map(
      phones.flatMap((phone) => phone.outbox().writes.map(({ write, refusal }) => [write.body.clientId, refusal])),
    );
    const views = phones.map((phone) => phone.view());
    for (const phone of [...phones, newcomer]) phone.kill();

    for (const view of views) expect(contents(view)).toEqual(contents(truth));

    const accepted = saved.filter(({ body }) => !refusals.has(body.clientId));
    const ids = (kind) => accepted.filter((write) => write.kind === kind).map(({ body }) => body.clientId);
    expect(['water_day_limit', 'future_date']).toEqual(expect.arrayContaining([...new Set(refusals.values())]));
    expect(accepted.filter(({ kind, body }) => kind !== 'reportRemoval' && !network.taken.has(body.clientId))).toEqual(
      [],
    );

    const messages = (await allMessages(patient)).filter(({ senderRole }) => senderRole === 'patient');
    const added = {
      message: messages.map(({ clientId }) => clientId),
      water: rowsOf(truth, 'water')
        .filter(({ ml }) => ml > 0)
        .map(({ id }) => id),
      report: rowsOf(truth, 'reports').map(({ id }) => id),
    };
    let unannounced = 0;
    for (const [kind, stored] of Object.entries(added)) {
      const undone =
        kind === 'water'
          ? rowsOf(truth, 'water')
              .filter((entry) => entry.undone)
              .map(({ id }) => id)
          : [];
      const [present, expected] = [new Set([...stored, ...undone]), new Set(ids(kind))];
      expect(new Set(stored).size).toBe(stored.length);
      expect([...expected].filter((id) => !present.has(id))).toEqual([]);
      unannounced += stored.filter((id) => !expected.has(id)).length;
    }
    // A write that was on disk when the app died goes out too, though the screen never said "saved".
    expect(unannounced).toBeLessThanOrEqual(interrupted);

    const removedReports = rowsOf(truth, 'reports')
      .filter(({ removed }) => removed)
      .map(({ id }) => id);
    const removals = accepted.filter(({ kind }) => kind === 'reportRemoval').map(({ body }) => body.reportId);
    expect(removedReports).toEqual(expect.arrayContaining(removals));

    // No record is left with a value that the same phone went on to change.
    const lastOf = new Map(accepted.map((write) => [`${recordOf(write)}/${phones.indexOf(write.phone)}`, write]));
    const stamps = [
      ...rowsOf(truth, 'mealStates').map(({ logStamp }) => logStamp),
      ...['checkIns', 'groceryChecks', 'metricEntries'].flatMap((name) =>
        rowsOf(truth, name).map(({ stamp }) => stamp),
      ),
    ];
    for (const winner of accepted.filter(({ body }) => stamps.some((stamp) => stamp?.clientId === body.clientId))) {
      expect(lastOf.get(`${recordOf(winner)}/${phones.indexOf(winner.phone)}`).body).toEqual(winner.body);
    }

    const record = await clinic.record(patient.careLinkId, days[0], days.at(-1));
    for (const { date, adherence, meals } of record.days.filter((day) => day.date <= today)) {
      const onPhone = mealsOn(truth, date);
      expect(adherence).toBe(dayAdherence(onPhone));
      expect(meals.map(({ log }) => log && [log.title, log.kcal, log.note])).toEqual(
        onPhone.map(({ log }) => log && [log.title, log.kcal, log.note]),
      );
    }

    const photos = rowsOf(truth, 'mealStates').map(({ log }) => log?.photoPath);
    for (const path of [...photos, ...messages.map(({ imagePath }) => imagePath)].filter(Boolean)) {
      const file = await fetch(`${server.url}/api/files/${path}`, {
        headers: { authorization: `Bearer ${clinic.token}` },
      });
      expect(file.status).toBe(200);
    }
  },
  120_000 + WRITES * 300,
);
