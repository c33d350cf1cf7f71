import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf, route } from '../core/index.ts';
import { storable } from '../records/index.ts';
import { importOptionsSchema } from './options.ts';
import { importReportSchema } from './report.ts';

export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROWS = 50_000;
/** One account's, of which one runs and the rest wait. */
export const MAX_IMPORTS_AT_ONCE = 3;
/** How many of an account's latest imports can be undone. */
export const IMPORTS_KEPT = 10;

export const pastImportSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  fileName: z.string().nullable(),
  /** Rides, care entries and plans. */
  added: z.int(),
  updated: z.int(),
});
export type PastImport = z.infer<typeof pastImportSchema>;

export const undoneImportSchema = z.object({
  undone: z.int(),
  /** Records that have been changed since the import, and so stay as they are. */
  kept: z.int(),
});
export type UndoneImport = z.infer<typeof undoneImportSchema>;

const exportCursor = z
  .string()
  .regex(
    /^\d{4}-\d\d-\d\d_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    'Expected a cursor from an earlier answer',
  );

/** Either end may be left open. */
export const exportRangeSchema = z.object({
  from: exportCursor.optional(),
  before: exportCursor.optional(),
});
export type ExportRange = z.infer<typeof exportRangeSchema>;

export const exportPartSchema = z.object({
  range: exportRangeSchema,
  rides: z.int(),
  firstDate: z.string(),
  lastDate: z.string(),
});
export type ExportPart = z.infer<typeof exportPartSchema>;

export const importsApi = {
  importRides: route({
    method: 'POST',
    path: '/records/imports',
    summary: 'Import a ride log from CSV or .xlsx, or preview what it would add',
    access: 'rider',
    query: importOptionsSchema.extend({
      preview: z.stringbool().default(false),
      /** Names the import in the list of those that can be undone. */
      fileName: storable.max(255).optional(),
      /** Lists only this many rows of each kind. The counts stay whole. */
      limit: z.coerce.number<number>().int().min(0).optional(),
    }),
    fileBytes: MAX_IMPORT_BYTES,
    response: importReportSchema,
  }),
  pastImports: route({
    method: 'GET',
    path: '/records/imports',
    summary: 'Your latest imports, newest first',
    access: 'rider',
    response: pageOf(pastImportSchema),
  }),
  undoImport: route({
    method: 'POST',
    path: '/records/imports/:id/undo',
    summary: 'Take back what an import added or updated, except what has changed since',
    access: 'rider',
    params: idParams,
    response: undoneImportSchema,
  }),
  exportRides: route({
    method: 'GET',
    path: '/records/export',
    summary: 'All your rides as CSV, or one range of them',
    access: 'rider',
    query: exportRangeSchema,
  }),
  exportParts: route({
    method: 'GET',
    path: '/records/export/parts',
    summary: 'Ranges of your rides, each small enough to import again',
    access: 'rider',
    response: z.object({ parts: z.array(exportPartSchema) }),
  }),
};
