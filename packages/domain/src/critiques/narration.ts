import { z } from 'zod';
import { MIB } from '../core/index.ts';

export const MAX_NARRATION_SEC = 60 * 60;
export const MIN_NARRATION_SEC = 1;
export const MAX_DRAWINGS = 2000;
/** With these three, the largest narration still fits the body of one delivery. */
export const MAX_STROKE_POINTS = 100;
export const MAX_PLAYBACK_EVENTS = 20_000;
export const MAX_ZOOM_EVENTS = 12_000;
export const MAX_ZOOM = 6;
export const MAX_VOICE_SEGMENTS = 1000;
export const MAX_VOICE_SEGMENT_BYTES = 40 * MIB;
/** A recorder's samples may outlast its clock by a moment in each of an hour's 180 segments. */
export const NARRATION_SLACK_SEC = 60;

export const SHAPES = ['line', 'arrow', 'circle', 'freehand'] as const;
export type Shape = (typeof SHAPES)[number];

const seconds = z
  .number()
  .min(0)
  .max(MAX_NARRATION_SEC + NARRATION_SLACK_SEC);
const fraction = z.number().min(0).max(1);

/** A place on the picture, not its letterbox: from [0, 0] at the top left to [1, 1]. */
const pointSchema = z.tuple([fraction, fraction]);
export type Point = z.infer<typeof pointSchema>;

/**
 * A drawing. `tStart` and `tEnd` are narration time, and `pausedAtSec` is ride time. A line or an
 * arrow runs from its first point to its last; a circle has them as centre and rim.
 */
export const annotationSchema = z
  .object({
    tStart: seconds,
    tEnd: seconds,
    pausedAtSec: seconds.nullable(),
    shape: z.enum(SHAPES),
    points: z.array(pointSchema).min(2).max(MAX_STROKE_POINTS),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    /** How long the stroke took, so that it can appear as it was drawn. */
    drawSec: seconds.optional(),
  })
  .refine(({ tStart, tEnd }) => tStart <= tEnd, 'A drawing cannot end before it starts');
export type Annotation = z.infer<typeof annotationSchema>;

/** From narration time `t`, the ride runs on from `rideSec` at `rate`. Rate 0 is a frozen frame. */
export const playbackEventSchema = z.object({
  t: seconds,
  rideSec: seconds,
  rate: z.number().min(0).max(4),
});
export type PlaybackEvent = z.infer<typeof playbackEventSchema>;

/** At narration time `t`, the picture is magnified by `scale`, with the place `x`, `y` in the middle. */
export const zoomEventSchema = z.object({
  t: seconds,
  x: fraction,
  y: fraction,
  scale: z.number().min(1).max(MAX_ZOOM),
});
export type ZoomEvent = z.infer<typeof zoomEventSchema>;

function inOrder(events: readonly { t: number }[]): boolean {
  return events.every((event, index) => event.t >= (events[index - 1]?.t ?? 0));
}

export const narrationSchema = z.object({
  annotations: z.array(annotationSchema).max(MAX_DRAWINGS),
  playback: z
    .array(playbackEventSchema)
    .min(1)
    .max(MAX_PLAYBACK_EVENTS)
    .refine(inOrder, 'Playback events must be in order of narration time'),
  /** Without this, the whole picture shows throughout. */
  zoom: z
    .array(zoomEventSchema)
    .max(MAX_ZOOM_EVENTS)
    .refine(inOrder, 'Zoom events must be in order of narration time')
    .optional(),
});
export type Narration = z.infer<typeof narrationSchema>;

/** Times are kept to the millisecond. */
export function roundSec(sec: number): number {
  return Math.round(sec * 1000) / 1000;
}

export function totalSec(parts: readonly { durationSec: number }[]): number {
  return roundSec(parts.reduce((sum, { durationSec }) => sum + durationSec, 0));
}

/** The last of `count` rising values that is at most `value`; the first if none is. */
function lastIndexAtMost(count: number, valueAt: (index: number) => number, value: number): number {
  let low = 0;
  let high = count - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (valueAt(middle) <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The index of the event in force at narration time `t`. */
export function eventIndexAt(events: readonly { t: number }[], t: number): number {
  return lastIndexAtMost(events.length, (index) => events[index]?.t ?? 0, t);
}

export function rideSecAfter(event: PlaybackEvent, t: number): number {
  return event.rideSec + Math.max(0, t - event.t) * event.rate;
}

/** Ride time at narration time `t`. */
export function rideSecAt(playback: readonly PlaybackEvent[], t: number): number {
  const event = playback[eventIndexAt(playback, t)];
  return event ? rideSecAfter(event, t) : 0;
}

/** One voice segment's length by the recorder's clock, and as it really decodes. */
export interface SegmentLength {
  clockSec: number;
  decodedSec: number;
}

/** Moves a narration from the recorder's clock to the joined voice's, so errors never add up. */
export function retimeNarration(narration: Narration, lengths: SegmentLength[]): Narration {
  let clockStart = 0;
  let decodedStart = 0;
  const spans = lengths.map((length) => {
    const span = { ...length, clockStart, decodedStart };
    clockStart += length.clockSec;
    decodedStart += length.decodedSec;
    return span;
  });
  const retime = (t: number): number => {
    const span = spans[lastIndexAtMost(spans.length, (index) => spans[index]?.clockStart ?? 0, t)];
    if (!span) return 0;
    const through = Math.min(1, (t - span.clockStart) / span.clockSec);
    return roundSec(span.decodedStart + through * span.decodedSec);
  };
  return {
    playback: narration.playback.map((event) => ({ ...event, t: retime(event.t) })),
    zoom: narration.zoom?.map((event) => ({ ...event, t: retime(event.t) })),
    annotations: narration.annotations
      .map((drawing) => ({
        ...drawing,
        tStart: retime(drawing.tStart),
        tEnd: retime(drawing.tEnd),
      }))
      .filter(({ tStart, tEnd }) => tStart < tEnd),
  };
}

/** A frame that was drawn on, once however many strokes it has. */
export interface Moment {
  /** Narration time of the first stroke. */
  t: number;
  /** A narration time at which every stroke is complete and still showing. */
  shownAt: number;
  rideSec: number;
  color: string;
}

/** A seek lands near its target, not on it, so a moment is shown a little inside its span. */
const SEEK_MARGIN_SEC = 0.1;

export function markedMoments({ annotations, playback }: Narration): Moment[] {
  const moments: Moment[] = [];
  let shownUntil = -1;
  for (const drawing of [...annotations].sort((a, b) => a.tStart - b.tStart)) {
    const drawnAt = Math.min(drawing.tEnd, drawing.tStart + (drawing.drawSec ?? 0));
    const shownAt = Math.min(drawnAt + SEEK_MARGIN_SEC, (drawnAt + drawing.tEnd) / 2);
    const current = moments.at(-1);
    if (current && drawing.tStart < shownUntil) {
      current.shownAt = Math.max(current.shownAt, shownAt);
    } else {
      const rideSec = drawing.pausedAtSec ?? rideSecAt(playback, drawing.tStart);
      moments.push({ t: drawing.tStart, shownAt, rideSec, color: drawing.color });
    }
    shownUntil = Math.max(shownUntil, drawing.tEnd);
  }
  return moments;
}
