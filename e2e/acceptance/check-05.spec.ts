import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { act, openConsole, providerCards } from '../support/market.ts';

// A search of its own, with no other test's providers in it.
test.use({ ownServer: {} });

test('check 5: approval opens Pricing, and search waits for the prices', async ({
  server,
  open,
}) => {
  const name = 'Test Applicant';
  const provider = await testProvider(server, {
    displayName: name,
    disciplines: ['hunters'],
    status: 'pending',
    critiquePrice: null,
    livePricePer30: null,
  });
  const desk = await openConsole(open, await server.user('admin'), '/providers');
  await act(desk.getByRole('article', { name }), 'Approve', 'Licence and photo');

  const app = await open(provider);
  await expect(app.getByRole('heading', { name: 'Pricing' })).toBeVisible();
  await expect(app.getByRole('tab')).toHaveCount(0);

  const find = await open(await server.user('rider'), '/app/find');
  await find.getByRole('radio', { name: 'Hunters' }).click();
  await expect(find.getByText('No providers in this discipline yet.')).toBeVisible();

  await app.getByLabel('Critique price').fill('25');
  await app.getByLabel('Live price per 30 minutes').fill('45');
  await expect(app.getByText('You take home 20 credits')).toBeVisible();
  await expect(app.getByText('paid out as $1.00')).toBeVisible();
  await screenshot(app, 'pricing');
  await app.getByRole('button', { name: 'Save prices' }).click();
  await expect(app.getByText('Riders can book live lessons only in the hours')).toBeVisible();
  await screenshot(app, 'first-hours');
  await app.getByRole('button', { name: 'Not now' }).click();
  await expect(app.getByRole('tab', { name: 'You' })).toBeVisible();

  await find.reload();
  await find.getByRole('radio', { name: 'Hunters' }).click();
  await expect(providerCards(find)).toHaveText([new RegExp(name)]);
});
