import { SECOND } from '@railside/domain/core';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { RIDE_BITS_PER_SECOND } from '../../lib/uploads/recordingLimits';
import type { AskToRecord, RideCameraProps } from './rideCamera.types';

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const askToRecord: AskToRecord = async () => {
  try {
    close(await navigator.mediaDevices.getUserMedia({ video: true, audio: true }));
    return null;
  } catch (error) {
    // Any other failure is a missing or busy camera, which the viewfinder reports.
    const refused = error instanceof DOMException && error.name === 'NotAllowedError';
    return refused ? 'cameraAndMicrophone' : null;
  }
};

async function openCamera(facing: RideCameraProps['facing']): Promise<MediaStream> {
  const facingMode = facing === 'back' ? 'environment' : 'user';
  return navigator.mediaDevices.getUserMedia({ audio: true, video: { facingMode, height: 720 } });
}

export function RideCamera({ ref, facing, onReady, onFailed }: RideCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const recorder = useRef<MediaRecorder>(null);
  const failed = useEffectEvent(onFailed);

  useEffect(() => {
    const opening = openCamera(facing);
    opening.then(
      (stream) => {
        recorder.current = new MediaRecorder(stream, { videoBitsPerSecond: RIDE_BITS_PER_SECOND });
        if (video.current) video.current.srcObject = stream;
      },
      () => failed(),
    );
    return () => void opening.then(close, () => undefined);
  }, [facing]);

  useImperativeHandle(ref, () => ({
    record: ({ seconds }) =>
      new Promise((resolve) => {
        const current = recorder.current;
        if (!current) throw new Error('The camera is not open.');
        const pieces: Blob[] = [];
        const limit = setTimeout(() => current.stop(), seconds * SECOND);
        current.ondataavailable = ({ data }) => pieces.push(data);
        current.onstop = () => {
          clearTimeout(limit);
          const blob = new Blob(pieces, { type: pieces[0]?.type });
          resolve({ blob, uri: URL.createObjectURL(blob) });
        };
        current.start(SECOND);
      }),
    stop: () => recorder.current?.stop(),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}
