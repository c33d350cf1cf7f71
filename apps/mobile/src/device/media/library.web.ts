import type { LooseFile } from '../../lib/uploads/intake';

const ACCEPTED = { video: 'video/*,.mov,.mkv,.mts,.m2ts', photo: 'image/*' };

/** Our own input, because Expo's turns down any video whose type the browser cannot name. */
export function pickFromLibrary(kind: 'video' | 'photo', most = 1): Promise<LooseFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: ACCEPTED[kind],
    multiple: most > 1,
    hidden: true,
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      const blobs = Array.from(input.files ?? []);
      input.remove();
      resolve(blobs.map((blob) => ({ blob, uri: URL.createObjectURL(blob) })));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export const videosPickedWhileAway = (): Promise<LooseFile[]> => Promise.resolve([]);
