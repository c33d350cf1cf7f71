import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../../context/session';

/** Holds the id of the last lesson whose room was entered on this device. */
const STORAGE_KEY = 'call/entered';

/** Whether the person had been in this room before this screen opened. Null until that is known. */
export function useReturning(lessonId: string): boolean | null {
  const storage = useAccountStorage();
  const [returning, setReturning] = useState<boolean | null>(null);
  useEffect(() => {
    storage.get(STORAGE_KEY).then(
      (id) => setReturning(id === lessonId),
      () => setReturning(false),
    );
  }, [storage, lessonId]);
  return returning;
}

export function useNoteEntry(lessonId: string, seated: boolean): void {
  const storage = useAccountStorage();
  useEffect(() => {
    if (seated) storage.set(STORAGE_KEY, lessonId).catch(console.warn);
  }, [storage, lessonId, seated]);
}
