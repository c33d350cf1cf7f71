import type { Page } from '@railside/domain/core';
import { studentsApi, type PrivateNote, type PrivateNoteInput } from '@railside/domain/students';
import type { InfiniteData } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import { newId } from '../device/system/ids';
import { notesAfter, type Change, type NoteOutbox } from '../lib/lessons/noteOutbox';
import { call, hasCode } from './client';
import { usePagedQuery, type PagedQuery } from './hooks';
import { queryClient } from './queryClient';

export type PrivateNoteChange = Change<PrivateNoteInput> & { userId: string };

export const PrivateNotesContext = createContext<NoteOutbox<PrivateNoteChange> | null>(null);

const inputFor = (userId: string) => ({ params: { userId }, query: {} });

/** Sends one change, and lays it over the cached notes so that it doesn't blink before a refetch. */
export async function sendPrivateNote(change: PrivateNoteChange): Promise<void> {
  const { userId, noteId, note } = change;
  const params = { userId, noteId };
  try {
    if (note) await call(studentsApi.addNote, { params, body: note });
    else await call(studentsApi.deleteNote, { params });
  } catch (error) {
    // The rider has deleted their account, and notes on them go with it.
    if (hasCode(error, 'not_found')) return;
    throw error;
  }
  queryClient.setQueryData<InfiniteData<Page<PrivateNote>>>(
    ['students', studentsApi.notes.path, inputFor(userId), 'pages'],
    (held) =>
      held && {
        ...held,
        pages: held.pages.map((page) => ({ ...page, items: notesAfter(page.items, [change]) })),
      },
  );
}

export interface ShownNote extends PrivateNote {
  state: 'saved' | 'unsent' | 'refused';
}

export interface PrivateNotes {
  query: PagedQuery<PrivateNote>;
  /** Newest first, with the changes that the server has yet to confirm. */
  notes: ShownNote[];
  /** An edit adds a note and deletes the old one, so an edit from another device is never lost. */
  save: (text: string, old?: PrivateNote) => Promise<void>;
  remove: (id: string) => void;
}

export function usePrivateNotes(userId: string): PrivateNotes {
  const outbox = use(PrivateNotesContext);
  if (!outbox) throw new Error('usePrivateNotes needs PrivateNotesProvider above it.');
  const query = usePagedQuery('students', studentsApi.notes, inputFor(userId));
  const { unsent } = useSyncExternalStore(outbox.state.subscribe, outbox.state.get);
  const changes = unsent.filter((change) => change.userId === userId);
  const notes = notesAfter(query.data ?? [], changes).map((note): ShownNote => {
    const change = changes.find(({ noteId }) => noteId === note.id);
    return { ...note, state: change ? (change.refused ? 'refused' : 'unsent') : 'saved' };
  });
  return {
    query,
    notes: notes.sort((a, b) => b.writtenAt.localeCompare(a.writtenAt)),
    async save(text, old) {
      const note = { text, writtenAt: old?.writtenAt ?? new Date().toISOString() };
      await outbox.queue({ userId, noteId: newId(), note });
      if (old) await outbox.queue({ userId, noteId: old.id, note: null });
      void outbox.flush();
    },
    remove: (noteId) => void outbox.add({ userId, noteId, note: null }),
  };
}
