import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sincronización',
  unsynced: 'Sin sincronizar',
  waiting_one: '{{count}} cambio está guardado en este dispositivo y se enviará al haber señal.',
  waiting_other:
    '{{count}} cambios están guardados en este dispositivo y se enviarán al haber señal.',
  notDownloaded: 'Los registros de tus otros dispositivos llegarán cuando haya señal.',
  problems_one: '{{count}} cambio necesita tu atención',
  problems_other: '{{count}} cambios necesitan tu atención',
  review: 'Revisar',
  now: 'Sincronizar ahora',
  done: 'Todo está sincronizado',
  doneHint: 'Tu diario está en este dispositivo y en tu cuenta.',
  notDeleted: 'No se eliminó',
  notSaved: 'No se guardó',
  deleteAnyway: 'Eliminar igualmente',
  saveAsNew: 'Guardar como nuevo',
  keepRide: 'Conservar',
  discard: 'Descartar mi cambio',
  open: 'Abrir la monta',
  newerFormat: 'Actualiza Railside para abrir tu diario',
  newerFormatHint:
    'Una versión más reciente de la app guardó el diario en este dispositivo. No se ha cambiado ni perdido nada.',
  unreadable: 'No se pudo abrir tu diario',
  unreadableHint: 'No se ha cambiado nada. Libera espacio e inténtalo de nuevo.',
  kept: {
    title: '{{field}}: otra versión',
    hint: 'Escrita en otro dispositivo casi al mismo tiempo.',
    pill: 'Dos versiones',
    both: 'Conservar ambas',
    use: 'Usar esta',
    dismiss: 'Descartar',
  },
  errors: {
    ride_changed: 'Esta monta cambió en otro dispositivo, o recibió un video o un análisis.',
    ride_in_use: 'No se puede eliminar una monta con un análisis o un reporte en curso.',
    record_deleted: 'Se eliminó en otro dispositivo antes de que llegara tu cambio.',
    invalid_record: 'El servidor no aceptó uno de sus valores.',
    too_many_versions: 'Revisa primero sus otras versiones e inténtalo de nuevo.',
  },
};
