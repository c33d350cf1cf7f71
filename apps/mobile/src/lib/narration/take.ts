import {
  MAX_DRAWINGS,
  MAX_NARRATION_SEC,
  MAX_PLAYBACK_EVENTS,
  MAX_ZOOM_EVENTS,
  retimeNarration,
  rideSecAfter,
  roundSec,
  thinPoints,
  totalSec,
  WHOLE_PICTURE,
  withinPicture,
  type Annotation,
  type Framing,
  type PlaybackEvent,
  type Stroke,
  type VoiceSegment,
  type ZoomEvent,
} from '@railside/domain/critiques';
import type { RideView } from '../player/ridePlayer';

/** A running picture that strays further than this from its track gets a new event. */
const STRAY_SEC = 0.1;
/** Less voice than this is a slip of the thumb, and too little to decode. */
const SHORTEST_SEGMENT_SEC = 0.3;

/** A pinch or a pan is noted this often. Playback glides from each event to the next. */
const ZOOM_INTERVAL_SEC = 0.1;

/** A drawing that is still on the screen, and so has no end yet. */
export type OpenDrawing = Omit<Annotation, 'tEnd'>;

/** A narration in the making. Each function here returns a new one, or the same if nothing changed. */
export interface Take {
  segments: VoiceSegment[];
  playback: PlaybackEvent[];
  annotations: Annotation[];
  onScreen: OpenDrawing[];
  /** Left out until the provider first zooms. */
  zoom?: ZoomEvent[];
}

export const EMPTY_TAKE: Take = { segments: [], playback: [], annotations: [], onScreen: [] };

/** Narration time at the end of the last finished segment. */
export function recordedSec({ segments }: Pick<Take, 'segments'>): number {
  return totalSec(segments);
}

export function hasRoomToDraw(take: Take): boolean {
  return take.annotations.length + take.onScreen.length < MAX_DRAWINGS;
}

export function hasRoomToMove(take: Take): boolean {
  return take.playback.length < MAX_PLAYBACK_EVENTS && (take.zoom?.length ?? 0) < MAX_ZOOM_EVENTS;
}

/** The part of the picture that the studio shows. */
export function framingOf(take: Take): Framing {
  return take.zoom?.at(-1) ?? WHOLE_PICTURE;
}

/** Zooms or pans at narration time `t`. Of the moves made while the voice is paused, the last counts. */
export function reframe(take: Take, t: number, wanted: Framing): Take {
  const { x, y, scale } = withinPicture(wanted);
  const shown = framingOf(take);
  if (x === shown.x && y === shown.y && scale === shown.scale) return take;
  const { zoom = [] } = take;
  const supersedes = zoom.at(-1)?.t === t || t - (zoom.at(-2)?.t ?? -Infinity) < ZOOM_INTERVAL_SEC;
  const earlier = supersedes ? zoom.slice(0, -1) : zoom;
  if (earlier.length >= MAX_ZOOM_EVENTS) return take;
  return { ...take, zoom: [...earlier, { t, x, y, scale }] };
}

/** Ends the drawings on screen. One made and cleared while the voice was paused leaves no trace. */
function clearDrawings(take: Take, t: number): Take {
  if (take.onScreen.length === 0) return take;
  const seen = take.onScreen.filter(({ tStart }) => tStart < t);
  const ended = seen.map((drawing) => ({ ...drawing, tEnd: t }));
  return { ...take, annotations: [...take.annotations, ...ended], onScreen: [] };
}

/** Notes what the picture shows at narration time `t`, if the track does not already say so. */
export function observe(take: Take, t: number, view: RideView): Take {
  const event = { t, rideSec: roundSec(view.rideSec), rate: view.rate };
  const last = take.playback.at(-1);
  if (last?.rate === event.rate) {
    const stray = Math.abs(rideSecAfter(last, t) - event.rideSec);
    if (stray <= STRAY_SEC * event.rate) return take;
  }
  const earlier = last?.t === t ? take.playback.slice(0, -1) : take.playback;
  if (earlier.length >= MAX_PLAYBACK_EVENTS) return take;
  const moved = take.onScreen.some(
    ({ pausedAtSec }) => event.rate > 0 || pausedAtSec !== event.rideSec,
  );
  return { ...(moved ? clearDrawings(take, t) : take), playback: [...earlier, event] };
}

/** Adds a stroke, drawn between two narration times on the frame that is frozen. */
export function addDrawing(take: Take, stroke: Stroke, tStart: number, t: number): Take {
  const frame = take.playback.at(-1);
  if (frame?.rate !== 0 || !hasRoomToDraw(take)) return take;
  const began = Math.min(t, Math.max(tStart, frame.t));
  const drawing: OpenDrawing = {
    ...stroke,
    points: thinPoints(stroke.points),
    tStart: began,
    drawSec: roundSec(t - began),
    pausedAtSec: frame.rideSec,
  };
  return { ...take, onScreen: [...take.onScreen, drawing] };
}

/** The rider never sees a stroke that was undone. */
export function undoDrawing(take: Take): Take {
  return { ...take, onScreen: take.onScreen.slice(0, -1) };
}

/** Forgets what happened after the last finished segment, when the voice for it is lost. */
function dropUnvoiced(take: Take): Take {
  const end = recordedSec(take);
  return {
    segments: take.segments,
    playback: take.playback.filter(({ t }) => t <= end),
    zoom: take.zoom?.filter(({ t }) => t <= end),
    annotations: take.annotations
      .filter(({ tStart }) => tStart < end)
      .map((drawing) => ({ ...drawing, tEnd: Math.min(drawing.tEnd, end) })),
    onScreen: take.onScreen.map((drawing) =>
      drawing.tStart < end ? drawing : { ...drawing, tStart: end, drawSec: 0 },
    ),
  };
}

/** What was recorded and could not be kept. */
export interface Loss {
  voiceSec: number;
  drawings: number;
}

/**
 * Ends the take with as much of a segment as was kept, out of `spokenSec`. Drawings that are still
 * on screen stay, on their frame, for the voice to carry on over. So does the zoom.
 */
export function closeSegment(
  take: Take,
  kept: VoiceSegment,
  spokenSec: number,
): { take: Take; loss: Loss } {
  const fits = roundSec(Math.min(kept.durationSec, MAX_NARRATION_SEC - recordedSec(take)));
  const durationSec = fits < SHORTEST_SEGMENT_SEC ? 0 : fits;
  const segments = durationSec ? [...take.segments, { id: kept.id, durationSec }] : take.segments;
  const closed = reframe(dropUnvoiced({ ...take, segments }), totalSec(segments), framingOf(take));
  const frame = take.onScreen.length > 0 && take.playback.at(-1);
  return {
    take: frame ? observe(closed, recordedSec(closed), frame) : closed,
    loss: {
      voiceSec: roundSec(spokenSec - durationSec),
      drawings: take.annotations.length - closed.annotations.length,
    },
  };
}

/** Cuts one segment out, and closes the narration up around it. */
export function dropSegment(take: Take, segmentId: string): Take {
  const lengths = take.segments.map(({ id, durationSec }) => ({
    clockSec: durationSec,
    decodedSec: id === segmentId ? 0 : durationSec,
  }));
  return {
    ...retimeNarration(clearDrawings(take, recordedSec(take)), lengths),
    segments: take.segments.filter(({ id }) => id !== segmentId),
    onScreen: [],
  };
}

/** The take as the rider will get it. */
export function finishTake(take: Take): Omit<Take, 'onScreen'> {
  const end = recordedSec(take);
  const { segments, playback, annotations, zoom } = clearDrawings(take, end);
  // Where the provider wandered after their last word is no part of it.
  const voiced = ({ t }: { t: number }): boolean => t < end;
  return { segments, annotations, playback: playback.filter(voiced), zoom: zoom?.filter(voiced) };
}
