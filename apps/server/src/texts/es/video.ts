import type { video as english } from '../en/video.ts';

export const video: typeof english = {
  arrived: {
    title: 'Tu monta ya llegó',
    body: 'Mírala o envíala para un análisis.',
  },
  stalled: {
    title: 'Tu video aún no se puede ver',
    body: 'Está guardado, pero Railside no ha podido convertirlo.',
  },
  converted: {
    title: 'Tu video ya se puede ver',
    body: 'Míralo o envíalo para un análisis.',
  },
  replayReady: {
    title: 'La repetición de tu clase está lista',
    body: 'Vuelve a verla con las notas de tu entrenador.',
  },
  refused: {
    video_too_long: {
      title: 'No se pudo usar tu video',
      body: 'Dura más de 10 minutos. Tu monta está guardada.',
    },
    video_too_large: {
      title: 'No se pudo usar tu video',
      body: 'Ocupa más de 4 GB. Tu monta está guardada.',
    },
    not_a_video: {
      title: 'No se pudo usar tu video',
      body: 'El archivo no es un video. Tu monta está guardada.',
    },
    video_damaged: {
      title: 'No se pudo usar tu video',
      body: 'El archivo está dañado. Tu monta está guardada.',
    },
  },
};
