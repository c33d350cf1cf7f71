import { critiqueDeadline } from '@railside/domain/critiques';
import { providerEarning } from '@railside/domain/wallet';
import { userById } from '../accounts/users.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import type { CritiqueRow } from './tables.ts';

interface Facts {
  rider: string;
  provider: string;
  credits: number;
  reason: string;
  due: string;
}

type Wording = (facts: Facts) => ReturnType<Notice['text']>;

const returned = ({ credits }: Facts) => ({
  en: `Credits returned: ${credits}.`,
  es: `Créditos devueltos: ${credits}.`,
});

const WORDING = {
  requested: {
    provider: ({ rider, due, credits }) => ({
      en: [
        `${rider} asks for a critique`,
        `Answer by ${due}. You earn ${providerEarning(credits)}.`,
      ],
      es: [
        `${rider} pide un análisis`,
        `Responde antes del ${due}. Ganas ${providerEarning(credits)}.`,
      ],
    }),
  },
  accepted: {
    rider: ({ provider, due }) => ({
      en: [`${provider} accepted your ride`, `Your critique is due by ${due}.`],
      es: [`${provider} aceptó tu monta`, `Tu análisis llegará antes del ${due}.`],
    }),
  },
  declined: {
    rider: (facts) => ({
      en: [`${facts.provider} declined your request`, `“${facts.reason}” ${returned(facts).en}`],
      es: [`${facts.provider} rechazó tu solicitud`, `«${facts.reason}» ${returned(facts).es}`],
    }),
  },
  delivered: {
    rider: ({ provider }) => ({
      en: ['Your critique is ready', `Watch your ride with ${provider}.`],
      es: ['Tu análisis está listo', `Mira tu monta con ${provider}.`],
    }),
  },
  unanswered: {
    rider: (facts) => ({
      en: [
        'Your request expired',
        `${facts.provider} didn't answer in time. ${returned(facts).en}`,
      ],
      es: ['Tu solicitud caducó', `${facts.provider} no respondió a tiempo. ${returned(facts).es}`],
    }),
    provider: ({ rider }) => ({
      en: ['A request expired', `${rider}'s request wasn't answered in time.`],
      es: ['Una solicitud caducó', `La solicitud de ${rider} no se respondió a tiempo.`],
    }),
  },
  undelivered: {
    rider: (facts) => ({
      en: [
        'Your critique expired',
        `${facts.provider} didn't send it in time. ${returned(facts).en}`,
      ],
      es: ['Tu análisis caducó', `${facts.provider} no lo envió a tiempo. ${returned(facts).es}`],
    }),
    provider: ({ rider }) => ({
      en: ['A critique expired', `${rider}'s critique wasn't sent in time.`],
      es: ['Un análisis caducó', `El análisis de ${rider} no se envió a tiempo.`],
    }),
  },
  providerGone: {
    rider: (facts) => ({
      en: ['Your critique expired', `The provider is no longer available. ${returned(facts).en}`],
      es: ['Tu análisis caducó', `El profesional ya no está disponible. ${returned(facts).es}`],
    }),
  },
  riderGone: {
    provider: () => ({
      en: ['A critique expired', 'The rider closed their account.'],
      es: ['Un análisis caducó', 'El jinete cerró su cuenta.'],
    }),
  },
  refunded: {
    rider: (facts) => ({
      en: ['Your critique was refunded', returned(facts).en],
      es: ['Se reembolsó tu análisis', returned(facts).es],
    }),
    provider: ({ rider }) => ({
      en: ['A critique was refunded', `The earning for ${rider}'s critique was taken back.`],
      es: ['Se reembolsó un análisis', `Se retiró la ganancia del análisis de ${rider}.`],
    }),
  },
} satisfies Record<string, { rider?: Wording; provider?: Wording }>;

export type CritiqueEvent = keyof typeof WORDING;

export async function tellOf(ctx: Context, event: CritiqueEvent, row: CritiqueRow): Promise<void> {
  const people = {
    rider: await userById(ctx, row.riderId),
    provider: await userById(ctx, row.providerId),
  };
  const wordings: { rider?: Wording; provider?: Wording } = WORDING[event];
  const deadline = critiqueDeadline(row);
  for (const side of ['rider', 'provider'] as const) {
    const wording = wordings[side];
    if (!wording) continue;
    await notify(ctx, people[side].id, {
      data: { kind: 'critique', id: row.id },
      text: (when) =>
        wording({
          rider: people.rider.displayName,
          provider: people.provider.displayName,
          credits: row.priceCredits,
          reason: row.declineReason ?? '',
          due: deadline ? when(deadline) : '',
        }),
    });
  }
}
