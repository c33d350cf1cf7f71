import { operatorApi } from '@railside/domain/operator';
import { expect, test } from 'vitest';
import type { ApiClient } from './apiClient.ts';
import { repeatSafely } from './repeatSafely.ts';

test('a key is repeated for the same request until it is answered, and for no other', async () => {
  const keys: (string | undefined)[] = [];
  const answers = ['lost', 'lost', 'given', 'given', 'given'];
  const call: ApiClient['call'] = async (_route, _input, options) => {
    keys.push(options?.idempotencyKey);
    if (answers.shift() === 'lost') throw new Error('lost');
    return undefined as never;
  };
  let made = 0;
  const send = repeatSafely(call, () => `key ${++made}`);
  for (const credits of [30, 30, 50, 30, 30]) {
    await send(operatorApi.grant, { body: { credits } }).catch(() => undefined);
  }
  expect(keys).toEqual(['key 1', 'key 1', 'key 2', 'key 1', 'key 3']);
});
