import { randomUUID } from 'node:crypto';
import { critiquesApi as api } from '@railside/domain/critiques';
import { expect, it } from 'vitest';
import { testCritique, testVoice } from '../testing/critiques.ts';
import { playableRide } from '../testing/media.ts';
import { testProvider } from '../testing/providers.ts';
import { createRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';

const server = await startTestServer();
const rider = await server.user('rider', { credits: 100 });
const horseId = await createRecord(rider, 'horse', { name: 'Juniper' });
const { id: rideId } = await playableRide(server, rider, { horseId });

it.each([
  ['aac', 'android'],
  ['webm', 'web'],
  ['webm', undefined],
] as const)('takes %s that was cut off in mid-frame, from %s', async (format, recordedOn) => {
  const provider = await testProvider(server);
  const id = await testCritique({ rider, provider, rideId }, 'in_review');
  const whole = await testVoice(10, format);
  const segmentId = randomUUID();
  await provider.call(api.putVoice, {
    params: { id, segmentId },
    query: { recordedOn },
    file: whole.subarray(0, Math.floor(whole.length / 2)),
  });
  expect((await provider.call(api.voice, { params: { id } })).items).toEqual([
    { id: segmentId, durationSec: expect.closeTo(5, 0), recordedOn: recordedOn ?? null },
  ]);
});
