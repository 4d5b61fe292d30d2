import { randomUUID } from 'node:crypto';
import { changesReply, messagesReply, writeReply } from '@miplan/domain/changes';
import { filledTextField, idField } from '@miplan/domain/fields';
import { LIMITS } from '@miplan/domain/limits';
import { messagesReadWrite } from '@miplan/domain/writes';
import * as z from 'zod/mini';
import { openTo } from '../http/access';
import { countQuery, idParams, type Api } from '../http/api';
import type { Services } from '../services';
import { writeRoute } from '../sync/patientWrites';
import { takeTurn } from '../sync/turns';
import { addMessage, markRead, reading, readPage, sending } from './thread';

const pageSchema = {
  summary: 'A page of messages after or before a seq; with neither, the latest',
  querystring: z.object({ after: countQuery, before: countQuery }),
  response: { 200: messagesReply },
};

const answerBody = z.object({ clientId: z.optional(idField), text: filledTextField(LIMITS.messageChars) });
const readBody = z.nullish(z.object({ upTo: z.optional(messagesReadWrite.shape.upTo) }));

export function chatRoutes(api: Api, services: Services): void {
  const { database, now } = services;
  const config = openTo('linkOwner');
  writeRoute(api, services, 'POST', '/messages', sending);
  writeRoute(api, services, 'POST', '/messages/read', reading);

  api.get('/messages', { schema: pageSchema }, ({ patient, query }) =>
    readPage(database.db, patient.careLink.id, 'patient', query),
  );

  api.get(
    '/pro/care-links/:id/messages',
    { config, schema: { ...pageSchema, params: idParams } },
    ({ ownedLink, query }) => readPage(database.db, ownedLink.id, 'professional', query),
  );

  api.post(
    '/pro/care-links/:id/messages',
    {
      config,
      schema: { summary: 'Write to the patient', params: idParams, body: answerBody, response: { 200: writeReply } },
    },
    async ({ ownedLink: { id, patientId }, body: { clientId = randomUUID(), text } }) => {
      const message = {
        clientId,
        senderRole: 'professional' as const,
        text,
        imagePath: null,
        sentAt: new Date(now()).toISOString(),
      };
      return { clientId, ...(await takeTurn(services, id, (turn) => addMessage({ ...turn, patientId }, message))) };
    },
  );

  api.post(
    '/pro/care-links/:id/messages/read',
    {
      config,
      schema: {
        summary: 'Mark the messages up to a seq as read; without one, all of them',
        params: idParams,
        body: readBody,
        response: { 200: z.pick(changesReply, { threads: true }) },
      },
    },
    ({ ownedLink: { id, patientId }, body }) =>
      takeTurn(services, id, (turn) => markRead({ ...turn, patientId }, 'professional', body?.upTo ?? Infinity, now())),
  );
}
