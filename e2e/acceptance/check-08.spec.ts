import { critiquesApi } from '@railside/domain/critiques';
import { button, shown } from '../support/controls.ts';
import { critiqueAt, finishAndSend, narrateUntil } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 8: a 10-character summary is blocked with a length message', async ({
  server,
  open,
}) => {
  const { provider, id } = await critiqueAt(server, 'accepted');
  const page = await open(provider, `/app/critiques/${id}/studio`);
  await button(page, 'Record voice').click();
  await narrateUntil(page, 1);
  await finishAndSend(page, 'Good ride.');
  await expect(shown(page, 'Use at least 20 characters.')).toBeInViewport();
  expect((await provider.call(critiquesApi.get, { params: { id } })).status).toBe('in_review');
});
