import type { lessons as english } from '../en/lessons.ts';

export const lessons: typeof english = {
  booked: {
    title: 'Clase reservada',
    body: 'Con {{name}}, {{start}}.',
  },
  moved: {
    title: 'Clase cambiada de hora',
    body: 'Con {{name}}, ahora {{start}}. Antes: {{from}}.',
  },
  reminder: {
    title: 'Tu clase empieza pronto',
    body: 'Con {{name}}, {{start}}.',
  },
  entered: {
    rider: {
      title: 'Tu entrenador está en la sala',
      body: 'Con {{name}}, {{start}}.',
    },
    provider: {
      title: 'Tu jinete está en la sala',
      body: 'Con {{name}}, {{start}}.',
    },
  },
  wrapUp: {
    title: 'Ya tienes las notas de tu clase',
    body: 'Con {{name}}, {{start}}.',
  },
  waived: {
    title: 'Te perdonaron el cargo por cancelar',
    body: 'Con {{name}}, {{start}}. Créditos devueltos: {{price}}.',
  },
  calendar: {
    feed: 'Clases de Railside',
    title: 'Clase de equitación con {{name}}',
    kept: 'Esta hora está apartada para tu clase fija. Aún no está reservada.',
    howToJoin: 'Entra desde la app de Railside. La sala abre 5 minutos antes del inicio.',
  },
};
