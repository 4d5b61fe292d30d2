import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { GetObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { S3Driver } from 'flydrive/drivers/s3';
import type { S3Settings } from '../settings';
import type { FileStore } from './store';

export function openS3Store({ bucket, endpoint, region, ...credentials }: S3Settings): FileStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });
  const driver = new S3Driver({ client, bucket, visibility: 'private', supportsACL: false });
  return {
    put: (key, { path, mime, sizeBytes }) =>
      driver.putStream(key, createReadStream(path), { contentType: mime, contentLength: sizeBytes }),
    // The driver cannot read part of an object.
    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new GetObjectCommand({ Bucket: bucket, Key: key, Range }))).Body as Readable;
    },
    remove: (key) => driver.delete(key),
  };
}
