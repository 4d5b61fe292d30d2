import { randomUUID } from 'node:crypto';
import { samplePlan } from '../../testing/plans';
import { JPEG, PDF, TODAY } from './stage';

/** A patient with a plan, and the sound fields of each kind of write, by route. `text` goes wherever text can. */
export async function readyToWrite(enrol, { text = 'Sin sal', ...details } = {}) {
  const patient = await enrol({ plan: samplePlan({ from: TODAY, days: 2 }), ...details });
  const lunch = await patient.meal(TODAY, 'lunch');
  const meal = { plannedMealId: lunch.id, alternativeId: lunch.alternatives[0].id };
  const [photoPath, imagePath] = [await patient.upload('meal', JPEG), await patient.upload('chat', JPEG)];
  const filePath = await patient.upload('report', PDF);
  const writes = {
    'POST /meal-logs': { ...meal, planVersion: 1, status: 'photo', photoPath, note: text },
    'PUT /alternatives/choose': meal,
    'POST /checkins': { date: TODAY, mood: 4, energy: 3, rest: 2, note: text },
    'POST /water': { ml: 250 },
    'POST /water/undo': { entryClientId: randomUUID() },
    'PUT /grocery-checks': { itemKey: text, rangeStart: TODAY, rangeEnd: TODAY, qty: 80, haveAtHome: true },
    'POST /metric-entries': { metric: 'weight', value: 93.5, date: TODAY },
    'PUT /metric-settings': { metric: 'hip', enabled: false, frequency: 'weekly' },
    'POST /messages': { text, imagePath },
    'POST /messages/read': { upTo: 1 },
    'POST /reports': { type: 'lab', date: TODAY, filePath },
  };
  const submit = (route, fields) => patient.write(...route.split(' '), { ...writes[route], ...fields });
  return { ...patient, lunch, filePath, writes, submit };
}

export const ROUTINE = { title: 'Fuerza', exercises: [{ name: 'Puente', sets: 3, reps: 12, restSec: 60 }] };

/** The same patient after every kind of write, a routine, an answer and a revision. */
export async function withHistory(enrol, details) {
  const patient = await readyToWrite(enrol, details);
  for (const route of Object.keys(patient.writes)) await patient.submit(route);
  await patient.pro('PUT', '/routine', ROUTINE);
  await patient.pro('POST', '/messages', { text: 'Recibido' });
  await patient.pro('PUT', '/plan', samplePlan({ from: TODAY, days: 2, alternatives: 1 }));
  return patient;
}
