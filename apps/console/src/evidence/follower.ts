import {
  eventIndexAt,
  rideSecAt,
  type CritiqueVideo,
  type PlaybackEvent,
} from '@railside/domain/critiques';

/** How far a moving picture may stray from the voice before it is put back. */
const DRIFT_SEC = 0.3;
const SLOWEST_RATE = 1 / 16;
/** A seek that ends sooner than this does not break into the voice. */
const PATIENCE_MS = 200;
/** Values of `readyState`. */
const HAS_FRAME = 2;
const CAN_MOVE = 3;

type Voice = Pick<HTMLMediaElement, 'currentTime' | 'paused' | 'playbackRate'>;
type Picture = Voice &
  Pick<HTMLMediaElement, 'src' | 'error' | 'seeking' | 'readyState' | 'play' | 'pause'>;

/** Gives the step to run on each frame: the picture follows the voice, which waits while it buffers. */
export function createFollower(
  playback: PlaybackEvent[],
  { fps, durationSec }: Pick<CritiqueVideo, 'fps' | 'durationSec'>,
): (picture: Picture, voice: Voice, nowMs: number) => void {
  let waitingSince: number | undefined;
  let chosenRate = 1;

  return (picture, voice, nowMs) => {
    const t = voice.currentTime;
    const rate = playback[eventIndexAt(playback, t)]?.rate ?? 0;
    const rideSec = Math.min(rideSecAt(playback, t), durationSec);
    const moving = !voice.paused && rate >= SLOWEST_RATE && rideSec < durationSec - DRIFT_SEC;

    // A picture that has failed is not waited for: the voice is still evidence.
    const expected = !!picture.src && !picture.error;
    const ready = !picture.seeking && picture.readyState >= (moving ? CAN_MOVE : HAS_FRAME);
    waitingSince = expected && !ready ? (waitingSince ?? nowMs) : undefined;
    // A rate of zero holds the voice and leaves Play and Pause to the operator.
    chosenRate = voice.playbackRate || chosenRate;
    voice.playbackRate = nowMs - (waitingSince ?? nowMs) > PATIENCE_MS ? 0 : chosenRate;

    const slack = moving ? DRIFT_SEC : 1 / (4 * fps);
    if (!picture.seeking && Math.abs(picture.currentTime - rideSec) > slack) {
      picture.currentTime = rideSec;
    }
    if (!moving) return picture.pause();
    picture.playbackRate = rate;
    // A pause in the narration rejects a play() that has not begun; the next frame asks again.
    if (picture.paused) picture.play().catch(() => undefined);
  };
}
