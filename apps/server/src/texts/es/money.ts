import type { money as english } from '../en/money.ts';

export const money: typeof english = {
  granted: {
    title: 'Créditos añadidos',
    body: 'Railside añadió {{credits}} a tu cartera.',
  },
  bought: {
    title: 'Ya tienes tus créditos',
    body: 'Se añadieron {{credits}} créditos a tu cartera.',
  },
  methodChanged: {
    title: 'Se cambiaron tus datos de cobro',
    body: 'Si no fuiste tú, cambia tu contraseña y corrígelos en Ganancias.',
  },
  payout: {
    pending: {
      title: 'Tu pago está en camino',
      body: 'Créditos del pago de esta semana: {{credits}}. Te avisaremos cuando esté pagado.',
    },
    sent: {
      title: 'Te hemos pagado',
      body: 'Créditos pagados: {{credits}}.',
    },
    failed: {
      title: 'Tu pago falló',
      body: 'Los {{credits}} créditos volvieron a tus ganancias.',
    },
  },
  critique: {
    reported: {
      title: 'Una ganancia queda retenida',
      body: '{{rider}} reportó un problema con un análisis. Su ganancia no entra en los pagos hasta que decidamos.',
    },
    dismissed: {
      title: 'Conservas tu ganancia',
      body: 'Cerramos el reporte de {{rider}} sobre un análisis, sin reembolso.',
    },
    refunded: {
      title: 'Se reembolsó tu análisis con {{provider}}',
      body: 'Créditos devueltos: {{credits}}. {{reason}}',
    },
    reversed: {
      title: 'Se reembolsó un análisis',
      body: '{{rider}} recuperó los créditos, y se retiró tu ganancia.',
    },
  },
  lesson: {
    reported: {
      title: 'Una ganancia queda retenida',
      body: '{{rider}} reportó un problema con una clase. Su ganancia no entra en los pagos hasta que decidamos.',
    },
    dismissed: {
      title: 'Conservas tu ganancia',
      body: 'Cerramos el reporte de {{rider}} sobre una clase, sin reembolso.',
    },
    refunded: {
      title: 'Se reembolsó tu clase con {{provider}}',
      body: 'Créditos devueltos: {{credits}}. {{reason}}',
    },
    reversed: {
      title: 'Se reembolsó una clase',
      body: '{{rider}} recuperó los créditos, y se retiró tu ganancia.',
    },
  },
};
