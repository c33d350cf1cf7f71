import { isItemKind, type ItemKind } from '@railside/domain/wallet';
import { userById } from '../accounts/users.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { reports } from './tables.ts';

type Wording = (rider: string, kind: ItemKind) => ReturnType<Notice['text']>;

const IN_SPANISH = { critique: 'un análisis', lesson: 'una clase' };

const WORDING = {
  open: (rider, kind) => ({
    en: [
      'An earning is held back',
      `${rider} reported a problem with a ${kind}. Its earning stays out of payouts until we decide.`,
    ],
    es: [
      'Una ganancia queda retenida',
      `${rider} reportó un problema con ${IN_SPANISH[kind]}. Su ganancia no entra en los pagos hasta que decidamos.`,
    ],
  }),
  dismissed: (rider, kind) => ({
    en: ['You keep your earning', `We closed ${rider}'s report of a ${kind}, with no refund.`],
    es: [
      'Conservas tu ganancia',
      `Cerramos el reporte de ${rider} sobre ${IN_SPANISH[kind]}, sin reembolso.`,
    ],
  }),
} satisfies Record<string, Wording>;

/** Tells a provider what a report does to their earning. They never read the report itself. */
export async function tellOfEarning(
  tx: Context,
  { kind, targetId, reporterId, subjectId }: typeof reports.$inferSelect,
  status: keyof typeof WORDING,
): Promise<void> {
  if (!isItemKind(kind)) return;
  const { displayName } = await userById(tx, reporterId);
  await notify(tx, subjectId, {
    data: { kind, id: targetId },
    text: () => WORDING[status](displayName, kind),
  });
  await announce(tx, [subjectId], 'wallet');
}
