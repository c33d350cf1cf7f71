import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import { MIB } from '@railside/domain/core';
import { expectCoaching } from './call.ts';
import type { FaultyLink } from './network/link.ts';

/** Room for compiled code and caches to fill. A leak of one stats report a look is far more. */
const ALLOWED_GROWTH = { heapBytes: 2 * MIB, nodes: 100, listeners: 50 };

type Footprint = typeof ALLOWED_GROWTH;

/** What a page holds on to once its garbage has been collected. */
async function footprint(page: Page): Promise<Footprint> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('HeapProfiler.collectGarbage');
  const { usedSize } = await devtools.send('Runtime.getHeapUsage');
  const { nodes, jsEventListeners } = await devtools.send('Memory.getDOMCounters');
  await devtools.detach();
  return { heapBytes: usedSize, nodes, listeners: jsEventListeners };
}

interface Options {
  pages: [rider: Page, coach: Page];
  link: FaultyLink;
  /** The first round is the warm-up, and later ones are held to it. */
  rounds: number;
  roundMs: number;
  report?: (footprints: Footprint[]) => void;
}

/** Holds a call through one handover a round, and checks that neither page grows. */
export async function expectSteadyCall({
  pages,
  link,
  rounds,
  roundMs,
  report,
}: Options): Promise<void> {
  const started = Date.now();
  let first: Footprint[] | undefined;
  for (let round = 1; round <= rounds; round++) {
    link.handOver();
    await expectCoaching(...pages);
    await sleep(Math.max(0, started + round * roundMs - Date.now()));
    await expectCoaching(...pages);
    const last = await Promise.all(pages.map(footprint));
    first ??= last;
    report?.(last);
  }
  for (const [index, page] of pages.entries()) {
    expect(await page.evaluate(() => callProbe.peers.size)).toBe(1);
    const grown = async (): Promise<string[]> => {
      const now = await footprint(page);
      return (['heapBytes', 'nodes', 'listeners'] as const)
        .filter((name) => now[name] - Number(first?.[index]?.[name]) >= ALLOWED_GROWTH[name])
        .map((name) => `${name}: ${first?.[index]?.[name]} to ${now[name]}`);
    };
    // Sockets and requests that the last handovers killed are held until the browser times them out.
    await expect.poll(grown, { timeout: 90_000 }).toEqual([]);
  }
}
