import { SECOND } from '@railside/domain/core';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { PrivateNotesContext, sendPrivateNote } from '../../api/privateNotes';
import { useAccountStorage } from '../../context/session';
import { toast } from '../../device/ui/toast';
import { NoteOutbox } from '../../lib/lessons/noteOutbox';

const RESEND_MS = 5 * SECOND;

/** Keeps sending a coach's notes on students, whichever screen is open. */
export function PrivateNotesProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useAccountStorage();
  const [outbox] = useState(
    () =>
      new NoteOutbox('students/unsent-notes', {
        storage,
        send: sendPrivateNote,
        onRefused: toast.error,
      }),
  );
  useEffect(() => {
    const timer = setInterval(() => void outbox.flush(), RESEND_MS);
    return () => clearInterval(timer);
  }, [outbox]);
  return <PrivateNotesContext value={outbox}>{children}</PrivateNotesContext>;
}
