import { trackOf } from '../ports';
import type {
  DataChannel,
  Description,
  Endpoint,
  Peer,
  Sender,
  SendParameters,
  StatsEntry,
  Stream,
  Track,
} from '../ports';

/** One device's network. A new `address` kills everything that was set up on the old one. */
export interface Network {
  up: boolean;
  address: number;
  loss: number;
  uplinkKbps: number;
  /** Signals pass and media does not, as behind a firewall. */
  blocksMedia: boolean;
  /** Only a new connection gets through: restarting ICE stalls. */
  restartsStall: boolean;
  /**
   * Requests share one pooled connection, which is never given up, as on Android over HTTP/2. React
   * Native times a request out by cancelling it, and OkHttp tests a connection only after a read or
   * write timeout, which React Native turns off. Each socket is a connection of its own.
   */
  pooledOn: number | null;
  /** How long a socket takes to open. */
  dialMs: number;
}

export function goodNetwork(): Network {
  return {
    up: true,
    address: 0,
    loss: 0,
    uplinkKbps: 3000,
    blocksMedia: false,
    restartsStall: false,
    pooledOn: null,
    dialMs: 160,
  };
}

export function fakeStream(...kinds: string[]): Stream {
  const tracks = kinds.map((kind) => ({
    kind,
    enabled: true,
    getSettings: () => ({ width: 1280, height: 720 }),
  }));
  return { getTracks: () => tracks };
}

const PACKET_MS = 20;
const peers: FakePeer[] = [];

type Listener = (event: never) => void;

/** A peer connection whose descriptions name each other, and whose voice is a packet count. */
export class FakePeer implements Peer {
  readonly network: Network;
  closed = false;
  /** The first offer, and each that restarts ICE. */
  offers = 0;
  remoteSdp = '';
  remote: Stream | null = null;
  picture: SendParameters = { encodings: [{}] };
  /** The track that is being sent, by its kind. */
  readonly sending: Record<string, Track> = {};
  private readonly id = peers.push(this) - 1;
  private readonly listeners = new Map<string, Listener>();
  private other: FakePeer | undefined;
  private gathering = true;
  private gatheredOn = -1;
  private workingOn = -1;
  private countedAt = performance.now();
  private received = 0;
  private lost = 0;

  constructor(network: Network) {
    this.network = network;
  }

  get connectionState(): string {
    return this.connected ? 'connected' : 'connecting';
  }

  addTrack(track: Track): Sender {
    this.sending[track.kind] = track;
    return {
      track,
      getStats: async () => this.pathStats(),
      getParameters: () => this.picture,
      setParameters: async (parameters) => void (this.picture = parameters),
      replaceTrack: async (next) => void (this.sending[next.kind] = next),
    };
  }

  createDataChannel(): DataChannel {
    return {
      readyState: 'open',
      send: (data) => {
        if (this.connected) setTimeout(() => this.other?.emit('message', { data }), PACKET_MS);
      },
      addEventListener: (type, listener) => this.addEventListener(type, listener),
    };
  }

  async createOffer({ iceRestart }: { iceRestart: boolean }): Promise<{ sdp: string }> {
    this.gathering = iceRestart || this.offers === 0;
    if (this.gathering) this.offers += 1;
    return this.createAnswer();
  }

  async createAnswer(): Promise<{ sdp: string }> {
    return { sdp: `v=0 ${this.id} \r\nm=video\r\na=sendrecv\r\n` };
  }

  async setLocalDescription({ type }: Description): Promise<void> {
    if (!this.gathering) return;
    this.gatheredOn = this.network.up ? this.network.address : -1;
    if (type === 'answer') this.workingOn = this.gatheredOn;
    this.emit('icecandidate', {
      candidate: { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 },
    });
  }

  async setRemoteDescription({ type, sdp }: Description): Promise<void> {
    this.remoteSdp = sdp;
    this.other ??= peers[Number(sdp.split(' ')[1])];
    const stalls = this.offers > 1 && this.network.restartsStall;
    if (type === 'answer' && !stalls) this.workingOn = this.gatheredOn;
    this.remote ??= fakeStream('audio', 'video');
    this.emit('track', { streams: [this.remote] });
  }

  async addIceCandidate(): Promise<void> {
    if (!this.other) throw new Error('A candidate came before the description.');
  }

  getReceivers(): Endpoint[] {
    const track = trackOf(this.remote, 'audio') ?? null;
    return [{ track, getStats: async () => [this.countVoice(), ...this.pathStats()] }];
  }

  private countVoice(): StatsEntry {
    const packets = this.connected ? (performance.now() - this.countedAt) / PACKET_MS : 0;
    const loss = Math.max(this.network.loss, this.other?.network.loss ?? 0);
    this.countedAt = performance.now();
    this.received += packets * (1 - loss);
    this.lost += packets * loss;
    return {
      type: 'inbound-rtp',
      kind: 'audio',
      packetsReceived: this.received,
      packetsLost: this.lost,
    };
  }

  private pathStats(): StatsEntry[] {
    return [
      {
        type: 'transport',
        selectedCandidatePairId: 'path',
        bytesReceived: this.received + this.lost,
      },
      {
        id: 'path',
        currentRoundTripTime: 0.08,
        availableOutgoingBitrate: this.network.uplinkKbps * 1000,
      },
    ];
  }

  addEventListener(type: string, listener: Listener): void {
    this.listeners.set(type, listener);
  }

  close(): void {
    this.closed = true;
  }

  private get reachable(): boolean {
    const { up, blocksMedia, address } = this.network;
    return !this.closed && up && !blocksMedia && this.workingOn === address;
  }

  private get connected(): boolean {
    return this.reachable && this.other?.other === this && this.other.reachable;
  }

  private emit(type: string, event: object): void {
    if (!this.closed) this.listeners.get(type)?.(event as never);
  }
}
