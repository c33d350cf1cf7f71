import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '@railside/domain/core';
import { importsApi } from '@railside/domain/imports';
import { erasureDue } from '../accounts/events.ts';
import type { Context } from '../platform/context.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import type { Subject } from '../platform/subject.ts';
import { exportParts, exportRides } from './export.ts';
import { eraseImports, pastImports, undoImport } from './history.ts';
import { importRides, previewImport } from './import.ts';
import { readOffThread } from './readers.ts';
import { Stable } from './stable.ts';
import { takeTurn } from './turns.ts';

/** The date where it is latest on Earth, so that nobody's ride of today is taken for a plan. */
function latestDate(ctx: Context): string {
  return new Date(ctx.clock.now().getTime() + 14 * HOUR).toISOString().slice(0, 10);
}

export const rideLogs: Subject = {
  routes: [
    serve(importsApi.importRides, (ctx, { user, file, query }) => {
      const { preview, dateOrder, columns, types, today = latestDate(ctx) } = query;
      const save = preview ? previewImport : importRides;
      return ctx.blobs.withScratch((folder) => {
        // A file waits for its turn on disk, so that a queue of them takes no memory.
        const path = join(folder, 'log');
        return takeTurn(
          user.id,
          () => writeFile(path, ctx.blobs.disk.guard(file)),
          async () => {
            const { disciplines } = await Stable.of(ctx, user.id);
            const options = { dateOrder, columns, types, today, disciplines };
            return save(ctx, user.id, await readOffThread({ path, options }), query);
          },
        );
      });
    }),
    serve(importsApi.pastImports, (ctx, { user }) => pastImports(ctx, user.id)),
    serve(importsApi.undoImport, (ctx, { user, params }) => undoImport(ctx, user.id, params.id)),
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
  listeners: [on(erasureDue, eraseImports)],
};
