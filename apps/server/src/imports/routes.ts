import { buffer } from 'node:stream/consumers';
import { importsApi } from '@railside/domain/imports';
import { serve } from '../platform/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { exportRides } from './export.ts';
import { importRides, previewImport } from './import.ts';
import { readOffThread } from './readers.ts';

export const rideLogs: Subject = {
  routes: [
    serve(
      importsApi.importRides,
      async (ctx, { user, file, query: { preview, dateOrder, limit } }) => {
        const log = await readOffThread({ bytes: await buffer(file), dateOrder });
        const report = await (preview ? previewImport : importRides)(ctx, user.id, log);
        return {
          ...report,
          rides: report.rides.slice(0, limit),
          problems: report.problems.slice(0, limit),
        };
      },
    ),
    serve(importsApi.exportRides, async (ctx, { user, reply }) => {
      const csv = await exportRides(ctx, user.id);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="rides.csv"')
        .send(csv);
    }),
  ],
};
