import type { ForegroundJob, ForegroundNotice } from './foregroundService.types';

export type { ForegroundJob, ForegroundNotice };

/** A browser keeps a tab's calls and uploads running by itself. */
export async function holdForeground(
  _job: ForegroundJob,
  _notice: ForegroundNotice,
): Promise<void> {}

export async function releaseForeground(_job: ForegroundJob): Promise<void> {}
