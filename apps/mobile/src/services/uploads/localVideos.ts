// Measuring and cutting videos with this device's real parts.
import { Refusal } from '@railside/domain/core';
import type { Span } from '@railside/domain/media';
import { videoFolder } from '../../api/media';
import { roomAfter } from '../../device/background/uploadTransport';
import { fileFacts } from '../../device/media/fileFacts';
import { probeVideo } from '../../device/media/videoProbe';
import { loadVideoTools } from '../../device/media/videoTools';
import { localFiles } from '../../device/storage/localFiles';
import { writeScratchFile } from '../../device/storage/scratchFiles';
import { newId } from '../../device/system/ids';
import {
  measureVideo,
  type IntakeDevices,
  type LooseFile,
  type VideoName,
} from '../../lib/uploads/intake';
import type { LocalVideo } from '../../lib/uploads/types';
import type { Watched } from '../../lib/videoFiles/types';

export const intakeDevices: IntakeDevices = {
  ...localFiles,
  roomAfter,
  facts: fileFacts,
  measure: async (uri) => (await probeVideo(uri))?.shape ?? null,
};

/** It keeps the extension of the file at `uri`, which AVFoundation goes by. */
export function newVideoName(userId: string, uri = ''): VideoName {
  const fileId = newId();
  const extension = /\.\w{2,4}$/.exec(uri)?.[0] ?? '.mp4';
  return { fileId, fileName: `${videoFolder(userId)}/${fileId}${extension}` };
}

export async function fileOf({ fileName }: LocalVideo): Promise<LooseFile> {
  const file = await localFiles.find(fileName);
  if (!file) throw new Refusal(404, 'file_missing', 'The video is no longer on this device.');
  return file;
}

/** A temporary file with a span of the video, and none of its tags. */
export async function copyOfSpan(
  video: LocalVideo,
  span: Span,
  watched: Watched,
): Promise<LooseFile> {
  const source = await localFiles.source(await fileOf(video));
  const { copySpan } = await loadVideoTools();
  return writeScratchFile((sink) => copySpan(source, span, sink, watched));
}

export async function cutLocalVideo(
  video: LocalVideo,
  span: Span,
  name: VideoName,
  watched: Watched,
): Promise<LocalVideo> {
  const file = await copyOfSpan(video, span, watched);
  const measures = await measureVideo(file, intakeDevices);
  await localFiles.keep(file, name.fileName);
  return { ...name, ...measures, recorded: false };
}
