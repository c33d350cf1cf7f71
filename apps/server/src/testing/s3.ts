import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { glob, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
import { MIB } from '@railside/domain/core';
import { temporaryFolder } from './cluster.ts';
import { freePort } from './ports.ts';

const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);
const RETRY_MS = 200;

/** Starts SeaweedFS on loopback, and returns the settings that put a server's blobs in it. */
export async function startS3(cleanup: AsyncDisposableStack): Promise<Record<string, string>> {
  const folder = await temporaryFolder(cleanup);
  const credentials = { accessKeyId: 'railside', secretAccessKey: randomUUID() };
  const identity = {
    name: 'railside',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports = new Map<string, number>();
  for (const flag of PORT_FLAGS) ports.set(flag, await freePort());

  const weed = spawn(
    'weed',
    [
      ...['server', '-s3', '-dir=.', '-s3.config=s3.json', '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
      ...['-master.telemetry=false', '-s3.port.iceberg=0', '-master.peers=none'],
      ...['-master.volumeSizeLimitMB=64', '-volume.max=200'],
      ...[...ports].map(([flag, port]) => `${flag}=${port}`),
    ],
    { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  let log = '';
  weed.stderr.setEncoding('utf8').on('data', (text: string) => (log += text));
  await once(weed, 'spawn');
  cleanup.defer(async () => {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
    const sockets = glob(`/tmp/seaweedfs-*-{${[...ports.values()].join()}}.sock`);
    for await (const socket of sockets) await rm(socket, { force: true });
  });

  const endpoint = `http://127.0.0.1:${ports.get('-s3.port')}`;
  const s3 = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  const Bucket = 'railside';
  for (const step of [
    () => s3.createBucket({ Bucket }),
    // The first write of any size waits some 15 s for volumes.
    () => s3.putObject({ Bucket, Key: 'first', Body: Buffer.alloc(MIB) }),
  ]) {
    while (!(await step().catch(() => undefined))) {
      if (weed.exitCode !== null) throw new Error(`SeaweedFS ended:\n${log.slice(-2000)}`);
      await sleep(RETRY_MS);
    }
  }
  s3.destroy();
  return {
    RAILSIDE_S3_ENDPOINT: endpoint,
    RAILSIDE_S3_BUCKET: Bucket,
    RAILSIDE_S3_ACCESS_KEY_ID: credentials.accessKeyId,
    RAILSIDE_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
}
