import type { Page } from '@railside/domain/core';
import { lessonsApi, type LessonNote, type NoteInput } from '@railside/domain/lessons';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import { newId } from '../device/system/ids';
import { withChanges, type NoteChange, type NoteOutbox } from '../lib/lessons/noteOutbox';
import { call } from './client';
import { useRouteQuery } from './hooks';
import { queryClient } from './queryClient';

export const NoteOutboxContext = createContext<NoteOutbox | null>(null);

/** Sends one change, and lays it over the cached notes so that it doesn't blink before a refetch. */
export async function sendNoteChange(change: NoteChange): Promise<void> {
  const { lessonId: id, noteId, note } = change;
  const params = { id, noteId };
  if (note) await call(lessonsApi.saveNote, { params, body: note });
  else await call(lessonsApi.deleteNote, { params });
  queryClient.setQueryData<Page<LessonNote>>(
    ['lessons', lessonsApi.notes.path, { params: { id } }],
    (page) => page && { ...page, items: withChanges(page.items, [change]) },
  );
}

export interface LessonNotes {
  notes: LessonNote[];
  /** Why the saved notes are missing, if they are. */
  error: Error | null;
  refetch: () => unknown;
  /** How many changes the server has yet to confirm. */
  unsent: number;
  /** The ids of the notes that it would not take. */
  refused: string[];
  /** Adds a note, or changes the one with this id. Returns its id. */
  save: (note: NoteInput & { id?: string }) => string;
  /** Keeps a note that is still being typed. It is sent within a few seconds. */
  saveDraft: (note: LessonNote) => void;
  remove: (id: string) => void;
}

export function useLessonNotes(lessonId: string): LessonNotes {
  const outbox = use(NoteOutboxContext);
  if (!outbox) throw new Error('useLessonNotes needs LessonsProvider above it.');
  const { data, error, refetch } = useRouteQuery('lessons', lessonsApi.notes, {
    params: { id: lessonId },
  });
  const { unsent } = useSyncExternalStore(outbox.state.subscribe, outbox.state.get);
  return useMemo(() => {
    const changes = unsent.filter((change) => change.lessonId === lessonId);
    return {
      notes: withChanges(data?.items ?? [], changes),
      error: data ? null : error,
      refetch,
      unsent: changes.filter((change) => !change.refused).length,
      refused: changes.filter((change) => change.refused).map((change) => change.noteId),
      save({ id: noteId = newId(), ...note }) {
        void outbox.add({ lessonId, noteId, note });
        return noteId;
      },
      saveDraft: ({ id: noteId, ...note }) => void outbox.queue({ lessonId, noteId, note }),
      remove: (noteId) => void outbox.add({ lessonId, noteId, note: null }),
    };
  }, [data, error, refetch, unsent, lessonId, outbox]);
}
