import type { Vault } from '@railside/client/api';
import { expect, it } from 'vitest';
import { createSignOuts, type SignOut } from './signOuts';

it('keeps sign-outs over a restart until their servers have been told, once each', async () => {
  let saved: string | null = null;
  const vault: Vault = {
    read: async () => saved,
    write: async (value) => void (saved = value),
    clear: async () => void (saved = null),
  };
  const signOuts = [
    { origin: 'https://one.example', refreshToken: 'a' },
    { origin: 'https://two.example', refreshToken: 'b' },
  ];
  const offline = createSignOuts(vault, () => Promise.reject(new Error('No signal')));
  await Promise.all(signOuts.map(offline.keep));
  await offline.deliver();

  const told: SignOut[] = [];
  const online = createSignOuts(vault, async (signOut) => told.push(signOut));
  await online.deliver();
  await online.deliver();
  expect(told).toEqual(signOuts);
  expect(saved).toBeNull();
});
