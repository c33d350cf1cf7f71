import type { providers as english } from '../en/providers';

export const providers: typeof english = {
  kinds: { trainer: 'Entrenador', judge: 'Juez' },
  checked: { trainer: 'Entrenador verificado', judge: 'Juez verificado' },
  disciplines: 'Disciplinas',
  background: 'Trayectoria',
  credentials: 'Credenciales',
  photo: 'Una foto clara de tu cara',
  hints: {
    background: 'A quién enseñas, cómo trabajas y qué pueden esperar los jinetes.',
    credentials: 'Licencias con su número, resultados y alguien que responda por ti.',
  },
  new: 'Nuevo',
  noReviews: 'Aún sin reseñas',
  rating_one: '{{average}} estrellas en {{count}} reseña',
  rating_other: '{{average}} estrellas en {{count}} reseñas',
  creditUnit_one: 'crédito',
  creditUnit_other: 'créditos',
  offers: {
    critique: { name: 'Análisis en video', detail: 'Tu monta, con voz y dibujos' },
    live: { name: 'Clase en vivo', detail: 'Por 30 minutos' },
  },
  find: {
    title: 'Profesionales',
    role: 'Función',
    roles: { all: 'Todos', trainer: 'Entrenadores', judge: 'Jueces' },
    price: 'Precio',
    priceSet: 'Con tope',
    priceTitle: 'Precio en créditos',
    maxPrice: 'Un análisis',
    maxLivePrice: 'Una clase en vivo de 30 minutos',
    anyPrice: 'Cualquiera',
    upTo: 'Hasta {{value}}',
    critiqueFor_one: 'Análisis por {{count}} crédito',
    critiqueFor_other: 'Análisis por {{count}} créditos',
    nextFree: 'Próxima hora libre: {{when}}',
    none: 'Aún no hay profesionales.',
    noneInDiscipline: 'Aún no hay profesionales en esta disciplina.',
    noMatch: 'Ningún profesional cumple estos filtros.',
    showAll: 'Ver todos',
  },
  profile: {
    title: 'Perfil',
    requestCritique: 'Pedir análisis',
    bookLesson: 'Reservar clase',
  },
  application: {
    kind: 'Trabajas como',
    send: 'Enviar solicitud',
    work: {
      title: '¿Qué enseñas?',
      message:
        'Verificamos a cada profesional antes de que reciba reservas. Son tres pasos cortos.',
    },
    introduction: {
      title: 'Preséntate',
      message: 'Los jinetes verán esto en tu perfil. Podrás cambiarlo después.',
    },
    proof: {
      title: '¿Cómo te verificamos?',
      message: 'Solo Railside lee esto. Los jinetes nunca lo ven.',
    },
  },
  standing: {
    pending: {
      title: 'Tu solicitud está pendiente',
      message: 'Una persona la está revisando. Te avisaremos aquí y luego fijarás tus precios.',
    },
    rejected: {
      title: 'Tu solicitud no fue aprobada',
      message: 'Guardamos tus respuestas para que puedas corregirlas y enviarla de nuevo.',
    },
    suspended: {
      title: 'Tu perfil está suspendido',
      message:
        'Los jinetes no te encuentran y tu trabajo abierto se canceló. Conservas tus ganancias.',
    },
    reason: 'Motivo',
    applyAgain: 'Solicitar de nuevo',
  },
  pricing: {
    title: 'Precios',
    approved: 'Solicitud aprobada',
    firstStep: 'Fija tus precios y los jinetes podrán encontrarte.',
    critiquePrice: 'Precio de un análisis',
    livePricePer30: 'Precio en vivo por 30 minutos',
    range: 'Créditos enteros, de {{min}} a {{max}}',
    takeHome_one: 'Recibes {{count}} crédito',
    takeHome_other: 'Recibes {{count}} créditos',
    longLesson: '{{minutes}} minutos cuestan {{price}} y tú recibes {{earning}}.',
    terms:
      'Recibes el {{percent}} % de cada precio, redondeado hacia abajo. Los cambios solo valen para pedidos nuevos.',
    save: 'Guardar precios',
    listed: 'Los jinetes ya pueden encontrarte',
  },
  edit: {
    title: 'Editar perfil',
    checkedStay: 'Tu función y tus credenciales quedan como las verificamos.',
  },
  you: {
    prices: 'Análisis {{critique}} · En vivo {{live}} por 30 min',
    availability: 'Disponibilidad',
    availabilityHint: 'Cuándo pueden reservarte clases en vivo',
    noHours: 'Aún sin horario',
    editHint: 'Foto, disciplinas y trayectoria',
    preview: 'Ver tu perfil público',
  },
  errors: {
    provider_unavailable: 'Este profesional no acepta trabajo ahora.',
    provider_not_active: 'Tu perfil no está activo, así que no puedes aceptar trabajo.',
    not_approved: 'Tu perfil no está aprobado, así que no se puede cambiar.',
    already_applied: 'Ya tenemos tu solicitud.',
    photo_missing: 'Tu foto no nos llegó. Elígela de nuevo.',
  },
};
