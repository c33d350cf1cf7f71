import type { Span } from '@railside/domain/media';
import type { Context } from '../../platform/context.ts';
import type { UploadRow } from '../tables.ts';
import { cutVideo, isUnreadable } from '../video/cut.ts';
import { containerOfFile, inspectVideo, type Inspection } from '../video/inspect.ts';

/** The first picture that is not a cover, and the first sound if there is any. */
const FIRST_STREAMS = { videoStream: 'V:0', audioStream: 'a:0?' };

/** Writes a span of a whole upload to `path`, and judges that as any upload is judged. */
export function trimUpload(
  ctx: Context,
  upload: UploadRow,
  span: Span,
  path: string,
): Promise<Inspection> {
  return ctx.blobs.withLocalFile(upload.videoKey, async (source): Promise<Inspection> => {
    if (!(await containerOfFile(source))) return { fault: 'not_a_video' };
    try {
      await ctx.blobs.disk.hold(upload.sizeBytes, () =>
        cutVideo(source, { ...span, ...FIRST_STREAMS }, path),
      );
    } catch (error) {
      if (isUnreadable(error)) return { fault: 'video_damaged' };
      throw error;
    }
    return inspectVideo(path);
  });
}
