import type { Timers } from '@railside/client/player';
import type {
  OpenedUpload,
  Slice,
  Span,
  UploadOutcome,
  UploadStatus,
  UploadTicket,
  VideoFault,
  VideoShape,
} from '@railside/domain/media';
import type { RideFields } from '@railside/domain/records';
import type { KeyValueStore } from '../keyValueStore';

/** A video in the app's own storage, where the system will not purge it. */
export interface LocalVideo {
  fileId: string;
  /** Relative to the app's folder, whose full path changes when iOS updates the app. */
  fileName: string;
  sizeBytes: number;
  /** Null if this device cannot decode it. The server may still be able to. */
  shape: VideoShape | null;
  /** It was filmed in the app, so this is its only copy. */
  recorded: boolean;
  /** Its length by its index, where it has no `shape`. */
  statedSec?: number;
  /** This device can cut it without encoding again. */
  cuttable?: boolean;
  /** The part that the server is to keep, of a file that this device cannot cut. */
  span?: Span;
  filmedAt?: number;
  /** Shared by the videos that were picked together. */
  pickId?: string;
  /** The `fileId` that it was picked under, which a trim does not change. */
  clipId?: string;
}

export type FailureCause =
  | VideoFault
  | 'phone_full'
  | 'server_full'
  | 'storage_full'
  | 'file_missing'
  | 'ride_missing'
  | 'ride_has_video'
  | 'too_many_uploads'
  | 'replaced'
  | 'retries_spent';

/**
 * What survives a kill. A cancelled upload stays until the server has heard of it, and one that is
 * sent stays, with its file, until the server's copy plays.
 */
export interface StoredUpload {
  rideId: string;
  video: LocalVideo;
  addedAt: number;
  ticket: UploadTicket | null;
  storedBytes: number;
  standing: 'active' | 'paused' | 'cancelled' | 'sent' | { failed: FailureCause };
}

export type UploadPhase =
  | { name: 'queued' | 'preparing' | 'retrying' | 'paused' | 'finishing' | 'untrimmed' }
  | { name: 'uploading'; secondsLeft: number | null }
  | { name: 'waiting'; on: 'signal' | 'wifi' }
  | { name: 'failed'; cause: FailureCause };

/** An upload as the rider sees it. */
export interface UploadView {
  rideId: string;
  video: LocalVideo;
  sentBytes: number;
  phase: UploadPhase;
}

export type KeptVideo = Pick<UploadView, 'rideId' | 'video'>;

export interface UploadsSnapshot {
  uploads: readonly UploadView[];
  /** The server has these, but can't play them yet, so this phone still keeps them. */
  sent: readonly KeptVideo[];
  wifiOnly: boolean;
}

/** The missing chunks of one video, and where to report on them. */
export interface Transfer {
  video: LocalVideo;
  ticket: UploadTicket;
  /** For a system that sends while the app sleeps. Elsewhere the queue stops the transfer itself. */
  wifiOnly: boolean;
  /** Of a chunk that was cut, only the bytes that the server lacks. */
  chunks: Slice[];
  signal: AbortSignal;
  /** How many chunks to send at once, which changes with the link. */
  lanes(): number;
  /** Asks the server what it now lacks of a chunk. Undefined if it has all of it. */
  restOf(chunk: Slice): Promise<Slice | undefined>;
  onProgress(chunk: Slice, sentBytes: number): void;
  onStored(chunk: Slice, outcome: UploadOutcome): void;
  /** The system holds every chunk and needs the app no longer. */
  onHandedOver(): void;
}

export interface Transport {
  /** The system does the sending, and itself waits for signal or for Wi-Fi. */
  handsOver: boolean;
  /** Resolves once every chunk is stored. Nothing of it is still running when it ends. */
  send(transfer: Transfer): Promise<void>;
}

/** Each call rejects with an `UploadError`. */
export interface UploadServer {
  open(upload: StoredUpload, signal: AbortSignal): Promise<OpenedUpload>;
  status(ticket: UploadTicket, signal: AbortSignal): Promise<UploadStatus>;
  complete(ticket: UploadTicket, signal: AbortSignal): Promise<UploadStatus>;
  cancel(ticket: UploadTicket): Promise<void>;
}

export type Connection = 'none' | 'metered' | 'unmetered';

export interface UploadDevices {
  /** The account's own. */
  storage: KeyValueStore;
  server: UploadServer;
  transport: Transport;
  removeVideo(video: LocalVideo): Promise<void>;
  /** Keeps a recording that has lost its place on a ride. */
  setAside(video: LocalVideo): Promise<void>;
  /** The ride as this phone's journal has it, if that is open. */
  ride(rideId: string): Pick<RideFields, 'videoKey' | 'sizeBytes' | 'playable'> | undefined;
  /** Sends the journal's changes, and says whether this ride is still waiting to be sent. */
  rideIsUnsent(rideId: string): Promise<boolean>;
  /** Fetches the journal's news. It resolves whether or not that worked. */
  refreshRides(): Promise<void>;
  /** Tells the rider "Your ride is in". */
  onArrived(rideId: string): Promise<void>;
  onFailed(rideId: string, cause: FailureCause): void;
  timers: Timers;
}
