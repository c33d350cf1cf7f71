import type { safety as english } from '../en/safety';

const aboutItem =
  'Puedes reportar un problema durante {{days}} días tras el cobro. Una persona lo revisa y puede reembolsarte. Hasta entonces el profesional no lo cobra. Sabrá que lo reportaste, pero no lo que escribiste.';

export const safety: typeof english = {
  report: {
    titles: {
      critique: 'Reportar un problema',
      lesson: 'Reportar un problema',
      review: 'Reportar reseña',
      profile: 'Reportar perfil',
      message: 'Reportar mensaje',
    },
    about: {
      critique: aboutItem,
      lesson: aboutItem,
      review:
        'Una persona lee tu reporte y puede ocultar la reseña. Su autor no sabrá quién lo envió.',
      profile: 'Una persona lee tu reporte. El profesional no sabrá quién lo envió.',
      message:
        'Una persona lee este mensaje y unos pocos a su alrededor, y nada más de la conversación. Puede ocultarlo. No se avisa de tu reporte a quien lo envió.',
    },
    reason: '¿Qué pasó?',
    send: 'Enviar reporte',
    sent: 'Reporte enviado',
    see: 'Ver tu reporte',
    filed: 'Tu reporte del {{date}}',
    waiting: 'Recibirás una notificación con nuestra respuesta.',
    status: {
      open: 'Abierto',
      refunded: 'Reembolsado',
      hidden: 'Contenido oculto',
      dismissed: 'Cerrado',
    },
  },
  refunded: 'Reembolsado: {{date}}',
  block: {
    open: 'Bloquear a {{name}}',
    title: '¿Bloquear a {{name}}?',
    message:
      'No se encontrarán ni podrán escribirse ni reservar nada nuevo entre ustedes. Los análisis abiertos se cancelan y sus créditos se devuelven. Las clases reservadas se mantienen. Puedes quitar el bloqueo en Ajustes.',
    confirm: 'Bloquear',
    done: 'Bloqueaste a {{name}}',
  },
  blocked: {
    title: 'Personas bloqueadas',
    since: 'Desde el {{date}}',
    unblock: 'Desbloquear',
    unblockName: 'Desbloquear a {{name}}',
    lifted: 'Desbloqueaste a {{name}}',
    empty: 'No has bloqueado a nadie',
    emptyHint:
      'Puedes bloquear a un profesional desde su perfil, y a un jinete desde sus mensajes, su análisis o su clase.',
  },
  errors: {
    already_reported: 'Ya tenemos tu reporte.',
    already_refunded: 'Esto ya fue reembolsado.',
    report_too_late: 'Los problemas se pueden reportar durante {{days}} días tras el cobro.',
  },
};
