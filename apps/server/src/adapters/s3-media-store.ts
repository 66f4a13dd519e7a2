import type { Readable } from 'node:stream';
import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { z } from 'zod';
import { readSettings, type Environment } from '../config';
import { StartupError } from '../startup-error';
import type { MediaStore } from './media-store';

const settingsSchema = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** A download holds its socket for as long as the tablet takes, so with the SDK's 50, slow links would stop uploads. */
const UNCAPPED = { maxSockets: Infinity };

/** Whatever the store's reason, it is answered like a failing disk: 503, and the tablet tries again. */
function unavailable(error: unknown): never {
  throw Object.assign(new Error(`The media store failed: ${String(error)}`), { code: 'EIO' });
}

/** A self-hosted S3-compatible store, shared by several servers. */
export async function openS3MediaStore(env: Environment): Promise<MediaStore> {
  const settings = readSettings(settingsSchema, env);
  const Bucket = settings.S3_BUCKET;
  // With the address, region and keys all given, the SDK looks nowhere else for them.
  const client = new S3Client({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // Many self-hosted stores refuse the SDK's CRC32 headers. The signature already covers the body's SHA-256.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 15_000,
      httpAgent: UNCAPPED,
      httpsAgent: UNCAPPED,
    },
  });
  await client.send(new HeadBucketCommand({ Bucket })).catch((error: unknown) => {
    throw new StartupError(
      `Bad setting S3_URL, S3_BUCKET or their keys: cannot reach the bucket (${String(error)})`,
    );
  });

  return {
    put: async (Key, Body) =>
      void (await client.send(new PutObjectCommand({ Bucket, Key, Body })).catch(unavailable)),
    async open(Key) {
      try {
        const { Body, ContentLength = 0 } = await client.send(new GetObjectCommand({ Bucket, Key }));
        // The SDK's type also covers browsers.
        return { size: ContentLength, stream: Body as Readable };
      } catch (error) {
        return error instanceof NoSuchKey ? undefined : unavailable(error);
      }
    },
    remove: async (Key) =>
      void (await client.send(new DeleteObjectCommand({ Bucket, Key })).catch(unavailable)),
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        yield* Contents.flatMap(({ Key }) => (Key && !Key.endsWith('/') ? [Key] : []));
      }
    },
  };
}
