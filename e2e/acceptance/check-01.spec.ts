import { critiquesApi } from '@railside/domain/critiques';
import { button, shown } from '../support/controls.ts';
import { riderAndProvider } from '../support/critiques.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 1: with no credits, a request is blocked with "Not enough credits"', async ({
  server,
  open,
}) => {
  const { rider, provider } = await riderAndProvider(server, { credits: 0 });
  const page = await open(rider, `/app/request-critique?providerId=${provider.id}`);
  const questions = page.getByRole('textbox', { name: 'Your questions' });
  await questions.fill('Am I leaning forward?');
  await button(page, 'Send request').click();
  await expect(shown(page, 'Not enough credits')).toBeVisible();
  expect((await rider.call(critiquesApi.list, { query: {} })).items).toEqual([]);

  await test.step('the wallet is one tap away, and nothing has to be retyped', async () => {
    await button(page, 'Buy credits').click();
    await button(page, 'Buy 50 credits').click();
    await expect(questions).toHaveValue('Am I leaning forward?');
    await button(page, 'Send request').click();
    await expect(shown(page, 'Requested')).toBeVisible();
  });
});
