import { providerProfiles } from '../providers/tables.ts';
import type { TestServer, TestUser } from './server.ts';

type Details = Partial<typeof providerProfiles.$inferInsert> & { displayName?: string };

/** A signed-in provider: by default an approved reining trainer, at 20 a critique and 40 live. */
export async function testProvider(
  server: Pick<TestServer, 'ctx' | 'user'>,
  { displayName, ...profile }: Details = {},
): Promise<TestUser> {
  const user = await server.user('provider', { displayName });
  await server.ctx.db.insert(providerProfiles).values({
    userId: user.id,
    kind: 'trainer',
    disciplines: ['reining'],
    background: 'A background written for a test.',
    credentials: 'Credentials written for a test.',
    status: 'approved',
    critiquePrice: 20,
    livePricePer30: 40,
    appliedAt: server.ctx.clock.now(),
    ...profile,
  });
  return user;
}
