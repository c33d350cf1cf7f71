import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Change, StampedRecord } from './api.ts';
import { applyChanges } from './batch.ts';
import { RECORD_LIMITS, type AnyFields } from './fields.ts';
import { keptKey, keptValue, photoKeysOf } from './kept.ts';
import { keptOf, withFields } from './stamps.ts';

const at = (time: string): string => `2027-01-06T${time}:00.000Z`;

function journalWithRide() {
  const recordId = randomUUID();
  const facts = {
    records: new Map<string, StampedRecord>(),
    applied: new Set<string>(),
    foreign: new Set<string>(),
    inUse: new Set<string>(),
  };
  const send = (change: Partial<Change>, sentAt?: string): string => {
    const whole: Change = { id: randomUUID(), kind: 'ride', recordId, ...change };
    const { results, written, newlyApplied } = applyChanges(
      { changes: [whole], sentAt },
      facts,
      new Date(at('12:00')),
    );
    written.forEach((record, id) => facts.records.set(id, record));
    newlyApplied.forEach((id) => facts.applied.add(id));
    return results[0]?.error?.code ?? 'applied';
  };
  const ride = () => facts.records.get(recordId) as StampedRecord;
  const serverWrites = (fields: AnyFields) =>
    facts.records.set(recordId, withFields(ride(), fields, { id: randomUUID(), madeAt: 0 }));
  const kept = () => keptOf(ride()).map((each) => [each.field, keptValue(each)]);
  const fields = { rideDate: '2027-01-05', note: 'first', exercises: ['circles', 'poles'] };
  send({ madeAt: at('08:00'), fields });
  return { recordId, facts, send, ride, kept, serverWrites };
}

describe('edits', () => {
  test('two phones editing different fields both win', () => {
    const { send, ride } = journalWithRide();
    send({ baseVersion: 1, fields: { minutes: 40 } });
    send({ baseVersion: 1, fields: { note: 'second' } });
    expect(ride().fields).toMatchObject({ minutes: 40, note: 'second' });
    expect(ride().fields.keptText).toBeUndefined();
  });

  test('a change that gives no time wins a field, and what it never saw is kept', () => {
    const { send, ride } = journalWithRide();
    send({ baseVersion: 1, fields: { note: 'from A', feel: 2 } });
    send({ baseVersion: 1, fields: { note: 'from B', feel: 5 } });
    expect(ride().fields).toMatchObject({
      note: 'from B',
      feel: 5,
      keptText: [
        { field: 'feel', value: 2, version: 3 },
        { field: 'note', text: 'from A', version: 3 },
      ],
    });
  });

  test("a phone's own run of offline edits is no conflict", () => {
    const { send, ride } = journalWithRide();
    const id = randomUUID();
    send({ id, baseVersion: 1, fields: { note: 'draft' } });
    send({ baseVersion: 1, after: [id], fields: { note: 'final' } });
    expect(ride().fields.keptText).toBeUndefined();
  });

  test('a phone dismisses only kept text that it has seen, and cannot add any', () => {
    const { send, ride } = journalWithRide();
    for (const note of ['A', 'B', 'C']) send({ baseVersion: 1, fields: { note } });
    send({ baseVersion: 3, fields: { keptText: [{ field: 'note', text: 'forged', version: 9 }] } });
    expect(ride().fields.keptText).toMatchObject([{ field: 'note', text: 'B', version: 4 }]);
  });

  test('a repeated id does nothing', () => {
    const { send, ride } = journalWithRide();
    const edit = { id: randomUUID(), baseVersion: 1, fields: { minutes: 30 } };
    send(edit);
    send({ baseVersion: 2, fields: { minutes: 60 } });
    expect(send(edit)).toBe('applied');
    expect(ride()).toMatchObject({ version: 3, fields: { minutes: 60 } });
  });

  test.each([
    [{ minutes: RECORD_LIMITS.minutes, feel: 5, note: '🐴'.repeat(10) }, 'applied'],
    [{ note: 'x'.repeat(RECORD_LIMITS.note) }, 'applied'],
    [{ note: 'x'.repeat(RECORD_LIMITS.note + 1) }, 'invalid_record'],
    [{ minutes: RECORD_LIMITS.minutes + 1 }, 'invalid_record'],
    [{ feel: 0 }, 'invalid_record'],
    [{ rideDate: '2027-02-29' }, 'invalid_record'],
    [{ rideDate: null }, 'invalid_record'],
    [{ note: 'a\0b' }, 'invalid_record'],
    [{ note: '\ud83d' }, 'invalid_record'],
    [{ videoKey: 'mine-now' }, 'invalid_record'],
    [{ ownerId: randomUUID() }, 'invalid_record'],
    [{ result: { discipline: 'dressage', value: 100.1 } }, 'invalid_record'],
    [{ result: { discipline: 'reining', value: 70, penaltySec: 5 } }, 'invalid_record'],
  ])('field rules, case %#', (fields, outcome) => {
    expect(journalWithRide().send({ baseVersion: 1, fields })).toBe(outcome);
  });

  test.each([
    ['x'.repeat(40), 'applied'],
    ['x'.repeat(41), 'invalid_record'],
    ['  ', 'invalid_record'],
  ])('a horse named "%s" is %s', (name, outcome) => {
    const horse = { kind: 'horse', recordId: randomUUID(), fields: { name } } as const;
    expect(journalWithRide().send(horse)).toBe(outcome);
  });
});

describe('two phones on one field', () => {
  const dressage = (value: number) => ({ discipline: 'dressage', value });
  const early = {
    baseVersion: 1,
    madeAt: at('09:00'),
    fields: { result: dressage(61), minutes: 55 },
  };
  const late = {
    baseVersion: 1,
    madeAt: at('10:00'),
    fields: { result: dressage(66.5), minutes: 70 },
  };

  test.each([
    [early, late],
    [late, early],
  ])('the edit made later wins, whichever arrives first (%#)', (...changes) => {
    const { send, ride, kept } = journalWithRide();
    for (const change of changes) send(change);
    expect(ride().fields).toMatchObject(late.fields);
    expect(Object.fromEntries(kept())).toEqual(early.fields);
  });

  test('a clock that is hours fast, or slow, changes nothing', () => {
    const { send, ride } = journalWithRide();
    send({ ...late, madeAt: at('03:00') }, at('05:00'));
    send({ ...early, madeAt: at('18:00') }, at('21:00'));
    expect(ride().fields.minutes).toBe(70);
  });

  test('an edit always replaces a value that its sender had seen', () => {
    const { send, ride, kept } = journalWithRide();
    send(late);
    send({ ...early, baseVersion: 2 });
    expect([ride().fields.minutes, kept()]).toEqual([55, []]);
  });

  test('`seen` outranks a version that a restore has handed out again', () => {
    const { send, kept } = journalWithRide();
    send({ ...early, fields: { minutes: 55 } });
    send({ ...late, baseVersion: 2, seen: [randomUUID()], fields: { minutes: 70 } });
    expect(kept()).toEqual([['minutes', 55]]);
  });

  test('clearing a field is a value too, and agreeing is no clash', () => {
    const { send, kept } = journalWithRide();
    send({ ...early, fields: { note: null, feel: 3 } });
    send({ ...late, fields: { note: 'Rewritten', feel: 3 } });
    expect(kept()).toEqual([['note', null]]);
  });

  test("of a phone's run of losing edits, only the last is kept", () => {
    const { send, kept } = journalWithRide();
    const id = randomUUID();
    send(late);
    send({ ...early, id, fields: { minutes: 50 } });
    send({ ...early, after: [id], fields: { minutes: 55 } });
    expect(kept()).toEqual([['minutes', 55]]);
  });

  test('dismissing one kept value leaves another that came meanwhile', () => {
    const { send, ride, kept } = journalWithRide();
    for (const note of ['A', 'B']) send({ baseVersion: 1, fields: { note } });
    const dismissed = keptOf(ride()).map(keptKey);
    send({ baseVersion: 1, fields: { note: 'C' } });
    send({ baseVersion: 3, fields: {}, dismissed });
    expect(kept()).toEqual([['note', 'B']]);
  });

  test('a photo that lost a clash is still in use', () => {
    const { send, facts } = journalWithRide();
    const horse = { kind: 'horse', recordId: randomUUID() } as const;
    send({ ...horse, fields: { name: 'Juniper' } });
    for (const photoKey of ['a', 'b']) send({ ...horse, baseVersion: 1, fields: { photoKey } });
    expect(photoKeysOf(facts.records.get(horse.recordId)?.fields ?? {})).toEqual(['b', 'a']);
  });
});

describe('lists', () => {
  test.each([{ listsBefore: { exercises: ['circles', 'poles'] } }, {}])(
    'merge by item, given %j',
    (said) => {
      const { send, ride, kept } = journalWithRide();
      send({ ...said, baseVersion: 1, fields: { exercises: ['circles', 'spins'] } });
      send({ ...said, baseVersion: 1, fields: { exercises: ['poles', 'lines'] } });
      expect([ride().fields.exercises, kept()]).toEqual([['lines', 'spins'], []]);
    },
  );

  test('clearing a list spares an item that its sender never saw', () => {
    const { send, ride } = journalWithRide();
    send({ baseVersion: 1, fields: { exercises: ['circles', 'poles', 'spins'] } });
    send({ baseVersion: 1, fields: { exercises: null } });
    expect(ride().fields.exercises).toEqual(['spins']);
  });
});

describe("a phone's copy after a restore", () => {
  const copy = { stamps: { '*': [1, randomUUID(), 1] }, history: [] } satisfies Change['copy'];

  test.each([
    [{ videoKey: 'mine-now' }],
    [{ keptText: [{ field: 'videoKey', text: 'mine-now', version: 1 }] }],
    [{ keptText: [{ field: 'minutes', value: -1, version: 1 }] }],
    [{ keptText: [{ field: 'note', text: 'a', version: 1, editId: 'not an id' }] }],
  ])('meets the rules of any other change: %j', (fields) => {
    const change = { copy, fields: { rideDate: '2027-01-05', ...fields } };
    expect(journalWithRide().send(change)).toBe('invalid_record');
  });
});

describe('deleting a ride', () => {
  test('is refused once it has changed or gained a critique', () => {
    const { send, serverWrites } = journalWithRide();
    send({ baseVersion: 1, fields: { feel: 4 } });
    expect(send({ baseVersion: 1, deleted: true })).toBe('ride_changed');
    serverWrites({ critiqueId: randomUUID() });
    expect(send({ baseVersion: 2, deleted: true })).toBe('ride_changed');
    expect(send({ baseVersion: 3, deleted: true })).toBe('applied');
  });

  test('is not held up by a request for a critique that has since been declined', () => {
    const { send, serverWrites } = journalWithRide();
    serverWrites({ critiqueId: randomUUID() });
    serverWrites({ critiqueId: null });
    expect(send({ baseVersion: 2, deleted: true })).toBe('applied');
  });

  test("is refused when the deleter's own edit set aside text that they never read", () => {
    const { send } = journalWithRide();
    const id = randomUUID();
    send({ baseVersion: 1, fields: { note: 'theirs' } });
    send({ id, baseVersion: 1, fields: { note: 'mine' } });
    expect(send({ baseVersion: 1, after: [id], deleted: true })).toBe('ride_changed');
  });

  test('is refused while it is under a critique', () => {
    const { send, facts, recordId } = journalWithRide();
    facts.inUse.add(recordId);
    expect(send({ baseVersion: 1, deleted: true })).toBe('ride_in_use');
  });

  test('is not held up by upload progress, and leaves nothing to edit', () => {
    const { send, serverWrites, ride } = journalWithRide();
    serverWrites({ uploadedBytes: 100 });
    expect(send({ baseVersion: 1, deleted: true })).toBe('applied');
    expect(ride().fields).toEqual({});
    expect(send({ baseVersion: 1, fields: { note: 'late' } })).toBe('record_deleted');
  });
});

describe('the 0.1.0 app, whose form sends back only the score of a result', () => {
  const discipline = 'barrel_racing';
  const run = { discipline, value: 17.4, venue: 'Expo', placing: 2, winningSec: 17.1 };
  const noTime = { discipline, value: null, noTime: true, venue: 'Expo' };
  const faster = { discipline, value: 16 };

  test.each([
    ['edits the note', run, { discipline, value: 17.4 }, run, []],
    ['corrects the time', run, { discipline, value: 17.3 }, { ...run, value: 17.3 }, []],
    ['clears the time', run, null, { ...run, value: null }, []],
    ["edits a no-time's note", noTime, null, noTime, []],
    ['times a no-time', noTime, faster, { ...faster, venue: 'Expo' }, []],
    ['beats the winner', run, faster, faster, [['result', run]]],
  ])('loses nothing when it %s', (_name, stored, sent, result, keptValues) => {
    const { send, ride, kept } = journalWithRide();
    send({ baseVersion: 1, fields: { result: stored } });
    expect(send({ baseVersion: 2, fields: { result: sent, note: 'second' } })).toBe('applied');
    expect([ride().fields.result, kept()]).toEqual([result, keptValues]);
  });

  test('differs from the new app, which can clear a venue', () => {
    const { send, ride, kept } = journalWithRide();
    const id = randomUUID();
    send({ id, baseVersion: 1, fields: { result: run } });
    send({ baseVersion: 2, seen: [id], fields: { result: faster } });
    expect([ride().fields.result, kept()]).toEqual([faster, []]);
  });
});
