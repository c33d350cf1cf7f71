import { Refusal } from '@railside/domain/core';
import type {
  ImportOptions,
  ImportReport,
  LoggedRide,
  SimilarChoice,
  SimilarRide,
} from '@railside/domain/imports';
import {
  isBlank,
  isScored,
  resultSchema,
  sameValue,
  type RideFields,
} from '@railside/domain/records';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context.ts';
import { transact } from '../platform/db/database.ts';
import { writeRecords, type RecordWrite, editRecords } from '../records/index.ts';
import { lockJournal } from '../records/store.ts';
import { records } from '../records/tables.ts';
import { planCare, planPlans } from './extras.ts';
import { rememberImport } from './history.ts';
import { importedIds } from './identity.ts';
import { matchRides, type Row } from './matching.ts';
import type { RideLog } from './reading/log.ts';
import { ridePages, type JournalRide } from './rides.ts';
import { Stable } from './stable.ts';
import type { Replaced } from './tables.ts';

export interface ImportRequest extends ImportOptions {
  fileName?: string;
  limit?: number;
}

interface Outcome {
  report: ImportReport;
  additions: RecordWrite[];
  updates: { write: RecordWrite; replaced: Replaced }[];
  stable: Stable;
}

async function deletedIds(ctx: Context, ownerId: string): Promise<Set<string>> {
  const rows = await ctx.db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.ownerId, ownerId), eq(records.deleted, true)));
  return new Set(rows.map(({ id }) => id));
}

const keyOf = ({ sheet, row }: LoggedRide): string => (sheet ? `${sheet}:${row}` : String(row));

function fieldsOf(ride: LoggedRide, stable: Stable): RideFields {
  const { rideDate, type, title, minutes, feel, note, exercises, result, timing } = ride;
  const horseId = stable.findOrAdd(ride.horseName);
  return { rideDate, horseId, type, title, minutes, feel, note, exercises, result, timing };
}

function resultOver(own: RideFields['result'], ofFile: RideFields['result']): RideFields['result'] {
  if (!own || own.discipline !== ofFile?.discipline) return ofFile;
  const { value, noTime, ...details } = own;
  const score = isScored(ofFile) || ofFile.noTime ? {} : { value, ...(noTime && { noTime }) };
  return resultSchema.safeParse({ ...details, ...ofFile, ...score }).data ?? ofFile;
}

/** The file's values go over the journal's, but an empty cell clears nothing. */
function updateOf(journal: JournalRide, ofFile: RideFields): Outcome['updates'] {
  const fields = { ...ofFile, result: resultOver(journal.result, ofFile.result) };
  const changed = Object.entries(fields).filter(
    ([name, value]) => !isBlank(value) && !sameValue(value, journal[name as keyof RideFields]),
  );
  if (changed.length === 0) return [];
  const before = changed.map(
    ([name]) => [name, journal[name as keyof RideFields] ?? null] as const,
  );
  return [
    {
      write: { kind: 'ride', recordId: journal.id, fields: Object.fromEntries(changed) },
      replaced: {
        id: journal.id,
        version: journal.version + 1,
        fields: Object.fromEntries(before),
      },
    },
  ];
}

async function planImport(
  ctx: Context,
  ownerId: string,
  log: RideLog,
  { similar: usualChoice = 'skip', choices = {}, limit = Infinity }: ImportRequest,
): Promise<Outcome> {
  const stable = await Stable.of(ctx, ownerId);
  const helpers = { stable, nextId: importedIds(ownerId, await deletedIds(ctx, ownerId)) };
  const rows = await matchRides(ctx, ownerId, log.rides, helpers);
  const chosen = new Map(Object.entries(choices));
  function choiceOf({ ride, match }: Row): SimilarChoice {
    if (!match) return 'add';
    return match.sure ? 'skip' : (chosen.get(keyOf(ride)) ?? usualChoice);
  }

  const fresh = rows.filter((row) => choiceOf(row) === 'add');
  const rideWrites = fresh.map(({ id, ride }): RecordWrite => ({
    kind: 'ride',
    recordId: id,
    fields: fieldsOf(ride, stable),
  }));

  const unsure = rows.filter(({ match }) => match && !match.sure);
  const needed = unsure.filter((row, index) => index < limit || choiceOf(row) === 'update');
  const byMatch = new Map(needed.map((row) => [row.match?.id ?? '', row]));
  const [similar, updates]: [SimilarRide[], Outcome['updates']] = [[], []];
  for await (const page of ridePages(ctx, [...byMatch.keys()])) {
    for (const ride of page) {
      const row = byMatch.get(ride.id) as Row;
      const choice = choiceOf(row);
      if (choice === 'update') updates.push(...updateOf(ride, fieldsOf(row.ride, stable)));
      const journal = { ...ride, horseName: stable.nameOf(ride.horseId) };
      if (similar.length < limit)
        similar.push({ key: keyOf(row.ride), file: row.ride, journal, choice });
    }
  }

  const { care, writes: careWrites } = await planCare(ctx, ownerId, log.care, helpers);
  const { plans, writes: planWrites } = await planPlans(ctx, ownerId, log.plans, helpers);
  // A list that has to be cut shows what is new.
  const listed = (rows.length > limit && fresh.length > 0 ? fresh : rows).slice(0, limit);
  const report = {
    ...log,
    rides: listed.map((row) => ({ ...row.ride, duplicate: choiceOf(row) !== 'add' })),
    care: care.slice(0, limit),
    plans: plans.slice(0, limit),
    similar,
    skipped: log.skipped.slice(0, limit),
    problems: log.problems.slice(0, limit),
    newRides: fresh.length,
    newCare: careWrites.length,
    newPlans: planWrites.length,
    duplicates: rows.length - fresh.length,
    similarRows: unsure.length,
    updatedRides: updates.length,
    skippedRows: log.skipped.length,
    problemRows: log.problems.length,
    newHorses: stable.added.map(({ name }) => name),
  };
  return { report, additions: [...rideWrites, ...careWrites, ...planWrites], updates, stable };
}

export async function previewImport(
  ctx: Context,
  ownerId: string,
  log: RideLog,
  request: ImportRequest,
): Promise<ImportReport> {
  return (await planImport(ctx, ownerId, log, request)).report;
}

function refuseOpenQuestions(log: RideLog): void {
  if (log.columnQuestion) {
    const message = 'The headings were not understood. Say what each column holds, in `columns`.';
    throw new Refusal(422, 'import_match_columns', message);
  }
  const open = log.problems.find(({ code }) => code === 'ambiguous_date');
  if (open) throw new Refusal(422, 'import_ambiguous_dates', open.message, { value: open.value });
}

/** Saves what is new in a log, and the horses that it names, all together or not at all. */
export function importRides(
  ctx: Context,
  ownerId: string,
  log: RideLog,
  request: ImportRequest,
): Promise<ImportReport> {
  refuseOpenQuestions(log);
  return transact(ctx, async (tx) => {
    await lockJournal(tx, ownerId);
    const { report, additions, updates, stable } = await planImport(tx, ownerId, log, request);
    if (additions.length + updates.length === 0) return report;
    const horses = stable.added.map(({ id, name }): RecordWrite => ({
      kind: 'horse',
      recordId: id,
      fields: { name },
    }));
    await writeRecords(tx, ownerId, [...horses, ...additions]);
    await editRecords(
      tx,
      ownerId,
      updates.map(({ write }) => write),
    );
    await rememberImport(tx, {
      ownerId,
      fileName: request.fileName,
      addedIds: additions.map(({ recordId }) => recordId),
      horseIds: horses.map(({ recordId }) => recordId),
      replaced: updates.map(({ replaced }) => replaced),
    });
    return report;
  });
}
