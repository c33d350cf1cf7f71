import { ApiError } from '@railside/client/api';
import { expect, it } from 'vitest';
import { describeProblem } from './problems.ts';

const invalid = new ApiError(400, 'invalid', 'id: Invalid UUID');
const gateway = new ApiError(502, 'unexpected', 'Request failed with status code 502');

it.each([
  [invalid, 'load', 'There is nothing at this address.'],
  [invalid, 'action', "Something you entered can't be used. Check each field, and try again."],
  [gateway, 'load', 'The server has a problem just now. Try again in a moment.'],
  [new ApiError(404, 'unexpected', 'Request failed'), 'load', 'The server turned that down.'],
  [new ApiError(409, 'nobody_due', 'Nobody is due.'), 'action', 'Nobody is due.'],
  [new TypeError('x is undefined'), 'load', 'Something went wrong. Reload the page.'],
] as const)('words %s, on a %s', (error, attempt, text) => {
  expect(describeProblem(error, attempt)).toBe(text);
});

it.each([gateway, new ApiError(0, 'offline', '')])('admits that %s may have worked', (error) => {
  expect(describeProblem(error, 'action')).toContain('It may have gone through.');
});
