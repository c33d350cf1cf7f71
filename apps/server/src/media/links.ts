import { later, notFound, Refusal, routePath } from '@railside/domain/core';
import { MEDIA_LINK_LIFE, mediaApi, type MediaLink } from '@railside/domain/media';
import { callerOfSession } from '../accounts/callers.ts';
import type { Context } from '../platform/context.ts';
import { keyedHash } from '../platform/signing.ts';
import type { Caller } from '../platform/subject.ts';
import { closeUpCopy } from './closeups/rows.ts';
import { maySee } from './grants.ts';
import { bestCopy, findMedia } from './library.ts';
import type { MediaRow } from './tables.ts';
import { sameToken } from './tokens.ts';

type Copy = 'playback' | 'close' | 'original';

function linkToken(ctx: Context, key: string, sessionId: string, expiry: string): string {
  const claims = `${sessionId}.${expiry}`;
  return `${claims}.${keyedHash(ctx, 'media-link', `${key}.${claims}`)}`;
}

/** A token that opens the thing named by `key` for a short while, on behalf of this sign-in. */
export function signToken(
  ctx: Context,
  key: string,
  viewer: Caller,
): { token: string; expiresAt: Date } {
  const expiresAt = later(ctx.clock.now(), MEDIA_LINK_LIFE);
  return { token: linkToken(ctx, key, viewer.sessionId, String(expiresAt.getTime())), expiresAt };
}

/** Undefined once the sign-in has ended. A false or expired token is refused. */
export function viewerOfToken(
  ctx: Context,
  key: string,
  token: string,
): Promise<Caller | undefined> {
  const [sessionId = '', expiry = ''] = token.split('.');
  const signed = sameToken(token, linkToken(ctx, key, sessionId, expiry));
  if (!signed || Number(expiry) <= ctx.clock.now().getTime()) {
    throw new Refusal(403, 'link_expired', 'This link is not valid, or has expired.');
  }
  return callerOfSession(ctx, sessionId);
}

async function fileToLink(
  ctx: Context,
  viewer: Caller,
  key: string,
  copy: Copy,
): Promise<MediaRow> {
  const file = await findMedia(ctx, key);
  if (!file || !(await maySee(ctx, viewer, file))) throw notFound('file');
  if (file.kind !== 'original') return file;
  if (copy === 'original') {
    // The original may say where it was filmed.
    if (file.ownerId === viewer.id) return file;
    throw new Refusal(403, 'forbidden', 'Only its owner can have the original of a video.');
  }
  const made = await (copy === 'close' ? closeUpCopy : bestCopy)(ctx, key);
  if (made) return made;
  const missing =
    copy === 'close' ? 'The video has no close-up yet.' : 'The video is still being prepared.';
  throw new Refusal(409, 'not_playable_yet', missing);
}

/** A link names one copy, so the bytes behind it never change while a player reads them. */
export async function signLink(
  ctx: Context,
  viewer: Caller,
  { key, copy, origin }: { key: string; copy: Copy; origin: string },
): Promise<MediaLink> {
  const file = await fileToLink(ctx, viewer, key, copy);
  const { token, expiresAt } = signToken(ctx, file.key, viewer);
  return {
    url: `${origin}${routePath(mediaApi.file, { key: file.key })}?token=${token}`,
    expiresAt: expiresAt.toISOString(),
    video: file.shape,
  };
}

/** Checks the viewer again, so that a link dies with the sign-in and the grant behind it. */
export async function fileBehindLink(ctx: Context, key: string, token: string): Promise<MediaRow> {
  const [viewer, file] = await Promise.all([viewerOfToken(ctx, key, token), findMedia(ctx, key)]);
  if (!file || !viewer || !(await maySee(ctx, viewer, file))) throw notFound('file');
  return file;
}
