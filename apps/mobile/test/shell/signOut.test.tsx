import { accountsApi } from '@railside/domain/accounts';
import { Refusal } from '@railside/domain/core';
import { recordsApi } from '@railside/domain/records';
import { walletApi } from '@railside/domain/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { App } from '../../App';
import { sessions } from '../../src/api/client';
import { signOut } from '../../src/services/account/signOut';
import { accountStorage } from '../../src/context/session';
import { saveFile } from '../../src/device/system/share';
import { storage } from '../../src/device/storage/storage';
import { disk } from '../fakes/fileSystem';
import { setNetwork } from '../fakes/network';
import { FakeWebSocket } from '../fakes/webSocket';
import { fakeServer, testSession } from '../render';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
const clearImages = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

const rider = testSession('rider');
const store = accountStorage(rider.user.id);
const COPIES = /Juniper|"available":140/g;

async function copiesOnDevice(): Promise<string[]> {
  const values = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return [...new Set(values.join().match(COPIES))].sort();
}

async function launchAndSync(): Promise<void> {
  const recordId = '00000000-0000-4000-8000-0000000000b1';
  fakeServer.on(walletApi.wallet, { available: 140, balance: 140, held: 0 });
  fakeServer.on(recordsApi.pull, {
    items: [{ kind: 'horse', recordId, version: 1, fields: { name: 'Juniper' }, deleted: false }],
    nextCursor: '1',
    more: false,
  });
  await sessions.set(rider);
  render(<App />);
  await waitFor(async () => expect(await copiesOnDevice()).toHaveLength(2));
}

test('signing out with no signal erases the copies, and keeps unsent work', async () => {
  await launchAndSync();
  await store.set('form-drafts/ride', 'Half typed');
  await saveFile({ name: 'rides.csv', mimeType: 'text/csv', content: 'Juniper' });
  act(() => setNetwork('NONE'));

  await act(signOut);
  expect(await copiesOnDevice()).toEqual([]);
  expect([disk.files.size, clearImages.mock.calls.length]).toEqual([0, 1]);
  expect(await store.get('form-drafts/ride')).toBe('Half typed');
});

test('an erasure that was cut short is finished at the next launch', async () => {
  await launchAndSync();
  screen.unmount();
  await sessions.set(null);
  await storage.set(`erasing/${rider.user.id}`, rider.user.id);
  render(<App />);
  await waitFor(async () => expect(await storage.entries('erasing/')).toEqual([]));
  expect(await copiesOnDevice()).toEqual([]);
});

test('being signed out by the server erases nothing', async () => {
  await launchAndSync();
  const refuse = () => Promise.reject(new Refusal(401, 'unauthorized', ''));
  fakeServer.on(walletApi.wallet, refuse);
  fakeServer.on(accountsApi.refresh, refuse);
  act(() => FakeWebSocket.all[0]?.accept());
  await screen.findByRole('button', { name: 'Create account' });
  expect(await copiesOnDevice()).toHaveLength(2);
});
