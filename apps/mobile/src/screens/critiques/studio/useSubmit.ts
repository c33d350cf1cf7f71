import { SECOND } from '@railside/domain/core';
import type { WriteUp } from '@railside/domain/critiques';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ApiError, isRefused } from '../../../api/client';
import { useOnline } from '../../../api/hooks';
import { invalidate } from '../../../api/queryClient';
import type { Courier } from '../../../lib/narration/courier';

const RETRY_AFTER = 3 * SECOND;

/** No signal, or a server that is briefly down. */
function isPassing(error: unknown): boolean {
  return error instanceof ApiError && !isRefused(error);
}

/** Sends the critique, and after a lost connection carries on by itself until it is reset. */
export function useSubmit(courier: Courier): UseMutationResult<void, Error, WriteUp> {
  const online = useOnline();
  const submit = useMutation({
    mutationFn: (writeUp: WriteUp) => courier.submit(writeUp),
    // It may have been delivered all the same, or have expired meanwhile.
    onError: () => void invalidate('critiques'),
  });
  const { error, variables, mutate } = submit;
  useEffect(() => {
    if (!online || !variables || !isPassing(error)) return;
    const timer = setTimeout(() => mutate(variables), RETRY_AFTER);
    return () => clearTimeout(timer);
  }, [online, error, variables, mutate]);
  return submit;
}
