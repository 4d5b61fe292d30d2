import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { Files } from './files.types';

const PICKER_FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

const folder = () => new Directory(Paths.document, 'files');

const named = (name: string) => new File(folder(), name);

async function place(name: string, fill: (partial: File) => void | Promise<void>) {
  folder().create({ intermediates: true, idempotent: true });
  const partial = named(`partial-${randomUUID()}`);
  await fill(partial);
  await partial.move(named(name), { overwrite: true });
}

export const files: Files = {
  async keep(name, pickedUri) {
    await place(name, (partial) => new File(pickedUri).copy(partial));
    return named(name).size;
  },
  put: (name, bytes) => place(name, (partial) => partial.write(new Uint8Array(bytes))),
  uriOf: async (name) => files.uriAtHand(name),
  uriAtHand: (name) => (named(name).exists ? named(name).uri : null),
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  async remove(name) {
    if (named(name).exists) named(name).delete();
  },
  async clear() {
    const leftovers = PICKER_FOLDERS.map((name) => new Directory(Paths.cache, name));
    for (const each of [folder(), ...leftovers]) if (each.exists) each.delete();
  },
  upload: (name, { url, headers, fields, mime, signal, onProgress }) =>
    named(name).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session waits silently for a connection, which would hide a stall.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
