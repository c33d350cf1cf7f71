import { AWKWARD_TEXT } from '../../apps/server/src/testing/market.ts';
import { button } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { act, expectAccessible, openConsole } from '../support/market.ts';

test.use({ ownServer: { demo: false } });

test('an operator sets prices, and a rider orders at the price seen and is credited once', async ({
  server,
  open,
}) => {
  const operator = await server.user('admin');
  const desk = await openConsole(open, operator, '/');
  await desk.getByRole('link', { name: 'Set prices' }).click();
  const price = desk.getByLabel(/^50 credits/);
  await price.fill('1,000');
  await expect(desk.getByText('Write it like 50.00')).toBeVisible();
  await price.fill('55');
  await desk.getByLabel('How to pay, in English').fill(AWKWARD_TEXT);
  await desk.reload();
  await screenshot(desk, 'console-prices');
  await act(desk, 'Save prices');

  const page = await open(await server.user('rider'), '/app/wallet');
  await button(page, '50 credits $55.00').click();
  await price.fill('59,5');
  await act(desk, 'Save prices');
  await button(page, 'Place order').click();
  await expect(page.getByRole('alert')).toContainText('The price has changed');
  await button(page, '50 credits $59.50').click();
  await loseNextAnswer(page, '/wallet/orders');
  await button(page, 'Place order').click();
  const order = page.getByRole('dialog').filter({ hasText: 'Pay for 50 credits' });
  await expect(order).toContainText(AWKWARD_TEXT);
  await page.reload();
  await button(page, /Waiting for payment/).click();
  await screenshot(page, 'wallet-order');
  expect(await layoutFaults(page)).toEqual([]);
  const reference = await order.getByText(/^RF/).innerText();

  await desk.getByRole('link', { name: 'Orders' }).click();
  await desk.getByRole('searchbox').fill(`BANK CREDIT ${reference.toLowerCase()} 59.50`);
  await desk.keyboard.press('Enter');
  await screenshot(desk, 'console-orders');
  await desk.getByRole('link', { name: reference }).press('Enter');
  await button(desk, 'Confirm payment').press('Enter');

  await button(page, 'Cancel order').click();
  const question = page.getByRole('dialog').filter({ hasText: 'Cancel this order?' });
  await question.getByRole('button', { name: 'Cancel order' }).press('Enter');
  await expect(button(page, '50 credits $59.50')).toBeVisible();
  const confirm = desk.getByRole('dialog').getByRole('button', { name: 'Confirm payment' });
  await confirm.press('Enter');
  await expect(desk.getByRole('alert')).toContainText('has just been cancelled');
  await confirm.press('Enter');
  await expect(desk.getByRole('status')).toContainText('Its 50 credits were added.');
  await screenshot(desk, 'console-order');
  await expectAccessible(desk);
  await expect(page.getByTestId('headline-credits')).toHaveText('50');

  await desk.getByRole('link', { name: 'Overview' }).press('Enter');
  await expect(desk.getByRole('row', { name: 'Paid for orders 59.50 USD 0' })).toBeVisible();
  await expect(desk.getByRole('link', { name: '0 Unpaid orders' })).toBeVisible();
  await expectAccessible(desk);
});
