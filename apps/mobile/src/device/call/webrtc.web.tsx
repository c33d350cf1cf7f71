import pLimit from 'p-limit';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Cancel, Capture, Facing, Peer, Rtc } from '../../lib/call/ports';
import { cameraConstraints, CaptureDenied, opposite, type LiveVideoProps } from './webrtc.types';

/** A browser goes on filming from a tab that is behind another. */
export const cameraStopsOutOfSight = false;

export const rtc: Rtc = {
  createPeer: (ice) => new RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' }) as Peer,
  playVoice(stream) {
    const audio = new Audio();
    audio.autoplay = true;
    audio.srcObject = stream as MediaStream;
    return () => {
      audio.srcObject = null;
    };
  },
};

/** A browser keeps a page running for as long as it holds the microphone. */
export function keepSoundRunning(): Cancel {
  return () => undefined;
}

/** Opens the microphone, and the camera that faces `facing` unless that is null. */
export async function openCapture(facing: Facing | null): Promise<Capture> {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: true, video: facing ? cameraConstraints(facing) : false })
    .catch((error: Error) => {
      throw error.name === 'NotAllowedError' ? new CaptureDenied(error.message) : error;
    });
  let released = false;
  const oneAtATime = pLimit(1);
  const stop = (tracks: MediaStreamTrack[]): void => tracks.forEach((track) => track.stop());

  async function turnRound(): Promise<void> {
    const next = opposite(capture.facing);
    const old = stream.getVideoTracks();
    // A phone's browser can't hold two cameras open at once.
    stop(old);
    const turned = await navigator.mediaDevices.getUserMedia({ video: cameraConstraints(next) });
    if (released) return stop(turned.getTracks());
    for (const track of old) stream.removeTrack(track);
    for (const track of turned.getTracks()) stream.addTrack(track);
    capture.facing = next;
  }

  const capture = {
    stream,
    facing: facing ?? 'user',
    flip: () => oneAtATime(turnRound),
    release() {
      released = true;
      stop(stream.getTracks());
    },
  };
  return capture;
}

export function LiveVideo({ stream, label, mirror, style }: LiveVideoProps): ReactElement {
  const attach = useCallback(
    (video: HTMLVideoElement) => {
      video.srcObject = stream as MediaStream;
      return () => {
        video.srcObject = null;
      };
    },
    [stream],
  );
  return (
    <View style={style}>
      <video
        ref={attach}
        aria-label={label}
        autoPlay
        muted
        playsInline
        disablePictureInPicture
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'contain',
          transform: mirror ? 'scaleX(-1)' : undefined,
        }}
      />
    </View>
  );
}
