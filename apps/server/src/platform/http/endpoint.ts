import type { Route, RouteRequest, RouteResponse } from '@railside/domain/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import type { JsonText } from '../db/json.ts';
import type { Caller } from '../subject.ts';

/** An answer as a handler builds it: a field named `…At` may still be a `Date`. */
export type Answer<T> = T extends readonly (infer Item)[]
  ? Answer<Item>[]
  : T extends object
    ? { [K in keyof T]: K extends `${string}At` ? T[K] | Date : Answer<T[K]> }
    : T;

export type Call<R extends Route> = RouteRequest<R> & {
  user: R['access'] extends 'public' ? undefined : Caller;
  /** The body of a `fileBytes` route, as it arrives. Reading past the limit refuses the request. */
  file: AsyncIterable<Buffer>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A route with no `response` answers 204, unless its handler returns `reply.send(file)`. */
type Result<R extends Route> =
  undefined extends RouteResponse<R>
    ? unknown
    : Answer<RouteResponse<R>> | JsonText<RouteResponse<R>>;

export interface Endpoint {
  route: Route;
  handle(ctx: Context, call: never): unknown;
}

/** Gives a declared route its handler. Access and input are checked before it runs. */
export function serve<R extends Route>(
  route: R,
  handle: (ctx: Context, call: Call<R>) => Result<R> | Promise<Result<R>>,
): Endpoint {
  return { route, handle };
}
