import type { LooseFile } from '../../lib/uploads/intake';
import type { ByteSink } from '../../lib/videoFiles/types';

/** Each write becomes a blob at once, which the browser is free to move from memory to its disk. */
export async function writeScratchFile(
  fill: (sink: ByteSink) => Promise<void>,
): Promise<LooseFile> {
  let parts: Blob[] = [];
  let size = 0;
  await fill({
    async write(position, data) {
      const part = new Blob([data]);
      // A blob that found no room says so only when it is read.
      await part.slice(-1).arrayBuffer();
      if (position === size) parts.push(part);
      else {
        const whole = new Blob(parts);
        parts = [whole.slice(0, position), part, whole.slice(position + part.size)];
      }
      size = Math.max(size, position + part.size);
    },
  });
  const blob = new Blob(parts, { type: 'video/mp4' });
  return { blob, uri: URL.createObjectURL(blob) };
}

/** A browser does not say. */
export const freeBytes = (): number => Infinity;
