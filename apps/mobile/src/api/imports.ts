import {
  MAX_IMPORT_BYTES,
  importsApi,
  type DateOrder,
  type ExportPart,
  type ImportReport,
} from '@railside/domain/imports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useJournal } from '../context/journal';
import type { PickedDocument } from '../device/system/documents';
import { saveFile } from '../device/system/share';
import { calendarDate } from '../i18n/format';
import { ApiError, request } from './client';

/** How many rides and bad rows a report lists. The rest are counted. */
const LISTED_ROWS = 500;

export interface ImportRequest {
  file: PickedDocument;
  preview: boolean;
  dateOrder?: DateOrder;
}

/** Syncs on both sides of the import, so that it knows this phone's horses and the phone its rides. */
export function useRideImport(): UseMutationResult<ImportReport, Error, ImportRequest> {
  const journal = useJournal();
  return useMutation({
    async mutationFn({ file, ...query }) {
      if (file.size > MAX_IMPORT_BYTES) {
        throw new ApiError(413, 'import_too_large', 'Too large', {
          megabytes: MAX_IMPORT_BYTES / 1e6,
        });
      }
      await journal.sync();
      const report = await request(
        importsApi.importRides,
        {
          query: { preview: String(query.preview), dateOrder: query.dateOrder, limit: LISTED_ROWS },
        },
        { file: await file.arrayBuffer() },
      );
      if (!query.preview) void journal.sync();
      return report;
    },
  });
}

async function saveExport(range: ExportPart['range'], name: string): Promise<void> {
  // As bytes: decoding would drop the mark that tells Excel the encoding.
  const bytes: unknown = await request(
    importsApi.exportRides,
    { query: range },
    { responseType: 'arraybuffer', timeout: 0 },
  );
  await saveFile({
    name: `railside-rides-${name}.csv`,
    mimeType: 'text/csv',
    content: new Uint8Array(bytes as ArrayBuffer),
  });
}

/** Saves a journal that fits in one file. For a larger one, gives the parts to save one by one. */
export function useRideExport(): UseMutationResult<ExportPart[] | null, Error, void> {
  const journal = useJournal();
  return useMutation({
    async mutationFn() {
      await journal.sync();
      const { parts } = await request(importsApi.exportParts, undefined, { timeout: 0 });
      if (parts.length > 1) return parts;
      await saveExport({}, calendarDate());
      return null;
    },
  });
}

export function usePartExport(
  part: ExportPart,
  number: number,
): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => saveExport(part.range, `${calendarDate()}-${number}`) });
}
