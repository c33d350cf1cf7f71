import type { PropsWithChildren, ReactElement } from 'react';
import { useWaitingReceipts } from '../api/purchases';
import { CareReminders } from '../components/records/CareReminders';
import { CritiqueDraftsProvider } from '../services/critiques/CritiqueDrafts';
import { LessonsProvider } from '../services/lessons/LessonsProvider';
import { PrivateNotesProvider } from '../services/students/PrivateNotesProvider';
import { AttachmentUpkeep } from '../services/uploads/attachments';
import { UploadUpkeep } from '../services/uploads/hooks';
import { useAccountUpkeep } from '../services/account/useAccountUpkeep';
import { useLiveUpdates } from '../services/account/useLiveUpdates';

/** What runs for as long as one account is signed in. It is mounted afresh for each account. */
export function AccountProviders({ children }: PropsWithChildren): ReactElement {
  useLiveUpdates();
  useAccountUpkeep();
  return <LessonsProvider>{children}</LessonsProvider>;
}

/** What runs for a rider only, inside `AccountProviders`. */
export function RiderProviders({ children }: PropsWithChildren): ReactElement {
  useWaitingReceipts();
  return (
    <>
      <CareReminders />
      <UploadUpkeep />
      <AttachmentUpkeep />
      {children}
    </>
  );
}

/** What runs for a trainer or judge only, inside `AccountProviders`. */
export function CoachProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <CritiqueDraftsProvider>
      <PrivateNotesProvider>{children}</PrivateNotesProvider>
    </CritiqueDraftsProvider>
  );
}
