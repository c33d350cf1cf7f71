/** Work that has to go on behind a locked screen. */
export type ForegroundJob = 'lesson' | 'upload';

/** What Android's ongoing notification says. `progress` runs from 0 to 1. */
export interface ForegroundNotice {
  title: string;
  body: string;
  progress?: number;
}
