import { accountsApi, type Session } from '@railside/domain/accounts';
import {
  errorSchema,
  routePath,
  SECOND,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@railside/domain/core';
import { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { ApiError, hasCode } from './apiError.ts';
import { createListeners, type Listeners } from '../state/index.ts';
import type { SessionStore } from './sessionStore.ts';

const TIMEOUT_MS = 20 * SECOND;

export interface RequestOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  /** Pass the same key when repeating one action. `repeatSafely` does so. */
  idempotencyKey?: string;
  /** The body of a route that takes a file. */
  file?: Blob | ArrayBuffer | Uint8Array;
  headers?: Record<string, string>;
}

/** The input may be left out where a route declares none. */
export type RequestArguments<R extends Route, Options> = keyof RouteInput<R> extends never
  ? [input?: RouteInput<R>, options?: Options]
  : [input: RouteInput<R>, options?: Options];

export interface AnyInput {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export interface ApiClient {
  request: <R extends Route>(
    route: R,
    ...rest: RequestArguments<R, RequestOptions>
  ) => Promise<RouteResponse<R>>;
  /** `request`, for generic code that has already matched the input to the route. */
  call: <R extends Route>(
    route: R,
    input?: AnyInput,
    options?: RequestOptions,
  ) => Promise<RouteResponse<R>>;
  /** Replaces a refused access token. Callers that hold the same one share one refresh. */
  renew: (refusedToken: string) => Promise<Session>;
  /** Gives the signed-in account's id when the server says that it has been deleted. */
  onAccountDeleted: Listeners<string>['add'];
}

interface Dependencies {
  http: AxiosInstance;
  sessions: SessionStore;
  serverUrl: () => string;
  newKey: () => string;
}

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (!error.response) return new ApiError(0, 'offline', "You're offline");
  const { status, data } = error.response;
  const refusal = errorSchema.safeParse(data).data?.error;
  return refusal
    ? new ApiError(status, refusal.code, refusal.message, refusal.details)
    : new ApiError(status, 'unexpected', error.message);
}

const isUnauthorized = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 401;

const signedOut = (): ApiError => new ApiError(401, 'unauthorized', 'Please sign in again.');

export function createApiClient({ http, sessions, serverUrl, newKey }: Dependencies): ApiClient {
  const refreshes = new Map<string, Promise<Session>>();
  const deletions = createListeners<string>();

  async function send<R extends Route>(
    route: R,
    input: AnyInput,
    { idempotencyKey, file, headers, ...config }: RequestOptions,
    token?: string,
  ): Promise<RouteResponse<R>> {
    try {
      const response = await http.request<RouteResponse<R>>({
        baseURL: serverUrl(),
        method: route.method,
        url: routePath(route, input.params),
        params: input.query,
        data: file ?? input.body,
        timeout: file ? 0 : TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': idempotencyKey,
          // Left to itself, axios labels a POST with no body as a form, which the server refuses.
          'Content-Type': file ? 'application/octet-stream' : !!route.body && 'application/json',
          ...headers,
        },
        ...config,
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** Its outcome counts only if nothing else, such as another tab, has changed the session meanwhile. */
  async function refresh({ refreshToken, user }: Session): Promise<Session> {
    const unchanged = (): boolean => sessions.current()?.refreshToken === refreshToken;
    try {
      const asking = send(accountsApi.refresh, { body: { refreshToken } }, {});
      const renewed = await asking.finally(sessions.catchUp);
      if (unchanged()) await sessions.set(renewed);
    } catch (error) {
      if (unchanged()) {
        if (isUnauthorized(error)) await sessions.set(null);
        if (hasCode(error, 'account_deleted')) deletions.emit(user.id);
        throw error;
      }
    } finally {
      refreshes.delete(refreshToken);
    }
    const session = sessions.current();
    if (session?.user.id !== user.id) throw signedOut();
    return session;
  }

  async function renew(refusedToken: string): Promise<Session> {
    await sessions.catchUp();
    const session = sessions.current();
    if (!session) throw signedOut();
    if (session.accessToken !== refusedToken) return session;
    const pending = refreshes.get(session.refreshToken) ?? refresh(session);
    refreshes.set(session.refreshToken, pending);
    return pending;
  }

  const call: ApiClient['call'] = async (route, input = {}, given = {}) => {
    const options = { idempotencyKey: route.idempotent && newKey(), ...given };
    const session = await sessions.restore();
    try {
      return await send(route, input, options, session?.accessToken);
    } catch (error) {
      if (!session || !isUnauthorized(error) || route.path.startsWith('/auth/')) throw error;
      const renewed = await renew(session.accessToken);
      // One person's request must never be repeated as whoever signed in after them.
      if (renewed.user.id !== session.user.id) throw error;
      return send(route, input, options, renewed.accessToken);
    }
  };

  return { request: call as ApiClient['request'], call, renew, onAccountDeleted: deletions.add };
}
