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

const providerGone: Wording = (facts) => ({
  en: ['Your critique was cancelled', `The provider is no longer available. ${returned(facts).en}`],
  es: ['Se canceló tu análisis', `El profesional ya no está disponible. ${returned(facts).es}`],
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
  withdrawn: {
    provider: ({ rider }) => ({
      en: [`${rider} withdrew their request`, 'It has left your queue.'],
      es: [`${rider} retiró su solicitud`, 'Ya no está en tu cola.'],
    }),
  },
  handed_back: {
    rider: (facts) => ({
      en: [`${facts.provider} handed your ride back`, `“${facts.reason}” ${returned(facts).en}`],
      es: [`${facts.provider} devolvió tu monta`, `«${facts.reason}» ${returned(facts).es}`],
    }),
  },
  // Neither side is told who blocked whom.
  blocked: {
    rider: (facts) => ({
      en: [
        'Your critique was cancelled',
        `You and ${facts.provider} can no longer work together. ${returned(facts).en}`,
      ],
      es: [
        'Se canceló tu análisis',
        `${facts.provider} y tú ya no pueden trabajar juntos. ${returned(facts).es}`,
      ],
    }),
    provider: ({ rider }) => ({
      en: ['A critique was cancelled', `You and ${rider} can no longer work together.`],
      es: ['Se canceló un análisis', `${rider} y tú ya no pueden trabajar juntos.`],
    }),
  },
  suspended: { rider: providerGone },
  provider_left: { rider: providerGone },
  duplicate: {
    rider: (facts) => ({
      en: [
        'A repeated request was cancelled',
        `${facts.provider} had this ride twice, and keeps one request. ${returned(facts).en}`,
      ],
      es: [
        'Se canceló una solicitud repetida',
        `${facts.provider} tenía esta monta dos veces y conserva una solicitud. ${returned(facts).es}`,
      ],
    }),
    provider: ({ rider }) => ({
      en: [
        'A repeated request was cancelled',
        `${rider} sent the same ride twice. You keep one request.`,
      ],
      es: [
        'Se canceló una solicitud repetida',
        `${rider} envió la misma monta dos veces. Conservas una solicitud.`,
      ],
    }),
  },
  rider_left: {
    provider: () => ({
      en: ['A critique was cancelled', 'The rider closed their account.'],
      es: ['Se canceló un análisis', 'El jinete cerró su cuenta.'],
    }),
  },
} satisfies Record<string, { rider?: Wording; provider?: Wording }>;

type CritiqueEvent = keyof typeof WORDING;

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
