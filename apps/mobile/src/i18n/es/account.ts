import type { account as english } from '../en/account';

export const account: typeof english = {
  email: 'Correo',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  hiddenCharacter: 'Esto tiene un carácter invisible. Bórralo todo y escríbelo de nuevo.',
  passwordHint: 'Al menos 8 caracteres.',
  name: 'Tu nombre',
  signOut: 'Cerrar sesión',
  welcome: {
    intro: 'Qué hace Railside',
    live: {
      title: 'Tu entrenador a pie de pista',
      text: 'Clases en vivo en tu propia pista, con una voz al oído que aguanta con una raya de señal.',
    },
    critique: {
      title: 'Mira lo que ellos ven',
      text: 'Envía una monta. Vuelve narrada y con dibujos, y con lo que toca trabajar.',
    },
    journal: {
      title: 'Cada monta, anotada',
      text: 'Caballos, montas y cuidados en un diario que funciona sin señal.',
    },
    signUp: 'Crear cuenta',
    signIn: 'Iniciar sesión',
    demo: 'O explora la demo',
    demoRider: 'Jinete demo',
    demoTrainer: 'Entrenador demo',
  },
  signIn: { title: 'Hola de nuevo', submit: 'Iniciar sesión', forgot: '¿Olvidaste tu contraseña?' },
  shared: {
    label: 'Este equipo es compartido',
    off: 'Si no, tu sesión sigue abierta en este navegador.',
    on: 'Al cerrar esta pestaña se cierra tu sesión. En el equipo solo queda lo que aún no se haya enviado.',
  },
  signUp: {
    title: 'Crea tu cuenta',
    submit: 'Crear cuenta',
    accept: 'Tengo 18 años o más y acepto las condiciones de uso',
    read: 'Leer condiciones y privacidad',
    mustAccept: 'Confirma tu edad y acepta las condiciones para continuar.',
  },
  confirm: {
    title: 'Antes de seguir',
    explain: 'Solo te lo preguntamos una vez.',
    adult: 'Tengo 18 años o más',
    adultHint:
      'La cuenta de un jinete menor de 18 la lleva su madre, padre o tutor, que lo indica en Ajustes.',
    terms: 'Acepto las condiciones de uso',
    termsHint: 'Es la versión {{version}} de nuestras condiciones y del aviso de privacidad.',
    later: 'Pregúntamelo más tarde',
  },
  forgot: {
    explain: 'Te enviaremos un código por correo para elegir otra.',
    submit: 'Enviarme un código',
    haveCode: 'Ya tengo un código',
  },
  reset: {
    sent: 'Si ese correo tiene una cuenta, el código va en camino. Sirve durante una hora.',
    worksOnce: 'Tu código sirve una sola vez.',
    another: 'Pedir otro código',
    title: 'Restablece tu contraseña',
    explain: 'Pide un código a quienes gestionan este servicio. Sirve una sola vez.',
    code: 'Código',
    submit: 'Guardar y entrar',
  },
  server: {
    title: 'Dirección del servidor',
    explain: 'La dirección que te dio tu servicio de Railside.',
    connect: 'Conectar',
    invalid: 'Escribe una dirección que empiece por https:// o http://.',
    unreachable: 'Ningún servidor de Railside respondió en esa dirección.',
  },
  role: {
    title: '¿Cómo usarás Railside?',
    explain: 'Cada cuenta conserva su rol, así que elige el tuyo.',
    rider: 'Lleva tus caballos y montas, recibe análisis y toma clases en vivo.',
    provider: 'Entrena o juzga desde cualquier lugar, con tus precios. Revisamos cada solicitud.',
    operator: 'Los operadores trabajan en la consola web, en {{address}}.',
  },
  terms: {
    title: 'Condiciones y privacidad',
    parts: { terms: 'Condiciones', privacy: 'Privacidad' },
    version: 'Versión {{version}}, {{date}}',
    safety: {
      title: 'Monta con seguridad',
      text: 'Un entrenador en pantalla no puede intervenir. Tú decides qué es seguro para ti y tu caballo. Usa casco y nunca sostengas el teléfono mientras montas.',
    },
    conduct: {
      title: 'Respeta a los demás',
      text: 'No se toleran los abusos ni el contenido ofensivo, y las cuentas que los publican se suspenden. Puedes reportar un perfil, reseña, análisis o clase, y bloquear a cualquiera.',
    },
    credits: {
      title: 'Créditos',
      text: 'Los créditos no caducan. Se retienen al pedir un análisis o reservar una clase, y se gastan al completarse. Si cancelas una clase con 24 horas de antelación, los recuperas. Tienes 7 días para informar de un problema.',
    },
    privacy: {
      title: 'Tus videos',
      text: 'El video de una monta solo lo ves tú, el profesional al que lo envías y los operadores de este servicio. Una clase en vivo solo se graba si tú y tu entrenador están de acuerdo.',
    },
    leaving: {
      title: 'Darte de baja',
      text: 'Al eliminar tu cuenta en Ajustes se borran tus registros, archivos y mensajes. El libro de créditos se conserva, sin tus datos personales.',
    },
  },
  contact: 'Contacto: {{contact}}',
  settings: {
    title: 'Ajustes',
    account: 'Cuenta',
    notifiedIn: {
      en: 'Tus notificaciones llegan en inglés.',
      es: 'Tus notificaciones llegan en español.',
    },
    notifyInThisLanguage: 'Recibirlas en español',
    language: 'Idioma',
    changePassword: 'Cambiar contraseña',
    blocked: 'Personas bloqueadas',
    device: 'Este dispositivo',
    about: 'Acerca de',
    allowNotifications: 'Activar notificaciones',
    punctual: {
      title: 'Los recordatorios pueden adelantarse',
      reason:
        'En este teléfono pueden llegar hasta una hora antes. Permite las alarmas para recibirlos 15 minutos antes de la clase.',
      allow: 'Permitir alarmas',
    },
    notificationsReason:
      'Te avisan cuando se sube una monta, un análisis está listo o una clase va a empezar.',
    signOutTitle: '¿Cerrar sesión?',
    signOutUnchecked:
      'No hay conexión con el servidor, así que Railside no pudo comprobar que tiene todo tu diario. Al cerrar sesión se borra la copia de este dispositivo, salvo lo que falte por enviar. Es más seguro esperar a tener conexión.',
    staySignedIn: 'No cerrar sesión',
    signOutMessage:
      'Tus datos siguen en tu cuenta y se borran de este dispositivo. Lo que falte por enviar se queda aquí hasta que vuelvas a iniciar sesión.',
  },
  changePassword: {
    current: 'Contraseña actual',
    explain: 'Se cerrará la sesión en tus otros dispositivos.',
    done: 'Contraseña cambiada',
  },
  deletion: {
    title: 'Eliminar cuenta',
    rider:
      'Tus caballos, montas, videos, análisis y mensajes se borran para siempre. Los análisis abiertos se retiran y las clases reservadas se cancelan. Una clase a menos de 24 horas se cobra igualmente.',
    provider:
      'Tu perfil y tus mensajes se borran para siempre. Los análisis abiertos y las clases reservadas se cancelan, y los jinetes recuperan sus créditos. Conservan los análisis que entregaste. Si se te debe un pago, tu nombre, tu correo y tus datos de cobro se conservan hasta enviarlo.',
    noRole: 'Tu nombre, tu correo y tu contraseña se borran para siempre.',
    ledger: 'El libro de créditos se conserva, sin tus datos personales.',
    creditsLost_one: 'Perderás {{count}} crédito',
    creditsLost_other: 'Perderás {{count}} créditos',
    earningsPaid_one: 'Se te pagará {{count}} crédito pendiente',
    earningsPaid_other: 'Se te pagarán los {{count}} créditos pendientes',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    confirmMessage: 'Esto no se puede deshacer.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
  },
  notifications: {
    markAllRead: 'Marcar todo como leído',
    unread: 'Nuevo',
    empty: 'Nada nuevo',
    emptyHint: 'Aquí aparecen las subidas terminadas, los análisis y los recordatorios de clase.',
  },
  errors: {
    demo_account: 'Las cuentas de la demo se conservan. Crea una cuenta para probar a eliminarla.',
    email_taken: 'Ese correo ya tiene una cuenta.',
    role_chosen: 'Esta cuenta ya tiene un rol.',
    wrong_credentials: 'Correo o contraseña incorrectos.',
    wrong_password: 'Esa no es tu contraseña actual.',
    wrong_reset_code: 'El código es incorrecto o ha caducado.',
    too_many_sign_ups:
      'Esta red llegó a su límite de {{limit}} registros por hora. Vuelve a probar en {{minutes}} min o usa datos móviles.',
    too_many_attempts: 'Demasiados intentos. Vuelve a probar en {{minutes}} min.',
  },
};
