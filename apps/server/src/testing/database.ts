import type { TestProject } from 'vitest/node';
import { bundleServer } from '../../../../scripts/lib/bundle.ts';
import { startCluster } from './cluster.ts';

/** Vitest's global set-up: one PostgreSQL for every test file, and the bundle that threads start from. */
export default async function setup(project: TestProject): Promise<() => PromiseLike<void>> {
  await bundleServer('shipped');
  const cluster = await startCluster();
  project.provide('postgresUrl', cluster.url);
  return () => cluster[Symbol.asyncDispose]();
}
