import { createApiClient, createSessionStore, type ApiClient } from '@railside/client/api';
import { create } from 'axios';
import { newId } from '../device/system/ids';
import { serverAddress } from '../device/system/serverAddress';
import { sessionVault } from '../device/storage/sessionVault';

export const http = create();

export const sessions = createSessionStore({
  ...sessionVault,
  // A background task has no screen to do this for it, and tokens are no use without their server.
  // An iPhone's keychain outlives a reinstall, but a typed address does not.
  async read() {
    await serverAddress.restore();
    return serverAddress.get() === '' ? null : sessionVault.read();
  },
});

export const { request, call, renew, onAccountDeleted } = createApiClient({
  http,
  sessions,
  serverUrl: serverAddress.get,
  newKey: newId,
});

/** `call`, for an engine that belongs to one account. The session changes a moment before React closes it. */
export function callAs(userId: string): ApiClient['call'] {
  return (route, input) =>
    sessions.current()?.user.id === userId
      ? call(route, input)
      : Promise.reject(new Error('Another account is signed in.'));
}

/** A path on the server as a full URL. A URL that is already full is returned as it is. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? serverAddress.get() + path : path;
}

export { ApiError, hasCode, isOffline, isRefused } from '@railside/client/api';
