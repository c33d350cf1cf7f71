// The documented Caddy and nginx samples, in front of a real server.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:https';
import { connect } from 'node:tls';
import { MIB, routePath } from '@railside/domain/core';
import { CHUNK_BYTES, mediaApi, uploadsApi } from '@railside/domain/media';
import { recordsApi } from '@railside/domain/records';
import { writePaddedClip } from '../../apps/server/src/testing/clips.ts';
import { openEmptyUpload, sha256, storedHash } from '../../apps/server/src/testing/media.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { shown } from '../support/controls.ts';
import { expect, test } from '../support/fixtures.ts';
import { chooseVideo } from '../support/media.ts';
import { LOOPBACK } from '../support/network/proxies.ts';
import { startTlsProxy } from '../support/network/tls-proxies.ts';
import { startUplink } from '../support/network/uplink.ts';

for (const name of ['caddy', 'nginx'] as const) {
  test(`${name} offers only HTTP/1.1, and passes a chunk on as it arrives`, async ({ server }) => {
    await using cleanup = new AsyncDisposableStack();
    const { port, ca } = await startTlsProxy(cleanup, name, new URL(server.url).host);
    const socket = connect({ host: LOOPBACK, port, ca, ALPNProtocols: ['h2', 'http/1.1'] });
    await once(socket, 'secureConnect');
    expect([false, 'http/1.1']).toContain(socket.alpnProtocol);
    socket.destroy();

    const rider = await server.user('rider');
    const { id, token } = await openEmptyUpload(rider, 2 * CHUNK_BYTES);
    const path = routePath(uploadsApi.putChunk, { id, n: 0 });
    const headers = { authorization: `Bearer ${token}`, 'content-length': CHUNK_BYTES };
    const sending = request({ host: LOOPBACK, port, ca, method: 'PUT', path, headers });
    const status = () => rider.call(uploadsApi.status, { params: { id } });
    sending.write(Buffer.alloc(MIB));
    await expect.poll(async () => (await status()).partial[0]?.bytes).toBeGreaterThan(MIB / 2);

    const [answer] = await once(sending.end(Buffer.alloc(CHUNK_BYTES - MIB)), 'response');
    expect(answer).toMatchObject({ statusCode: 200, httpVersion: '1.1' });
    expect(answer.headers['alt-svc']).toBeUndefined();
    expect((await status()).chunks).toEqual([0]);
  });

  test(`the web app uploads through ${name} on a link that keeps dropping`, async ({
    server,
    open,
  }, testInfo) => {
    await using cleanup = new AsyncDisposableStack();
    const proxy = await startTlsProxy(cleanup, name, new URL(server.url).host);
    const conditions = { megabitsPerSecond: 10, roundTripMs: 100, windowBytes: MIB / 4 };
    const link = cleanup.use(
      await startUplink({ ...conditions, resetAfterBytes: 3 * MIB }, proxy.port),
    );
    const origin = `https://${LOOPBACK}:${link.port}`;
    const rider = await server.user('rider');
    const id = await createRecord(rider, 'ride', { rideDate: '2026-05-04' });
    const video = await writePaddedClip(testInfo.outputPath('ride.mp4'), 17 * MIB);
    let socketSpoke = false;
    const page = await open(rider, `${origin}/app/rides/${id}`, {
      ignoreHTTPSErrors: true,
      prepare: async (opening) =>
        opening.on('websocket', (ws) => ws.on('framereceived', () => (socketSpoke = true))),
    });

    await chooseVideo(page, video);
    await expect(shown(page, 'Your ride is in')).toBeVisible({ timeout: 120_000 });
    expect(await storedHash(rider, id)).toBe(sha256(await readFile(video)));
    expect(socketSpoke).toBe(true);

    const { videoKey } = await rider.call(recordsApi.ride, { params: { id } });
    const asked = await page.request.get(
      `${origin}${routePath(mediaApi.link, { key: videoKey ?? '' })}?copy=original`,
      { headers: { authorization: `Bearer ${rider.token}` } },
    );
    expect(await asked.json()).toMatchObject({ url: expect.stringContaining(`${origin}/media/`) });
  });
}
