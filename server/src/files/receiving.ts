import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusals';
import type { Services } from '../services';

interface Received {
  fields: Record<string, unknown>;
  path: string;
  sha256: string;
}

const tooLarge = (maxBytes: number) => new Refusal('too_large', `The file is larger than ${maxBytes / 1024 ** 2} MB`);

const malformed = () => new Refusal('invalid_input', 'Send a whole multipart form with one file');

async function saveForm(request: FastifyRequest, path: string, maxBytes: number): Promise<Received> {
  const fields: Received['fields'] = {};
  let sha256: string | undefined;
  for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 } })) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    const hash = createHash('sha256');
    await pipeline(
      part.file,
      async function* (chunks: AsyncIterable<Buffer>) {
        for await (const chunk of chunks) {
          if (part.file.truncated) throw tooLarge(maxBytes);
          hash.update(chunk);
          yield chunk;
        }
      },
      createWriteStream(path, { mode: 0o600 }),
    );
    if (part.file.truncated) throw tooLarge(maxBytes);
    sha256 = hash.digest('hex');
  }
  if (!sha256) throw malformed();
  return { fields, path, sha256 };
}

/** Streams a form's file to a scratch folder, which lasts while `use` runs. */
export async function withReceivedFile<Result>(
  { incomingDir }: Services,
  request: FastifyRequest,
  maxBytes: number,
  use: (received: Received) => Promise<Result>,
): Promise<Result> {
  const folder = join(incomingDir, randomUUID());
  await mkdir(folder);
  try {
    const received = await saveForm(request, join(folder, 'file'), maxBytes).catch((error: unknown) => {
      // The rest is read and dropped, so that a sender who is still sending gets to see the refusal.
      request.raw.unpipe().resume();
      const { syscall, code } = error as NodeJS.ErrnoException;
      if (code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge(maxBytes);
      throw error instanceof Refusal || syscall ? error : malformed();
    });
    return await use(received);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
