import { accountsApi } from '@railside/domain/accounts';
import { providersApi } from '@railside/domain/providers';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { hashPassword } from '../../accounts/hashing.ts';
import { users } from '../../accounts/tables.ts';
import { applicationOf, decideOn } from '../../testing/market.ts';
import { testProvider } from '../../testing/providers.ts';
import { startTestServer, type TestUser } from '../../testing/server.ts';

const SITE = 'https://ride.example.com';
const server = await startTestServer({ environment: { RAILSIDE_PUBLIC_URL: `${SITE}/` } });

async function turn(provider: TestUser, on: boolean): Promise<string> {
  const { url } = await provider.call(providersApi.turnPage, { body: { on } });
  return url?.replace(SITE, '') ?? '';
}

function get(path: string, headers = {}): Promise<Response> {
  return fetch(server.url + path, { headers });
}

async function read(path: string, headers = {}): Promise<string> {
  return (await get(path, headers)).text();
}

async function statuses(path: string): Promise<number[]> {
  return [(await get(path)).status, (await get(`${path}/picture.jpg`)).status];
}

it('is off until it is turned on, and keeps its address through a change of name', async () => {
  const coach = await testProvider(server, { displayName: 'María Núñez' });
  expect(await coach.call(providersApi.ownPage)).toEqual({ url: null });
  const path = await turn(coach, true);
  expect(path).toMatch(/^\/coach\/maria-nunez-[\da-f]{8}$/);
  expect(await turn(coach, false)).toBe('');
  expect(await statuses(path)).toEqual([404, 404]);
  expect(await read(path, { accept: 'text/html,*/*;q=0.8' })).toContain('ask your coach');
  expect(await (await get(path)).json()).toMatchObject({ error: { code: 'not_found' } });

  await coach.call(accountsApi.changeProfile, { body: { displayName: 'María Soto' } });
  expect(await turn(coach, true)).toBe(path);
  expect(await read(path)).toContain('María Soto');
});

it('has a link preview at the public address, whatever host the request names', async () => {
  const coach = await testProvider(server, { displayName: 'Ana', ratingSum: 9, ratingCount: 2 });
  const path = await turn(coach, true);
  const html = await read(`${path}?fbclid=1`, { 'x-forwarded-host': 'other.example' });
  expect(html).toContain('<meta property="og:title" content="Ride with Ana">');
  expect(html).toContain(`<meta property="og:url" content="${SITE}${path}">`);
  expect(html).toContain(`<meta property="og:image" content="${SITE}${path}/picture.jpg">`);
  expect(html).toContain(`href="/app/sign-up?next=providers/${coach.id}&amp;lang=en"`);
  expect(html).toContain('4.5 from 2 reviews');
  expect(html).not.toContain('other.example');
  expect((await get('/fonts/Inter_400Regular.ttf')).status).toBe(200);
});

it('keeps her words as text, runs no script, and holds nothing private', async () => {
  const coach = await testProvider(server, {
    displayName: '"><script>{{id}}',
    background: '</p><img src=x onerror=alert(1)> & $t(page.gone)',
    credentials: 'Licence 12345',
    checks: 'Phoned a referee',
  });
  const answer = await get(await turn(coach, true));
  const html = await answer.text();
  expect(answer.headers.get('content-security-policy')).toMatch(/^default-src 'none'/);
  expect(html).toContain('content="Ride with &quot;&gt;&lt;script&gt;{{id}}"');
  expect(html).toContain(
    '&lt;/p&gt;&lt;img src&#x3D;x onerror&#x3D;alert(1)&gt; &amp; $t(page.gone)',
  );
  for (const secret of ['<script', '12345', 'referee', coach.email])
    expect(html).not.toContain(secret);
});

it("is in the reader's language, or else in hers", async () => {
  const coach = await testProvider(server);
  await coach.call(accountsApi.changeProfile, { body: { language: 'es' } });
  const path = await turn(coach, true);
  const language = async (query: string, wanted: string) =>
    /<html lang="(\w+)"/.exec(await read(path + query, { 'accept-language': wanted }))?.[1];
  expect(await language('', '*')).toBe('es');
  expect(await language('', 'de')).toBe('es');
  expect(await language('', 'de, en-GB;q=0.8, es;q=0.5')).toBe('en');
  expect(await language('?lang=es', 'en')).toBe('es');
  expect(await read(path)).toContain('Crear cuenta');
});

it('draws her present photo in the middle of its picture', async () => {
  const coach = await testProvider(server);
  const path = await turn(coach, true);
  const middle = async () => {
    const picture = sharp(await (await get(`${path}/picture.jpg`)).bytes());
    expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
    return picture.extract({ left: 600, top: 315, width: 1, height: 1 }).raw().toBuffer();
  };
  const horse = await middle();
  await coach.call(providersApi.edit, { body: await applicationOf(coach) });
  expect(await middle()).not.toEqual(horse);
});

it('is gone while she is suspended, and for good once she deletes her account', async () => {
  const coach = await testProvider(server);
  const path = await turn(coach, true);
  const operator = await server.user('admin');
  await decideOn(operator, coach, 'suspend');
  expect(await statuses(path)).toEqual([404, 404]);
  await decideOn(operator, coach, 'reinstate');
  expect(await statuses(path)).toEqual([200, 200]);
  const password = 'a long enough password';
  const passwordHash = await hashPassword(password);
  await server.ctx.db.update(users).set({ passwordHash }).where(eq(users.id, coach.id));
  await coach.call(accountsApi.deleteAccount, { body: { password } });
  expect(await turn(await testProvider(server), true)).not.toBe(path);
  expect(await statuses(path)).toEqual([404, 404]);
});
