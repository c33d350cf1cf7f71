import { recordsApi } from '@railside/domain/records';
import { expect, it } from 'vitest';
import { ACCESS_TABLE, STRANGERS, type Entry } from './testing/access-table.ts';
import { PRIVATE_TEXT, buildWorld } from './testing/access-world.ts';
import type { Client } from './testing/client.ts';
import { startTestServer } from './testing/server.ts';

const server = await startTestServer();
const world = await buildWorld(server);

const nameOf = ({ route }: Entry): string => `${route.method} ${route.path}`;

async function ask(caller: Client, { route, input }: Entry) {
  const response = await caller.send(route, input(world));
  return { status: response.ok ? 200 : response.status, text: await response.text() };
}

it('has one entry for each route of the OpenAPI document', async () => {
  const document = await fetch(`${server.url}/openapi.json`);
  const { paths } = (await document.json()) as { paths: Record<string, object> };
  const served = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(ACCESS_TABLE.map(nameOf).toSorted()).toEqual(served.toSorted());
});

it.each(ACCESS_TABLE.map((entry) => [nameOf(entry), entry] as const))(
  'answers strangers as expected: %s',
  async (_name, entry) => {
    const answers = await Promise.all(STRANGERS.map((who) => ask(world.strangers[who], entry)));
    expect(answers.map(({ status }) => status)).toEqual(entry.answers);
    for (const { text } of answers) {
      expect(text).not.toContain(PRIVATE_TEXT);
      expect(text).not.toContain(world.owner.email);
    }
  },
);

it("has left the rider's things as they were, and open to those whom they concern", async () => {
  const ride = await world.owner.call(recordsApi.ride, { params: { id: world.rideId } });
  expect(ride).toMatchObject({ title: PRIVATE_TEXT, playable: true });
  for (const entry of ACCESS_TABLE) {
    if (!entry.insider) continue;
    const { status, text } = await ask(world[entry.insider], entry);
    expect.soft(status, `${nameOf(entry)}: ${text}`).toBe(200);
  }
});
