import type { OutgoingHttpHeaders } from 'node:http';
import { Readable } from 'node:stream';
import { ARCHIVES_AT_ONCE } from '@railside/domain/archive';
import { MINUTE, Refusal } from '@railside/domain/core';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { callerOfSession, signedOut } from '../accounts/callers.ts';
import { users } from '../accounts/tables.ts';
import type { Context } from '../platform/context.ts';
import { only } from '../platform/db/database.ts';
import type { Caller } from '../platform/subject.ts';
import { translatorFor } from '../texts/translate.ts';
import { moneyFiles, profileFiles } from './account.ts';
import { coachingFiles } from './coaching.ts';
import { journalFiles } from './journal.ts';
import { mediaFiles } from './media.ts';
import type { Entries, Holder } from './sheets.ts';
import { writeZip } from './zip.ts';

const LONGEST_STALL = 5 * MINUTE;

/** The account behind each download that this process is writing. */
const running = new Map<FastifyReply, string>();

export function assertMayDownload(userId: string): void {
  if ([...running.values()].filter((id) => id === userId).length < ARCHIVES_AT_ONCE) return;
  throw new Refusal(
    429,
    'archive_busy',
    'Two downloads of your data are running. Wait for one, or cancel it.',
  );
}

async function* contents(ctx: Context, holder: Holder, videos: string): Entries {
  const t = translatorFor(holder);
  const which = videos === 'all' || videos === 'none' ? videos : 'year';
  const guide = t('archive.guide', {
    side: holder.role === 'provider' ? 'provider' : 'rider',
    zone: holder.timezone,
    videos: t(`archive.videos.${which}`, { year: videos }),
  });
  yield { name: `${t('archive.readMe')}.txt`, content: Readable.from(Buffer.from(guide)) };
  yield* profileFiles(ctx, holder);
  if (holder.role === 'rider') yield* journalFiles(ctx, holder);
  yield* coachingFiles(ctx, holder);
  yield* moneyFiles(ctx, holder);
  yield* mediaFiles(ctx, holder, videos);
}

/** An account that is deleted meanwhile would otherwise leave a sound archive with files missing. */
async function* whileSignedIn(ctx: Context, { sessionId }: Caller, entries: Entries): Entries {
  const check = async (): Promise<void> => {
    if (!(await callerOfSession(ctx, sessionId))) throw signedOut();
  };
  for await (const entry of entries) {
    yield entry;
    await check();
  }
  await check();
}

export async function sendArchive(
  ctx: Context,
  caller: Caller,
  videos: string,
  reply: FastifyReply,
): Promise<void> {
  const holder = only(await ctx.db.select().from(users).where(eq(users.id, caller.id)));
  assertMayDownload(caller.id);
  const day = ctx.clock.now().toLocaleDateString('sv', { timeZone: holder.timezone });
  const { raw, request } = reply.hijack();
  raw.writeHead(200, {
    ...(reply.getHeaders() as OutgoingHttpHeaders),
    'content-type': 'application/zip',
    'content-disposition': `attachment; filename="railside-${day}${videos === 'all' ? '' : `-videos-${videos}`}.zip"`,
    // Or nginx would read ahead into a file of its own.
    'x-accel-buffering': 'no',
  });
  if (request.method === 'HEAD') return void raw.end();
  raw.setTimeout(LONGEST_STALL, () => raw.destroy());
  running.set(reply, caller.id);
  await writeZip(whileSignedIn(ctx, caller, contents(ctx, holder, videos)), raw).catch(
    (error: NodeJS.ErrnoException) => {
      const expected = error instanceof Refusal || error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      ctx.log[expected ? 'info' : 'error']({ err: error }, 'an archive was cut short');
    },
  );
  running.delete(reply);
}
