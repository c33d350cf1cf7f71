import { createListeners } from '@railside/client/state';
import type { Replay } from '@railside/domain/replays';
import type { SeatStatus } from '@railside/domain/rooms';
import { expect, test, vi } from 'vitest';
import { Announcer } from '../call/cues';
import { LOBBY_VIEW, type CallView } from '../call/view';
import type { StartTake, TakeOptions } from './ports';
import { Recorder, type RecorderState } from './recorder';
import { recordingStanding, type RecordingFacts } from './standing';

const seat = (stoppedAt = 0, recorder: RecorderState = 'idle') =>
  ({ muted: false, interrupted: false, replay: { recorder, stoppedAt } }) as SeatStatus;
const OLD_APP = { ...seat(), replay: null };
const PICTURE = { getTracks: () => [] };
const LIVE: CallView = { ...LOBBY_VIEW, phase: 'live', camera: seat(), remote: PICTURE };

function coach({ able = true } = {}) {
  const changes = createListeners();
  const call = {
    view: LIVE,
    now: 5000,
    subscribe: changes.add,
    serverNow: () => call.now,
    voices: () => [],
  };
  const running = new Set<TakeOptions>();
  const startTake = vi.fn<StartTake>((take) => {
    running.add(take);
    return { stop: async () => void running.delete(take) };
  });
  const [keep, onRiderStop] = [vi.fn(async () => undefined), vi.fn()];
  const recorder = new Recorder({
    ...{ call, keep, onRiderStop, startAt: 1000, onFault: () => undefined },
    startTake: able ? startTake : null,
  });
  return {
    ...{ recorder, call, running, startTake, keep, onRiderStop },
    says: () => recorder.state.get().recorder,
    see(change: Partial<CallView>) {
      call.view = { ...LIVE, ...change };
      changes.emit();
    },
  };
}

test('it records only from the start, and while both agree', async () => {
  const { recorder, call, running, says, see } = coach();
  see({});
  expect([running.size, says()]).toEqual([0, 'idle']);
  call.now = 999;
  recorder.setAgreed(500);
  expect([running.size, says()]).toEqual([0, 'idle']);
  call.now = 1000;
  see({});
  expect([running.size, says()]).toEqual([1, 'recording']);
  recorder.setAgreed(null);
  expect([running.size, says()]).toEqual([0, 'idle']);
  recorder.setAgreed(500);
  await recorder.close();
  expect(running.size).toBe(0);
});

test('a break ends the take, but a pocket phone or a lost picture does not', () => {
  const { recorder, running, startTake, see } = coach();
  recorder.setAgreed(500);
  const [take] = running;
  see({ pocket: seat() });
  expect(take?.sources().picture).toBe(PICTURE);
  see({ pocket: seat(), camera: null });
  expect(take?.sources().picture).toBeNull();
  expect(startTake).toHaveBeenCalledOnce();
  see({ phase: 'reconnecting', camera: null });
  expect(running.size).toBe(0);
  see({});
  expect(running.size).toBe(1);
});

test.each(['camera', 'pocket'] as const)('a stop from the %s holds with no server', (from) => {
  const { recorder, running, onRiderStop, see } = coach();
  recorder.setAgreed(500);
  see({ [from]: seat(4000) });
  see({ [from]: seat(4000) });
  see({});
  expect([running.size, onRiderStop.mock.calls]).toEqual([0, [[4000]]]);
  recorder.setAgreed(4001);
  expect(running.size).toBe(1);
});

test('it does not record beside a phone that cannot show it', () => {
  const { recorder, running, says, see } = coach();
  recorder.setAgreed(500);
  see({ pocket: OLD_APP });
  expect([running.size, says()]).toEqual([0, 'idle']);
});

test('a device that cannot record, or keeps failing to, says so', () => {
  const phone = coach({ able: false });
  phone.recorder.setAgreed(500);
  expect(phone.says()).toBe('unable');

  const { recorder, running, says } = coach();
  recorder.setAgreed(500);
  const after = [1, 2, 3].map(() => {
    [...running][0]?.onFault(new Error('The encoder was lost.'));
    return says();
  });
  expect([after, running.size]).toEqual([['recording', 'recording', 'unable'], 0]);
});

test('the rider hears each start and stop, and once that the coach cannot record', () => {
  const announcer = new Announcer('camera', LIVE);
  const said = (
    ['idle', 'recording', 'recording', 'idle', 'unable', 'idle', 'unable'] as const
  ).flatMap((recorder) => announcer.cuesFor({ ...LIVE, camera: null, coach: seat(0, recorder) }));
  expect(said).toEqual(['recording', 'recordingStopped', 'cannotRecord']);
});

const AGREED = { asked: true, outlook: 'expected', agreedSince: 500, state: 'recording' } as Replay;
const ended = (change: Partial<Replay>) => ({
  replay: { ...AGREED, agreedSince: null, ...change },
});
const withCoach = (status: SeatStatus) => ({ view: { phase: 'live' as const, coach: status } });

test.each<[string | null, Partial<RecordingFacts>]>([
  ['ready', {}],
  ['recording', withCoach(seat(0, 'recording'))],
  ['recording', { ...withCoach(seat(0, 'recording')), replay: undefined }],
  ['unable', withCoach(OLD_APP)],
  ['stoppedByMe', { stoppedAt: { mine: 500, any: 500 } }],
  ['stoppedByOther', { side: 'provider', stoppedAt: { mine: 0, any: 900 } }],
  ['stoppedByMe', ended({ asked: false })],
  ['stoppedByOther', ended({ outlook: 'coach_stopped' })],
  ['stoppedByMe', { side: 'provider', ...ended({ outlook: 'coach_stopped' }) }],
  [null, ended({ asked: false, state: 'none' })],
  [null, ended({ outlook: 'not_allowed', state: 'none' })],
])('the room says %s (%#)', (standing, facts) => {
  const view = { phase: 'waiting' as const, coach: null };
  const usual = { side: 'rider', view, replay: AGREED, recorder: 'idle' } as const;
  expect(recordingStanding({ ...usual, stoppedAt: { mine: 0, any: 0 }, ...facts })).toBe(standing);
});
