import { join } from 'node:path';
import { GIB } from '@railside/domain/core';
import type { Config } from '../config.ts';
import { diskBlobStore } from './disk.ts';
import { diskRoom } from './room.ts';
import type { BlobStore } from './store.ts';

/** The bucket if one is set, else the data folder. */
export async function openBlobStore(config: Config): Promise<BlobStore> {
  const {
    RAILSIDE_S3_BUCKET: bucket,
    RAILSIDE_S3_ACCESS_KEY_ID: accessKeyId,
    RAILSIDE_S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = config;
  const reserveBytes = config.RAILSIDE_DISK_RESERVE_GB * GIB;
  if (!bucket || !accessKeyId || !secretAccessKey) {
    const root = join(config.RAILSIDE_DATA, 'blobs');
    return diskBlobStore(root, await diskRoom(root, reserveBytes));
  }
  // The SDK is large, and only installations that use it should pay for loading it.
  const { openS3BlobStore } = await import('./s3.ts');
  const scratch = join(config.RAILSIDE_DATA, 'scratch');
  return openS3BlobStore(
    {
      bucket,
      region: config.RAILSIDE_S3_REGION,
      endpoint: config.RAILSIDE_S3_ENDPOINT,
      credentials: { accessKeyId, secretAccessKey },
    },
    scratch,
    await diskRoom(scratch, reserveBytes),
  );
}
