import type { Timers } from '@railside/client/player';
import type { IceSettings, IceSignal } from '@railside/domain/rooms';
import type { SocketPolicy, SocketServer } from '../reconnectingSocket';
import type { Slots } from './devices';

// The part of WebRTC that browsers and react-native-webrtc share, which is all that a call uses.

export interface Track {
  readonly kind: string;
  enabled: boolean;
  getSettings(): { width?: number; height?: number };
}

export interface Stream {
  getTracks(): Track[];
}

export interface SendParameters {
  encodings: {
    active?: boolean;
    maxBitrate?: number | null;
    maxFramerate?: number | null;
    scaleResolutionDownBy?: number | null;
  }[];
  degradationPreference?: string | null;
}

export type StatsEntry = Record<string, unknown>;

/** One end of one track. Its statistics are a fraction of the whole connection's. */
export interface Endpoint {
  readonly track: Track | null;
  getStats(): Promise<{ forEach(visit: (entry: StatsEntry) => void): void }>;
}

export interface Sender extends Endpoint {
  getParameters(): SendParameters;
  setParameters(parameters: SendParameters): Promise<void>;
  replaceTrack(track: Track): Promise<void>;
}

export interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

export type Candidate = IceSignal['candidate'];

export interface DataChannel {
  readonly readyState: string;
  send(text: string): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

export interface Peer {
  readonly connectionState: string;
  addTrack(track: Track, stream: Stream): Sender;
  createDataChannel(
    label: string,
    options: { negotiated: true; id: number; ordered: false; maxRetransmits: number },
  ): DataChannel;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: Candidate): Promise<void>;
  getReceivers(): Endpoint[];
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: Candidate | null }) => void,
  ): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly Stream[] }) => void): void;
  close(): void;
}

export interface Rtc {
  createPeer(ice: IceSettings): Peer;
  /** Plays a remote stream's sound until the returned function is called. */
  playVoice(stream: Stream): () => void;
}

export type Facing = 'user' | 'environment';

/** This device's microphone and, unless it is the pocket phone, its camera. */
export interface Capture {
  /** It stays the same for the whole call, but its tracks may not. */
  readonly stream: Stream;
  readonly facing: Facing;
  readonly slots: Slots;
  /** Tells of each change of a track or of `slots`, as when a headset is unplugged. */
  subscribe(listener: () => void): Cancel;
  /** Turns to the other camera. */
  flip(): Promise<void>;
  /** Films in 1080 lines from now on, or as near to that as the camera can. */
  sharpen(): Promise<void>;
  release(): void;
}

export type Cancel = () => void;

export interface RoomServer extends SocketServer, Pick<SocketPolicy, 'redialMs'> {
  /** Resolves if the server answers in time. */
  ping(timeoutMs: number): Promise<unknown>;
}

export function pause(timers: Timers, milliseconds: number): Promise<void> {
  return new Promise((resolve) => timers.after(milliseconds, resolve));
}

export function trackOf(stream: Stream | null, kind: 'audio' | 'video'): Track | undefined {
  return stream?.getTracks().find((track) => track.kind === kind);
}
