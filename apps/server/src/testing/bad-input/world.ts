import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { critiquesApi } from '@railside/domain/critiques';
import { uploadsApi } from '@railside/domain/media';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { eq } from 'drizzle-orm';
import { uploads } from '../../media/tables.ts';
import { throttles } from '../../platform/tables.ts';
import { users } from '../../accounts/tables.ts';
import type { Dice } from '../dice.ts';
import { openAllHours, testLesson } from '../lessons.ts';
import { chargedLesson, REASON } from '../market.ts';
import { playableRide } from '../media.ts';
import type { TestUser } from '../people.ts';
import type { ServerProcess } from '../process.ts';
import { testProvider } from '../providers.ts';
import { createRecord } from '../records.ts';
import type { Known } from './values.ts';

export type AnyServer = Pick<ServerProcess, 'ctx' | 'url' | 'user' | 'advance'>;

/** Real people and things for requests to name, so that they reach the rules and the database. */
export interface World {
  people: Record<'rider' | 'provider' | 'admin', TestUser>;
  /** The noun before a path's `{id}` says what it names. */
  known(path: string): Known;
}

/** Returns the maker of worlds. They share a rider and a video, which are slow to make. */
export async function worldMaker(server: AnyServer, dice: Dice): Promise<() => Promise<World>> {
  const rider = await server.user('rider', { credits: 1_000_000 });
  const admin = await server.user('admin');
  const filmed = await playableRide(server, rider);
  const alsoFilmed = await playableRide(server, rider);
  const passwordHash = await hash('a password that no request sends');
  const earner = await testProvider(server);
  for (let count = 0; count < 2; count++) await chargedLesson(server, rider, earner);
  const { week } = await admin.call(operatorApi.runBatch);
  const horseId = await createRecord(rider, 'horse', { name: 'Test Horse' });
  let lessons = 0;

  return async () => {
    const provider = await testProvider(server);
    const providerId = provider.id;
    await server.ctx.db.update(users).set({ passwordHash }).where(eq(users.passwordHash, ''));
    await server.ctx.db.delete(uploads).where(eq(uploads.state, 'uploading'));
    // Earlier tries have spent the rider's allowance of reports.
    await server.ctx.db.delete(throttles);
    await openAllHours(provider);
    const rideId = await createRecord(rider, 'ride', { rideDate: '2026-05-04', horseId });
    const upload = await rider.call(uploadsApi.open, {
      params: { id: rideId },
      body: { sizeBytes: 16 },
    });
    const critique = await rider.call(critiquesApi.request, {
      body: { providerId, rideId: filmed.id },
    });
    const studio = await rider.call(critiquesApi.request, {
      body: { providerId, rideId: alsoFilmed.id },
    });
    for (const step of [critiquesApi.accept, critiquesApi.open]) {
      await provider.call(step, { params: { id: studio.id } });
    }
    const lesson = await testLesson(server, rider, provider, { startsInMin: 60 * lessons++ });
    const report = await rider.call(safetyApi.report, {
      body: { kind: 'profile', targetId: providerId, reason: REASON },
    });

    const items = [critique.id, studio.id, lesson.id];
    const byNoun: Record<string, string[]> = {
      rides: [rideId],
      uploads: [upload.id],
      critiques: [critique.id, studio.id],
      lessons: [lesson.id],
      providers: [providerId],
      blocks: [providerId],
      users: [providerId, rider.id],
      reports: [report.id],
    };
    const byField: Record<string, unknown[]> = {
      providerId: [providerId],
      providerIds: [providerId],
      withUserId: [providerId],
      userId: [providerId, rider.id],
      rideId: [filmed.id, rideId],
      recordId: [rideId, randomUUID()],
      horseId: [horseId],
      lessonId: [lesson.id],
      itemId: items,
      targetId: [...items, providerId],
      key: [filmed.videoKey, filmed.thumbnailKey],
      roomName: [lesson.roomName],
      week: [week],
      n: [0],
      fields: [
        { rideDate: '2026-05-04', note: 'A note', minutes: 30, horseId, name: 'A name' },
        { rideDate: '2026-05-04', note: 'A note', minutes: 30, horseId },
      ],
      timezone: ['America/Denver'],
      startTime: ['09:00'],
      endTime: ['17:00'],
      durationMin: [30],
      color: ['#ff0000'],
      receipt: [`credits_50:${randomUUID()}`],
      session: ['camera'],
      sdp: ['v=0'],
    };
    return {
      people: { rider, provider, admin },
      known: (path) => (name) => {
        const noun = /(\w+)\/\{id\}/.exec(path)?.[1] ?? '';
        const choices = name === 'id' ? byNoun[noun] : byField[name];
        return choices && dice.pick<unknown>(choices);
      },
    };
  };
}
