import { Refusal } from '@railside/domain/core';
import type { Certificate } from '@railside/domain/providers';
import { and, eq, notInArray } from 'drizzle-orm';
import { ownedDocuments } from '../media/index.ts';
import { deleteMediaWhere } from '../media/library.ts';
import { media } from '../media/tables.ts';
import type { Context } from '../platform/context.ts';

/** An application's certificates as they are stored. The provider's other documents are deleted. */
export async function keepCertificates(
  tx: Context,
  userId: string,
  sent: Certificate[],
): Promise<Certificate[]> {
  const names = new Map(sent.map(({ key, name }) => [key, name]));
  const keys = [...names.keys()];
  const owned = await ownedDocuments(tx, userId, keys);
  const certificates = [...names].map(([key, name]) => {
    const document = owned.find((one) => one.key === key);
    if (document) return { ...document, name };
    const message = 'certificates: send each file to POST /documents first.';
    throw new Refusal(422, 'certificate_missing', message);
  });
  await deleteMediaWhere(
    tx,
    and(eq(media.ownerId, userId), eq(media.kind, 'document'), notInArray(media.key, keys)),
  );
  return certificates;
}
