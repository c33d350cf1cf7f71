import type { Page } from '@railside/domain/core';
import {
  MAX_IMPORT_BYTES,
  importsApi,
  type ExportPart,
  type ImportReport,
  type ImportOptions,
  type PastImport,
  type UndoneImport,
} from '@railside/domain/imports';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useJournal } from '../context/journal';
import type { PickedDocument } from '../device/system/documents';
import { saveFile } from '../device/system/share';
import { calendarDate } from '../i18n/format';
import { ApiError, request } from './client';
import { useRouteQuery } from './hooks';
import { invalidate } from './queryClient';

/** How many rides and bad rows a report lists. The rest are counted. */
const LISTED_ROWS = 500;

export interface ImportRequest extends Omit<ImportOptions, 'today'> {
  file: PickedDocument;
  preview: boolean;
}

/** Syncs on both sides of the import, so that it knows this phone's horses and the phone its rides. */
export function useRideImport(): UseMutationResult<ImportReport, Error, ImportRequest> {
  const journal = useJournal();
  return useMutation({
    async mutationFn({ file, preview, dateOrder, similar, columns, types, choices }) {
      if (file.size > MAX_IMPORT_BYTES) {
        throw new ApiError(413, 'import_too_large', 'Too large', {
          megabytes: MAX_IMPORT_BYTES / 1e6,
        });
      }
      await journal.sync();
      const query = {
        preview: String(preview),
        fileName: file.name.slice(0, 200),
        today: calendarDate(),
        limit: LISTED_ROWS,
        dateOrder,
        similar,
        columns: JSON.stringify(columns),
        types: JSON.stringify(types),
        choices: JSON.stringify(choices),
      };
      return request(importsApi.importRides, { query }, { file: await file.arrayBuffer() });
    },
    // An import whose answer was lost may still have been saved.
    onSettled(_report, _error, { preview }) {
      if (!preview) void Promise.all([journal.sync(), invalidate('records')]);
    },
  });
}

export function usePastImports(): UseQueryResult<Page<PastImport>> {
  return useRouteQuery('records', importsApi.pastImports);
}

/** Syncs first, so that the server knows which imported rides this phone has since edited. */
export function useUndoImport(): UseMutationResult<UndoneImport, Error, string> {
  const journal = useJournal();
  return useMutation({
    async mutationFn(id) {
      await journal.sync();
      return request(importsApi.undoImport, { params: { id } }, { timeout: 0 });
    },
    onSettled: () => void Promise.all([journal.sync(), invalidate('records')]),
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
