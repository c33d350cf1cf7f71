import { buffer } from 'node:stream/consumers';
import { holdsVideosOf, type ArchiveSize } from '@railside/domain/archive';
import { MIB, safeFileName } from '@railside/domain/core';
import { CONTAINER_HEAD_BYTES, containerOf } from '@railside/domain/media';
import { photoKeysOf, typeOfRide } from '@railside/domain/records';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { rideDate, ridesOf } from '../imports/rides.ts';
import { ownedKeys } from '../media/library.ts';
import { total } from '../media/storage.ts';
import { media, type MediaKind, type MediaRow } from '../media/tables.ts';
import { BlobMissing } from '../platform/blobs/store.ts';
import { horseNamer } from '../imports/export.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import { providerProfiles } from '../providers/tables.ts';
import { findRecord } from '../records/index.ts';
import { records } from '../records/tables.ts';
import { critiquesOf } from './coaching.ts';
import { recordsBy } from './journal.ts';
import { sheet, type Entries, type Holder, type Line } from './sheets.ts';
import type { ArchiveEntry } from './zip.ts';

/** With originals, these are what people sent. The server can make every other kind again. */
const SMALL_KINDS: MediaKind[] = ['photo', 'document', 'audio'];

/** About what years of records come to, once compressed. */
const SHEET_BYTES = MIB;

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
};
const VIDEO_EXTENSIONS = { mov: 'mp4', matroska: 'mkv', avi: 'avi', mpegts: 'mts' };

interface Wanted {
  key: string;
  kind: MediaKind;
  /** Its folders and its name, in anyone's words. */
  path: string[];
  /** The ride, care entry or horse that it belongs to. */
  recordId?: string | null | undefined;
}

async function* wantedFiles(ctx: Context, holder: Holder, videos: string): AsyncGenerator<Wanted> {
  const { id: ownerId } = holder;
  const horseName = await horseNamer(ctx, ownerId);
  for await (const horse of recordsBy(ctx, ownerId, 'horse', 'name')) {
    const path = ['Photos', horseName(horse.id)];
    for (const key of photoKeysOf(horse)) yield { key, kind: 'photo', path, recordId: horse.id };
  }
  for await (const { id: key, careId, rideId, ...paper } of recordsBy(
    ctx,
    ownerId,
    'attachment',
    'createdAt',
  )) {
    const care = careId ? await findRecord(ctx, ownerId, 'care', careId) : undefined;
    const ride = rideId ? await findRecord(ctx, ownerId, 'ride', rideId) : undefined;
    const entry = care ?? ride;
    const name = `${care?.careDate ?? ride?.rideDate ?? ''} ${paper.name || entry?.title || entry?.type || paper.format}`;
    const path = ['Attachments', horseName((entry ?? paper).horseId), name];
    yield { key, kind: 'document', path, recordId: entry?.id };
  }
  for await (const { audioKey: key, status, rideId, ...critique } of critiquesOf(ctx, holder)) {
    const path = ['Critique voices', `${critique.rideDate} ${critique.otherName}`];
    if (key && status === 'delivered') yield { key, kind: 'audio', path, recordId: rideId };
  }
  const [profile] = await ctx.db
    .select()
    .from(providerProfiles)
    .where(eq(providerProfiles.userId, ownerId));
  if (profile?.photoKey)
    yield { key: profile.photoKey, kind: 'photo', path: ['Photos', holder.displayName] };
  for (const { key, name, format } of profile?.certificates ?? []) {
    yield {
      key,
      kind: 'document',
      path: ['Certificates', name.replace(/\.(pdf|jpe?g|png|webp)$/i, '') || format],
    };
  }
  // Those that were sent, and then never saved with anything.
  const where = and(eq(media.ownerId, ownerId), inArray(media.kind, ['photo', 'document']));
  const loose = await ctx.db
    .select({ key: media.key, kind: media.kind })
    .from(media)
    .where(where)
    .orderBy(media.createdAt);
  for (const file of loose) yield { ...file, path: ['Other files', file.kind] };

  for await (const ride of recordsBy(ctx, ownerId, 'ride', 'rideDate')) {
    if (!ride.videoKey || !holdsVideosOf(videos, ride.rideDate.slice(0, 4))) continue;
    const name = `${ride.rideDate} ${ride.title || typeOfRide(ride)}`;
    const path = [ride.replay ? 'Lesson replays' : 'Videos', horseName(ride.horseId), name];
    yield { key: ride.videoKey, kind: 'original', path, recordId: ride.id };
  }
}

/** An original is stored as it came, with no type, so its first bytes tell. */
async function extensionOf(ctx: Context, { contentType, blobKey }: MediaRow): Promise<string> {
  if (EXTENSIONS[contentType]) return EXTENSIONS[contentType];
  const head = await buffer(
    await ctx.blobs.read(blobKey, { start: 0, end: CONTAINER_HEAD_BYTES - 1 }),
  );
  if (head.includes('ftypqt')) return 'mov';
  return head.includes('webm') ? 'webm' : VIDEO_EXTENSIONS[containerOf(head) ?? 'mov'];
}

function safePath(path: string[]): string {
  return path
    .filter(Boolean)
    .map((part) => safeFileName(part) || '_')
    .join('/');
}

/** Numbers a name that is taken, as a system that ignores case would see it. */
function uniqueNames(): (stem: string, extension: string) => string {
  const counts = new Map<string, number>();
  function claim(stem: string, extension: string): string {
    const name = `${stem}.${extension}`;
    const count = (counts.get(name.toUpperCase()) ?? 0) + 1;
    counts.set(name.toUpperCase(), count);
    return count === 1 ? name : claim(`${stem} (${count})`, extension);
  }
  return claim;
}

/** Each file under a readable name, and then a list of them all. */
export async function* mediaFiles(ctx: Context, holder: Holder, videos: string): Entries {
  const nameFor = uniqueNames();
  async function open(file: MediaRow, path: string[]): Promise<ArchiveEntry | undefined> {
    try {
      const name = nameFor(safePath(path), await extensionOf(ctx, file));
      return { name, content: await ctx.blobs.read(file.blobKey), store: true };
    } catch (error) {
      if (error instanceof BlobMissing) return undefined;
      throw error;
    }
  }
  const listed = new Map<string, Line>();
  for await (const { key, kind, path, recordId } of wantedFiles(ctx, holder, videos)) {
    if (listed.has(key)) continue;
    // A rider can type anyone's key into a record.
    const [file] = await ctx.db
      .select()
      .from(media)
      .where(and(ownedKeys(holder.id, [key]), eq(media.kind, kind)));
    // An attachment's file may still be on the phone that added it.
    if (!file && kind !== 'document') continue;
    const entry = file && (await open(file, path));
    if (entry) yield entry;
    listed.set(key, {
      File: entry?.name ?? safePath(path),
      Bytes: file?.sizeBytes,
      'Railside ID': recordId,
      Missing: !entry,
    });
  }
  yield* sheet(holder, 'Files', listed.values(), (line) => line);
}

export async function archiveSize({ db }: Context, ownerId: string): Promise<ArchiveSize> {
  const year = sql<string>`left(${rideDate}, 4)`;
  const videoYears = await db
    .select({ year, bytes: total(media.sizeBytes) })
    .from(records)
    .innerJoin(media, eq(media.key, sql`(${records.fields} ->> 'videoKey')::uuid`))
    .where(ridesOf(ownerId))
    .groupBy(year)
    .orderBy(desc(year));
  const others = await db
    .select({ bytes: total(media.sizeBytes) })
    .from(media)
    .where(and(eq(media.ownerId, ownerId), inArray(media.kind, SMALL_KINDS)));
  return { otherBytes: only(others).bytes + SHEET_BYTES, videoYears };
}
