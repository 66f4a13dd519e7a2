import { randomUUID } from 'node:crypto';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import type { Environment } from '../config';

const { TEST_S3_URL: S3_URL, TEST_S3_KEY: key = '' } = process.env;

/** The settings of a new, empty bucket on the store that `npm run test:services` starts. */
export async function createTestBucket(): Promise<Environment> {
  const S3_BUCKET = randomUUID();
  const client = new S3Client({
    endpoint: S3_URL!.toString(),
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: key, secretAccessKey: key },
  });
  await client.send(new CreateBucketCommand({ Bucket: S3_BUCKET }));
  return { S3_URL, S3_BUCKET, S3_ACCESS_KEY_ID: key, S3_SECRET_ACCESS_KEY: key };
}

/** Each kind of media store that this run has, with how to get the settings of an empty one. */
export const TEST_STORES = [
  { store: 'disk', createStore: (): Promise<Environment> => Promise.resolve({}) },
  ...(S3_URL ? [{ store: 'S3', createStore: createTestBucket }] : []),
];
