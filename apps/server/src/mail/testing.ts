import { randomUUID } from 'node:crypto';
import { accountsApi, type SignUp } from '@railside/domain/accounts';
import { afterAll } from 'vitest';
import { clientFor } from '../testing/client.ts';
import { startMailpit, type Mailpit, type ReceivedMail } from '../testing/mailpit.ts';
import { startTestServer, type TestServer, type TestUser } from '../testing/server.ts';
import { saveSettings } from './settings.ts';

export const PUBLIC_URL = 'https://ride.example.com';
export const PASSWORD = 'a good password';

interface MailBench {
  server: TestServer;
  mailpit: Mailpit;
  /** Runs the work that is due, and then reads. */
  mailTo: (reader: { email: string }) => Promise<ReceivedMail[]>;
  /** Follows a mail's link to the test's own server, as a browser would. */
  follow: (link: string, init?: RequestInit) => Promise<Response>;
  signUp: (details?: Partial<SignUp>) => Promise<TestUser>;
  /** Confirms their addresses, and turns every topic on. */
  subscribe: (...people: TestUser[]) => Promise<void>;
}

export async function mailBench(): Promise<MailBench> {
  const cleanup = new AsyncDisposableStack();
  afterAll(() => cleanup.disposeAsync());
  const mailpit = await startMailpit(cleanup);
  const environment = { ...mailpit.settings, RAILSIDE_PUBLIC_URL: PUBLIC_URL, LOG_LEVEL: 'silent' };
  const server = await startTestServer({ demo: false, environment });
  return {
    server,
    mailpit,
    mailTo: ({ email }) => server.advance().then(() => mailpit.mailTo(email)),
    follow(link, init) {
      const { pathname, search } = new URL(link);
      const asBrowser = { headers: { accept: 'text/html' }, redirect: 'manual' } as const;
      return fetch(server.url + pathname + search, { ...asBrowser, ...init });
    },
    async signUp(details) {
      const body = { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: 'Ada' };
      const session = await server.anonymous.call(accountsApi.signUp, {
        body: { ...body, ...details },
      });
      const { accessToken: token, user } = session;
      return { id: user.id, email: user.email, token, session, ...clientFor(server.url, token) };
    },
    async subscribe(...people) {
      const settings = { confirmedAt: server.clock.now(), topicsOff: [] };
      for (const { id } of people) await saveSettings(server.ctx, id, settings);
    },
  };
}
