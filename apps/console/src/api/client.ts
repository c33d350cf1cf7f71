import { accountsApi } from '@railside/domain/accounts';
import {
  SECOND,
  routePath,
  type ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@railside/domain/core';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { currentSession, setSession } from './session.ts';

const TIMEOUT = 60 * SECOND;

interface Parts {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

export function statusOf(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

let refreshing: Promise<void> | undefined;

/** Requests that meet an expired token together share one refresh. */
function refresh(refreshToken: string): Promise<void> {
  refreshing ??= call(accountsApi.refresh, { body: { refreshToken } })
    .then(setSession, (error: unknown) => {
      if (statusOf(error) === 401) setSession(null);
      throw error;
    })
    .finally(() => {
      refreshing = undefined;
    });
  return refreshing;
}

async function request<T>(route: Route, parts: Parts, config: AxiosRequestConfig): Promise<T> {
  const send = async (): Promise<T> => {
    const token = currentSession()?.accessToken;
    const response = await axios.request<T>({
      ...config,
      method: route.method,
      url: routePath(route, parts.params),
      params: parts.query,
      data: parts.body,
      timeout: TIMEOUT,
      headers: { ...config.headers, Authorization: token && `Bearer ${token}` },
    });
    return response.data;
  };
  try {
    return await send();
  } catch (error) {
    const session = currentSession();
    if (statusOf(error) !== 401 || route.access === 'public' || !session) throw error;
    await refresh(session.refreshToken);
    return send();
  }
}

export function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  idempotencyKey?: string,
): Promise<RouteResponse<R>> {
  return request(route, input, { headers: { 'Idempotency-Key': idempotencyKey } });
}

export async function download<R extends Route>(
  route: R,
  input: RouteInput<R>,
  fileName: string,
): Promise<void> {
  const file = await request<Blob>(route, input, { responseType: 'blob' });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function describeError(error: Error): string {
  if (!isAxiosError<Partial<ErrorBody>>(error)) return error.message;
  if (!error.response) return "You're offline, or the server can't be reached.";
  return error.response.data.error?.message ?? error.message;
}
