import { recordsApi } from '@railside/domain/records';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { eraseRecords } from './erasure.ts';
import { forgetOldMarks } from './marks.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

export const journal: Subject = {
  routes: [
    serve(recordsApi.push, (ctx, { user, body }) => pushChanges(ctx, user.id, body)),
    serve(recordsApi.pull, (ctx, { user, query }) => pullChanges(ctx, user.id, query)),
  ],
  eraseUser: eraseRecords,
  tidy: forgetOldMarks,
};
