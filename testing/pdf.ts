/** A file of exactly this many bytes that reads as a PDF. */
export function pdfOfSize(sizeBytes: number): Buffer {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.4\n');
  bytes.write('%%EOF\n', sizeBytes - 6);
  return bytes;
}
