import type { clips as english } from '../en/clips';

export const clips: typeof english = {
  trim: {
    action: 'Recortar video',
    needed: 'Falta recortarlo',
    keep: 'Conservar esta parte',
    sendsPart: 'Se subirán unos {{size}}. Tu copia queda entera.',
    sendsAll:
      'Este dispositivo no puede cortar este archivo. Se suben los {{size}} y solo se conserva esta parte.',
    tooLarge: 'Habría que subir {{size}} y el límite es de 4 GB. Elige una parte más corta.',
    cutting: 'Recortando, deja la app abierta',
    noPicture: 'Este dispositivo no puede mostrar este video: elige la parte por sus tiempos.',
    gone: 'No hay nada que recortar',
    goneHint: 'Este video ya se recortó o se quitó. Vuelve para ver su monta.',
  },
  outing: {
    hint: 'Elige varios videos para anotar una pasada por cada uno. Los de más de 10 minutos se pueden recortar.',
    unsaved: '{{videos}} videos necesitan una monta',
    run: 'Pasada {{number}}',
    countedOnce:
      'Cada pasada se guarda como una monta. Lo que sigue va con la primera, para que cuente una sola vez.',
    save: 'Guardar {{runs}} pasadas',
    saved: '{{runs}} pasadas guardadas',
  },
  share: {
    action: 'Guardar o compartir video',
    playback: 'Video',
    playbackHint: 'Se reproduce en cualquier sitio. No lleva la ubicación.',
    close: 'Primer plano',
    closeHint: 'Sigue a tu caballo. No lleva la ubicación.',
    untagged: 'Video',
    untaggedHint: 'Desde este dispositivo, sin sus etiquetas de ubicación.',
    original: 'Original',
    originalHint: 'Máxima calidad, para guardarlo. Puede indicar dónde se grabó.',
    downloading: 'Descargando',
    preparing: 'Preparándolo',
    ready: 'Guardar o compartir',
  },
  errors: {
    too_many_clips: 'Elige hasta {{limit}} videos a la vez.',
    file_missing: 'El video ya no está en este dispositivo. Elígelo de nuevo.',
    not_trimmed: 'No se pudo cortar el video en este dispositivo. Puede que le falte espacio.',
    video_changed: 'Se acaba de crear una copia mejor del video. Inténtalo de nuevo.',
    download_failed: 'La descarga se cortó varias veces. Inténtalo con mejor señal.',
  },
};
