import { arrivalKey, NOT_CONVERTED, type VideoFault } from '@railside/domain/media';
import type { RideFields } from '@railside/domain/records';
import { notify } from '../../notifications/notify.ts';
import type { Context } from '../../platform/context.ts';
import type { UploadRow } from '../tables.ts';
import { changeUpload, writeRide } from './rows.ts';

const FAULT_TEXT: Record<VideoFault, { en: string; es: string }> = {
  video_too_long: { en: 'It is over 10 minutes long.', es: 'Dura más de 10 minutos.' },
  video_too_large: { en: 'It is over 4 GB.', es: 'Ocupa más de 4 GB.' },
  not_a_video: { en: 'The file is not a video.', es: 'El archivo no es un video.' },
  video_damaged: { en: 'The file is damaged.', es: 'El archivo está dañado.' },
};

/** What a ride says of a video whose original the server holds. */
export function uploadedFields({ videoKey, sizeBytes }: UploadRow): Partial<RideFields> {
  return { uploadState: 'uploaded', uploadFault: null, videoKey, uploadedBytes: sizeBytes };
}

export function notifyArrival(tx: Context, { ownerId, rideId }: UploadRow): Promise<void> {
  return notify(tx, ownerId, {
    data: { kind: 'ride', id: rideId, once: arrivalKey(rideId) },
    text: () => ({
      en: ['Your ride is in', 'Watch it back, or send it for a critique.'],
      es: ['Tu monta ya llegó', 'Mírala o envíala para un análisis.'],
    }),
  });
}

/** Fails an upload for its cause. The ride stays, and can take another video. */
export async function refuseVideo(
  tx: Context,
  upload: UploadRow,
  fault: VideoFault,
): Promise<UploadRow> {
  await writeRide(tx, upload, { uploadState: 'failed', uploadFault: fault, videoKey: null });
  await notify(tx, upload.ownerId, {
    data: { kind: 'ride', id: upload.rideId },
    text: () => ({
      en: ["Your video couldn't be used", `${FAULT_TEXT[fault].en} Your ride is saved.`],
      es: ['No se pudo usar tu video', `${FAULT_TEXT[fault].es} Tu monta está guardada.`],
    }),
  });
  return changeUpload(tx, upload, { state: 'failed', fault });
}

/** Says, once, that a video is safe but doesn't play. The fault may be the server's, so it is not refused. */
export async function markStalled(tx: Context, upload: UploadRow): Promise<void> {
  if (upload.stalledAt) return;
  await writeRide(tx, upload, { ...uploadedFields(upload), uploadFault: NOT_CONVERTED });
  await notify(tx, upload.ownerId, {
    data: { kind: 'ride', id: upload.rideId },
    text: () => ({
      en: [
        "Your video isn't ready to play yet",
        "It is saved, but Railside hasn't been able to convert it.",
      ],
      es: [
        'Tu video aún no se puede ver',
        'Está guardado, pero Railside no ha podido convertirlo.',
      ],
    }),
  });
  await changeUpload(tx, upload, { stalledAt: tx.clock.now() });
}
