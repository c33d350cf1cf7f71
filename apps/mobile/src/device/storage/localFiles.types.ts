import type { IntakeDevices, LooseFile } from '../../lib/uploads/intake';

/** Videos and photos on their way to the server. A name is `<folder>/<file>`. */
export interface LocalFiles extends Pick<IntakeDevices, 'source' | 'keep'> {
  inspect(file: LooseFile, headBytes: number): Promise<{ sizeBytes: number; head: Uint8Array }>;
  /** Null if the file is gone. */
  find(name: string): Promise<LooseFile | null>;
  /** An address that a player or an image can show. Null if the file is gone. */
  uri(name: string): Promise<string | null>;
  /** All of a small file. */
  bytes(name: string): Promise<ArrayBuffer>;
  /** Stores a small file whole or not at all, in place of any of that name. */
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  list(folder: string): Promise<string[]>;
  remove(name: string): Promise<void>;
  /** Deletes a picker's copy of a file that was turned down. */
  drop(uri: string): void;
}
