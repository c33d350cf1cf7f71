import { fold } from '@railside/domain/core';
import { ridesBetween, typeOfRide, type RideType } from '@railside/domain/records';
import type { RideEntry } from './types';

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
  find(rides: readonly RideEntry[], query: RideQuery): RideEntry[] {
    const { horseIds, types, marks, from } = query;
    const words = fold(query.text).split(/\s+/).filter(Boolean);
    return (from ? ridesBetween(rides, from, '9999') : rides).filter(
      (ride) =>
        (horseIds.length === 0 || horseIds.includes(this.horseOf(ride))) &&
        (types.length === 0 || types.includes(typeOfRide(ride))) &&
        marks.every((mark) => HAS_MARK[mark](ride)) &&
        words.every((word) => this.textOf(ride).includes(word)),
    );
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
