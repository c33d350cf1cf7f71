import { randomUUID } from 'node:crypto';
import { MINUTE } from '@railside/domain/core';
import { critiquesApi as api } from '@railside/domain/critiques';
import { recordsApi } from '@railside/domain/records';
import { describe, expect, it } from 'vitest';
import { recordsOf, writeRecords } from '../records/index.ts';
import { readyDelivery } from '../testing/critiques.ts';
import { createRecord, editRecord } from '../testing/records.ts';
import { startTestServer } from '../testing/server.ts';
import { refundCritique } from './index.ts';
import { critiqueBench } from './testing.ts';

const server = await startTestServer();
const { ctx } = server;
const { filmedRider, critiqueAt, shared } = await critiqueBench(server);
type Owner = typeof shared;

const rideOf = ({ rider, rideId }: Owner) =>
  rider.call(recordsApi.ride, { params: { id: rideId } });

describe('a ride', () => {
  it('keeps its delivered and open critiques through a later decline and a refund', async () => {
    const owner = await filmedRider(60);
    const delivered = await critiqueAt('delivered', owner);
    await server.advance(MINUTE);
    const open = await critiqueAt('accepted', owner);
    await server.advance(MINUTE);
    const { provider, params } = await critiqueAt('requested', owner);
    await provider.call(api.decline, { params, body: { reason: 'Away.' } });
    expect(await rideOf(owner)).toMatchObject({
      critiqueId: open.id,
      critiqueStatus: 'accepted',
      critiques: [
        { id: open.id, status: 'accepted', providerId: open.provider.id },
        { id: delivered.id, status: 'delivered' },
      ],
    });

    await owner.rider.call(api.withdraw, { params: open.params });
    await refundCritique(ctx, delivered.id);
    expect(await rideOf(owner)).toMatchObject({
      critiqueId: delivered.id,
      critiques: [{ id: delivered.id, status: 'refunded' }],
    });
  });

  it('lists none once providers who answer at the same moment have all declined', async () => {
    const owner = await filmedRider(60);
    const asked = await Promise.all([1, 2, 3].map(() => critiqueAt('requested', owner)));
    expect((await rideOf(owner)).critiques).toHaveLength(3);
    await Promise.all(
      asked.map(({ provider, params }) =>
        provider.call(api.decline, { params, body: { reason: 'No.' } }),
      ),
    );
    expect(await rideOf(owner)).toMatchObject({ critiques: [], critiqueId: null, coachName: null });
  });

  it('from a lesson keeps the name of the coach who taught it', async () => {
    const owner = await filmedRider(20);
    const fields = { lessonId: randomUUID(), coachName: 'Lesson Coach' };
    await writeRecords(ctx, owner.rider.id, [{ kind: 'ride', recordId: owner.rideId, fields }]);
    const { id } = await critiqueAt('requested', owner);
    expect(await rideOf(owner)).toMatchObject({ coachName: 'Lesson Coach', critiqueId: id });
  });
});

describe('correcting a ride', () => {
  it("shows the provider the ride's result with its class, until their access ends", async () => {
    const { rider, provider, params, rideId } = await critiqueAt('requested');
    const result = { discipline: 'dressage', value: 68.5, venue: 'Fairgrounds', placing: 2 };
    await editRecord(rider, 'ride', rideId, { type: 'show', title: 'First Level 2', result });
    const seen = async () => (await provider.call(api.get, { params })).result;
    expect(await seen()).toEqual({ ...result, test: 'First Level 2' });

    await provider.call(api.decline, { params, body: { reason: 'Away this week' } });
    expect(await seen()).toBeNull();
  });

  it('moves the card and the homework to the new horse, before delivery and after', async () => {
    const { rider, provider, id, params, rideId, horseId } = await critiqueAt(
      'in_review',
      await filmedRider(20),
    );
    const atlas = await createRecord(rider, 'horse', { name: 'Atlas', cautions: 'Kicks' });
    await editRecord(rider, 'ride', rideId, { horseId: atlas, rideDate: '2026-05-05' });
    expect(await provider.call(api.get, { params })).toMatchObject({
      rideDate: '2026-05-05',
      horseName: 'Atlas',
      horse: { id: atlas, cautions: 'Kicks' },
    });

    const body = { ...(await readyDelivery(provider, id)), homework: ['Eyes up'] };
    await provider.call(api.deliver, { params, body });
    expect(await recordsOf(ctx, rider.id, 'checklist')).toMatchObject([{ horseId: atlas }]);

    await editRecord(rider, 'ride', rideId, { horseId });
    expect(await recordsOf(ctx, rider.id, 'checklist')).toMatchObject([{ horseId }]);
    expect((await provider.call(api.get, { params })).horse).toMatchObject({
      name: 'Juniper',
      items: [{ text: 'Eyes up' }],
    });

    await editRecord(rider, 'horse', horseId, { name: 'June' });
    expect((await rider.call(api.get, { params })).horseName).toBe('June');
  });

  it('never shows the card of another rider’s horse', async () => {
    const { rider, provider, params, rideId } = await critiqueAt(
      'requested',
      await filmedRider(20),
    );
    await editRecord(rider, 'ride', rideId, { horseId: shared.horseId }).catch(() => undefined);
    expect((await provider.call(api.get, { params })).horse?.id).not.toBe(shared.horseId);
  });
});
