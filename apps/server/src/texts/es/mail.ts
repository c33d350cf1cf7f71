import type { mail as english } from '../en/mail.ts';

export const mail: typeof english = {
  open: 'Abrir Railside',
  openInApp: 'Abrir en la app del teléfono',
  openInBrowser: 'Seguir en este navegador',
  needsApp: 'Usa la app si la tienes en este dispositivo.',
  unread: 'Sin leer, de {{from}}',
  reset: {
    subject: 'Restablece tu contraseña de Railside',
    text: 'Escribe este código en la app o usa el enlace. Sirve una sola vez, durante una hora.',
    button: 'Elegir una contraseña nueva',
    footnote: 'Si no lo has pedido, ignora este correo. Tu contraseña no cambia.',
  },
  confirm: {
    subject: 'Confirma tu correo para Railside',
    text: 'Escribe este código en la app o usa el enlace. Sirve durante un día.',
    button: 'Confirmar mi correo',
    footnote: 'Si no has dado esta dirección a Railside, ignora este correo.',
    heading: 'Confirma tu correo',
    done: 'Tu correo está confirmado',
  },
  changed: {
    subject: 'Tu correo de Railside ha cambiado',
    text: 'Tu cuenta usa ahora {{email}}. Si no lo has cambiado tú, avisa cuanto antes a quienes gestionan este servicio.',
    contact: 'Contacto: {{contact}}',
  },
  unsubscribe: {
    link: 'Darse de baja',
    text: 'Seguirás viéndolo todo en la app y podrás restablecer tu contraseña por correo.',
    only: {
      lessons: 'No recibir correos de clases',
      reminders: 'No recibir recordatorios',
      critiques: 'No recibir correos de análisis',
      messages: 'No recibir correos de mensajes',
      credits: 'No recibir correos de créditos',
      account: 'No recibir correos de decisiones',
    },
    all: 'No recibir ningún correo',
    done: 'Te has dado de baja',
    undo: 'Para cambiar lo que recibes, abre Correo en Ajustes.',
  },
  deadLink: {
    heading: 'Este enlace ya no funciona',
    text: 'Abre Correo en Ajustes para pedir otro código o elegir lo que recibes.',
    taken: 'Ese correo ya tiene otra cuenta. Abre Correo en Ajustes para indicar uno distinto.',
  },
};
