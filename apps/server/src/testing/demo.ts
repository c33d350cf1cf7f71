import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { newDatabase, type Cluster } from './cluster.ts';
import { launchServer } from './process.ts';

const TEMPLATE = 'demo_template';

/** Seeds the template, unless this or another process already has. It is named only once whole. */
async function seedOnce(clusterUrl: string, data: string): Promise<void> {
  await using cleanup = new AsyncDisposableStack();
  const admin = cleanup.adopt(new pg.Client(clusterUrl), (client) => client.end());
  await admin.connect();
  await admin.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
  const { rowCount } = await admin.query('select from pg_database where datname = $1', [TEMPLATE]);
  if (rowCount) return;

  await rm(data, { recursive: true, force: true });
  const url = await newDatabase(clusterUrl);
  const environment = { DATABASE_URL: url, RAILSIDE_DATA: data, RAILSIDE_VIDEO_WORK: 'off' };
  const seeding = await launchServer({ demoData: true, environment });
  await seeding[Symbol.asyncDispose]();
  await admin.query(`alter database ${url.split('/').at(-1)} rename to ${TEMPLATE}`);
}

/**
 * The settings of a server that starts on its own copy of the demo, with its files in `folder`.
 * Seeding draws videos, so it is done once for each cluster.
 */
export async function copyOfDemo(
  cluster: Pick<Cluster, 'url' | 'folder'>,
  folder: string,
): Promise<Record<string, string>> {
  const data = join(cluster.folder, '..', TEMPLATE);
  await seedOnce(cluster.url, data);
  await cp(data, folder, { recursive: true });
  return {
    DATABASE_URL: await newDatabase(cluster.url, { template: TEMPLATE }),
    RAILSIDE_DATA: folder,
  };
}
