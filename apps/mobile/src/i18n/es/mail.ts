import type { mail as english } from '../en/mail';

export const mail: typeof english = {
  unconfirmed: 'Hasta que confirmes esta dirección, solo recibirá códigos.',
  choose: 'Avísame por correo de',
  onlyUnseen: 'Solo lo que aún no hayas visto en la app.',
  topics: {
    lessons: { name: 'Clases', hint: 'Reservas, cambios y semanas a las que faltan créditos' },
    reminders: { name: 'Recordatorios', hint: '15 minutos antes de una clase' },
    critiques: { name: 'Análisis', hint: 'Solicitudes, respuestas y entregas' },
    messages: { name: 'Mensajes', hint: 'Como mucho uno al día por conversación sin leer' },
    credits: { name: 'Créditos', hint: 'Créditos añadidos y pagos' },
    account: { name: 'Decisiones', hint: 'Sobre tu solicitud o tus denuncias' },
  },
  confirm: {
    title: 'Confirma tu correo',
    why: 'Para que las novedades te lleguen con la app cerrada',
    sentTo: 'Escribe el código de 6 cifras que enviamos a {{email}}.',
    code: 'Código de confirmación',
    submit: 'Confirmar',
    resend: 'Enviarlo otra vez',
    resendIn: 'Enviado. Otro envío en {{seconds}} s',
    wrongAddress: 'Usar otro correo',
    done: 'Tu correo está confirmado',
  },
  change: {
    title: 'Cambiar el correo',
    explain: 'Seguirás entrando con {{email}} hasta que confirmes la dirección nueva.',
    address: 'Correo nuevo',
    waiting: '{{email}} será tu correo cuando lo confirmes.',
    cancel: 'Mantener mi correo actual',
  },
  otherAccount:
    'Has entrado como {{email}} y este enlace es de otra cuenta. Cierra la sesión para usarlo.',
  errors: {
    mail_off: 'Este servicio no envía correos.',
    same_email: 'Ese ya es tu correo.',
    wrong_confirmation_code: 'Ese código es incorrecto o ha caducado.',
    demo_address: 'Las cuentas de la demo conservan su correo. Crea una cuenta para probarlo.',
  },
};
