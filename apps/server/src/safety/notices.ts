import { isItemKind } from '@railside/domain/wallet';
import { userById } from '../accounts/users.ts';
import { notify, worded } from '../notifications/notify.ts';
import type { Context } from '../platform/context.ts';
import { announce } from '../platform/realtime/announce.ts';
import type { reports } from './tables.ts';

/** Tells a provider what a report does to their earning. They never read the report itself. */
export async function tellOfEarning(
  tx: Context,
  { kind, targetId, reporterId, subjectId }: typeof reports.$inferSelect,
  news: 'reported' | 'dismissed',
): Promise<void> {
  if (!isItemKind(kind)) return;
  const { displayName } = await userById(tx, reporterId);
  await notify(tx, subjectId, {
    data: { kind, id: targetId },
    text: worded(`money.${kind}.${news}`, { rider: displayName }),
  });
  await announce(tx, [subjectId], 'wallet');
}
