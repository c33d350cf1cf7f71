import { DeviceEventEmitter } from 'react-native';
import { askPermission } from './callHardware';

interface NativeTrack {
  kind: string;
  enabled: boolean;
  settings: object;
}

interface NativePeer {
  /** Set it to have voice arrive. */
  hearing: boolean;
  packets: number;
  relayed: boolean;
  hasTracks?: boolean;
  uplinkKbps: number;
  remoteSdp?: string;
  pictureParameters?: object;
}

/** What native WebRTC holds open. A track stays here until it is released, even once stopped. */
export const webrtc = {
  tracks: new Map<string, NativeTrack>(),
  peers: new Map<number, NativePeer>(),
};

export const SDP = [
  'v=0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 111 63',
  'a=rtpmap:111 opus/48000/2',
  'a=fmtp:111 minptime=10',
  'a=rtpmap:63 red/48000/2',
  '',
].join('\r\n');

const rtpParameters = {
  codecs: [],
  headerExtensions: [],
  rtcp: {},
  transactionId: '1',
  encodings: [{ active: true }],
};
let lastId = 0;

function transceiver(peerConnectionId: number, kind: string): object {
  const track = { id: `remote-${kind}`, kind, remote: true, enabled: true, peerConnectionId };
  return {
    peerConnectionId,
    direction: 'sendrecv',
    sender: { peerConnectionId, id: `sender-${kind}`, rtpParameters },
    receiver: { peerConnectionId, id: `receiver-${kind}`, rtpParameters, track },
  };
}

const described = (type: string) => async () => ({
  sdpInfo: { type, sdp: SDP },
  transceiversInfo: [],
});

function stats(id: number): string {
  const peer = webrtc.peers.get(id);
  if (!peer) return '[]';
  if (peer.hearing) peer.packets += 10;
  const entries = [
    { id: 'in', type: 'inbound-rtp', kind: 'audio', packetsReceived: peer.packets, packetsLost: 0 },
    { id: 'source', type: 'media-source', kind: 'audio', audioLevel: 0.4 },
    { id: 'transport', type: 'transport', selectedCandidatePairId: 'pair' },
    { id: 'pair', type: 'candidate-pair', availableOutgoingBitrate: peer.uplinkKbps * 1000 },
  ];
  return JSON.stringify(entries.map((entry) => [entry.id, entry]));
}

/** The native half of react-native-webrtc, under the library's own JavaScript. */
export const WebRTCModule = {
  addListener(): void {},
  removeListeners(): void {},
  requestPermission: askPermission,

  getUserMedia(
    asked: Record<string, object | undefined>,
    success: (id: string, tracks: object[]) => void,
  ): void {
    const tracks = ['audio', 'video']
      .filter((kind) => asked[kind])
      .map((kind) => ({
        id: `${kind}-${++lastId}`,
        kind,
        enabled: true,
        readyState: 'live',
        settings: { ...asked[kind] },
      }));
    for (const track of tracks) webrtc.tracks.set(track.id, { ...track });
    success(`stream-${++lastId}`, tracks);
  },
  mediaStreamTrackSetEnabled(_peer: number, id: string, enabled: boolean): void {
    Object.assign(webrtc.tracks.get(id) ?? {}, { enabled });
  },
  async mediaStreamTrackApplyConstraints(id: string, settings: object): Promise<object> {
    Object.assign(webrtc.tracks.get(id) ?? {}, { settings });
    return settings;
  },
  mediaStreamTrackRelease: (id: string): boolean => webrtc.tracks.delete(id),
  mediaStreamRemoveTrack(): void {},
  mediaStreamRelease(): void {},

  peerConnectionInit(settings: { iceTransportPolicy: string }, id: number): boolean {
    const relayed = settings.iceTransportPolicy === 'relay';
    webrtc.peers.set(id, { hearing: false, packets: 0, relayed, uplinkKbps: 3000 });
    return true;
  },
  peerConnectionAddTrack(id: number, trackId: string): object {
    Object.assign(webrtc.peers.get(id) ?? {}, { hasTracks: true });
    const kind = webrtc.tracks.get(trackId)?.kind ?? 'released';
    return {
      transceiverOrder: ++lastId,
      transceiver: transceiver(id, kind),
      sender: { id: `sender-${kind}` },
    };
  },
  createDataChannel: (peerConnectionId: number): object => ({
    peerConnectionId,
    reactTag: `${++lastId}`,
    readyState: 'connecting',
  }),
  peerConnectionCreateOffer: described('offer'),
  peerConnectionCreateAnswer: described('answer'),
  peerConnectionSetLocalDescription: described('offer'),
  peerConnectionSetRemoteDescription(
    pcId: number,
    { type, sdp }: { type: string; sdp: string },
  ): Promise<object> {
    Object.assign(webrtc.peers.get(pcId) ?? {}, { remoteSdp: sdp });
    const streams = [{ streamId: 'remote', streamReactTag: 'remote-stream' }];
    if (webrtc.peers.get(pcId)?.hasTracks) {
      const ends = { receiver: { id: 'receiver-audio' }, transceiver: transceiver(pcId, 'audio') };
      DeviceEventEmitter.emit('peerConnectionOnTrack', { pcId, streams, ...ends });
    }
    DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
    return described(type)();
  },
  async senderSetParameters(
    id: number,
    _sender: string,
    pictureParameters: object,
  ): Promise<object> {
    Object.assign(webrtc.peers.get(id) ?? {}, { pictureParameters });
    return pictureParameters;
  },
  senderGetStats: async (id: number): Promise<string> => stats(id),
  receiverGetStats: async (id: number): Promise<string> => stats(id),
  peerConnectionClose: (id: number): boolean => webrtc.peers.delete(id),
};
