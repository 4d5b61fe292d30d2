import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isRefusal, type Api } from './api';
import { counted, print, warn } from './terminal';

const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  ['image/webp', 'webp'],
  ['application/pdf', 'pdf'],
]);

interface PatientFile {
  label: string;
  filePath: string;
}

/** Names are made here, never taken from the patient or the server, and only their owner can read the copies. */
export async function saveFiles(api: Api, files: PatientFile[], folder: string): Promise<string[]> {
  const saved: string[] = [];
  for (const { label, filePath } of files) {
    try {
      const { mime, bytes } = await api.download(filePath);
      const name = `${label}-${filePath.slice(0, 8)}`.replace(/[^\w-]/g, '_');
      const target = join(folder, `${name}.${EXTENSIONS.get(mime ?? '') ?? 'bin'}`);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(target, bytes, { mode: 0o600 });
      saved.push(target);
    } catch (error) {
      // A photo log counts at once, and its upload may still be on the phone.
      if (!isRefusal(error, 'not_found')) throw error;
      warn([`${label}: the file has not arrived from the phone yet.`]);
    }
  }
  return saved;
}

export const printSaved = (saved: string[]) => print([...saved, `Saved ${counted(saved.length, 'file')}.`]);
