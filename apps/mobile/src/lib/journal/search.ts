import { fold } from '@railside/domain/core';
import { ridesBetween, typeOfRide, type RideType } from '@railside/domain/records';
import type { JournalDevices, RideEntry } from './types';

/** Stands for every horse that has been deleted, where a horse's id is expected. */
export const REMOVED_HORSES = 'removed';

export const RIDE_MARKS = ['video', 'result', 'coached'] as const;
export type RideMark = (typeof RIDE_MARKS)[number];

export interface RideQuery {
  text: string;
  horseIds: readonly string[];
  types: readonly RideType[];
  marks: readonly RideMark[];
  from: string | null;
}

export const EVERY_RIDE: RideQuery = { text: '', horseIds: [], types: [], marks: [], from: null };

const HAS_MARK: Record<RideMark, (ride: RideEntry) => unknown> = {
  video: (ride) => ride.videoKey,
  result: (ride) => ride.result,
  coached: (ride) => ride.lessonId ?? ride.critiqueId,
};

/** Few enough to read between two frames on a slow phone. */
const RIDES_A_STEP = 500;

/** Finds rides by the words that the rider reads on them, in the app's language. */
export class RideFinder {
  private readonly folded = new WeakMap<RideEntry, string>();
  private readonly horseIds: ReadonlySet<string>;
  private readonly labelsOf: (ride: RideEntry) => string;

  constructor(horseIds: ReadonlySet<string>, labelsOf: (ride: RideEntry) => string) {
    this.horseIds = horseIds;
    this.labelsOf = labelsOf;
  }

  /** A ride must hold every word and every mark, and be of any chosen horse and type. */
  find(rides: readonly RideEntry[], query: RideQuery): readonly RideEntry[] {
    const { horseIds, types, marks, from } = query;
    const words = fold(query.text).split(/\s+/).filter(Boolean);
    let found = from ? ridesBetween(rides, from, '9999') : rides;
    if (horseIds.length > 0) found = found.filter((ride) => horseIds.includes(this.horseOf(ride)));
    if (types.length > 0) found = found.filter((ride) => types.includes(typeOfRide(ride)));
    for (const mark of marks) found = found.filter(HAS_MARK[mark]);
    for (const word of words) found = found.filter((ride) => this.textOf(ride).includes(word));
    return found;
  }

  /** Reads the rides' words a few at a time, before the rider types. Returns the way to stop. */
  readAhead(rides: readonly RideEntry[], setTimer: JournalDevices['setTimer']): () => void {
    const readFrom = (start: number) => (): void => {
      const end = start + RIDES_A_STEP;
      for (const ride of rides.slice(start, end)) this.textOf(ride);
      if (end < rides.length) cancel = setTimer(readFrom(end), 0);
    };
    let cancel = setTimer(readFrom(0), 0);
    return () => cancel();
  }

  private horseOf({ horseId }: RideEntry): string {
    if (!horseId) return '';
    return this.horseIds.has(horseId) ? horseId : REMOVED_HORSES;
  }

  private textOf(ride: RideEntry): string {
    let text = this.folded.get(ride);
    if (text === undefined) {
      const { title, note, coachName, result } = ride;
      text = fold(
        [title, note, coachName, result?.venue, result?.test, this.labelsOf(ride)].join('\n'),
      );
      this.folded.set(ride, text);
    }
    return text;
  }
}
