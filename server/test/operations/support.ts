import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CreateBucketCommand, ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { deploy, neededSetting } from '../../../testing/deployment';

export async function deployed(...options: Parameters<typeof deploy>) {
  const deployment = await deploy(...options);
  onTestFinished(deployment.remove);
  return deployment;
}

export async function started(...options: Parameters<typeof deploy>) {
  const deployment = await deployed(...options);
  await deployment.start();
  return deployment;
}

export async function newBucket() {
  const { origin: endpoint, username: accessKeyId, password: secretAccessKey } = new URL(neededSetting('TEST_S3_URL'));
  const credentials = { accessKeyId, secretAccessKey };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const Bucket = randomUUID();
  await client.send(new CreateBucketCommand({ Bucket }));
  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    count: async () => (await client.send(new ListObjectsV2Command({ Bucket }))).KeyCount,
  };
}

export async function openChat(url: string, token: string) {
  const socket = new WebSocket(`${url}/api/chat`);
  const firstText = new Promise((resolve) =>
    socket.on('message', (data) => {
      const { type, message } = JSON.parse(String(data));
      if (type === 'message') resolve(message.text);
    }),
  );
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  return { closed, firstText };
}
