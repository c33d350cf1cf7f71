import { errorSchema, type Access } from '@railside/domain/core';
import { z } from 'zod';
import { seededDice, type Dice } from '../dice.ts';
import { bookedPair, sitDown } from '../rooms.ts';
import { plausible, spoil, type Schema } from './values.ts';
import { worldMaker, type AnyServer, type World } from './world.ts';

interface Operation {
  'x-access': Access;
  'x-file-bytes'?: number;
  parameters?: { in: 'path' | 'query'; name: string; required: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

export interface Findings {
  routes: number;
  messageTypes: number;
  /** How many answers had each status. */
  statuses: Record<number, number>;
  /** Each 5xx, and each refusal that was not in the API's error form. */
  faults: string[];
}

const BROKEN_JSON = [
  '',
  '{',
  '"text"',
  '{"__proto__":{"a":1}}',
  '['.repeat(5000) + ']'.repeat(5000),
];
const FILES = [
  '',
  'sixteen bytes ok',
  'PK\x03\x04 not a zip',
  '\0\0\0\x18ftypmp42\0\0\0\0',
  '"a,\n\0',
];
const ODD_HEADERS: Record<string, string>[] = [
  { 'content-type': 'text/plain' },
  { 'content-type': ';;' },
  { 'idempotency-key': 'k'.repeat(8000) },
  { 'idempotency-key': 'shared' },
  { range: 'bytes=9-1' },
  { authorization: 'Bearer a.b.c' },
];

const shown = (value: unknown): string => JSON.stringify(value).slice(0, 500);
const inUrl = (value: unknown): string =>
  encodeURIComponent(
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
  );

function badRequest(
  path: string,
  operation: Operation,
  world: World,
  dice: Dice,
): [string, RequestInit] {
  const { parameters = [], requestBody, 'x-access': access } = operation;
  const known = world.known(path);
  const schema = requestBody?.content['application/json'].schema;
  const chosen = parameters.filter(({ required }) => required || dice.oneIn(2));
  const parts: Record<string, unknown> = Object.fromEntries(
    chosen.map(({ name, schema }) => [name, plausible(schema, name, known, dice)]),
  );
  let body = schema && plausible(schema, '', known, dice);
  const target = dice.pick([
    ...parameters.map(({ name }) => name),
    ...(schema ? ['', '', '', ''] : []),
    'header',
  ]);
  if (target === '') body = spoil(body, dice);
  else if (target !== 'header') parts[target] = spoil(parts[target], dice);

  const query = parameters
    .filter((parameter) => parameter.in === 'query' && parameter.name in parts)
    .map(({ name }) => `${name}=${inUrl(parts[name])}`);
  const role =
    access === 'user' || access === 'public'
      ? dice.pick(['rider', 'rider', 'provider', 'admin'] as const)
      : access;
  const json = schema && (dice.oneIn(15) ? dice.pick(BROKEN_JSON) : JSON.stringify(body));
  return [
    `${path.replace(/\{(\w+)\}/g, (_, name: string) => inUrl(parts[name]))}?${query.join('&')}`,
    {
      body: operation['x-file-bytes'] ? dice.pick(FILES) : json,
      headers: {
        authorization: `Bearer ${world.people[role].token}`,
        'content-type': 'application/json',
        ...(target === 'header' && dice.pick(ODD_HEADERS)),
      },
      redirect: 'manual',
    },
  ];
}

async function tryRoutes(
  server: AnyServer,
  dice: Dice,
  tries: number,
  findings: Findings,
): Promise<void> {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  const makeWorld = await worldMaker(server, dice);
  let world: World | undefined;
  for (const [path, operations] of Object.entries(paths)) {
    for (const [verb, operation] of Object.entries(operations)) {
      const method = verb.toUpperCase();
      world ??= await makeWorld();
      findings.routes++;
      let changed = false;
      for (let attempt = 0; attempt < tries; attempt++) {
        const [url, init] = badRequest(path, operation, world, dice);
        const response = await fetch(server.url + url, { ...init, method });
        const { status, ok } = response;
        const answer = await response.text();
        findings.statuses[status] = (findings.statuses[status] ?? 0) + 1;
        changed ||= ok && method !== 'GET';
        if (
          status >= 500 ||
          (status >= 400 && !errorSchema.safeParse(JSON.parse(answer)).success)
        ) {
          findings.faults.push(`${status} ${method} ${shown(url)} ${shown(init.body ?? null)}`);
        }
      }
      if (changed) world = undefined;
    }
  }
}

async function trySocket(
  server: AnyServer,
  dice: Dice,
  tries: number,
  findings: Findings,
): Promise<void> {
  for (const { type, schema } of server.ctx.subjects.flatMap(({ messages = [] }) => messages)) {
    findings.messageTypes++;
    const booked = await bookedPair(server, { startsInMin: 0 });
    const fields = {
      roomName: booked.lesson.roomName,
      session: 'camera',
      sdp: 'v=0',
      from: 'camera',
      to: 'coach',
    };
    const known = (name: string): unknown =>
      type === 'heartbeat' ? undefined : fields[name as 'sdp'];
    const shape = z.toJSONSchema(schema, { io: 'input' });
    const coach = await sitDown(server.url, booked, 'coach');
    for (let attempt = 0; attempt < tries; attempt++) {
      const socket = await sitDown(server.url, booked, 'camera');
      const spoilt = JSON.stringify(spoil(plausible(shape, '', known, dice), dice)) ?? '';
      const message = dice.oneIn(15) ? dice.pick(BROKEN_JSON) : spoilt;
      socket.raw.send(message, { binary: dice.oneIn(10) });
      socket.send({ type: 'ping' });
      await Promise.race([socket.next('pong'), socket.closed]);
      if (JSON.stringify(socket.inbox).includes('server_error'))
        findings.faults.push(shown(message));
      socket.raw.close();
    }
    coach.send({ type: 'ping' });
    await coach.next('pong');
    coach.raw.close();
  }
}

/** Sends `tries` spoilt requests to each route of the OpenAPI document, and as many of each socket message. */
export async function sendBadInput(
  server: AnyServer,
  seed: number,
  tries: number,
): Promise<Findings> {
  const dice = seededDice(seed);
  const findings: Findings = { routes: 0, messageTypes: 0, statuses: {}, faults: [] };
  await tryRoutes(server, dice, tries, findings);
  await trySocket(server, dice, tries, findings);
  return findings;
}
