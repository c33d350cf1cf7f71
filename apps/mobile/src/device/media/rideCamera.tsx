import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RIDE_BITS_PER_SECOND, type AskToRecord, type RideCameraProps } from './rideCamera.types';

export const askToRecord: AskToRecord = async () => {
  const camera = (await Camera.requestCameraPermissionsAsync()).granted;
  const microphone = (await Camera.requestMicrophonePermissionsAsync()).granted;
  if (camera) return microphone ? null : 'microphone';
  return microphone ? 'camera' : 'cameraAndMicrophone';
};

/** The viewfinder, filling its parent. Unmounting it loses a recording that is still running. */
export function RideCamera({ ref, facing, onReady, onFailed }: RideCameraProps): ReactElement {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async record(maxDuration) {
      // iOS honours the bit rate only when the codec is named.
      const recording = await camera.current?.recordAsync({ maxDuration, codec: 'avc1' });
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
