import type { page as english } from '../en/page.ts';

export const page: typeof english = {
  title: 'Monta con {{name}}',
  description:
    '{{checked}}: {{disciplines}}. Clases en vivo y análisis narrados, montes donde montes.',
  checked: { trainer: 'Entrenador verificado', judge: 'Juez verificado' },
  disciplines: {
    dressage: 'Doma clásica',
    hunters: 'Hunter',
    reining: 'Reining',
    cutting: 'Cutting',
    barrel_racing: 'Barriles',
    ranch: 'Rancho',
  },
  oneReview: '{{average}} en 1 reseña',
  reviews: '{{average}} en {{count}} reseñas',
  live: { name: 'Clase en vivo', detail: 'Por 30 minutos' },
  critique: { name: 'Análisis en video', detail: 'Con voz y dibujos' },
  oneCredit: '1 crédito',
  credits: '{{credits}} créditos',
  signUp: 'Crear cuenta',
  signIn: 'Iniciar sesión',
  how: 'La cuenta es gratis. Con ella puedes escribirle, reservar una clase en tu propia pista o enviarle un video de tu monta.',
  inApp: 'Abrir en la app de Railside',
  about: 'Trayectoria',
  gone: 'Esta página no está disponible',
  goneHint: 'Revisa el enlace o pide que te lo envíen de nuevo.',
  find: 'Buscar profesionales',
};
