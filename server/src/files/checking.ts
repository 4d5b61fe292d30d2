import { stat } from 'node:fs/promises';
import { LIMITS } from '@miplan/domain/limits';
import { diskFull, Refusal } from '../http/refusals';
import { judgeFormat, PICTURES, VIDEOS } from './formats';
import type { ReadyFile } from './store';

interface FileRules {
  /** What is accepted beside pictures, and stored byte for byte. */
  verbatim: string[];
  edgePx: number;
  quality: number;
}

const photo = { edgePx: LIMITS.photoEdgePx, quality: LIMITS.photoQuality * 100 };

const RULES = {
  meal: { ...photo, verbatim: [] },
  chat: { ...photo, verbatim: [] },
  report: { edgePx: LIMITS.reportEdgePx, quality: 88, verbatim: ['pdf'] },
  media: { ...photo, verbatim: VIDEOS },
} satisfies Record<string, FileRules>;

// Decoding a large picture takes hundreds of megabytes, so they go one at a time.
let lastPicture: Promise<unknown> = Promise.resolve();

/** Returns the path of an upright copy with no metadata, in the same format. */
async function cleanPicture(path: string, { edgePx, quality }: FileRules): Promise<string> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const cleanPath = `${path}.clean`;
  try {
    await sharp(path, { limitInputPixels: LIMITS.picturePixels, failOn: 'error', autoOrient: true })
      .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
      // Optimised coding holds the whole picture in memory, for a slightly smaller file.
      .jpeg({ quality, force: false, optimiseCoding: false })
      .webp({ quality, force: false })
      .toFile(cleanPath);
    return cleanPath;
  } catch (error) {
    const { message } = error as Error;
    if (/no space left/i.test(message)) throw diskFull();
    if (/pixel limit/i.test(message)) {
      throw new Refusal('too_large', `The picture has more than ${LIMITS.picturePixels / 1e6} megapixels`);
    }
    throw new Refusal('unsupported_file', 'The picture is damaged or incomplete');
  }
}

export async function checkFile(path: string, use: keyof typeof RULES): Promise<ReadyFile> {
  const rules: FileRules = RULES[use];
  const type = await judgeFormat(path, [...PICTURES, ...rules.verbatim]);
  if ('fault' in type) throw new Refusal('unsupported_file', type.fault);
  let readyPath = path;
  if (PICTURES.includes(type.ext)) {
    const cleaning = lastPicture.then(() => cleanPicture(path, rules));
    lastPicture = cleaning.catch(() => {});
    readyPath = await cleaning;
  }
  return { path: readyPath, mime: type.mime, extension: type.ext, sizeBytes: (await stat(readyPath)).size };
}
