import { testProvider } from '../testing/providers.ts';
import type { TestServer, TestUser } from '../testing/server.ts';
import { write } from '../testing/threads.ts';

export interface People {
  rider: TestUser;
  coach: TestUser;
}

export async function strangers(server: TestServer): Promise<People> {
  const rider = await server.user('rider', { credits: 1000, displayName: 'Ana Rider' });
  return { rider, coach: await testProvider(server) };
}

/** A rider whose enquiry has been answered. */
export async function acquainted(server: TestServer): Promise<People> {
  const { rider, coach } = await strangers(server);
  await write(rider, coach, 'Hello');
  await write(coach, rider, 'Welcome');
  return { rider, coach };
}
