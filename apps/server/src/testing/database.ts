import type { TestProject } from 'vitest/node';
import { startCluster } from './cluster.ts';

/** Vitest's global set-up: one PostgreSQL for every test file. */
export default async function setup(project: TestProject): Promise<() => PromiseLike<void>> {
  const cluster = await startCluster();
  project.provide('postgresUrl', cluster.url);
  return () => cluster[Symbol.asyncDispose]();
}
