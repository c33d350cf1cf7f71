import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, later } from '../core/index.ts';
import {
  annotationSchema,
  CRITIQUE_STATUSES,
  critiqueRequestSchema,
  critiquesApi,
  critiqueStatusAfter,
  deliverySchema,
  isOverdue,
  markedMoments,
  MAX_DRAWINGS,
  MAX_PLAYBACK_EVENTS,
  MAX_STROKE_POINTS,
  MAX_VOICE_SEGMENTS,
  MAX_ZOOM_EVENTS,
  picturePoint,
  providerAccessUntil,
  retimeNarration,
  rideSecAt,
  strokePath,
  strokesAt,
  thinPoints,
  writeUpSchema,
  type Annotation,
  type CritiqueMove,
  type Point,
} from './index.ts';

const start = new Date('2027-01-04T10:00:00Z');
const arrow: Annotation = {
  tStart: 2,
  tEnd: 6,
  drawSec: 1,
  pausedAtSec: 12,
  shape: 'arrow',
  color: '#FF005E',
  points: [
    [0, 0.5],
    [1, 0.5],
  ],
};

describe('status', () => {
  const ALLOWED: Record<CritiqueMove, string[]> = {
    accept: ['requested>accepted'],
    decline: ['requested>declined'],
    open: ['accepted>in_review'],
    deliver: ['in_review>delivered'],
    withdraw: ['requested>expired', 'accepted>expired'],
    'hand back': ['accepted>expired', 'in_review>expired'],
    expire: ['requested>expired', 'accepted>expired', 'in_review>expired'],
    refund: ['delivered>refunded'],
  };

  it.each(Object.entries(ALLOWED))('%s is allowed only as %j', (move, allowed) => {
    const made = CRITIQUE_STATUSES.flatMap((status) => {
      try {
        return `${status}>${critiqueStatusAfter(status, move as CritiqueMove)}`;
      } catch (error) {
        expect(error).toMatchObject({ status: 409 });
        return [];
      }
    });
    expect(made).toEqual(allowed);
  });

  it.each([
    ['requested', null, 72 * HOUR],
    ['accepted', later(start, HOUR), HOUR + 7 * DAY],
    ['in_review', later(start, HOUR), HOUR + 7 * DAY],
  ] as const)('%s expires on the millisecond', (status, acceptedAt, after) => {
    const critique = { status, requestedAt: start, acceptedAt, deliveredAt: null };
    expect(isOverdue(critique, later(start, after - 1))).toBe(false);
    expect(isOverdue(critique, later(start, after))).toBe(true);
  });

  it('gives access for 14 days after delivery, and none after a setback', () => {
    const dates = { requestedAt: start, acceptedAt: start, deliveredAt: start };
    expect(providerAccessUntil({ ...dates, status: 'delivered' })).toEqual(later(start, 14 * DAY));
    for (const status of ['declined', 'expired', 'refunded'] as const) {
      expect(providerAccessUntil({ ...dates, status })).toBeNull();
    }
  });
});

describe('limits', () => {
  it.each([
    [19, false],
    [20, true],
    [2000, true],
    [2001, false],
  ])('a summary of %i characters: %s', (length, fits) => {
    expect(writeUpSchema.safeParse({ summary: ` ${'x'.repeat(length)} ` }).success).toBe(fits);
  });

  it.each([
    [500, true],
    [501, false],
  ])('questions of %i characters: %s', (length, fits) => {
    expect(critiqueRequestSchema.shape.questions.safeParse('x'.repeat(length)).success).toBe(fits);
  });

  it('refuses a drawing off the picture, backwards in time, or in no colour', () => {
    expect(annotationSchema.safeParse(arrow).success).toBe(true);
    for (const fault of [
      {
        points: [
          [0, 0],
          [1.01, 0],
        ],
      },
      { tEnd: 1 },
      { color: 'url(x)' },
    ]) {
      expect(annotationSchema.safeParse({ ...arrow, ...fault }).success).toBe(false);
    }
  });

  it('fits the largest narration in one request, and takes no drawing more', () => {
    const t = 3599.999;
    const points = Array.from({ length: MAX_STROKE_POINTS }, (): Point => [0.1234, 0.5678]);
    const drawing = {
      ...arrow,
      shape: 'freehand',
      tStart: t,
      tEnd: t,
      drawSec: 12.345,
      pausedAtSec: 599.999,
      points,
    };
    const delivery = {
      summary: '馬'.repeat(2000),
      annotations: Array.from({ length: MAX_DRAWINGS }, () => drawing),
      playback: Array.from({ length: MAX_PLAYBACK_EVENTS }, () => ({
        t,
        rideSec: 599.999,
        rate: 0.25,
      })),
      zoom: Array.from({ length: MAX_ZOOM_EVENTS }, () => ({
        t,
        x: 0.1234,
        y: 0.5678,
        scale: 5.678,
      })),
      segments: fc
        .sample(fc.uuid(), { seed: 1, numRuns: MAX_VOICE_SEGMENTS, unbiased: true })
        .map((id) => ({ id, durationSec: 3.599 })),
    };
    expect(deliverySchema.safeParse(delivery).success).toBe(true);
    expect(JSON.stringify(delivery).length + 4000).toBeLessThan(critiquesApi.deliver.jsonBytes);
    const annotations = [...delivery.annotations, drawing];
    expect(deliverySchema.safeParse({ ...delivery, annotations }).success).toBe(false);
  });
});

describe('the two clocks', () => {
  const playback = [
    { t: 0, rideSec: 10, rate: 1 },
    { t: 2, rideSec: 12, rate: 0 },
    { t: 6, rideSec: 40, rate: 0.25 },
  ];

  it.each([
    [1, 11],
    [2, 12],
    [5.999, 12],
    [6, 40],
    [10, 41],
  ])('narration %d is ride %d', (t, rideSec) => {
    expect(rideSecAt(playback, t)).toBe(rideSec);
  });

  it('moves each event with its own segment, in order, however the recorder drifted', () => {
    const length = fc.record({
      clockSec: fc.integer({ min: 1, max: 40 }),
      error: fc.integer({ min: -300, max: 300 }),
    });
    const lengths = fc.array(length, { minLength: 1, maxLength: 60 });
    fc.assert(
      fc.property(lengths, (drawn) => {
        const spans = drawn.map(({ clockSec, error }) => ({
          clockSec,
          decodedSec: clockSec + error / 1000,
        }));
        const middle = (n: number, clock: 'clockSec' | 'decodedSec'): number =>
          spans
            .slice(0, n + 1)
            .reduce((sum, span, at) => sum + span[clock] / (at === n ? 2 : 1), 0);
        const events = spans.map((_, n) => ({ t: middle(n, 'clockSec'), rideSec: n, rate: 0 }));
        const retimed = retimeNarration({ playback: events, annotations: [] }, spans);
        retimed.playback.forEach(({ t }, n) => expect(t).toBeCloseTo(middle(n, 'decodedSec'), 2));
      }),
      { seed: 5 },
    );
  });

  it('makes one moment of the strokes on one frame, shown once they are all drawn', () => {
    const annotations = [
      arrow,
      { ...arrow, tStart: 4 },
      { ...arrow, tStart: 6, tEnd: 8, pausedAtSec: 40 },
    ];
    const moments = markedMoments({ annotations, playback });
    expect(moments.map(({ t, rideSec }) => [t, rideSec])).toEqual([
      [2, 12],
      [6, 40],
    ]);
    expect(strokesAt(annotations, moments[0]?.shownAt ?? 0)).toEqual(annotations.slice(0, 2));
  });
});

describe('strokes', () => {
  it('appear as they were drawn, and go at their end', () => {
    const tips = [1.999, 2.25, 3, 5.999, 6].map(
      (t) => strokesAt([arrow], t)[0]?.points.at(-1)?.[0],
    );
    expect(tips).toEqual([undefined, 0.25, 1, 1, undefined]);
  });

  it('keep a circle round on a picture that is not square', () => {
    const circle = {
      ...arrow,
      shape: 'circle' as const,
      points: [
        [0.5, 0.5],
        [0.5, 0.6],
      ] as Point[],
    };
    expect(strokePath(circle, { width: 200, height: 400 })).toMatch(/^M60\.0 200\.0A40\.0 40\.0 /);
  });

  it('stay on the picture, and keep both ends when thinned', () => {
    expect(picturePoint(-5, 300, { width: 200, height: 100 })).toEqual([0, 1]);
    const thinned = thinPoints(Array.from({ length: 1001 }, (_, n): Point => [n / 1000, 0]));
    expect([thinned.length, thinned[0], thinned.at(-1)]).toEqual([
      MAX_STROKE_POINTS,
      [0, 0],
      [1, 0],
    ]);
  });
});
