import { recordsApi } from '@railside/domain/records';
import { erasureDue } from '../accounts/events.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { eraseRecords, unnameCoach } from './erasure.ts';
import { forgetOldMarks } from './marks.ts';
import { pullChanges } from './pull.ts';
import { pushChanges } from './push.ts';

export const journal: Subject = {
  routes: [
    serve(recordsApi.push, (ctx, { user, body }) => pushChanges(ctx, user.id, body)),
    serve(recordsApi.pull, (ctx, { user, query }) => pullChanges(ctx, user.id, query)),
  ],
  jobs: [unnameCoach],
  listeners: [on(erasureDue, eraseRecords)],
  tidy: forgetOldMarks,
};
