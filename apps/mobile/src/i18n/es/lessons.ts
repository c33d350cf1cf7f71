import type { lessons as english } from '../en/lessons';

export const lessons: typeof english = {
  title: 'Clases',
  one: 'Clase',
  next: 'Próxima clase',
  join: 'Entrar',
  arenaCheck: 'Prueba de pista',
  theirTime: '{{time}} para {{name}}',
  startDemo: 'Empezar una clase de prueba',
  status: {
    live: 'En vivo',
    completed: 'Completada',
    cancelled: 'Cancelada',
    no_show: 'Ausencia',
    refunded: 'Reembolsada',
    open: 'Sala abierta',
    ended: 'Terminada',
    settling: 'Cerrando',
  },
  countdown: {
    days_one: 'En {{count}} día',
    days_other: 'En {{count}} días',
    time: 'En {{time}}',
    join: 'Entrar en {{time}}',
  },
  reminder: {
    title: 'Clase: {{time}}',
    body: 'Con {{name}}. La sala abre 5 minutos antes.',
  },
  list: {
    upcoming: 'Próximas',
    standing: 'Fijas',
    past: 'Pasadas',
    calendar: 'Calendario',
    noUpcoming: 'No hay clases reservadas',
    noUpcomingRider: 'Monta con un entrenador al oído, estés donde estés.',
    noUpcomingProvider: 'Los jinetes pueden reservar dentro del horario que fijes.',
    noPast: 'No hay clases pasadas',
    noPastHint: 'Aquí se guardan las clases terminadas, con sus notas.',
    freeDay: 'No hay clases este día',
    findCoach: 'Buscar entrenador',
    setHours: 'Fijar tu horario',
    noHours: 'Aún no pueden reservar contigo',
    noHoursHint: 'Fija el horario semanal en el que das clase en vivo.',
  },
  page: {
    goal: 'Objetivo',
    plan: 'Tu plan',
    noGoal: 'Sin objetivo indicado.',
    addToCalendar: 'Añadir al calendario',
    reschedule: 'Cambiar de hora',
    cancel: 'Cancelar clase',
    bookAgain: 'Reservar otra',
    openRide: 'Verla en el historial del caballo',
    earns: 'Ganas {{credits}}',
    roomStillOpen: 'La sala sigue abierta hasta: {{time}}.',
    backToRoom: 'Volver a la sala',
    youEnded: 'Terminaste esta clase',
    settlesAt:
      'Los créditos se liquidan a esta hora: {{time}}. Hasta entonces puedes volver a la sala.',
    awaitingReport: 'Aún sin liquidar',
    awaitingReportHint:
      'Si un teléfono perdió el contacto durante la llamada, los créditos siguen retenidos hasta que informe de cuánto hablaron, 24 horas como máximo. Para que lo haga, basta abrir Railside en él con señal.',
    emergency: 'Datos de emergencia',
  },
  cancel: {
    title: '¿Cancelar esta clase?',
    free: 'Cancelar es gratis: recuperas {{credits}}.',
    late: 'Empieza en menos de 24 horas, así que cancelar cuesta el precio completo: {{credits}}.',
    provider: '{{name}} recupera {{credits}} y tú no cobras.',
    message: 'Mensaje para {{name}}',
    pay: 'Cancelar y pagar {{credits}}',
    keep: 'Mantener la clase',
  },
  outcome: {
    rider: {
      provider_cancelled: '{{name}} canceló esta clase.',
      provider_suspended:
        'Railside canceló esta clase porque la cuenta de tu entrenador fue suspendida.',
      provider_deleted: 'Esta clase se canceló porque tu entrenador eliminó su cuenta.',
      rider_cancelled: 'Cancelaste con 24 horas o más de antelación.',
      rider_cancelled_late:
        'Cancelaste con menos de 24 horas de antelación, así que se cobra el precio completo.',
      rider_deleted: 'Eliminaste tu cuenta con 24 horas o más de antelación.',
      rider_deleted_late: 'Eliminaste tu cuenta con menos de 24 horas de antelación.',
      server_down: 'Railside falló en los primeros 10 minutos y no llegaron a hablar. Lo sentimos.',
      provider_absent: '{{name}} no se presentó en los primeros 10 minutos.',
      rider_absent:
        'No te presentaste en los primeros 10 minutos. {{name}} te esperaba, así que se cobra el precio completo.',
      rider_absent_provider_left:
        'No te presentaste en los primeros 10 minutos. {{name}} ya se había ido, así que no pagas.',
      missed_provider_waited:
        'Los dos entraron, pero no llegaron a hablar. {{name}} llegó a tiempo y te esperó, así que se cobra el precio completo.',
      missed:
        '{{name}} y tú entraron, pero no coincidieron. {{name}} no esperó durante los primeros 10 minutos, así que no pagas.',
      never_talked: 'Los dos estuvieron en la sala, pero la voz de {{name}} no te llegó.',
      taught_late: 'Llegaste tarde, y aun así {{name}} te dio la clase.',
      ended_early: 'Terminaste la clase antes, así que se cobra el precio completo.',
      waited:
        'Además, {{name}} te esperó {{waited}}. Ese tiempo cuenta, así que se cobra el precio completo.',
      half_given:
        '{{name}} dio al menos la mitad del tiempo reservado, así que se cobra el precio completo.',
      under_half:
        'Al cerrarse la clase se había dado menos de la mitad del tiempo reservado, así que no pagas.',
    },
    provider: {
      provider_cancelled: 'Cancelaste esta clase.',
      provider_suspended: 'Railside canceló esta clase porque tu cuenta fue suspendida.',
      provider_deleted: 'Esta clase se canceló porque eliminaste tu cuenta.',
      rider_cancelled: '{{name}} canceló con 24 horas o más de antelación.',
      rider_cancelled_late: '{{name}} canceló con menos de 24 horas de antelación, así que cobras.',
      rider_deleted: 'Tu jinete eliminó su cuenta con 24 horas o más de antelación.',
      rider_deleted_late:
        'Tu jinete eliminó su cuenta con menos de 24 horas de antelación, así que cobras.',
      server_down: 'Railside falló en los primeros 10 minutos y no llegaron a hablar. Lo sentimos.',
      provider_absent:
        'No te presentaste en los primeros 10 minutos, así que no cobras esta clase.',
      rider_absent:
        '{{name}} no se presentó en los primeros 10 minutos. Estabas esperando, así que cobras.',
      rider_absent_provider_left:
        '{{name}} no se presentó en los primeros 10 minutos. Ya te habías ido, así que no cobras esta clase.',
      missed_provider_waited:
        '{{name}} y tú entraron, pero no llegaron a hablar. Llegaste a tiempo y esperaste, así que cobras.',
      missed:
        '{{name}} y tú entraron, pero no coincidieron. No esperaste durante los primeros 10 minutos, así que no cobras esta clase.',
      never_talked:
        'Los dos estuvieron en la sala, pero tu voz no llegó a {{name}}. Tenías el micrófono silenciado o la llamada no conectó.',
      taught_late: '{{name}} llegó tarde, y aun así le diste la clase.',
      ended_early: '{{name}} terminó la clase antes, así que cobras la clase completa.',
      waited:
        'Además, esperaste {{waited}} a {{name}}. Ese tiempo cuenta, así que cobras la clase completa.',
      half_given: 'Diste al menos la mitad del tiempo reservado, así que cobras la clase completa.',
      under_half:
        'Al cerrarse la clase se había dado menos de la mitad del tiempo reservado, así que no la cobras.',
    },
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minutos',
    talked: 'Hablaron {{minutes}}.',
    talkedBriefly: 'Hablaron menos de un minuto.',
    neverTalked: 'No llegaron a hablar.',
    charged: 'Cobro: {{credits}}',
    returned: 'Devolución: {{credits}}',
    refunded: 'Reembolso: {{credits}}',
    earned: 'Ganancia: {{credits}}',
    unpaid: 'Sin cobro',
    reversed: 'Reembolsada al jinete',
  },
  attendance: {
    title: 'Registro de asistencia',
    show: 'Mostrar',
    hide: 'Ocultar',
    empty: 'Nadie entró en la sala.',
    voiceLane: 'La voz del entrenador llegó al jinete',
    pocket: 'El teléfono de bolsillo de {{name}}',
    present: '{{who}} estuvo en la sala',
    voice: '{{who}} oyó a {{other}}',
    muted: '{{other}} tenía el micrófono silenciado',
    end: '{{who}} terminó la clase',
    rule: 'Una clase se cobra cuando el entrenador da la mitad de su tiempo o más. Cuenta el tiempo, desde el inicio, en que su voz llegó al jinete, y el que esperó a solas. Si el jinete la termina antes mientras hay voz, el resto también cuenta.',
  },
  notes: {
    title: 'Notas',
    good: 'Bien',
    fix: 'Corregir',
    note: 'Nota',
    kind: 'Tipo de nota',
    at: 'Nota en {{time}}',
    text: 'Qué pasó',
    refused: 'Sin enviar: solo en este dispositivo',
    unsent: 'Guardadas en este teléfono. Se envían en cuanto haya señal.',
  },
  errors: {
    lesson_over: 'Esta clase ya terminó.',
    lesson_started: 'Una clase no se puede cancelar después de su inicio.',
    lesson_taught: 'Una clase no se puede cancelar cuando ya has empezado a darla.',
    cancel_costs: 'Cancelar ahora cuesta {{cost}} créditos. No se canceló nada.',
    room_not_open: 'La sala abre 5 minutos antes de la clase.',
    room_closed: 'La sala de esta clase ya cerró.',
    too_many_notes: 'Una clase admite {{limit}} notas.',
  },
};
