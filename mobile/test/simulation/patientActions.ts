import { listOptions } from '@miplan/domain/meals';
import { mealsOn, rowsAt, titlesIn } from '@miplan/domain/tables';

/** Everything that a patient can write. Each gives the outbox's promise, or nothing when it does not apply. */
export function patientActions({ dice, days, today, picture }) {
  const pastDays = days.filter((day) => day <= today);
  const scale = () => 1 + dice.below(5);
  const words = () => `Texto ${dice.below(1e6)}`;
  const anyMeal = (phone, among) => dice.pick(mealsOn(phone.view(), dice.pick(among)));
  const anyOption = (phone, meal) => dice.pick(listOptions(meal.prescribed, titlesIn(phone.view())));
  const send = (phone, kind, body, beside?) => phone.app.submit({ kind, body, ...beside });

  function withPicture(phone, purpose, intentFor) {
    phone.app.hardware.files.set('file:///cache/picked.jpg', picture);
    return phone.app.submitWithFile({ uri: 'file:///cache/picked.jpg', mime: 'image/jpeg', purpose }, intentFor);
  }

  function logMeal(phone) {
    const meal = anyMeal(phone, pastDays);
    if (!meal) return undefined;
    const { logIntent, submit } = phone.app;
    if (dice.chance(0.15))
      return withPicture(phone, 'meal', (photoPath) => logIntent(meal, { status: 'photo', photoPath }));
    const status = dice.pick(['done', 'done', 'skipped', 'pending']);
    const option = dice.chance(0.3) ? anyOption(phone, meal) : undefined;
    return submit(logIntent(meal, { status, option, note: dice.pick([undefined, null, words()]) }));
  }

  return [
    logMeal,
    logMeal,
    logMeal,
    (phone) => {
      const meal = anyMeal(phone, days);
      return meal && phone.app.submit(phone.app.choiceIntent(meal, anyOption(phone, meal)));
    },
    (phone) =>
      send(phone, 'checkIn', {
        date: dice.pick(pastDays),
        mood: scale(),
        energy: scale(),
        rest: scale(),
        note: words(),
      }),
    (phone) => send(phone, 'water', { ml: dice.pick([1, 5, 250, 3000]) }),
    (phone) => {
      const entry = dice.pick(rowsAt(phone.view(), 'water', today));
      return entry && send(phone, 'waterUndo', { entryClientId: entry.id }, { date: today });
    },
    (phone) => {
      const itemKey = dice.pick(['avena|g', 'leche|ml']);
      return send(phone, 'groceryCheck', {
        itemKey,
        rangeStart: today,
        rangeEnd: today,
        qty: 40,
        haveAtHome: dice.chance(0.5),
      });
    },
    (phone) =>
      send(phone, 'metricEntry', { metric: 'weight', date: dice.pick(pastDays), value: 60 + dice.below(300) / 10 }),
    (phone) => send(phone, 'metricSetting', { metric: 'hip', enabled: dice.chance(0.5), frequency: 'weekly' }),
    (phone) =>
      dice.chance(0.2)
        ? withPicture(phone, 'chat', (imagePath) => ({ kind: 'message', body: { imagePath } }))
        : send(phone, 'message', { text: words() }),
    (phone) => send(phone, 'messagesRead', { upTo: rowsAt(phone.view(), 'threads')[0]?.lastSeq ?? 0 }),
    (phone) => {
      const report = dice.chance(0.5) && dice.pick(rowsAt(phone.view(), 'reports').filter(({ removed }) => !removed));
      if (report) return send(phone, 'reportRemoval', { reportId: report.id });
      return withPicture(phone, 'report', (filePath, sizeBytes) => {
        return { kind: 'report', mime: 'image/jpeg', sizeBytes, body: { type: 'lab', date: pastDays[0], filePath } };
      });
    },
  ];
}
