import type { people as english } from '../en/people.ts';

export const people: typeof english = {
  decision: {
    approve: {
      title: 'Solicitud aprobada',
      body: 'Fija tus precios y los jinetes podrán encontrarte.',
    },
    reject: {
      title: 'Tu solicitud no fue aprobada',
      body: '{{reason}}',
    },
    suspend: {
      title: 'Tu perfil está suspendido',
      body: '{{reason}}',
    },
    reinstate: {
      title: 'Tu perfil vuelve a estar activo',
      body: 'Ya puedes aceptar análisis y clases.',
    },
  },
  reviewed: {
    title: 'Nueva reseña',
    body: '{{rider}} te dio {{stars}} de 5.',
  },
  reportAnswered: {
    title: 'Respondimos a tu reporte',
    body: '{{answer}}',
  },
};
