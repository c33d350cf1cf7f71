import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  available: 'Disponible',
  unit_one: 'crédito',
  unit_other: 'créditos',
  held: 'Retenido',
  balance: 'Saldo',
  buy: 'Comprar créditos',
  packs: 'Recargar',
  buyPack: 'Comprar {{count}} créditos',
  neverExpire: 'Los créditos no caducan.',
  demoBilling: 'Esto es una demo: los paquetes no cuestan nada.',
  added: '{{count}} créditos añadidos',
  waiting: 'Tu compra está a salvo',
  waitingHint: 'Los créditos se añadirán en cuanto haya conexión con el servidor.',
  history: 'Historial',
  empty: 'Aún no hay movimientos',
  emptyHint: 'Aquí aparecen las recargas, retenciones y pagos.',
  types: {
    topup: 'Compra de créditos',
    hold: 'Retenido',
    release: 'Devuelto',
    capture: 'Pagado con lo retenido',
    earning: 'Ganado',
    refund: 'Reembolsado',
    reversal: 'Reembolsado al jinete',
    payout: 'Pago',
    payout_returned: 'Pago fallido y devuelto',
  },
  grant: 'Créditos de Railside',
  items: { critique: 'Análisis', lesson: 'Clase' },
  earnings: {
    pending: 'Pendiente',
    onTheWay: 'En camino',
    paidOut: 'Pagado',
    due: 'Tu próximo pago semanal será de {{count}} créditos.',
    notDue:
      'Los pagos son semanales, a partir de {{minimum}} créditos. Gana {{count}} más para el próximo.',
    belowZero: '¿Por qué es negativo?',
    belowZeroHint_one:
      'Se reembolsó un trabajo después de pagártelo. No tienes que devolver nada: se descontará {{count}} crédito de tus próximas ganancias.',
    belowZeroHint_other:
      'Se reembolsó un trabajo después de pagártelo. No tienes que devolver nada: se descontarán {{count}} créditos de tus próximas ganancias.',
    disputed_one: '{{count}} crédito retenido',
    disputed_other: '{{count}} créditos retenidos',
    disputedHint:
      'Se reportó el trabajo marcado abajo. Ese importe no entra en tus pagos hasta que decidamos.',
    reported: 'Reportado',
    history: 'Trabajos completados y pagos',
    empty: 'Aún no hay ingresos',
    emptyHint: 'Aquí aparece cada análisis que entregas y cada clase que das.',
  },
  method: {
    title: 'Cómo cobras',
    missing: 'Sin indicar',
    explain: 'Así te enviamos tus pagos. Los jinetes nunca lo ven.',
    kind: 'Quiero cobrar por',
    kinds: { bank: 'Transferencia', service: 'App de pagos', other: 'Otro medio' },
    details: 'Datos',
    hints: {
      bank: 'El nombre del titular, y el IBAN, la CLABE o los números de cuenta y de ruta.',
      service: 'Qué app usas, y tu dirección o usuario en ella.',
      other: 'Indica cómo, con todo lo necesario para pagarte.',
    },
    password: 'Tu contraseña de Railside',
  },
  errors: {
    billing_off:
      'La compra de créditos no está configurada. Pide créditos a quienes gestionan este servicio.',
    bad_receipt: 'No se pudo verificar esa compra.',
    receipt_used: 'Esa compra se abonó a otra cuenta.',
  },
};
