import type { Page } from '@playwright/test';

/** What a page has received, summed over every connection that it has had. */
export interface Received {
  packetsReceived: number;
  totalAudioEnergy: number;
  totalSamplesReceived: number;
  concealedSamples: number;
  framesDecoded: number;
  framesDropped: number;
}

export interface CallProbe {
  peers: Set<RTCPeerConnection>;
  /** How many connections the page has made. */
  built: number;
  /** Every camera and microphone track that the page has opened. */
  tracks: MediaStreamTrack[];
  spoken: string[];
  /** Added to the page's own clock, to skip a wait. */
  skippedMs: number;
  received(): Promise<Received>;
}

declare global {
  var callProbe: CallProbe;
}

export interface ProbeOptions {
  /** Reach the relay here, in place of the address that the server gives. */
  turnUrl?: string;
  /** Film at thumbnail size, to spare the processor. */
  smallPicture?: boolean;
}

function install({ turnUrl, smallPicture }: ProbeOptions): void {
  if (location.protocol !== 'http:') return;
  const lastSeen = new Map<string, Partial<Received>>();
  const numbers = new WeakMap<RTCPeerConnection, number>();
  const probe: CallProbe = {
    peers: new Set(),
    built: 0,
    tracks: [],
    spoken: [],
    skippedMs: 0,
    async received() {
      for (const peer of [...probe.peers]) {
        (await peer.getStats()).forEach((entry: RTCInboundRtpStreamStats) => {
          if (entry.type !== 'inbound-rtp') return;
          const { framesDecoded, framesDropped } = entry;
          const counts = entry.kind === 'audio' ? entry : { framesDecoded, framesDropped };
          lastSeen.set(`${numbers.get(peer)} ${entry.id}`, counts);
        });
      }
      const sum = (name: keyof Received): number =>
        [...lastSeen.values()].reduce((total, counts) => total + (counts[name] ?? 0), 0);
      return {
        packetsReceived: sum('packetsReceived'),
        totalAudioEnergy: sum('totalAudioEnergy'),
        totalSamplesReceived: sum('totalSamplesReceived'),
        concealedSamples: sum('concealedSamples'),
        framesDecoded: sum('framesDecoded'),
        framesDropped: sum('framesDropped'),
      };
    },
  };
  globalThis.callProbe = probe;

  globalThis.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(settings: RTCConfiguration = {}) {
      const iceServers = settings.iceServers?.map((server) => ({
        ...server,
        urls: turnUrl ?? server.urls,
      }));
      super({ ...settings, iceServers });
      probe.peers.add(this);
      numbers.set(this, ++probe.built);
    }

    override close(): void {
      probe.peers.delete(this);
      super.close();
    }
  };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (asked) => {
    const small = smallPicture &&
      asked?.video && { video: { ...Object(asked.video), width: 320, height: 180, frameRate: 10 } };
    const stream = await getUserMedia({ ...asked, ...small });
    probe.tracks.push(...stream.getTracks());
    return stream;
  };

  if (smallPicture) MediaStreamTrack.prototype.applyConstraints = async () => undefined;

  speechSynthesis.speak = (utterance) => {
    probe.spoken.push(utterance.text);
    utterance.dispatchEvent(new SpeechSynthesisEvent('end', { utterance }));
  };
  const now = performance.now.bind(performance);
  performance.now = () => now() + probe.skippedMs;
}

/** Watches a page's calls from outside the app, through the browser's own objects. */
export async function installCallProbe(page: Page, options: ProbeOptions = {}): Promise<void> {
  await page.addInitScript(install, options);
}

export function received(page: Page): Promise<Received> {
  return page.evaluate(() => callProbe.received());
}
