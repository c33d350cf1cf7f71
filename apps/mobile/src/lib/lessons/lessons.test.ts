import { describe, expect, it } from 'vitest';
import { ApiError } from '../apiError';
import { MemoryStorage } from '../journal/testing/memory';
import { withHours } from './hours';
import { NoteOutbox, withChanges, type NoteChange } from './noteOutbox';

const change = (noteId: string, text: string | null, atSec = 0): NoteChange => ({
  lessonId: 'lesson',
  noteId,
  note: text === null ? null : { atSec, kind: 'note', text },
});

function outboxOver(storage: MemoryStorage, answer: (change: NoteChange) => Promise<void>) {
  const sent: NoteChange[] = [];
  const refused: unknown[] = [];
  const outbox = new NoteOutbox({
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

  it('reports a refused note once, and carries on', async () => {
    const { outbox, sent, refused } = outboxOver(new MemoryStorage(), ({ noteId }) =>
      noteId === 'a' ? Promise.reject(new ApiError(409, 'too_many_notes', '')) : online(),
    );
    await outbox.add(change('a', ''));
    await outbox.add(change('b', null));
    expect([sent, refused.length]).toEqual([[change('b', null)], 1]);
  });

  it('lays unsent changes over the saved notes, in order of time', () => {
    const saved = ['a', 'b'].map((id) => ({ id, atSec: 20, kind: 'good' as const, text: id }));
    const shown = withChanges(saved, [change('a', null), change('c', 'New', 5)]);
    expect(shown.map((note) => note.text)).toEqual(['New', 'b']);
  });
});

describe('weekly hours', () => {
  it('are added to several days, joining any that they touch', () => {
    const monday = { weekday: 1, startTime: '09:00', endTime: '12:00' };
    expect(withHours([monday, { ...monday, weekday: 3 }], [0, 1], { from: 720, to: 1440 })).toEqual(
      [
        { weekday: 1, startTime: '09:00', endTime: '24:00' },
        { weekday: 3, startTime: '09:00', endTime: '12:00' },
        { weekday: 0, startTime: '12:00', endTime: '24:00' },
      ],
    );
  });
});
