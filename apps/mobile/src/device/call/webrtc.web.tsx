import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Cancel, Peer, Rtc } from '../../lib/call/ports';
import { playSound } from './speaker.web';
import type { LiveVideoProps } from './webrtc.types';

/** A browser goes on filming from a tab that is behind another. */
export const cameraStopsOutOfSight = false;

export const rtc: Rtc = {
  createPeer: (ice) => new RTCPeerConnection({ ...ice, bundlePolicy: 'max-bundle' }) as Peer,
  playVoice: (stream) => playSound(stream as MediaStream),
};

/** A browser keeps a page running for as long as it holds the microphone. */
export function keepSoundRunning(): Cancel {
  return () => undefined;
}

export function LiveVideo({ stream, label, mirror, onSize, style }: LiveVideoProps): ReactElement {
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
        onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) => {
          if (width > 0 && height > 0) onSize?.({ width, height });
        }}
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
