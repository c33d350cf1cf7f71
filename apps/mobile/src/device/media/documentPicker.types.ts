import type { LooseFile } from '../../lib/uploads/intake';

export type DocumentSource = 'camera' | 'library' | 'files' | 'any';

/** `name` is absent for a photo from the camera or the library, whose name means nothing. */
export type NamedFile = LooseFile & { name?: string };

/** Each place that a photo or PDF can come from. A picker gives null if the user backs out. */
export type DocumentPickers = { source: DocumentSource; pick: () => Promise<NamedFile | null> }[];
