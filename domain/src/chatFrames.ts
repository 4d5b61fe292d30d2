import * as z from 'zod/mini';
import { changesReply } from './changes';
import { errorReply } from './errors';
import { messageRecord } from './records';

const frame = <Type extends string, Shape extends z.core.$ZodShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/**
 * What the server sends on `/chat`. A client sends `auth` with its `token` first; then `message` and `read` with the
 * bodies of `POST /messages` and `POST /messages/read`; and `ping` to learn whether the line is alive.
 */
export const serverFrame = z.discriminatedUnion('type', [
  frame('ready', { threads: changesReply.shape.threads }),
  frame('pong', {}),
  frame('ack', { clientId: z.string(), ...changesReply.shape }),
  frame('error', { clientId: z.nullable(z.string()), status: z.number(), ...errorReply.shape }),
  frame('message', { message: messageRecord, threads: changesReply.shape.threads }),
  frame('read', { readUpTo: z.number(), threads: changesReply.shape.threads }),
]);
export type ServerFrame = z.infer<typeof serverFrame>;
