import type { SavedFile, SharedFile } from './share';

function download(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  download(new Blob([content], { type: mimeType }), name);
}

function asFile({ blob, name, mimeType }: SharedFile): File {
  return new File(blob ? [blob] : [], name, { type: mimeType });
}

/** A laptop's share sheet has no way to save, so only a touch screen's is used. */
function hasShareSheet(file: File): boolean {
  return (
    matchMedia('(pointer: coarse)').matches &&
    'canShare' in navigator &&
    navigator.canShare({ files: [file] })
  );
}

export function needsAnotherTap(shared: SharedFile): boolean {
  return hasShareSheet(asFile(shared)) && !navigator.userActivation.isActive;
}

/** Downloads the file where there is no share sheet, or the sheet turns it down for its size. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const file = asFile(shared);
  if (shared.temporary) URL.revokeObjectURL(shared.uri);
  if (!hasShareSheet(file)) return download(file, file.name);
  await navigator.share({ files: [file] }).catch((error: unknown) => {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) download(file, file.name);
  });
}
