import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { hash } from '@node-rs/argon2';
import { DAY, HOUR } from '@railside/domain/core';
import type { Delivery } from '@railside/domain/critiques';
import { MIN_CLIP_SECONDS, mediaApi, uploadsApi } from '@railside/domain/media';
import type { Application } from '@railside/domain/providers';
import { reviewsApi } from '@railside/domain/reviews';
import { safetyApi } from '@railside/domain/safety';
import { threadsApi } from '@railside/domain/threads';
import { users } from '../accounts/tables.ts';
import type { Client } from './client.ts';
import { testClip } from './clips.ts';
import { readyDelivery, testCritique, testVoice, type CritiqueStage } from './critiques.ts';
import { attend, openAllHours, testLesson } from './lessons.ts';
import { applicationOf, decideOn, portraitBytes } from './market.ts';
import { playableRide } from './media.ts';
import type { TestUser } from './people.ts';
import { testProvider } from './providers.ts';
import { createRecord } from './records.ts';
import { standingWork, type Standing } from './series.ts';
import type { TestServer } from './server.ts';

/** Written into the owner's things, and so never to be found in an answer to a stranger. */
export const PRIVATE_TEXT = 'Only for the owner';

type Bytes = Uint8Array<ArrayBuffer>;

/** One rider, `owner`, with one of everything, and `coach`, the provider whom they work with. */
export interface World {
  owner: TestUser;
  coach: TestUser;
  strangers: Record<'signedOut' | 'rider' | 'provider' | 'pending' | 'suspended', Client>;
  horseId: string;
  rideId: string;
  videoKey: string;
  spareRideId: string;
  unfilmedRideId: string;
  uploadId: string;
  abandonedUploadId: string;
  photoKey: string;
  attachmentId: string;
  critiques: Record<
    'requested' | 'unwanted' | 'regretted' | 'tooMuch' | 'inReview' | 'delivered',
    string
  >;
  /** Its room is open. */
  lesson: { id: string; roomName: string };
  pastLessonId: string;
  laterLessonId: string;
  standing: Standing;
  reviewId: string;
  /** Names a voice segment and a lesson note. */
  partId: string;
  /** With the owner's photo. */
  application: Application;
  delivery: Delivery;
  photo: Bytes;
  clip: Bytes;
  voice: Bytes;
  /** A free start time, this many days ahead. */
  freeAt(days: number): string;
}

export async function buildWorld(server: TestServer): Promise<World> {
  const owner = await server.user('rider', { credits: 1000 });
  const coach = await testProvider(server, { pageSlug: 'coach' });
  await openAllHours(coach);
  const horseId = await createRecord(owner, 'horse', {
    name: 'Test horse',
    cautions: PRIVATE_TEXT,
  });
  const filmedRide = (path?: string) =>
    playableRide(server, owner, { path, horseId, title: PRIVATE_TEXT });
  const newRide = () => createRecord(owner, 'ride', { rideDate: '2026-05-04' });
  const clip = new Uint8Array(await readFile(await testClip({ seconds: 1 })));
  const openUpload = async () => {
    const input = { params: { id: await newRide() }, body: { sizeBytes: clip.length } };
    return (await owner.call(uploadsApi.open, input)).id;
  };

  // The suspended provider was once sent this ride, and the other provider never was.
  const ride = await filmedRide(await testClip({ seconds: MIN_CLIP_SECONDS }));
  const suspended = await testProvider(server);
  await testCritique({ rider: owner, provider: suspended, rideId: ride.id }, 'in_review');
  await decideOn(await server.user('admin'), suspended, 'suspend');

  const critique = async (stage: CritiqueStage, rideId?: string) =>
    testCritique(
      { rider: owner, provider: coach, rideId: rideId ?? (await filmedRide()).id },
      stage,
    );
  const critiques = {
    delivered: await critique('delivered', ride.id),
    requested: await critique('requested'),
    unwanted: await critique('requested'),
    regretted: await critique('requested'),
    tooMuch: await critique('accepted'),
    inReview: await critique('in_review'),
  };

  const plan = { horseId, goal: PRIVATE_TEXT, arenaAddress: PRIVATE_TEXT };
  const past = await testLesson(server, owner, coach, plan);
  await attend(server, past, { seats: ['coach', 'camera'], from: 0, to: 16, voice: true });
  await server.advance(HOUR);
  const review = await owner.call(reviewsApi.post, { body: { itemId: past.id, stars: 5 } });
  const report = { kind: 'lesson', targetId: past.id, reason: PRIVATE_TEXT } as const;
  await owner.call(safetyApi.report, { body: report });

  await owner.call(threadsApi.send, {
    params: { userId: coach.id },
    body: { id: randomUUID(), text: PRIVATE_TEXT, attachment: { kind: 'ride', id: ride.id } },
  });

  const strangers = {
    signedOut: server.anonymous,
    rider: await server.user('rider', { credits: 1000 }),
    provider: await testProvider(server),
    pending: await testProvider(server, { status: 'pending' }),
    suspended,
  };
  await server.ctx.db.update(users).set({ passwordHash: await hash(randomUUID()) });

  const partId = randomUUID();
  const photo = new Uint8Array(await portraitBytes());
  const attached = { rideId: ride.id, format: 'photo', name: PRIVATE_TEXT } as const;
  const attachmentId = await createRecord(owner, 'attachment', attached);
  await owner.call(mediaApi.addDocument, { query: { key: attachmentId }, file: photo });
  return {
    ...{ owner, coach, horseId, attachmentId, critiques, partId, photo, clip },
    voice: await testVoice(),
    delivery: await readyDelivery(coach, critiques.inReview),
    strangers,
    rideId: ride.id,
    videoKey: ride.videoKey ?? '',
    spareRideId: (await filmedRide()).id,
    unfilmedRideId: await newRide(),
    uploadId: await openUpload(),
    abandonedUploadId: await openUpload(),
    photoKey: (await owner.call(mediaApi.addPhoto, { query: {}, file: photo })).key,
    lesson: await testLesson(server, owner, coach, plan),
    pastLessonId: past.id,
    laterLessonId: (await testLesson(server, owner, coach, { startsInMin: 3 * 24 * 60 })).id,
    standing: await standingWork(server, owner, coach, PRIVATE_TEXT),
    reviewId: review.id,
    application: await applicationOf(owner),
    freeAt: (days) => new Date((Math.floor(+server.clock.now() / DAY) + days) * DAY).toISOString(),
  };
}
