import { safeFileName, SECOND } from '@railside/domain/core';
import { DOCUMENT_FILES, mediaApi } from '@railside/domain/media';
import type { AttachmentFields } from '@railside/domain/records';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasCode, isOffline, request, sessions } from '../../api/client';
import { mediaLink } from '../../api/media';
import { refetchFrom } from '../../api/queryClient';
import { useJournal } from '../../context/journal';
import { accountStorage, useUser } from '../../context/session';
import type { NamedFile } from '../../device/media/documentPicker.types';
import { showDocument } from '../../device/media/documentViewer';
import { localFiles } from '../../device/storage/localFiles';
import { newId } from '../../device/system/ids';
import type { Journal } from '../../lib/journal/journal';
import type { AttachmentEntry } from '../../lib/journal/types';
import {
  AttachedFiles,
  type AttachedFile,
  type AttachedFileDevices,
} from '../../lib/uploads/attachedFiles';
import { DOCUMENT_TIMEOUT as timeout, readDocument } from './documents';

const FILE_QUERIES = ['records', 'attached file'];
const RETRY_AFTER = 30 * SECOND;

const server: AttachedFileDevices['server'] = {
  has: (key) =>
    mediaLink(key).then(Boolean, (error: unknown) => {
      if (hasCode(error, 'not_found')) return false;
      throw error;
    }),
  freeBytes: () => request(mediaApi.storage).then((use) => use.limitBytes - use.usedBytes),
  send: (key, file) => request(mediaApi.addDocument, { query: { key } }, { file, timeout }),
  async fetch(key) {
    const [, token = ''] = (await mediaLink(key)).url.split('?token=');
    const input = { params: { key }, query: { token } };
    const bytes: unknown = await request(mediaApi.file, input, {
      responseType: 'arraybuffer',
      timeout,
    });
    return bytes as ArrayBuffer;
  },
};

const byUser = new Map<string, AttachedFiles>();

function attachedFilesOf(userId: string): AttachedFiles {
  const files =
    byUser.get(userId) ??
    new AttachedFiles(userId, {
      storage: accountStorage(userId),
      files: localFiles,
      server,
      signedIn: () => sessions.current()?.user.id === userId,
      onChange: () => void refetchFrom(FILE_QUERIES),
    });
  byUser.set(userId, files);
  return files;
}

export type AttachedTo = Pick<AttachmentFields, 'careId' | 'rideId' | 'horseId'>;

/** Needs no signal. Returns the attachment's id. */
export async function attach(
  userId: string,
  journal: Journal,
  file: NamedFile,
  to: AttachedTo,
): Promise<string> {
  const { format } = await readDocument(file);
  const name = safeFileName(file.name?.replace(/\.\w{3,4}$/, '') ?? '');
  const id = newId();
  await attachedFilesOf(userId).add(id, file);
  return journal.create('attachment', { ...to, format, name }, id);
}

/** Showing an attachment fetches its file, so that it then opens with no signal. */
export function useAttachedFile(id: string): UseQueryResult<AttachedFile> {
  const user = useUser();
  return useQuery({
    queryKey: [...FILE_QUERIES, id],
    queryFn: () => attachedFilesOf(user.id).get(id),
    staleTime: 0,
    gcTime: 0,
  });
}

export async function openAttachment(
  userId: string,
  { id, format }: AttachmentEntry,
  title: string,
): Promise<void> {
  const { name } = await attachedFilesOf(userId).get(id);
  const { contentType, extension } = DOCUMENT_FILES[format];
  await showDocument({
    name: `${safeFileName(title) || format}.${extension}`,
    mimeType: contentType,
    content: new Uint8Array(await localFiles.bytes(name)),
  });
}

/** Files follow their records: each time the journal has synced, they do. */
export function AttachmentUpkeep(): null {
  const { id } = useUser();
  const journal = useJournal();
  useEffect(() => {
    const files = attachedFilesOf(id);
    let wasSyncing = journal.status.syncing;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const sync = (): void => {
      files.sync(journal).catch((error: unknown) => {
        if (!isOffline(error)) console.warn(error);
        clearTimeout(retry);
        retry = setTimeout(() => void journal.sync(), RETRY_AFTER);
      });
    };
    const stop = journal.subscribe(() => {
      const { syncing, stalled } = journal.status;
      if (wasSyncing && !syncing && !stalled) sync();
      wasSyncing = syncing;
    });
    return () => {
      stop();
      clearTimeout(retry);
    };
  }, [id, journal]);
  return null;
}
