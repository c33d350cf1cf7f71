import type { Notice } from '../../notifications/notify.ts';

export function payoutNotice(status: 'sent' | 'failed', credits: number): Notice {
  return {
    data: { kind: 'earnings' },
    text: () =>
      status === 'sent'
        ? {
            en: ['Your payout is on its way', `We sent your payout of ${credits} credits.`],
            es: ['Tu pago está en camino', `Enviamos tu pago de ${credits} créditos.`],
          }
        : {
            en: ['Your payout failed', `Its ${credits} credits are back in your earnings.`],
            es: ['Tu pago falló', `Los ${credits} créditos volvieron a tus ganancias.`],
          },
  };
}
