import { createStore, del, get, keys, set } from 'idb-keyval';
import type { Files } from './files.types';

interface KeptFile {
  bytes: ArrayBuffer;
  mime: string;
}

const store = createStore('miplan-files', 'files');
const objectUrls = new Map<string, string>();

async function blobOf(name: string): Promise<Blob | null> {
  const kept = await get<KeptFile>(name, store);
  return kept ? new Blob([kept.bytes], { type: kept.mime }) : null;
}

export const files: Files = {
  async keep(name, pickedUri) {
    const picked = await (await fetch(pickedUri)).blob();
    await files.put(name, await picked.arrayBuffer(), picked.type);
    return picked.size;
  },
  // Safari's private windows refuse to store a Blob, but take its bytes.
  put: (name, bytes, mime) => set(name, { bytes, mime } satisfies KeptFile, store),
  async uriOf(name) {
    const blob = objectUrls.has(name) ? null : await blobOf(name);
    if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return files.uriAtHand(name);
  },
  uriAtHand: (name) => objectUrls.get(name) ?? null,
  names: () => keys<string>(store),
  async remove(name) {
    await del(name, store);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  },
  async clear() {
    await Promise.all((await files.names()).map(files.remove));
  },
  async upload(name, { url, headers, fields, signal, onProgress }) {
    const blob = await blobOf(name);
    if (!blob) throw new Error(`No file named ${name}`);
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.append(field, value);
    form.append('file', blob, name);
    // fetch does not report an upload's progress.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    signal.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload got no reply'));
      request.send(form);
    });
  },
};
