import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importsApi } from '@railside/domain/imports';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { exportParts, exportRides } from './export.ts';
import { importRides, previewImport } from './import.ts';
import { readOffThread } from './readers.ts';
import { takeTurn } from './turns.ts';

export const rideLogs: Subject = {
  routes: [
    serve(
      importsApi.importRides,
      async (ctx, { user, file, query: { preview, dateOrder, limit } }) => {
        const save = preview ? previewImport : importRides;
        const report = await ctx.blobs.withScratch((folder) => {
          // A file waits for its turn on disk, so that a queue of them takes no memory.
          const path = join(folder, 'log');
          return takeTurn(
            user.id,
            () => writeFile(path, ctx.blobs.disk.guard(file)),
            async () => save(ctx, user.id, await readOffThread({ path, dateOrder })),
          );
        });
        return {
          ...report,
          rides: report.rides.slice(0, limit),
          problems: report.problems.slice(0, limit),
        };
      },
    ),
    serve(importsApi.exportParts, async (ctx, { user }) => ({
      parts: await exportParts(ctx, user.id),
    })),
    serve(importsApi.exportRides, async (ctx, { user, query, reply }) => {
      const csv = await exportRides(ctx, user.id, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="rides.csv"')
        .send(csv);
    }),
  ],
};
