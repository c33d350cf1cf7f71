import { Refusal } from '@railside/domain/core';
import { statusApi } from '@railside/domain/status';
import { CREDIT_PACKS, walletApi, type Earnings, type LedgerLine } from '@railside/domain/wallet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EarningsScreen } from '../../src/screens/wallet/EarningsScreen';
import { WalletScreen } from '../../src/screens/wallet/WalletScreen';
import { setNetwork } from '../fakes/network';
import { fakeServer, renderScreen } from '../render';

const LESSON_ID = '00000000-0000-4000-8000-0000000000aa';

function openShop({ billing = true } = {}): void {
  fakeServer.on(statusApi.info, { demo: true, billing, mail: false, contact: null });
  fakeServer.on(walletApi.wallet, { balance: 50, held: 20, available: 30 });
  fakeServer.on(walletApi.packs, { items: [...CREDIT_PACKS], nextCursor: null });
  fakeServer.on(walletApi.history, { items: [], nextCursor: null });
}

const buyFifty = async (): Promise<void> =>
  fireEvent.press(await screen.findByRole('button', { name: 'Buy 50 credits' }));

test('a purchase whose answer is lost is kept, and handed in again on reconnecting', async () => {
  openShop();
  fakeServer.on(walletApi.topUp, () => Promise.reject(new Error('lost')));
  await renderScreen(WalletScreen, { name: 'Wallet' });
  await buyFifty();
  await screen.findByText('Your purchase is safe');

  act(() => setNetwork('NONE'));
  fakeServer.on(walletApi.topUp, { balance: 100, held: 20, available: 80 });
  act(() => setNetwork('CELLULAR'));

  await waitFor(() => expect(screen.queryByText('Your purchase is safe')).not.toBeOnTheScreen());
  const receipts = new Set(fakeServer.calls(walletApi.topUp).map(({ body }) => body.receipt));
  expect([...receipts]).toEqual([expect.stringMatching(/^credits_50:/)]);
});

test('nothing is bought while offline', async () => {
  openShop();
  await renderScreen(WalletScreen, { name: 'Wallet' });
  await screen.findByRole('button', { name: 'Buy 50 credits' });
  act(() => setNetwork('NONE'));
  await buyFifty();
  await screen.findByText("You're offline");
  expect(screen.queryByText('Your purchase is safe')).toBeNull();
});

test('a receipt that proves nothing is reported and dropped', async () => {
  openShop();
  fakeServer.on(walletApi.topUp, () => Promise.reject(new Refusal(422, 'bad_receipt', '')));
  await renderScreen(WalletScreen, { name: 'Wallet' });
  await buyFifty();
  await screen.findByText("That purchase couldn't be verified.");
  expect(screen.queryByText('Your purchase is safe')).toBeNull();
});

test('no packs are offered where billing is off', async () => {
  openShop({ billing: false });
  await renderScreen(WalletScreen, { name: 'Wallet' });
  await screen.findByText(/Buying credits isn't set up/);
  expect(screen.queryByRole('button', { name: 'Buy 50 credits' })).toBeNull();
});

function showEarnings(totals: Partial<Earnings>): ReturnType<typeof renderScreen> {
  const nothing = { pending: 0, disputed: 0, onTheWay: 0, paidOut: 0 };
  const terms = { creditValueMinor: 100, currency: 'USD' };
  fakeServer.on(walletApi.earnings, { ...nothing, ...terms, ...totals });
  const line: LedgerLine = {
    id: '1',
    userId: LESSON_ID,
    type: 'earning',
    credits: 32,
    refKind: 'lesson',
    refId: LESSON_ID,
    withName: 'Test rider',
    disputed: !!totals.disputed,
    createdAt: '2027-01-05T10:00:00.000Z',
  };
  fakeServer.on(walletApi.history, { items: [line], nextCursor: null });
  return renderScreen(EarningsScreen, { name: 'Earnings', role: 'provider' });
}

test('earnings show their worth, and a line opens its lesson', async () => {
  const { navigated } = await showEarnings({ pending: 64 });
  await screen.findByText('credits · $64.00');
  expect(screen.getByText('Your next weekly payout will be 64 credits.')).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Lesson · Test rider'));
  expect(navigated).toEqual([['Lesson', { lessonId: LESSON_ID }]]);
});

test('earnings promise no payout that a report holds back', async () => {
  await showEarnings({ pending: 64, disputed: 32 });
  await screen.findByText('32 credits are held back');
  await screen.findByText('Reported');
  expect(screen.getByText(/Earn 18 more for the next one/)).toBeOnTheScreen();
  expect(screen.queryByText(/Your next weekly payout/)).toBeNull();
});

test('earnings below zero are explained', async () => {
  await showEarnings({ pending: -32, paidOut: 64 });
  await screen.findByText(/32 credits come out of your next earnings/);
  expect(screen.getByText(/Earn 82 more for the next one/)).toBeOnTheScreen();
});
