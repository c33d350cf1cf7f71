// Times of day, and the length of a ride between two of them.
const MINUTES_A_DAY = 24 * 60;
const HALF_A_DAY = MINUTES_A_DAY / 2;
/** An end before its start is past noon or midnight, if that makes a ride of at most this long. */
const LONGEST_WRAP = 6 * 60;

/** "16:30", "4:30 PM", "4pm", "16.30", "16h30" or "1630", alone or after a date. */
const TIME_OF_DAY =
  /^(?:.{6,}?(?:\dT|[\s,](?=\d\d?:)))?(\d\d?)(?:[:.h]?([0-5]\d))?(?::([0-5]\d)(?:\.\d+)?)?\s*(?:([ap])\.?\s?m?\.?|h|hrs|uhr|Z|UTC|[+-]\d\d:?\d\d)?$/i;

interface TimeOfDay {
  minutes: number;
  /** It has no am or pm, and could be either. */
  open: boolean;
}

export function readTimeOfDay(cell: string): TimeOfDay | undefined {
  if (cell.length > 60) return undefined;
  const [, hour, minute, second = 0, half] = TIME_OF_DAY.exec(cell) ?? [];
  if (!hour || !(minute ?? half) || Number(hour) > (half ? 12 : 24)) return undefined;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute ?? 0) + Number(second) / 60;
  return { minutes, open: !half && hours <= 12 };
}

/** Undefined unless both cells are times, and the second can follow the first. */
export function minutesBetween(startCell: string, endCell: string): number | undefined {
  const [start, end] = [readTimeOfDay(startCell), readTimeOfDay(endCell)];
  if (!start || !end) return undefined;
  const plain = end.minutes - start.minutes;
  // "4:00" to "4:45 pm" begins in the afternoon, and "11:30" to "1:00" ends in it.
  if (plain >= 0) return start.open && !end.open && plain > HALF_A_DAY ? plain - HALF_A_DAY : plain;
  const wraps = [...(end.open ? [plain + HALF_A_DAY] : []), plain + MINUTES_A_DAY];
  return wraps.find((minutes) => minutes > 0 && minutes <= LONGEST_WRAP);
}

/** Both times in one cell: "16:00-16:45". */
export function minutesOfSpan(cell: string): number | undefined {
  const [start = '', end = '', more] = cell.split(/\s*(?:[-–—]|\bto\b)\s*/, 3);
  return more === undefined ? minutesBetween(start, end) : undefined;
}
