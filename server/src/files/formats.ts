import type { FileTypeResult } from 'file-type';

export const PICTURES = ['jpg', 'png', 'webp'];
export const VIDEOS = ['mp4', 'm4v', 'mov', 'webm'];

/** Judges a file by its content, whatever its name or declared type. Gives its type, or why it will not do. */
export async function judgeFormat(path: string, accepted: string[]): Promise<FileTypeResult | { fault: string }> {
  const { fileTypeFromFile } = await import('file-type');
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (type && accepted.includes(type.ext)) return type;
  const found = type?.ext.toUpperCase() ?? 'of an unknown type';
  return { fault: `The file is ${found}; send one of ${accepted.join(', ').toUpperCase()}` };
}
