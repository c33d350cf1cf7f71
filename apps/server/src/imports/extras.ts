// The care entries and plans that a log holds among its rides.
import type { LoggedCare, LoggedPlan } from '@railside/domain/imports';
import type { Context } from '../platform/context.ts';
import { recordsOf, type RecordWrite } from '../records/index.ts';
import { asTyped, horseKey } from './identity.ts';
import type { Stable } from './stable.ts';

interface Helpers {
  stable: Stable;
  nextId: (print: string) => string;
}

type Marked<Row> = Row & { duplicate: boolean };

interface Known {
  id: string;
  key: string;
}

/** A row is known if it was imported before, or if the journal has one with the same key. */
function sortOut<Row>(
  rows: Row[],
  known: Known[],
  keyOf: (row: Row) => string,
  nextId: Helpers['nextId'],
): { id: string; row: Marked<Row> }[] {
  const planned = rows.map((row) => ({ row, key: keyOf(row), id: nextId(keyOf(row)) }));
  const plannedIds = new Set(planned.map(({ id }) => id));
  const knownIds = new Set(known.map(({ id }) => id));
  const free = Map.groupBy(
    known.filter(({ id }) => !plannedIds.has(id)),
    ({ key }) => key,
  );
  return planned.map(({ id, key, row }) => ({
    id,
    row: { ...row, duplicate: knownIds.has(id) || !!free.get(key)?.pop() },
  }));
}

const keyFor = (
  kind: string,
  date: string,
  horseName: string | null,
  type?: string | null,
): string => JSON.stringify([kind, date, horseKey(horseName), asTyped(type)]);

export async function planCare(
  ctx: Context,
  ownerId: string,
  rows: LoggedCare[],
  { stable, nextId }: Helpers,
): Promise<{ care: Marked<LoggedCare>[]; writes: RecordWrite[] }> {
  const stored = rows.length > 0 ? await recordsOf(ctx, ownerId, 'care') : [];
  const sorted = sortOut(
    rows,
    stored.map(({ id, careDate, horseId, type }) => ({
      id,
      key: keyFor('care', careDate, stable.nameOf(horseId), type),
    })),
    ({ careDate, horseName, type }) => keyFor('care', careDate, stable.ownName(horseName), type),
    nextId,
  );
  const writes = sorted.flatMap(({ id, row }): RecordWrite[] => {
    const { careDate, type, title, note, status, cost } = row;
    const horseId = !row.duplicate && stable.findOrAdd(row.horseName);
    if (!horseId) return [];
    return [
      {
        kind: 'care',
        recordId: id,
        fields: { horseId, careDate, type, title, note, status, cost },
      },
    ];
  });
  return { care: sorted.map(({ row }) => row), writes };
}

export async function planPlans(
  ctx: Context,
  ownerId: string,
  rows: LoggedPlan[],
  { stable, nextId }: Helpers,
): Promise<{ plans: Marked<LoggedPlan>[]; writes: RecordWrite[] }> {
  const stored = rows.length > 0 ? await recordsOf(ctx, ownerId, 'plan') : [];
  const sorted = sortOut(
    rows,
    stored.map(({ id, planDate, horseId, type }) => ({
      id,
      key: keyFor('plan', planDate, stable.nameOf(horseId), type),
    })),
    ({ planDate, horseName, type }) => keyFor('plan', planDate, stable.ownName(horseName), type),
    nextId,
  );
  const writes = sorted.flatMap(({ id, row }): RecordWrite[] => {
    if (row.duplicate) return [];
    const { planDate, type, title, minutes, note, venue } = row;
    const horseId = stable.findOrAdd(row.horseName);
    return [
      {
        kind: 'plan',
        recordId: id,
        fields: { horseId, planDate, type, title, minutes, note, venue },
      },
    ];
  });
  return { plans: sorted.map(({ row }) => row), writes };
}
