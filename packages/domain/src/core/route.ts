import type { z } from 'zod';

/**
 * Who may call a route. `public` routes that take a token of their own (uploads, signed links)
 * check it themselves; `user` is anyone signed in, with or without a role.
 */
export type Access = 'public' | 'user' | 'rider' | 'provider' | 'admin';

/** One HTTP route, declared once for the server, the app, the console and `/openapi.json`. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file of at most this many bytes, not JSON. */
  fileBytes?: number;
  /** The largest JSON body, where it is not the usual 1 MB. */
  jsonBytes?: number;
  /** Absent where the answer is empty (204) or a file. */
  response?: z.ZodType;
  /** The route moves credits: a repeated `Idempotency-Key` returns the first answer. */
  idempotent?: true;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends: only the parts that the route declares. */
export type RouteInput<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.input<R[P]>;
};

/** What the server receives, after validation. */
export type RouteRequest<R extends Route> = {
  [P in Part as R[P] extends z.ZodType ? P : never]: z.output<R[P]>;
};

export type RouteResponse<R extends Route> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : undefined;

/** Fills a route's `:name` segments. */
export function routePath(definition: Route, params: Record<string, string | number> = {}): string {
  return definition.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
