import type { FileHandle, UploadOptions } from 'expo-file-system';
import { Platform } from 'react-native';
import { phoneRuns } from './nativeSource';
import { nativeCall, phoneSystem, type HttpAnswer } from './phoneSystem';

type Segment = string | Entry;

const PLENTY = 64 * 1024 ** 3;
const onIos = Platform.OS === 'ios';
const countsPurgeable =
  onIos && phoneRuns('expo-file-system', 'ios/FileSystemModule.swift', 'CapacityForImportantUsage');
const canRefuseMobileData =
  onIos &&
  phoneRuns('expo-file-system', 'build/NetworkTasks.js', 'allowsCellularAccess') &&
  phoneRuns('expo-file-system', 'ios/FileSystemUploadTask.swift', 'request.allowsCellularAccess');

const files = new Map<string, Uint8Array>();
const folders = new Set<string>();

/** The phone's disk, in memory. */
export const disk = {
  files,
  capacity: PLENTY,
  /** The part of it that holds other apps' caches and iCloud's copies, which iOS clears on demand. */
  purgeable: 0,
  /** The name and size of each file that the system's viewer was given. */
  previewed: [] as [string, number][],
  /** Puts a file where a picker or the camera would, and returns its URI. */
  addToCache(name: string, bytes: Uint8Array): string {
    const { uri } = new File(Paths.cache, name);
    files.set(uri, bytes);
    return uri;
  },
  reset(): void {
    files.clear();
    folders.clear();
    this.capacity = PLENTY;
    this.purgeable = 0;
    this.previewed = [];
  },
};

function parentOf(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class Entry {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name(): string {
    return this.uri.slice(parentOf(this.uri).length + 1);
  }

  get parentDirectory(): Directory {
    return new Directory(parentOf(this.uri));
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return folders.has(this.uri) || [Paths.cache.uri, Paths.document.uri].includes(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (this.exists) return;
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent`);
    folders.add(this.uri);
  }

  list(): (Directory | File)[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const inside = (uri: string): boolean => parentOf(uri) === this.uri;
    return [
      ...[...folders].filter(inside).map((uri) => new Directory(uri)),
      ...[...files.keys()].filter(inside).map((uri) => new File(uri)),
    ];
  }

  delete(): void {
    for (const entry of this.list()) entry.delete();
    folders.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export class File extends Entry {
  get exists(): boolean {
    return files.has(this.uri);
  }

  get size(): number {
    return files.get(this.uri)?.length ?? 0;
  }

  private get content(): Uint8Array {
    const bytes = files.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  create({ intermediates = false } = {}): void {
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.store(new Uint8Array());
  }

  preview(): Promise<unknown> {
    return nativeCall(() => disk.previewed.push([this.name, this.content.length]));
  }

  write(content: string | Uint8Array | ArrayBuffer): Promise<void> {
    const bytes = typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content);
    return nativeCall(() => this.store(bytes));
  }

  text(): Promise<string> {
    return nativeCall(() => Buffer.from(this.content).toString());
  }

  arrayBuffer(): Promise<ArrayBuffer> {
    return nativeCall(() => new Uint8Array(this.content).buffer);
  }

  copy(destination: File): Promise<void> {
    return nativeCall(() => destination.store(this.content));
  }

  move(destination: File, { overwrite = false } = {}): Promise<void> {
    return nativeCall(() => {
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      destination.store(this.content);
      this.delete();
      this.uri = destination.uri;
    });
  }

  delete(): void {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  open(mode: string): Pick<FileHandle, 'readBytes' | 'writeBytes' | 'close'> & { offset: number } {
    let { content } = this;
    const store = (bytes: Uint8Array): void => this.store((content = bytes));
    return {
      offset: 0,
      readBytes(length) {
        return nativeCall(
          () => new Uint8Array(content.subarray(this.offset, (this.offset += length))),
        );
      },
      writeBytes(bytes: Uint8Array): Promise<void> {
        return nativeCall(() => {
          if (mode === FileMode.ReadOnly) throw new Error('The file is open only for reading');
          const grown = new Uint8Array(Math.max(content.length, this.offset + bytes.length));
          grown.set(content);
          grown.set(bytes, this.offset);
          this.offset += bytes.length;
          store(grown);
        });
      },
      close() {},
    };
  }

  /** As on iOS, the file is read when its turn comes, and releasing the task cancels it. */
  createUploadTask(
    url: string,
    {
      httpMethod: method = 'POST',
      headers = {},
      signal,
      onProgress,
      allowsCellularAccess = true,
    }: UploadOptions,
  ): { state: string; uploadAsync(): Promise<HttpAnswer>; release(): void } {
    const task = new AbortController();
    signal?.addEventListener('abort', () => task.abort());
    const call = () => ({ method, url, headers, body: this.content });
    const { size } = this;
    return {
      state: 'idle',
      async uploadAsync() {
        this.state = 'active';
        await nativeCall(() => undefined);
        const answer = await phoneSystem.transfer(call, signal?.aborted ? signal : task.signal, {
          wifiOnly: canRefuseMobileData && !allowsCellularAccess,
        });
        // The library reports this whatever the status, and however much was really sent.
        this.state = 'completed';
        onProgress?.({ bytesSent: size, totalBytes: size });
        return answer;
      },
      release: () => task.abort(),
    };
  }

  private store(bytes: Uint8Array): void {
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no parent`);
    files.set(this.uri, bytes);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
  get availableDiskSpace(): number {
    const room = disk.capacity - (countsPurgeable ? 0 : disk.purgeable);
    return [...files.values()].reduce((free, bytes) => free - bytes.length, room);
  },
};
