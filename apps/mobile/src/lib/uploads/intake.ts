import { MIB, Refusal } from '@railside/domain/core';
import {
  brokenVideoLimit,
  CONTAINER_HEAD_BYTES,
  containerOf,
  videoRefusal,
  type VideoShape,
} from '@railside/domain/media';
import { filmedAt } from '../videoFiles/filmedAt';
import type { ByteSource, FileFacts } from '../videoFiles/types';
import { mustBeTrimmed } from './lengths';
import type { LocalVideo } from './types';

/** Left free for the journal and the system. */
export const SPARE_BYTES = 100 * MIB;
/**
 * A player that differs from the index by more is following edits, such as a change of speed, that
 * the cutter does not read.
 */
const SAME_LENGTH_SEC = 3;

/** What a picker or the camera gives: a file in a place that the system may purge. */
export interface LooseFile {
  uri: string;
  /** In a browser, where a URI dies with its page. */
  blob?: Blob | undefined;
}

export type VideoName = Pick<LocalVideo, 'fileId' | 'fileName'>;

export interface IntakeDevices {
  source(file: LooseFile): Promise<ByteSource>;
  /** What the device's player makes of the file. */
  measure(uri: string): Promise<VideoShape | null>;
  facts(file: LooseFile): Promise<FileFacts | null>;
  keep(file: LooseFile, fileName: string): Promise<void>;
  /** Free space, less what sending a video of this size will borrow. */
  roomAfter(sizeBytes: number): number;
}

/** Refuses work that would leave the phone with only `roomBytes` free, if that is too little. */
export function assertRoom(roomBytes: number): void {
  if (roomBytes >= SPARE_BYTES) return;
  const details = { megabytes: Math.ceil((SPARE_BYTES - roomBytes) / MIB) };
  throw new Refusal(507, 'phone_full', 'There is not enough space on this phone.', details);
}

function assertSendable(video: LocalVideo, devices: IntakeDevices): void {
  const fault = brokenVideoLimit({ sizeBytes: video.sizeBytes });
  if (fault) throw videoRefusal(fault);
  assertRoom(devices.roomAfter(video.sizeBytes));
}

type Measures = Omit<LocalVideo, keyof VideoName | 'recorded'>;

/** Asks both the player and the file's index. Only the index knows the frame rate for sure. */
export async function measureVideo(file: LooseFile, devices: IntakeDevices): Promise<Measures> {
  const source = await devices.source(file);
  const [played, facts] = await Promise.all([devices.measure(file.uri), devices.facts(file)]);
  const drift = played && facts ? Math.abs(played.durationSec - facts.durationSec) : 0;
  return {
    sizeBytes: source.sizeBytes,
    shape: played && { ...played, fps: facts?.fps ?? played.fps },
    statedSec: played ? undefined : facts?.durationSec,
    cuttable: !!facts?.cuttable && drift <= SAME_LENGTH_SEC,
    filmedAt: await filmedAt(source),
  };
}

/** Checks a video before a byte of it is sent, and moves it somewhere safe. */
export async function takeInVideo(
  file: LooseFile,
  name: VideoName,
  devices: IntakeDevices,
  origin: Pick<LocalVideo, 'recorded' | 'pickId'>,
): Promise<LocalVideo> {
  const source = await devices.source(file);
  const head = await source.read(0, Math.min(CONTAINER_HEAD_BYTES, source.sizeBytes));
  // A recording has no other copy, so it is kept whatever is wrong, and its upload says what.
  if (!origin.recorded && !containerOf(head)) throw videoRefusal('not_a_video');
  const video = { ...name, ...origin, clipId: name.fileId, ...(await measureVideo(file, devices)) };
  if (!origin.recorded && !mustBeTrimmed(video)) assertSendable(video, devices);
  await devices.keep(file, name.fileName);
  return video;
}
