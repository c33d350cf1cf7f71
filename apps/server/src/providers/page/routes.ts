import { notFound } from '@railside/domain/core';
import { providersApi, type PublicPage } from '@railside/domain/providers';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../platform/context.ts';
import { serve, type Endpoint } from '../../platform/http/endpoint.ts';
import { ownPageSlug, pageOwner, turnPage } from './pages.ts';
import { pagePicture } from './picture.ts';
import { pageUrl, sendPage } from './render.ts';

async function ownPage(ctx: Context, request: FastifyRequest, userId: string): Promise<PublicPage> {
  const slug = await ownPageSlug(ctx, userId);
  return { url: slug && pageUrl(ctx, request, slug) };
}

export const pageRoutes: Endpoint[] = [
  serve(providersApi.ownPage, (ctx, { user, request }) => ownPage(ctx, request, user.id)),
  serve(providersApi.turnPage, async (ctx, { user, body, request }) => {
    await turnPage(ctx, user.id, body.on);
    return ownPage(ctx, request, user.id);
  }),
  serve(providersApi.page, (ctx, { params, query, request, reply }) =>
    sendPage(ctx, { ...params, ...query }, request, reply),
  ),
  serve(providersApi.pagePicture, async (ctx, { params, reply }) => {
    const owner = await pageOwner(ctx, params.slug);
    if (!owner) throw notFound('page');
    return reply.type('image/jpeg').send(await pagePicture(ctx, owner.photoKey));
  }),
];
