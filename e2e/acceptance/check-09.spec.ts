import { HOUR } from '@railside/domain/core';
import { button, shown } from '../support/controls.ts';
import { critiqueAt } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 9: after 72 hours an unaccepted request expires and its credits return', async ({
  server,
  open,
}) => {
  const { rider, id } = await critiqueAt(server, 'requested');
  const page = await open(rider, `/app/critiques/${id}`);
  await expect(shown(page, '20 credits held')).toBeVisible();
  await server.advance(72 * HOUR);
  await expect(shown(page, 'Expired')).toBeVisible();
  await expect(shown(page, '20 credits returned')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, '50 credits')).toBeVisible();
});
