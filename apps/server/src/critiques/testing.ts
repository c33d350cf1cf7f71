import { mediaApi } from '@railside/domain/media';
import { notificationsApi } from '@railside/domain/notifications';
import { eq } from 'drizzle-orm';
import type { Client } from '../testing/client.ts';
import { testCritique, type CritiqueStage } from '../testing/critiques.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import type { TestServer, TestUser } from '../testing/server.ts';
import { ledgerEntries } from '../wallet/tables.ts';

export const RELEASED = ['hold 20', 'release 20'];
export const CAPTURED = ['capture 20', 'earning 16', 'hold 20'];

interface FilmedRider {
  rider: TestUser;
  horseId: string;
  rideId: string;
  videoKey: string;
}

type Asked = FilmedRider & { provider: TestUser; id: string; params: { id: string } };

interface Bench {
  /** Most tests share this rider, since a filmed ride is slow to make. */
  shared: FilmedRider;
  filmedRider: (credits: number) => Promise<FilmedRider>;
  /** A critique with a provider of its own. */
  critiqueAt: (stage: CritiqueStage, owner?: FilmedRider) => Promise<Asked>;
  entriesOf: (id: string) => Promise<string[]>;
}

export async function critiqueBench(server: TestServer): Promise<Bench> {
  async function filmedRider(credits: number): Promise<FilmedRider> {
    const rider = await server.user('rider', { credits });
    const horseId = await createRecord(rider, 'horse', { name: 'Juniper', notes: 'Private' });
    const ride = await playableRide(server, rider, { horseId });
    return { rider, horseId, rideId: ride.id, videoKey: ride.videoKey ?? '' };
  }
  const shared = await filmedRider(10_000);
  return {
    shared,
    filmedRider,
    async critiqueAt(stage, owner = shared) {
      const pair = { ...owner, provider: await testProvider(server) };
      const id = await testCritique(pair, stage);
      return { ...pair, id, params: { id } };
    },
    async entriesOf(id) {
      const rows = await server.ctx.db
        .select()
        .from(ledgerEntries)
        .where(eq(ledgerEntries.refId, id));
      return rows.map(({ type, credits }) => `${type} ${credits}`).sort();
    },
  };
}

export async function sees(user: Client, key: string): Promise<boolean> {
  return (await user.send(mediaApi.link, { params: { key }, query: {} })).ok;
}

export async function noticesOf(user: Client, id: string): Promise<string[]> {
  const { items } = await user.call(notificationsApi.list, { query: {} });
  return items.filter(({ target }) => target.id === id).map(({ title }) => title);
}
