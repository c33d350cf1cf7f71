import { IANAZone } from 'luxon';
import { DAY, MINUTE } from '../core/index.ts';

/** No zone changes its clocks twice within this long. */
const WEEK = 7 * DAY;

/** A "wall" time is what a zone's clocks read, written as if it were UTC epoch milliseconds. */
export interface ZoneClock {
  wallAt(instant: number): number;
  /** The first instant at which clocks read `wall`, or null if they skip it. */
  instantOf(wall: number): number | null;
}

/** A week's offsets from UTC: `before` until `changeAt`, and `after` from then on. */
interface Week {
  before: number;
  changeAt: number;
  after: number;
}

function readWeek(zone: IANAZone, start: number): Week {
  const offset = (instant: number): number => zone.offset(instant) * MINUTE;
  let [earlier, changeAt] = [start, start + WEEK];
  const [before, after] = [offset(earlier), offset(changeAt)];
  while (before !== after && changeAt - earlier > MINUTE) {
    const middle = earlier + Math.floor((changeAt - earlier) / 2 / MINUTE) * MINUTE;
    if (offset(middle) === before) earlier = middle;
    else changeAt = middle;
  }
  return { before, changeAt, after };
}

/** Asking a zone for its offset is the slow part of listing slots, so it is asked by the week. */
export function zoneClock(timezone: string): ZoneClock {
  const zone = IANAZone.create(timezone);
  const weeks = new Map<number, Week>();
  function offset(instant: number): number {
    const index = Math.floor(instant / WEEK);
    let week = weeks.get(index);
    if (!week) weeks.set(index, (week = readWeek(zone, index * WEEK)));
    return instant < week.changeAt ? week.before : week.after;
  }
  return {
    wallAt: (instant) => instant + offset(instant),
    instantOf(wall) {
      // Every zone is less than a day from UTC, so these are the only two offsets that can apply.
      const [before, after] = [offset(wall - DAY), offset(wall + DAY)];
      if (before === after || offset(wall - before) === before) return wall - before;
      return offset(wall - after) === after ? wall - after : null;
    },
  };
}
