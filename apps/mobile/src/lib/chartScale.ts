export interface Scale {
  low: number;
  high: number;
}

const ROUND_STEPS = [1, 1.25, 1.5, 2, 3, 4, 5, 6, 8, 10, 15];

/** The tightest range around `values` whose ends and middle are round numbers, cut off at `ceiling`. */
export function scaleOver(values: number[], ceiling = Infinity): Scale {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const magnitude = 10 ** Math.floor(Math.log10((most - least) / 2 || 1));
  const low = Math.floor(least / magnitude) * magnitude;
  const steps = ROUND_STEPS.map((each) => each * magnitude).filter(
    (each) => magnitude < 1 || Number.isInteger(each),
  );
  const step = steps.find((each) => low + 2 * each >= most) ?? (most - low) / 2;
  const high = Math.min(low + 2 * step, ceiling);
  return { low: low < high ? low : high - 2 * step, high };
}
