import { MIB, Refusal } from '@railside/domain/core';
import {
  brokenVideoLimit,
  CONTAINER_HEAD_BYTES,
  containerOf,
  videoRefusal,
  type VideoShape,
} from '@railside/domain/media';
import type { LocalVideo } from './types';

/** Left free for the journal and the system. */
export const SPARE_BYTES = 100 * MIB;

/** What a picker or the camera gives: a file in a place that the system may purge. */
export interface LooseFile {
  uri: string;
  /** In a browser, where a URI dies with its page. */
  blob?: Blob | undefined;
}

export interface IntakeDevices {
  inspect(file: LooseFile, headBytes: number): Promise<{ sizeBytes: number; head: Uint8Array }>;
  measure(uri: string): Promise<VideoShape | null>;
  keep(file: LooseFile, fileName: string): Promise<void>;
  /** Free space, less what sending a video of this size will borrow. */
  roomAfter(sizeBytes: number): number;
}

function assertSendable(video: LocalVideo, head: Uint8Array, roomBytes: number): void {
  const { sizeBytes, shape } = video;
  const fault = containerOf(head)
    ? brokenVideoLimit({ sizeBytes, durationSec: shape?.durationSec })
    : 'not_a_video';
  if (fault) throw videoRefusal(fault);
  if (roomBytes >= SPARE_BYTES) return;
  const details = { megabytes: Math.ceil((SPARE_BYTES - roomBytes) / MIB) };
  throw new Refusal(507, 'phone_full', 'There is not enough space on this phone.', details);
}

/** Checks a video before a byte of it is sent, and moves it somewhere safe. */
export async function takeInVideo(
  file: LooseFile,
  name: Pick<LocalVideo, 'fileId' | 'fileName'>,
  devices: IntakeDevices,
  { recorded }: { recorded: boolean },
): Promise<LocalVideo> {
  const { sizeBytes, head } = await devices.inspect(file, CONTAINER_HEAD_BYTES);
  const shape = containerOf(head) && (await devices.measure(file.uri));
  const video = { ...name, sizeBytes, shape, recorded };
  // A recording has no other copy, so it is kept whatever is wrong, and its upload says what.
  if (!recorded) assertSendable(video, head, devices.roomAfter(sizeBytes));
  await devices.keep(file, name.fileName);
  return video;
}
