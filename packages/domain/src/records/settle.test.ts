import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Change } from './api.ts';
import { RECORD_LIMITS, type AnyFields } from './fields.ts';
import { withFields, type StampedRecord } from './merge.ts';
import { settleChanges } from './settle.ts';

function journalWithRide() {
  const recordId = randomUUID();
  const facts = {
    records: new Map<string, StampedRecord>(),
    applied: new Set<string>(),
    foreign: new Set<string>(),
    inUse: new Set<string>(),
  };
  const send = (change: Partial<Change>): string => {
    const whole: Change = { id: randomUUID(), kind: 'ride', recordId, ...change };
    const { results, written, newlyApplied } = settleChanges([whole], facts, new Date(0));
    written.forEach((record, id) => facts.records.set(id, record));
    newlyApplied.forEach((id) => facts.applied.add(id));
    return results[0]?.error?.code ?? 'applied';
  };
  const ride = () => facts.records.get(recordId) as StampedRecord;
  const serverWrites = (fields: AnyFields) =>
    facts.records.set(recordId, withFields(ride(), fields));
  send({ fields: { rideDate: '2027-01-05', note: 'first' } });
  return { recordId, facts, send, ride, serverWrites };
}

describe('edits', () => {
  test('two phones editing different fields both win', () => {
    const { send, ride } = journalWithRide();
    send({ baseVersion: 1, fields: { minutes: 40 } });
    send({ baseVersion: 1, fields: { note: 'second' } });
    expect(ride().fields).toMatchObject({ minutes: 40, note: 'second' });
    expect(ride().fields.keptText).toBeUndefined();
  });

  test('the later arrival wins a field, and text that it never saw is kept', () => {
    const { send, ride } = journalWithRide();
    send({ baseVersion: 1, fields: { note: 'from A', feel: 2 } });
    send({ baseVersion: 1, fields: { note: 'from B', feel: 5 } });
    expect(ride().fields).toMatchObject({
      note: 'from B',
      feel: 5,
      keptText: [{ field: 'note', text: 'from A', version: 3 }],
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
    expect(ride().fields.keptText).toEqual([{ field: 'note', text: 'B', version: 4 }]);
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

describe('deleting a ride', () => {
  test('is refused once it has changed or gained a critique', () => {
    const { send, serverWrites } = journalWithRide();
    send({ baseVersion: 1, fields: { feel: 4 } });
    expect(send({ baseVersion: 1, deleted: true })).toBe('ride_changed');
    serverWrites({ critiqueId: randomUUID() });
    expect(send({ baseVersion: 2, deleted: true })).toBe('ride_changed');
    expect(send({ baseVersion: 3, deleted: true })).toBe('applied');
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
