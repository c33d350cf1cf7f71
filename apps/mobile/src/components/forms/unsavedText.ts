import { createContext, use, useEffect, useId } from 'react';

/** The fields of the open sheet or dialog whose form has unsaved changes. */
export const UnsavedFields = createContext<Set<string> | null>(null);

/** Has the sheet or dialog around a field, if there is one, ask before it is dismissed. */
export function useUnsavedText(dirty: boolean): void {
  const fields = use(UnsavedFields);
  const id = useId();
  useEffect(() => {
    if (dirty) fields?.add(id);
    return () => void fields?.delete(id);
  }, [fields, id, dirty]);
}
