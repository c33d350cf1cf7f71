import { systemTimers } from '@railside/client/player';
import { CONTAINER_HEAD_BYTES, fileTypeOf } from '@railside/domain/media';
import { mediaLink } from '../../api/media';
import { localFiles } from '../../device/storage/localFiles';
import { freeBytes, writeScratchFile } from '../../device/storage/scratchFiles';
import type { SharedFile } from '../../device/system/share';
import type { RideEntry } from '../../lib/journal/types';
import { assertRoom, type LooseFile } from '../../lib/uploads/intake';
import { lengthOf, mustBeTrimmed } from '../../lib/uploads/lengths';
import type { LocalVideo } from '../../lib/uploads/types';
import { download } from '../../lib/videoFiles/download';
import type { Watched } from '../../lib/videoFiles/types';
import { copyOfSpan, fileOf } from './localVideos';

/** A file that a ride's video can leave the app as. Only an original can hold location tags. */
export type VideoCopy =
  | { kind: 'playback' | 'close' | 'original'; videoKey: string }
  | { kind: 'untagged' | 'original'; video: LocalVideo };

/** The one to send to other people comes first. A video that is still here needs no signal. */
export function copiesOf(ride: RideEntry, video: LocalVideo | undefined): VideoCopy[] {
  const { videoKey } = ride;
  if (video && !ride.playable && !video.span && !mustBeTrimmed(video)) {
    const original = { kind: 'original', video } as const;
    return video.cuttable ? [{ kind: 'untagged', video }, original] : [original];
  }
  if (!videoKey) return [];
  const has = { playback: ride.playable, close: ride.closeUp === 'ready', original: true };
  return (['playback', 'close', 'original'] as const)
    .filter((kind) => has[kind])
    .map((kind) => ({ kind, videoKey }));
}

function bytesOf(copy: VideoCopy, watched: Watched): Promise<LooseFile> {
  if ('videoKey' in copy) {
    const devices = {
      link: async () => (await mediaLink(copy.videoKey, copy.kind)).url,
      fetch: (url: string, init: RequestInit) => fetch(url, init),
      timers: systemTimers,
      expect: (bytes: number) => assertRoom(freeBytes() - bytes),
    };
    return writeScratchFile((sink) => download(devices, sink, watched));
  }
  const { kind, video } = copy;
  assertRoom(freeBytes() - video.sizeBytes);
  const whole = { startSec: 0, endSec: lengthOf(video) ?? Infinity };
  return kind === 'original' ? fileOf(video) : copyOfSpan(video, whole, watched);
}

/** Makes a copy ready for the share sheet, under `name` and the extension of its container. */
export async function fetchCopy(
  copy: VideoCopy,
  name: string,
  watched: Watched,
): Promise<SharedFile> {
  const file = await bytesOf(copy, watched);
  const { extension, mimeType } = fileTypeOf(
    (await localFiles.inspect(file, CONTAINER_HEAD_BYTES)).head,
  );
  const temporary = 'videoKey' in copy || copy.kind !== 'original';
  return { ...file, name: `${name}.${extension}`, mimeType, temporary };
}
