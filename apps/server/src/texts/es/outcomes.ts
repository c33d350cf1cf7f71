import type { outcomes as english } from '../en/outcomes.ts';

export const outcomes: typeof english = {
  titles: {
    provider_cancelled: {
      rider: 'Tu entrenador canceló tu clase',
      provider: 'Cancelaste una clase',
    },
    provider_suspended: 'Railside canceló tu clase',
    provider_deleted: 'Clase cancelada',
    rider_cancelled: {
      rider: 'Cancelaste una clase',
      provider: 'Tu jinete canceló la clase',
    },
    rider_cancelled_late: {
      rider: 'Cancelaste una clase',
      provider: 'Tu jinete canceló con poca antelación',
    },
    rider_deleted: 'Clase cancelada',
    rider_deleted_late: 'Clase cancelada',
    server_down: 'Clase perdida por una caída nuestra',
    provider_absent: {
      rider: 'Tu entrenador no se presentó',
      provider: 'Faltaste al inicio de tu clase',
    },
    rider_absent: {
      rider: 'Faltaste al inicio de tu clase',
      provider: 'Tu jinete no se presentó',
    },
    rider_absent_provider_left: {
      rider: 'Faltaste al inicio de tu clase',
      provider: 'Tu jinete no se presentó',
    },
    missed_provider_waited: 'No coincidieron en la sala',
    missed: 'No coincidieron en la sala',
    never_talked: 'No llegaron a hablar',
    given: 'Clase completada',
    too_little_given: 'Clase interrumpida',
    taught_late: 'Clase completada',
  },
  opening: 'Con {{name}}, {{start}}.',
  talked: 'Hablaron {{minutes}} min.',
  talkedBriefly: 'Hablaron menos de un minuto.',
  causes: {
    provider_suspended: {
      rider: 'La cuenta de tu entrenador está suspendida.',
      provider: 'Tu cuenta está suspendida.',
    },
    provider_deleted: 'Tu entrenador eliminó su cuenta.',
    rider_deleted: 'Tu jinete eliminó su cuenta.',
    rider_deleted_late: 'Tu jinete eliminó su cuenta.',
    rider_cancelled_late: 'Faltaban menos de 24 horas.',
    rider_absent: {
      rider:
        'Tu entrenador esperaba 10 minutos después del inicio. Puedes entrar hasta el final de la clase.',
      provider: 'Estabas esperando 10 minutos después del inicio.',
    },
    rider_absent_provider_left: {
      rider: 'Tu entrenador se había ido.',
      provider: 'No estabas en la sala 10 minutos después del inicio.',
    },
    missed_provider_waited: {
      rider: 'Tu entrenador llegó a tiempo y te esperó.',
      provider: 'Llegaste a tiempo y esperaste.',
    },
    too_little_given: 'Se dio menos de la mitad de la clase.',
  },
  priceStands: {
    ended_early: {
      rider: 'La terminaste antes, así que se cobra el precio completo.',
      provider: 'Tu jinete la terminó antes, así que se cobra el precio completo.',
    },
    waited: {
      rider: 'El tiempo que tu entrenador te esperó también cuenta.',
      provider: 'El tiempo que esperaste también cuenta.',
    },
    half_given: 'La mitad del tiempo reservado o más se cobra completa.',
  },
  charged: {
    rider: 'Créditos cobrados: {{price}}.',
    provider: 'Créditos ganados: {{earned}}.',
  },
  released: {
    rider: 'Créditos devueltos: {{price}}.',
    provider: 'No se cobró al jinete.',
  },
  noLongerNoShow: 'Ya no cuenta como ausencia, y no se cobra nada más.',
  message: '“{{message}}”',
};
