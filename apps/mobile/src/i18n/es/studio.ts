import type { studio as english } from '../en/studio';

export const studio: typeof english = {
  title: 'Estudio',
  pad: 'La monta. Arrastra para dibujar encima.',
  shape: 'Forma',
  shapes: { line: 'Línea', arrow: 'Flecha', circle: 'Círculo', freehand: 'Mano alzada' },
  color: 'Color',
  colors: { good: 'Verde', fault: 'Rojo', highlight: 'Amarillo' },
  undo: 'Deshacer',
  record: 'Grabar voz',
  pauseVoice: 'Pausar voz',
  resumeVoice: 'Reanudar voz',
  finish: 'Terminar',
  recording: 'Grabando {{time}}',
  paused: 'En pausa {{time}}',
  hints: {
    begin: 'Mientras grabas, el jinete ve todo lo que reproduces, pausas y dibujas.',
    whileRecording: 'Toca la imagen para congelarla y dibujar. Al seguir, el dibujo se borra.',
    unvoicedDrawing: 'Graba tu voz ahora, o el jinete no verá este dibujo.',
    saved: 'Borrador guardado en este dispositivo',
  },
  halts: {
    interrupted:
      'La grabación se interrumpió. Todo lo que dijiste está guardado: reanuda cuando quieras.',
    failed:
      'El micrófono dejó de funcionar y pueden faltar los últimos segundos. Revísalo, comprueba el espacio libre y reanuda.',
    full: 'Esta narración llegó a su límite de 60 minutos o 20.000 movimientos. Toca Terminar para enviarla.',
  },
  needsMicrophone: 'Un análisis es tu voz sobre la monta, así que no se puede enviar sin ella.',
  saveFailed: 'No se pudo guardar el borrador. Libera espacio y quédate aquí hasta enviarlo.',
  drawingLimit: 'Este análisis llegó a su límite de {{limit}} dibujos.',
  otherTab: 'Este análisis está abierto en otra pestaña',
  otherTabHint: 'Continúa allí, o ciérrala para continuar aquí.',
  startOver: 'Empezar de nuevo',
  startOverTitle: '¿Descartar esta grabación?',
  startOverMessage: 'Se borran tu voz y tus dibujos. El resumen se conserva.',
  send: {
    title: 'Revisar y enviar',
    recordMore: 'Volver a grabar',
    noVoice: 'Este análisis aún no tiene voz.',
    summaryHint: 'Al menos {{limit}} caracteres.',
    homeworkHint: 'Opcional. Cada punto se añade a la lista del caballo.',
    item: 'Punto {{number}}',
    addItem: 'Añadir un punto',
    confirm: 'Enviar análisis',
    sending: 'Enviando',
    willResume:
      'Tu análisis está a salvo. Quédate en esta pantalla y se enviará cuando vuelva la señal.',
    damaged: 'Se dañaron {{count}} s de voz y se han cortado. Revísalo y vuelve a enviarlo.',
    sent: 'Análisis enviado',
  },
};
