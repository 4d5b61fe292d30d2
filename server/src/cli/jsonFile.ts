import { LIMITS } from '@miplan/domain/limits';
import JSON5 from 'json5';
import { readFile, stat } from 'node:fs/promises';
import { Problem } from './problem';

export async function checkFileSize(path: string, maxBytes: number): Promise<void> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new Problem(`There is no file ${path}`);
  if (stats.size > maxBytes) throw new Problem(`${path} is over the limit of ${maxBytes / 1024 ** 2} MB.`);
}

/** Reads a file that a person wrote. JSON5 lets comments and trailing commas by, and says where a fault is. */
export async function readJsonFile(path: string): Promise<unknown> {
  await checkFileSize(path, LIMITS.planBytes);
  const bytes = await readFile(path);
  try {
    return JSON5.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes).normalize('NFC'));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw new Problem(`${path} is not UTF-8 text. Save it again as UTF-8.`);
    const [, fault, line, column] = /^JSON5: (.*) at (\d+):(\d+)$/s.exec(error.message) ?? [];
    throw new Problem(`${path} is not valid JSON: ${fault} at line ${line}, column ${column}.`);
  }
}
