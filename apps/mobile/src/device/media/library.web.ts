import type { LooseFile } from '../../lib/uploads/intake';

const ACCEPTED = { video: 'video/*,.mov,.mkv,.mts,.m2ts', photo: 'image/*' };

/** Our own input, because Expo's turns down any video whose type the browser cannot name. */
export function pickFromLibrary(kind: 'video' | 'photo'): Promise<LooseFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: ACCEPTED[kind],
    hidden: true,
  });
  return new Promise((resolve) => {
    const finish = (): void => {
      const blob = input.files?.[0];
      input.remove();
      resolve(blob ? { blob, uri: URL.createObjectURL(blob) } : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export const videoPickedWhileAway = (): Promise<LooseFile | null> => Promise.resolve(null);
