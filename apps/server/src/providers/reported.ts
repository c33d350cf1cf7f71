import { notFound } from '@railside/domain/core';
import type { Context } from '../platform/context.ts';
import type { Reporting, ReportTarget } from '../safety/events.ts';
import { findProfile } from './profiles.ts';

export async function reportedProfile(
  tx: Context,
  { kind, targetId }: Reporting,
): Promise<ReportTarget | null> {
  if (kind !== 'profile') return null;
  const profile = await findProfile(tx, targetId);
  if (profile?.status !== 'approved') throw notFound('provider');
  return { subjectId: profile.userId, excerpt: `${profile.displayName}\n${profile.background}` };
}
