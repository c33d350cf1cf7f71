import type { player as english } from '../en/player';

export const player: typeof english = {
  play: 'Reproducir',
  pause: 'Pausar',
  previousFrame: 'Fotograma anterior',
  nextFrame: 'Fotograma siguiente',
  speed: 'Velocidad {{speed}}',
  timeline: 'Línea de tiempo',
  position: '{{position}} de {{duration}}',
  fullScreen: 'Pantalla completa',
  exitFullScreen: 'Salir de pantalla completa',
  loading: 'Cargando el video',
  failed: 'No se pudo cargar el video',
  errors: {},
};
