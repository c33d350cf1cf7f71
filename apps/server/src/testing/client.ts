import {
  routePath,
  type ErrorBody,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@railside/domain/core';

export class RefusedError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorBody['error']['details'];

  constructor(status: number, { error }: ErrorBody) {
    super(`${status} ${error.code}: ${error.message}`);
    this.status = status;
    this.code = error.code;
    this.details = error.details;
  }
}

export interface Extras {
  headers?: Record<string, string>;
  file?: Uint8Array<ArrayBuffer> | string;
}

interface Parts extends Extras {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Client {
  /** The answer's JSON. A refusal throws `RefusedError`. */
  call<R extends Route>(route: R, input?: RouteInput<R> & Extras): Promise<RouteResponse<R>>;
  /** The raw answer, whatever its status. */
  send<R extends Route>(route: R, input?: RouteInput<R> & Extras): Promise<Response>;
}

/** Calls a running server's declared routes over HTTP, for tests, journeys and benchmarks. */
export function clientFor(url: string, token?: string): Client {
  const send: Client['send'] = (route, input) => {
    const { params, query = {}, body, file, headers } = (input ?? {}) as Parts;
    const target = new URL(routePath(route, params), url);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) target.searchParams.set(name, `${value as string}`);
    }
    return fetch(target, {
      method: route.method,
      body: file ?? JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  };
  return {
    send,
    async call(route, input) {
      const response = await send(route, input);
      if (!response.ok)
        throw new RefusedError(response.status, (await response.json()) as ErrorBody);
      return (response.status === 204 ? undefined : await response.json()) as never;
    },
  };
}

/** As the proxy of a server that listens on loopback reports a caller's address. */
export function fromAddress(address: string): { headers: Record<string, string> } {
  return { headers: { 'x-forwarded-for': address } };
}
