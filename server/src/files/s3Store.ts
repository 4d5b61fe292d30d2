import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { GetObjectCommand, HeadBucketCommand, S3Client, type S3ServiceException } from '@aws-sdk/client-s3';
import { S3Driver } from 'flydrive/drivers/s3';
import type { S3Settings } from '../settings';
import type { FileStore } from './store';

export async function openS3Store({ bucket, endpoint, region, ...credentials }: S3Settings): Promise<FileStore> {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
  });
  await client.send(new HeadBucketCommand({ Bucket: bucket })).catch((error: S3ServiceException) => {
    const status = error.$metadata?.httpStatusCode;
    const hint = status === 403 ? 'check S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY' : 'check S3_BUCKET and S3_REGION';
    const cause = status ? `it answered ${status}; ${hint}` : error.message;
    throw new Error(`S3_ENDPOINT cannot be used: ${cause}`, { cause: error });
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
