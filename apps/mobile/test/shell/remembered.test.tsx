import { walletApi } from '@railside/domain/wallet';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { sessions } from '../../src/api/client';
import { useRouteQuery } from '../../src/api/hooks';
import { invalidate, queryClient } from '../../src/api/queryClient';
import { accountStorage, UserContext } from '../../src/context/session';
import { storage } from '../../src/device/storage/storage';
import { RememberedQueries } from '../../src/services/account/RememberedQueries';
import { setNetwork } from '../fakes/network';
import { fakeServer, testSession } from '../render';

const [rider, other] = [testSession('rider'), testSession('provider')];
const KEY = ['wallet', walletApi.wallet.path, {}];
const wallet = (available: number) => ({ available, balance: available, held: 0 });
const stored = async (): Promise<string> =>
  (await accountStorage(rider.user.id).get('queries/1')) ?? '';

function Balance(): ReactElement {
  const { data, error } = useRouteQuery('wallet', walletApi.wallet);
  return <Text>{`${data?.available ?? 'nothing'}${error ? ', offline' : ''}`}</Text>;
}

async function launch(): Promise<void> {
  await sessions.set(rider);
  render(
    <UserContext value={rider.user}>
      <RememberedQueries>
        <Balance />
      </RememberedQueries>
    </UserContext>,
  );
}

async function launchAndRemember(): Promise<void> {
  fakeServer.on(walletApi.wallet, wallet(140));
  await launch();
  await waitFor(async () => expect(await stored()).toContain('"available":140'));
}

function closeApp(): void {
  screen.unmount();
  queryClient.clear();
}

afterEach(() => jest.restoreAllMocks());

test('an answer outlasts a failed refetch and a restart', async () => {
  await launchAndRemember();
  act(() => setNetwork('NONE'));
  await act(() => invalidate('wallet'));
  await waitFor(async () => expect(await stored()).toContain('"errorUpdateCount":1'));
  closeApp();
  await launch();
  await screen.findByText(/^140/);
});

test('the answers that release 0.1.0 remembered are neither shown nor left behind', async () => {
  const state = { data: wallet(77), dataUpdatedAt: Date.now(), status: 'success' };
  const queries = [{ queryKey: KEY, queryHash: JSON.stringify(KEY), state }];
  await accountStorage(rider.user.id).set('queries/1', JSON.stringify({ mutations: [], queries }));
  setNetwork('NONE');
  await launch();
  await screen.findByText('nothing, offline');
  expect(await stored()).not.toContain('"available":77');
});

test("the next account's answers are not written to the last one's storage", async () => {
  await launchAndRemember();
  await act(async () => {
    await sessions.set(other);
    queryClient.setQueryData(KEY, wallet(999));
    // The persister writes from a timer.
    await new Promise((resolve) => setTimeout(resolve, 20));
  });
  expect(await stored()).toContain('"available":140');
});

test('answers that are read after their account has left do not reach the next one', async () => {
  await launchAndRemember();
  closeApp();
  const saved = await stored();
  setNetwork('NONE');
  jest.spyOn(storage, 'get').mockImplementationOnce(async () => {
    await sessions.set(other);
    return saved;
  });
  await launch();
  await screen.findByText('nothing, offline');
  expect(queryClient.getQueryData(KEY)).toBeUndefined();
});
