import { Camera, CameraView } from 'expo-camera';
import { Directory, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RIDE_BITS_PER_SECOND } from '../../lib/uploads/recordingLimits';
import type { AskToRecord, RideCameraProps } from './rideCamera.types';
import { probeVideo } from './videoProbe';

export const askToRecord: AskToRecord = async () => {
  const camera = (await Camera.requestCameraPermissionsAsync()).granted;
  const microphone = (await Camera.requestMicrophonePermissionsAsync()).granted;
  if (camera) return microphone ? null : 'microphone';
  return microphone ? 'camera' : 'cameraAndMicrophone';
};

/** The files in the folder that expo-camera records into. */
function cameraFiles(): string[] {
  const folder = new Directory(Paths.cache, 'Camera');
  return folder.exists ? folder.list().map(({ uri }) => uri) : [];
}

/** The viewfinder, filling its parent. Unmounting it loses a recording that is still running. */
export function RideCamera({ ref, facing, onReady, onFailed }: RideCameraProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async record({ seconds, bytes }) {
      const earlier = cameraFiles();
      const recording = await camera.current
        // iOS honours the bit rate only when the codec is named.
        ?.recordAsync({ maxDuration: seconds, maxFileSize: bytes, codec: 'avc1' })
        .catch(async (error: unknown) => {
          // After an error, such as a full disk, the library names no file even if that file plays.
          const uri = cameraFiles().find((each) => !earlier.includes(each));
          if (uri && (await probeVideo(uri))) return { uri };
          throw error;
        });
      if (!recording) throw new Error('The camera gave no recording.');
      return recording;
    },
    stop: () => camera.current?.stopRecording(),
  }));
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={RIDE_BITS_PER_SECOND}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onFailed}
    />
  );
}
