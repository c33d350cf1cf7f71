import type { series as english } from '../en/series.ts';

const withAt = 'Con {{name}}, {{start}}.';

export const series: typeof english = {
  startedWeekly: {
    title: 'Nueva clase fija',
    body: 'Con {{name}}, cada semana desde el {{start}}.',
  },
  startedFortnightly: {
    title: 'Nueva clase fija',
    body: 'Con {{name}}, cada dos semanas desde el {{start}}.',
  },
  booked: {
    title: 'Tu clase fija está reservada',
    body: `${withAt} Créditos retenidos: {{price}}.`,
  },
  waiting: {
    needs_credits: {
      title: 'Añade créditos para conservar tu clase',
      body: `${withAt} Créditos necesarios: {{price}}. Añádelos antes del {{by}} y quedará reservada. Si no, se libera esta semana.`,
    },
    needs_price: {
      title: 'Tu clase tiene un precio nuevo',
      body: `${withAt} Ahora cuesta {{price}} créditos, en lugar de {{was}}. Acéptalo antes del {{by}} o se libera esta semana.`,
    },
  },
  letGo: {
    needs_credits: {
      title: 'Se liberó una semana',
      body: `${withAt} No había créditos suficientes para reservarla. Las siguientes siguen apartadas.`,
    },
    needs_price: {
      title: 'Se liberó una semana',
      body: `${withAt} El precio nuevo no se aceptó a tiempo. Las siguientes siguen apartadas.`,
    },
    outage: {
      title: 'Se liberó una semana',
      body: `${withAt} No pudimos reservarla a tiempo y no se te cobró. Las siguientes siguen apartadas.`,
    },
    forProvider: {
      title: 'Se liberó una semana',
      body: `${withAt} No se reservó a tiempo, así que esa hora queda libre.`,
    },
  },
  notKept: {
    title: 'Una semana no está libre',
    body: `${withAt} No se puede apartar esa hora. Puedes elegir otra para esa semana.`,
  },
  lost: {
    one: {
      title: 'Esa semana no hay clase',
      body: '{{name}} ya no está libre el {{start}}. Puedes elegir otra hora.',
    },
    several: {
      title: 'Algunas semanas no hay clase',
      body: '{{name}} ya no está libre en {{weeks}} de tus semanas, la primera el {{start}}. Puedes elegir otras horas.',
    },
  },
  back: {
    one: { title: 'Vuelve a haber clase esa semana', body: withAt },
    several: {
      title: 'Tus semanas vuelven a estar apartadas',
      body: 'Vuelves a tener {{weeks}} semanas con {{name}}, la primera el {{start}}.',
    },
  },
  zoneChanged: {
    title: 'Tu clase fija cambia de hora',
    body: '{{name}} cambió de zona horaria: el {{from}} pasa al {{start}}, y lo mismo las semanas siguientes. Las clases reservadas no cambian.',
  },
  skipped: { title: 'Se saltó una semana', body: withAt },
  ended: { title: 'Clase fija terminada', body: '{{name}} puso fin a la clase fija.' },
  stopped: {
    title: 'Clase fija terminada',
    body: 'Tu clase fija con {{name}} no puede continuar. No se reservarán más semanas.',
  },
  proposal: {
    lesson: {
      title: '{{name}} te propone una clase',
      body: 'El {{start}}. Créditos retenidos si aceptas: {{price}}.',
    },
    move: {
      title: '{{name}} te propone otra hora',
      body: 'El {{start}}, en lugar del {{from}}.',
    },
    declined: { title: 'Tu propuesta fue rechazada', body: withAt },
    withdrawn: { title: 'Se retiró una propuesta', body: withAt },
  },
};
