import { doneReply } from '@miplan/domain/accounts';
import { readRoutineFile, routineFile } from '@miplan/domain/planFile';
import { routineReply } from '@miplan/domain/proReplies';
import { eq } from 'drizzle-orm';
import { routines } from '../db/careTables';
import { only } from '../db/database';
import { recordReader, saveRecords } from '../db/records';
import { openMediaLibrary } from '../files/mediaRoutes';
import { openTo } from '../http/access';
import { DONE, idParams, readsOwnBody, type Api } from '../http/api';
import { faultRefusal } from '../http/refusals';
import type { Services } from '../services';
import { takeTurn } from '../sync/turns';

const readRoutine = recordReader(routines, eq(routines.removed, false));

export function routineRoutes(api: Api, services: Services): void {
  const config = openTo('linkOwner');

  api.get(
    '/routine',
    { schema: { summary: 'The workout routine', response: { 200: routineReply } } },
    async ({ patient }) => {
      const [routine] = await readRoutine(services.database.db, patient.careLink.id);
      return { routine: routine ? { ...routine, patientId: patient.user.id } : null };
    },
  );

  api.put(
    '/pro/care-links/:id/routine',
    {
      ...readsOwnBody,
      config,
      schema: { summary: 'Replace the routine', params: idParams, body: routineFile, response: { 200: routineReply } },
    },
    async ({ ownedLink, body }) => {
      const library = await openMediaLibrary(services, ownedLink);
      const reading = readRoutineFile(body, library.has);
      if ('faults' in reading) throw faultRefusal('invalid_plan', reading.faults);
      const { title } = reading.content;
      const exercises = reading.content.exercises.map((exercise) => ({
        ...exercise,
        videoUrl: library.patientUrlOf(exercise.videoUrl),
      }));
      const routine = { id: ownedLink.id, title, exercises, removed: false };
      return {
        routine: only(await takeTurn(services, ownedLink.id, (turn) => saveRecords(turn, routines, [routine]))),
      };
    },
  );

  api.delete(
    '/pro/care-links/:id/routine',
    { config, schema: { summary: 'Remove the routine', params: idParams, response: { 200: doneReply } } },
    async ({ ownedLink: { id } }) => {
      await takeTurn(services, id, (turn) =>
        saveRecords(turn, routines, [{ id, title: '', exercises: [], removed: true }]),
      );
      return DONE;
    },
  );
}
