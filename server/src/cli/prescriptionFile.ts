import { LIMITS } from '@miplan/domain/limits';
import { readPlanFile, readRoutineFile } from '@miplan/domain/planFile';
import { dirname, resolve } from 'node:path';
import { judgeFormat, PICTURES, VIDEOS } from '../files/formats';
import { wordFaultsPlainly } from '../wording';
import { Refusal, type Api } from './api';
import { faultLines } from './faultLines';
import { checkFileSize, readJsonFile } from './jsonFile';
import { Problem } from './problem';
import { indented, warn } from './terminal';

wordFaultsPlainly();

const KINDS = {
  plan: { read: readPlanFile, list: 'recipes', field: 'photoUrl', formats: PICTURES },
  routine: { read: readRoutineFile, list: 'exercises', field: 'videoUrl', formats: VIDEOS },
};
export type PrescriptionKind = keyof typeof KINDS;

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

const ON_THE_SERVER = /^(https?:\/\/|\/api\/)/i;

export const uploadMedia = async (api: Api, file: string) =>
  (await api.upload<{ url: string }>('/pro/media', file)).url;

function localMedia(kind: PrescriptionKind, input: unknown, file: string) {
  const { list, field } = KINDS[kind];
  const items = isFields(input) && Array.isArray(input[list]) ? (input[list] as unknown[]) : [];
  return items.flatMap((item, index) => {
    const named = isFields(item) && item[field];
    if (typeof named !== 'string' || !named || ON_THE_SERVER.test(named)) return [];
    const path = resolve(dirname(file), named.trim().replaceAll('\\', '/'));
    return { place: `${list}[${index}].${field}`, path, setUrl: (url: string) => ((item as Fields)[field] = url) };
  });
}

async function checkMedia(kind: PrescriptionKind, path: string): Promise<void> {
  await checkFileSize(path, LIMITS.videoBytes);
  const type = await judgeFormat(path, KINDS[kind].formats);
  if ('fault' in type) throw new Problem(type.fault);
}

/** A misspelt optional field, such as `alternativas`, would otherwise vanish unnoticed. */
function unreadPlaces(input: unknown, content: unknown, place = ''): string[] {
  if (!isFields(input) || !isFields(content)) return [];
  return Object.keys(input).flatMap((key) => {
    const inner = Array.isArray(input) ? `${place}[${key}]` : place ? `${place}.${key}` : key;
    return key in content ? unreadPlaces(input[key], content[key], inner) : inner;
  });
}

/** Checks the whole file before anything is sent. Gives a function that uploads its media and returns what to publish. */
export async function readPrescription(kind: PrescriptionKind, file: string) {
  const input = await readJsonFile(file);
  const media = localMedia(kind, input, file);
  const reading = KINDS[kind].read(input, () => true);
  // A place's first fault is its cause; any others follow from it.
  const faults = ('faults' in reading ? reading.faults : []).filter(
    ({ place }, index, all) => place !== all[index - 1]?.place,
  );
  for (const { place, path } of media) {
    await checkMedia(kind, path).catch(({ message }: Problem) => faults.push({ place, message }));
  }
  const refusal = (lines: string[]) => new Problem(`${file} was not published:`, lines);
  if (faults.length) throw refusal(faultLines(faults));

  const unread = 'content' in reading ? unreadPlaces(input, reading.content) : [];
  const unreadLines = faultLines(unread.map((place) => ({ place, message: `is not a field of a ${kind}` })));
  if (unread.length) warn(['These are left out:', ...indented(unreadLines)]);

  return async (api: Api) => {
    const urls = new Map<string, string>();
    for (const { place, path, setUrl } of media) {
      const url =
        urls.get(path) ??
        (await uploadMedia(api, path).catch((error: unknown) => {
          throw error instanceof Refusal ? refusal([`${place}: ${error.message}`]) : error;
        }));
      urls.set(path, url);
      setUrl(url);
    }
    return input;
  };
}
