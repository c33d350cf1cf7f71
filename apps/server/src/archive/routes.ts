import { archiveApi } from '@railside/domain/archive';
import { signedOut } from '../accounts/callers.ts';
import { signToken, viewerOfToken } from '../media/links.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { assertMayDownload, sendArchive } from './download.ts';
import { archiveSize } from './media.ts';

export const dataArchive: Subject = {
  routes: [
    serve(archiveApi.size, (ctx, { user }) => archiveSize(ctx, user.id)),
    serve(archiveApi.link, (ctx, { user, query: { videos = 'all' } }) => {
      assertMayDownload(user.id);
      const { token, expiresAt } = signToken(ctx, `archive-${videos}`, user);
      return { path: `${archiveApi.download.path}?videos=${videos}&token=${token}`, expiresAt };
    }),
    serve(archiveApi.download, async (ctx, { query: { videos, token }, reply }) => {
      const caller = await viewerOfToken(ctx, `archive-${videos}`, token);
      if (!caller) throw signedOut();
      await sendArchive(ctx, caller, videos, reply);
    }),
  ],
};
