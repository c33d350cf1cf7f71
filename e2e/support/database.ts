import { startCluster, type Cluster } from '../../apps/server/src/testing/cluster.ts';

export type RunningCluster = Pick<Cluster, 'url' | 'folder'>;

/** Playwright's global set-up: one PostgreSQL for all workers, however often they are replaced. */
export default async function setup(): Promise<() => PromiseLike<void>> {
  const cluster = await startCluster();
  process.env.TEST_CLUSTER = JSON.stringify(cluster);
  return () => cluster[Symbol.asyncDispose]();
}

export function clusterOfRun(): RunningCluster {
  return JSON.parse(process.env.TEST_CLUSTER ?? '') as RunningCluster;
}
