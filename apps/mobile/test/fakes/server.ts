import { Refusal, type Route, type RouteInput, type RouteResponse } from '@railside/domain/core';
import { AxiosError, type AxiosAdapter } from 'axios';
import { hasNetwork } from './network';

export type Received<R extends Route> = RouteInput<R> & { headers: Record<string, unknown> };
type Handler = (request: object) => unknown;

const handlers = new Map<Route, Handler>();
let received: { route: Route; request: object }[] = [];

function match(method: string, url: string): { route: Route; params: object } | undefined {
  for (const route of handlers.keys()) {
    const found = new RegExp(
      `^(?:https?://[^/]+)?${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    ).exec(url);
    if (found && route.method === method.toUpperCase())
      return { route, params: { ...found.groups } };
  }
  return undefined;
}

/** An in-memory server behind the app's real client. A route with no answer is out of reach. */
export const fakeServer = {
  /** Gives a route its answer. A handler may throw a `Refusal`; any other error loses the answer. */
  on<R extends Route>(
    route: R,
    answer:
      RouteResponse<R> | ((request: Received<R>) => RouteResponse<R> | Promise<RouteResponse<R>>),
  ): void {
    handlers.set(route, typeof answer === 'function' ? (answer as Handler) : () => answer);
  },
  calls<R extends Route>(route: R): Received<R>[] {
    return received
      .filter((call) => call.route === route)
      .map(({ request }) => request as Received<R>);
  },
  reset(): void {
    handlers.clear();
    received = [];
  },
};

export const fakeAdapter: AxiosAdapter = async (config) => {
  const found = hasNetwork() ? match(config.method ?? 'get', config.url ?? '') : undefined;
  const unreachable = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  if (!found) throw unreachable;
  const { route, params } = found;
  const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  const request = {
    params,
    query: config.params as unknown,
    body,
    headers: config.headers.toJSON(),
  };
  received.push({ route, request });
  const response = { status: 200, statusText: '', headers: {}, config };
  try {
    return { ...response, data: await handlers.get(route)?.(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw unreachable;
    const { status, code, message, details } = error;
    const data = { error: { code, message, details } };
    throw new AxiosError(message, undefined, config, undefined, { ...response, status, data });
  }
};
