import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { RTCPeerConnection, RTCView, type MediaStream } from 'react-native-webrtc';
import type { Cancel, Peer, Rtc, Stream } from '../../lib/call/ports';
import { callSelfByVoice } from '../../lib/call/selfCall';
import type { LiveVideoProps } from './webrtc.types';

/** Both systems take the camera from an app that is locked away or out of sight. */
export const cameraStopsOutOfSight = true;

export const rtc: Rtc = {
  createPeer({ iceServers, iceTransportPolicy }) {
    // The library rewrites the server list that it is given, so it gets a copy.
    const servers = iceServers.map((server) => ({ ...server }));
    const peer = new RTCPeerConnection({
      iceServers: servers,
      iceTransportPolicy,
      bundlePolicy: 'max-bundle',
    });
    return peer as Peer;
  },
  // Native WebRTC plays every remote audio track by itself.
  playVoice: () => () => undefined,
};

/**
 * iOS suspends a locked app in which no sound is running, and WebRTC runs none while a call waits
 * for the other side or is being rebuilt. A silent call to itself keeps it running.
 */
export function keepSoundRunning(stream: Stream): Cancel {
  if (Platform.OS !== 'ios') return () => undefined;
  const call = callSelfByVoice({ rtc, stream, onFault: console.warn });
  return () => call.close();
}

export function LiveVideo({ stream, label, mirror, inset, style }: LiveVideoProps): ReactElement {
  return (
    <RTCView
      accessible
      role="img"
      aria-label={label}
      streamURL={(stream as MediaStream).toURL()}
      objectFit="contain"
      mirror={mirror}
      zOrder={inset ? 1 : 0}
      style={style}
    />
  );
}
