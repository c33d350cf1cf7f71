import { and, gt, isNotNull, isNull, lt, lte, type SQL } from 'drizzle-orm';
import { dueWork } from '../tables.ts';

type Owned = { accountId: string | null };

/** A stretch of accounts. Each is one range of an index, so a search never reads another's backlog. */
export type Accounts = SQL | undefined;

const owner = dueWork.accountId;

/**
 * Shares one queue's workers between accounts, round robin in the order of their ids. Work that is
 * nobody's has one turn a round too. Where there are several slots, no account takes them all. Each
 * process keeps its own place in the round.
 */
export class Turns {
  private lastServed: string | null = null;
  private readonly running: Owned[] = [];
  private readonly slotsEach: number;

  constructor(slots: number) {
    this.slotsEach = Math.max(1, slots - 1);
  }

  /** Has `take` find a job in the first of these stretches that has one. Call `finish` after it. */
  async next<Job extends Owned>(
    take: (inTurn: Accounts[]) => Promise<Job | undefined>,
  ): Promise<Job | undefined> {
    const last = this.lastServed;
    const job = await take(
      last === null
        ? [...this.withRoom(isNotNull(owner)), isNull(owner)]
        : [...this.withRoom(gt(owner, last)), isNull(owner), ...this.withRoom(lte(owner, last))],
    );
    if (job) {
      this.lastServed = job.accountId;
      this.running.push(job);
    }
    return job;
  }

  finish(job: Owned): void {
    this.running.splice(this.running.indexOf(job), 1);
  }

  /** Cuts out an account that has all the slots it may. While a slot is free, only one can. */
  private withRoom(accounts: Accounts): Accounts[] {
    const byAccount = Map.groupBy(this.running, ({ accountId }) => accountId);
    const [full] = [...byAccount].find(([id, jobs]) => id && jobs.length >= this.slotsEach) ?? [];
    return full ? [and(accounts, lt(owner, full)), and(accounts, gt(owner, full))] : [accounts];
  }
}
