/** A round this long starts again, so that a stream of newcomers cannot starve those who wait. */
const LONGEST_ROUND = 50;

type Owned = { accountId: string | null };

/**
 * Shares one queue's workers between accounts. In a round each account has one turn, and where there
 * are several slots no account takes them all. A process keeps its own rounds: none of this is lost
 * if it stops.
 */
export class Turns {
  private readonly served = new Set<string>();
  private readonly running = new Map<string, number>();
  private readonly slotsEach: number;

  constructor(slots: number) {
    this.slotsEach = Math.max(1, slots - 1);
  }

  /** Has `take` find a job of any account but those it is given. Call `finish` after the job. */
  async next<Job extends Owned>(
    take: (passedOver: string[]) => Promise<Job | undefined>,
  ): Promise<Job | undefined> {
    const full = [...this.running].filter(([, jobs]) => jobs >= this.slotsEach).map(([id]) => id);
    if (this.served.size >= LONGEST_ROUND) this.served.clear();
    let job = await take([...full, ...this.served]);
    if (!job && this.served.size > 0) {
      this.served.clear();
      job = await take(full);
    }
    if (job?.accountId) {
      this.served.add(job.accountId);
      this.running.set(job.accountId, (this.running.get(job.accountId) ?? 0) + 1);
    }
    return job;
  }

  finish({ accountId }: Owned): void {
    if (!accountId) return;
    const left = (this.running.get(accountId) ?? 1) - 1;
    if (left > 0) this.running.set(accountId, left);
    else this.running.delete(accountId);
  }
}
