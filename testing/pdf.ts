import { randomBytes } from 'node:crypto';

/** A file of exactly this many bytes that reads as a PDF. No two are alike. */
export function pdfOfSize(sizeBytes: number): Buffer {
  const bytes = randomBytes(sizeBytes);
  bytes.write('%PDF-1.4\n');
  bytes.write('%%EOF\n', sizeBytes - 6);
  return bytes;
}
