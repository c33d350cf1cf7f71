import { createApiClient, createSessionStore } from '@railside/client/api';
import type { Route, RouteInput } from '@railside/domain/core';
import axios from 'axios';
import { nanoid } from 'nanoid';

const STORAGE_KEY = 'railside.console.session';

// Kept per tab, so that closing the tab signs the operator out of a shared computer.
export const sessions = createSessionStore({
  read: async () => sessionStorage.getItem(STORAGE_KEY),
  write: async (session) => sessionStorage.setItem(STORAGE_KEY, session),
  clear: async () => sessionStorage.removeItem(STORAGE_KEY),
});

export const { request, call } = createApiClient({
  http: axios.create(),
  sessions,
  serverUrl: () => location.origin,
  newKey: nanoid,
});

export async function download<R extends Route>(
  route: R,
  input: RouteInput<R>,
  fileName: string,
): Promise<void> {
  const file = (await call(route, input, { responseType: 'blob' })) as Blob;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
