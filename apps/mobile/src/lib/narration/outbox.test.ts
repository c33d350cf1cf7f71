import { ApiError } from '@railside/client/api';
import { FakeTimers } from '@railside/client/testing';
import { rideSecAt, type Delivery } from '@railside/domain/critiques';
import { describe, expect, it, vi } from 'vitest';
import { NO_PEERS } from '../journal/peers';
import type { CritiqueStanding, DeliveryLine } from './courier';
import { Outbox, sendStanding, TYPING_PAUSE } from './outbox';
import { DraftShelf } from './shelf';
import { memoryFiles } from './testing/devices';
import { openStudio, WRITE_UP } from './testing/studio';

const ID = 'critique';
const CORRECTED = { summary: 'Sit deeper into the halt.', homework: ['', ' Eyes up ', ' '] };
const offline = (): ApiError => new ApiError(0, 'offline', "You're offline");

function fakeServer() {
  const server = {
    online: false,
    losesAnswer: false,
    /** Runs as each segment arrives, and says whether it has sound in it. */
    onPut: (_count: number): boolean => true,
    puts: 0,
    held: new Set(['from-a-discarded-draft']),
    delivered: [] as Delivery[],
    critique: {
      status: 'in_review',
      deliveredAt: null,
      summary: null,
      riderName: 'Test Rider',
    } as CritiqueStanding,
    deliverAs(summary: string) {
      Object.assign(server.critique, {
        status: 'delivered',
        deliveredAt: '2027-01-01T00:00:00Z',
        summary,
      });
    },
  };
  function reach(): void {
    if (!server.online) throw offline();
  }
  function reachOpen(): void {
    reach();
    if (server.critique.status !== 'in_review') throw new ApiError(409, 'critique_status', 'No');
  }
  const line: DeliveryLine = {
    heldSegments: async () => (reachOpen(), [...server.held]),
    putSegment: async (id) => (reachOpen(), server.onPut(++server.puts) && !!server.held.add(id)),
    deleteSegment: async (id) => void server.held.delete(id),
    async deliver(delivery) {
      reachOpen();
      server.delivered.push(delivery);
      server.deliverAs(delivery.summary);
      if (!server.losesAnswer) return server.critique;
      server.online = false;
      throw offline();
    },
  };
  return Object.assign(server, { line, get: async () => (reach(), server.critique) });
}

async function launch(server: ReturnType<typeof fakeServer>, files = memoryFiles()) {
  const timers = new FakeTimers();
  const shelf = new DraftShelf({
    list: async () => (files.texts.size > 0 ? [ID] : []),
    files: () => files,
    line: () => server.line,
    tabs: () => NO_PEERS,
  });
  const told = { onSent: vi.fn(), onStopped: vi.fn() };
  const outbox = new Outbox({ shelf, critique: server.get, timers, ...told });
  const quit = outbox.start();
  await outbox.review();
  const standing = () => {
    const draft = shelf.state.get().drafts[ID];
    return draft && sendStanding(draft);
  };
  async function regainSignal(milliseconds = 500): Promise<void> {
    server.online = true;
    outbox.wake();
    await timers.pass(milliseconds);
  }
  return { timers, shelf, outbox, files, quit, standing, regainSignal, ...told };
}

/** Three segments, a summary, and a tap on Send with no signal. */
async function waitingSend() {
  const server = fakeServer();
  const app = await launch(server);
  const hold = app.shelf.hold(ID);
  const { draft, courier } = await hold.ready;
  const studio = await openStudio(app.files, draft);
  for (const seconds of [1, 2, 3]) {
    studio.player.seek(seconds * 10);
    await studio.speak(seconds);
  }
  app.outbox.type(ID, draft, WRITE_UP);
  await app.outbox.send(ID, draft, 'Test Rider');
  await app.timers.pass(500);
  expect(app.standing()).toBe('waiting');
  return { ...app, server, draft, courier, studio, leaveStudio: hold.release };
}

describe('a send that waits for signal', () => {
  it('goes once the studio is left, by its own retries, and takes the draft with it', async () => {
    const { server, timers, files, leaveStudio, standing, onSent } = await waitingSend();
    leaveStudio();
    await timers.pass(120_000);
    server.online = true;
    await timers.pass(60_000);
    expect(server.delivered).toMatchObject([WRITE_UP]);
    expect([...server.held]).toEqual(server.delivered[0]?.segments.map(({ id }) => id));
    expect([standing(), files.texts.size, files.voice.size]).toEqual([undefined, 0, 0]);
    expect(onSent).toHaveBeenCalledOnce();
  });

  it('carries a correction, once the typing has stopped, without its blank lines', async () => {
    const { server, outbox, draft, timers, regainSignal } = await waitingSend();
    outbox.type(ID, draft, CORRECTED);
    await regainSignal(TYPING_PAUSE - 100);
    expect(server.delivered).toEqual([]);
    await timers.pass(500);
    expect(server.delivered).toMatchObject([{ summary: CORRECTED.summary, homework: ['Eyes up'] }]);
  });

  it('goes after a restart', async () => {
    const { server, outbox, draft, files, timers, quit } = await waitingSend();
    outbox.type(ID, draft, CORRECTED);
    await timers.pass(100);
    quit();
    const restarted = await launch(server, files);
    expect(restarted.standing()).toBe('waiting');
    await restarted.regainSignal();
    expect(server.delivered).toMatchObject([{ summary: CORRECTED.summary }]);
  });

  it('is held, and says so, while its summary is too short', async () => {
    const { server, outbox, draft, standing, regainSignal } = await waitingSend();
    outbox.type(ID, draft, { summary: 'Sit', homework: [] });
    await regainSignal(60_000);
    expect([standing(), server.delivered]).toEqual(['unfinished', []]);
    outbox.type(ID, draft, CORRECTED);
    await regainSignal(TYPING_PAUSE + 500);
    expect(server.delivered).toHaveLength(1);
  });

  it('is taken back by recording more', async () => {
    const { server, studio, standing, regainSignal } = await waitingSend();
    await studio.speak(1);
    await regainSignal(60_000);
    expect([standing(), server.delivered]).toEqual(['unsent', []]);
  });

  it('is not delivered if it is cancelled while the voice goes up', async () => {
    const { server, draft, regainSignal } = await waitingSend();
    server.onPut = () => (draft.withdrawSend(), true);
    await regainSignal(60_000);
    expect([server.puts, server.delivered]).toEqual([3, []]);
  });

  it('resumes after a lost connection, sending only what is missing', async () => {
    const { server, regainSignal } = await waitingSend();
    server.onPut = (count) => {
      if (count === 3) throw offline();
      return true;
    };
    await regainSignal(60_000);
    expect([server.puts, server.delivered.length]).toEqual([4, 1]);
  });

  it('does not wait behind every try that a dead link left queued', async () => {
    const { server, courier } = await waitingSend();
    server.online = true;
    const asked = vi.spyOn(server.line, 'heldSegments');
    for (let segment = 0; segment < 30; segment += 1) courier.sendAhead();
    await courier.submit(() => WRITE_UP);
    expect(asked).toHaveBeenCalledTimes(2);
  });

  it('stops at a damaged segment, cuts it out, and then sends the rest in step', async () => {
    const { server, outbox, draft, regainSignal } = await waitingSend();
    server.onPut = (count) => count !== 2;
    await regainSignal(60_000);
    expect(draft.state.get().send?.status).toEqual({ kind: 'damaged', lostSec: 2 });
    await outbox.send(ID, draft, 'Test Rider');
    await regainSignal();
    expect(server.delivered[0]?.segments).toHaveLength(2);
    expect(rideSecAt(server.delivered[0]?.playback ?? [], 1.5)).toBe(30.017);
  });

  it.each([
    [413, 'narration_too_long', 'refused'],
    [429, 'too_many_requests', 'waiting'],
    [401, 'unauthorized', 'waiting'],
    [503, 'unavailable', 'waiting'],
  ])('after a %i (%s) is %s', async (status, code, expected) => {
    const { server, standing, regainSignal } = await waitingSend();
    server.onPut = () => {
      throw new ApiError(status, code, code);
    };
    await regainSignal();
    expect(standing()).toBe(expected);
  });
});

describe('a send whose critique has closed', () => {
  it('counts as sent, once, if only its answer was lost', async () => {
    const { server, files, quit, regainSignal } = await waitingSend();
    server.losesAnswer = true;
    await regainSignal();
    quit();
    const restarted = await launch(server, files);
    await restarted.regainSignal();
    expect([server.delivered.length, restarted.standing()]).toEqual([1, undefined]);
    expect(restarted.onSent).toHaveBeenCalledOnce();
  });

  it('says that a correction came too late', async () => {
    const { server, outbox, draft, standing, regainSignal, onSent } = await waitingSend();
    server.losesAnswer = true;
    await regainSignal();
    outbox.type(ID, draft, { ...WRITE_UP, homework: ['Eyes up'] });
    await regainSignal(60_000);
    expect([server.delivered.length, standing()]).toEqual([1, 'uncorrected']);
    expect(onSent).not.toHaveBeenCalled();
  });

  it.each(['lapsed', 'deliveredElsewhere'])('is kept as %s until it is discarded', async (why) => {
    const { server, files, quit, regainSignal, onStopped } = await waitingSend();
    if (why === 'lapsed') server.critique.status = 'expired';
    else server.deliverAs('Written on the laptop, at greater length.');
    await regainSignal(60_000);
    expect(onStopped).toHaveBeenCalledOnce();
    quit();

    const { shelf, outbox, standing } = await launch(server, files);
    expect([standing(), shelf.state.get().drafts[ID]?.notes]).toEqual([why, WRITE_UP]);
    await outbox.discard(ID);
    expect([standing(), files.texts.size, server.delivered]).toEqual([undefined, 0, []]);
  });

  it('goes with a ride that the provider hands back', async () => {
    const { server, standing, regainSignal, onStopped } = await waitingSend();
    Object.assign(server.critique, { status: 'expired', expiryCause: 'handed_back' });
    await regainSignal();
    expect([standing(), onStopped.mock.calls]).toEqual([undefined, []]);
  });
});

describe('a draft that was never sent, once the server says that its critique has closed,', () => {
  const expired = { status: 'expired', expiryCause: 'undelivered' };
  const delivered = { status: 'delivered', deliveredAt: '2027-01-01T00:00:00Z' };

  it.each([
    ['keeps a summary that was being typed', 'Sit dee', expired, 'lapsed'],
    ['goes if nothing was typed', ' ', expired, undefined],
    ['goes if the provider delivered from another device', 'Sit dee', delivered, undefined],
  ])('%s', async (_, summary, closed, expected) => {
    const server = fakeServer();
    const { shelf, outbox, standing } = await launch(server);
    const { draft } = await shelf.hold(ID).ready;
    await draft.saveNotes({ summary, homework: [''] });
    Object.assign(server.critique, closed);
    await outbox.review();
    expect(standing()).toBe('unsent');

    server.online = true;
    await outbox.review();
    expect(standing()).toBe(expected);
    expect(shelf.state.get().drafts[ID]?.send?.riderName).toBe(expected && 'Test Rider');
  });
});
