import { deviceOver, type MediaDevice } from '@railside/client/player';
import type { VideoDevice, VideoOptions } from './media.types';

const FILL = { position: 'absolute', inset: '0', width: '100%', height: '100%' } as const;

export function createVideoDevice({ muted }: VideoOptions): VideoDevice {
  const video = document.createElement('video');
  Object.assign(video, { muted, playsInline: true, disablePictureInPicture: true });
  Object.assign(video.style, FILL);

  // A video that leaves the page is paused, so between layouts it waits out of sight.
  function adopt(holder: HTMLDivElement): () => void {
    video.hidden = false;
    holder.append(video);
    return () => {
      if (video.parentElement !== holder) return;
      video.hidden = true;
      document.body.append(video);
    };
  }

  return { ...deviceOver(video), Picture: () => <div ref={adopt} style={FILL} /> };
}

export function createVoiceDevice(): MediaDevice {
  return deviceOver(document.body.appendChild(document.createElement('audio')));
}
