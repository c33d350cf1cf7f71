import type { PayoutStatus } from '@railside/domain/payouts';
import type { Notice } from '../../notifications/notify.ts';

/** Each title uses the words under which Earnings lists a payout of that status. */
const WORDING: Record<PayoutStatus, (credits: number) => ReturnType<Notice['text']>> = {
  pending: (credits) => ({
    en: [
      'Your payout is on its way',
      `Credits in this week's payout: ${credits}. We will tell you when it has been paid.`,
    ],
    es: [
      'Tu pago está en camino',
      `Créditos del pago de esta semana: ${credits}. Te avisaremos cuando esté pagado.`,
    ],
  }),
  sent: (credits) => ({
    en: ['You have been paid', `Credits paid out: ${credits}.`],
    es: ['Te hemos pagado', `Créditos pagados: ${credits}.`],
  }),
  failed: (credits) => ({
    en: ['Your payout failed', `Its ${credits} credits are back in your earnings.`],
    es: ['Tu pago falló', `Los ${credits} créditos volvieron a tus ganancias.`],
  }),
};

export function payoutNotice(status: PayoutStatus, credits: number): Notice {
  return { data: { kind: 'earnings' }, text: () => WORDING[status](credits) };
}
