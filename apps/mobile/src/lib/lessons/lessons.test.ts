import { ApiError } from '@railside/client/api';
import { describe, expect, it } from 'vitest';
import { MemoryStorage } from '../journal/testing/memory';
import { changeHours, shownHours } from './hours';
import { LESSON_NOTES_KEY, NoteOutbox, withChanges, type NoteChange } from './noteOutbox';

const change = (noteId: string, text: string | null, atSec = 0): NoteChange => ({
  lessonId: 'lesson',
  noteId,
  note: text === null ? null : { atSec, kind: 'note', text },
});

function outboxOver(storage: MemoryStorage, answer: (change: NoteChange) => Promise<void>) {
  const sent: NoteChange[] = [];
  const refused: unknown[] = [];
  const outbox = new NoteOutbox(LESSON_NOTES_KEY, {
    storage,
    send: (one) => answer(one).then(() => void sent.push(one)),
    onRefused: (error) => refused.push(error),
  });
  return { outbox, sent, refused };
}

const online = (): Promise<void> => Promise.resolve();
const offline = (): Promise<void> => Promise.reject(new ApiError(0, 'offline', ''));

describe('the note outbox', () => {
  it('keeps notes through no signal and a restart, and sends each in its last state', async () => {
    const storage = new MemoryStorage();
    const before = outboxOver(storage, offline);
    for (const one of [change('a', ''), change('b', 'Halt'), change('a', 'Good stop')]) {
      await before.outbox.add(one);
    }
    const { outbox, sent } = outboxOver(storage, online);
    await outbox.flush();
    expect(sent).toEqual([change('b', 'Halt'), change('a', 'Good stop')]);
    expect(outbox.state.get().unsent).toEqual([]);
  });

  it('keeps the notes of two tabs that are both without signal', async () => {
    const storage = new MemoryStorage();
    const [one, other] = [outboxOver(storage, offline), outboxOver(storage, offline)];
    await other.outbox.flush();
    await one.outbox.add(change('a', 'Halt'));
    await other.outbox.add(change('b', 'Trot'));
    const { outbox, sent } = outboxOver(storage, online);
    await outbox.flush();
    expect(sent).toEqual([change('a', 'Halt'), change('b', 'Trot')]);
  });

  it('sends an edit made while the note was on its way', async () => {
    const edits = [change('a', 'Edited')];
    const { outbox, sent } = outboxOver(new MemoryStorage(), () => {
      for (const edit of edits.splice(0)) void outbox.add(edit);
      return online();
    });
    await outbox.add(change('a', ''));
    await outbox.flush();
    expect(sent).toEqual([change('a', ''), change('a', 'Edited')]);
  });

  it('reports a refused note once, keeps its words, and carries on', async () => {
    const { outbox, sent, refused } = outboxOver(new MemoryStorage(), ({ noteId }) =>
      noteId === 'a' ? Promise.reject(new ApiError(409, 'too_many_notes', '')) : online(),
    );
    await outbox.add(change('a', 'Halt'));
    await outbox.add(change('b', null));
    expect([sent, refused.length]).toEqual([[change('b', null)], 1]);
    expect(outbox.state.get().unsent).toEqual([{ ...change('a', 'Halt'), refused: true }]);
  });

  it.each([401, 429])('keeps a note through a %i, which passes', async (status) => {
    const { outbox, refused } = outboxOver(new MemoryStorage(), () =>
      Promise.reject(new ApiError(status, 'passing', '')),
    );
    await outbox.add(change('a', 'Halt'));
    expect([outbox.state.get().unsent, refused]).toEqual([[change('a', 'Halt')], []]);
  });

  it('lays unsent changes over the saved notes, in order of time', () => {
    const saved = ['a', 'b'].map((id) => ({ id, atSec: 20, kind: 'good' as const, text: id }));
    const shown = withChanges(saved, [change('a', null), change('c', 'New', 5)]);
    expect(shown.map((note) => note.text)).toEqual(['New', 'b']);
  });
});

describe('weekly hours', () => {
  const on = (weekday: number, startTime: string, endTime: string) => ({
    weekday,
    startTime,
    endTime,
  });
  const hours = (weekdays: number[], from: number, to: number) => ({
    weekdays,
    hours: { from: from * 60, to: to * 60 },
  });

  it('are added to several days, joining any that they touch', () => {
    const week = [on(1, '09:00', '12:00'), on(3, '09:00', '12:00')];
    expect(changeHours(week, { add: hours([0, 1], 12, 24) })).toEqual([
      on(0, '12:00', '24:00'),
      on(1, '09:00', '24:00'),
      on(3, '09:00', '12:00'),
    ]);
  });

  it('are shortened on every ticked day, leaving other days and other hours alone', () => {
    const week = [
      on(1, '09:00', '17:00'),
      on(2, '09:00', '17:00'),
      on(3, '09:00', '17:00'),
      on(5, '08:00', '18:00'),
      on(5, '19:00', '21:00'),
    ];
    const change = { remove: hours([1, 3, 5], 9, 17), add: hours([1, 3, 5], 9, 12) };
    expect(changeHours(week, change)).toEqual([
      on(1, '09:00', '12:00'),
      on(2, '09:00', '17:00'),
      on(3, '09:00', '12:00'),
      on(5, '09:00', '12:00'),
      on(5, '19:00', '21:00'),
    ]);
  });

  it('run from Saturday night into Sunday, and are shown and removed as one', () => {
    const night = hours([6], 22.5, 26);
    const week = changeHours([], { add: night });
    expect(week).toEqual([on(0, '00:00', '02:00'), on(6, '22:30', '24:00')]);
    expect(shownHours(week)).toEqual([{ weekday: 6, ...night.hours }]);
    expect(changeHours(week, { remove: night })).toEqual([]);
  });

  it('are shown a day at a time when they never stop', () => {
    const week = changeHours([], { add: hours([0, 1, 2, 3, 4, 5, 6], 0, 24) });
    expect(shownHours(week).map(({ from, to }) => to - from)).toEqual(Array(7).fill(24 * 60));
    expect(changeHours(week, { remove: hours([3], 0, 24) })).toHaveLength(6);
  });
});
