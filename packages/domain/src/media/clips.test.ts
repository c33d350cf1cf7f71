import { expect, it } from 'vitest';
import { workload } from '../records/index.ts';
import { mustBeCut, spanToCut } from './index.ts';

const HOUR = 3600;

it('cuts from 2 seconds to 10 minutes, of what the video has', () => {
  const cutting = (startSec: number, endSec: number) => () => spanToCut({ startSec, endSec }, HOUR);
  expect(cutting(0.1, 600.1)()).toEqual({ startSec: 0.1, endSec: 600.1 });
  expect(cutting(3598, 9000)()).toEqual({ startSec: 3598, endSec: HOUR });
  expect(cutting(0, 600.001)).toThrow('The limit is 10 minutes');
  for (const tooShort of [cutting(10, 11.999), cutting(20, 10), cutting(3599, 3700)]) {
    expect(tooShort).toThrow('at least 2 seconds');
  }
});

it('sends any upload for a critique whole, and no replay', () => {
  const rides = [{ durationSec: 602 }, { durationSec: 603 }, { durationSec: 60, replay: true }, {}];
  expect(rides.map(mustBeCut)).toEqual([false, true, true, false]);
});

it('counts a clip as no more riding', () => {
  const [rideDate, clip] = ['2026-05-04', { rideId: 'lesson', startSec: 0, endSec: 120 }];
  const rides = [
    { rideDate, clip, minutes: 2 },
    { rideDate, minutes: 45 },
  ];
  expect(workload(rides, rideDate, rideDate, rideDate)).toMatchObject({ rides: 1, minutes: 45 });
});
