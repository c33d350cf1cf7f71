import { writePiece } from '@railside/domain/pieces';
import type { ReplaySize } from '@railside/domain/replays';
import pLimit from 'p-limit';
import { Cutter } from '../../../lib/replay/cutter';
import type { Take, TakeOptions } from '../../../lib/replay/ports';
import { Easel } from './easel';
import { PictureEncoder, VoiceEncoder } from './encoders';
import { Mixer, type Block } from './mixer';

/** A take waits this long for its first frame, so that it does not open on black. */
const PICTURE_WAIT_SEC = 1;

/** Records until it is stopped. Each block of sound is a tick, because a hidden tab's timers crawl. */
export function startTake(options: TakeOptions, size: ReplaySize, voiceOnlyText: string): Take {
  const { sources, now, onPiece, onFault } = options;
  const inOrder = pLimit(1);
  const cutter = new Cutter(now(), ({ frames, sound, ...piece }) => {
    const { format } = pictures;
    if (!format) return;
    inOrder(async () => {
      const { buffer: bytes } = await writePiece({ format, frames, sound });
      await onPiece({ ...piece, bytes });
    }).catch(onFault);
  });
  const easel = new Easel(size, voiceOnlyText);
  const pictures = new PictureEncoder(size, (frame) => cutter.addFrame(frame), onFault);
  const voice = new VoiceEncoder((packet) => cutter.addSound(packet));
  const mixer = new Mixer();
  let startSec: number | null = null;
  let stopped = false;

  function tick({ samples, sec }: Block): void {
    const { picture, voices } = sources();
    mixer.listenTo(voices);
    easel.show(picture);
    if (startSec === null && !easel.changed && sec < PICTURE_WAIT_SEC) return;
    startSec ??= sec;
    voice.encode(samples).catch(onFault);
    const wanted = easel.changed && !pictures.busy && !voice.busy;
    // A block may have waited for a busy page, whereas the picture is the one of this moment.
    const shots = cutter.tick(mixer.sec - startSec, now(), wanted);
    if (shots.length > 0) easel.draw();
    for (const shot of shots) pictures.encode(easel.canvas, shot);
  }

  mixer
    .start((block) => {
      try {
        if (!stopped) tick(block);
      } catch (error) {
        onFault(error);
      }
    })
    .catch((error: unknown) => stopped || onFault(error));

  return {
    async stop() {
      stopped = true;
      const stoppedAt = now();
      easel.show(null);
      // What an encoder gave before it failed is still worth keeping.
      await Promise.allSettled([mixer.close(), pictures.finish(), voice.finish()]);
      cutter.finish(stoppedAt);
      await inOrder(() => undefined);
    },
  };
}
