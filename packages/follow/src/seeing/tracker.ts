import type { Size } from '../geometry.ts';
import type { Blob } from './blobs.ts';
import { Track } from './track.ts';

/** Gives each track the blob that fits it best. Things that have travelled choose first. */
function pairUp(tracks: Track[], blobs: Blob[], t: number): Map<Track, Blob> {
  const pairs = tracks
    .flatMap((track) => blobs.map((blob) => ({ track, blob, misfit: track.misfit(blob, t) })))
    .filter(({ misfit }) => misfit < Infinity)
    .sort((a, b) => Number(b.track.travelled) - Number(a.track.travelled) || a.misfit - b.misfit);
  const found = new Map<Track, Blob>();
  const taken = new Set<Blob>();
  for (const { track, blob } of pairs) {
    if (found.has(track)) continue;
    // Two things that pass each other make one blob, which they share.
    if (taken.has(blob) && !(track.travelled && track.isWithin(blob, t))) continue;
    found.set(track, blob);
    taken.add(blob);
  }
  return found;
}

/** Moves the tracks on to a new frame's blobs. Returns those that go on, and those that start. */
export function followBlobs(
  tracks: Track[],
  blobs: Blob[],
  t: number,
  { picture, nextId }: { picture: Size; nextId: () => number },
): Track[] {
  const found = pairUp(tracks, blobs, t);
  const sharers = (blob: Blob): number => [...found.values()].filter((b) => b === blob).length;
  for (const track of tracks) {
    const blob = found.get(track);
    if (!blob) track.miss(t);
    else if (sharers(blob) > 1) track.seeInCrowd(blob, t);
    else track.see(blob, t);
  }
  return [
    ...tracks.filter((track) => !track.isLost(t)),
    ...blobs.filter((blob) => !sharers(blob)).map((blob) => new Track(nextId(), blob, t, picture)),
  ];
}
