import { accountsApi } from '@railside/domain/accounts';
import { MINUTE, Refusal } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { notificationsApi } from '@railside/domain/notifications';
import { statusApi } from '@railside/domain/status';
import { walletApi } from '@railside/domain/wallet';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { App } from '../../App';
import { sessions } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import { accountStorage } from '../../src/context/session';
import { serverAddress } from '../../src/device/system/serverAddress';
import { sessionVault } from '../../src/device/storage/sessionVault';
import { navigationRef } from '../../src/shell/Navigation';
import { setNetwork } from '../fakes/network';
import { notificationCentre } from '../fakes/notifications';
import { keychain } from '../fakes/secureStore';
import { FakeWebSocket } from '../fakes/webSocket';
import { lessonIn } from '../lessons/lesson';
import { fakeServer, testSession } from '../render';

const rider = testSession('rider');
const wallet = (available: number) => ({ available, balance: available, held: 0 });

async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  // A control can be found before the effects of its first render have run.
  await act(async () => undefined);
  fireEvent.press(control);
}

async function launchSignedIn(): Promise<void> {
  await sessions.set(rider);
  render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
}

test('a first launch asks for a server, then signs in and picks a role', async () => {
  await sessions.set(null);
  await serverAddress.set('');
  fakeServer.on(statusApi.info, { demo: false, billing: false, mail: false, contact: null });
  fakeServer.on(accountsApi.signIn, { ...rider, user: { ...rider.user, role: null } });
  fakeServer.on(accountsApi.chooseRole, rider.user);
  render(<App />);

  await press('Continue');
  fireEvent.changeText(await screen.findByPlaceholderText(/^https/), 'http://127.0.0.1:2/');
  await press('Connect');
  await press('Sign in');
  expect(serverAddress.get()).toBe('http://127.0.0.1:2');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'rider@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  await press('Sign in');
  await press(/^Rider/, 'radio');
  await press('Continue');
  await screen.findByRole('tab', { name: 'Home' });

  keychain.locked = true;
  expect(JSON.parse(String(await sessionVault.read()))).toEqual(rider);
  keychain.locked = false;
});

test('a start with no signal opens the app, with the balance last seen', async () => {
  fakeServer.on(walletApi.wallet, wallet(140));
  await launchSignedIn();
  await screen.findByRole('button', { name: '140 credits' });
  screen.unmount();
  queryClient.clear();

  setNetwork('NONE');
  await launchSignedIn();
  await screen.findByText('No signal');
  expect(await screen.findByRole('button', { name: '140 credits' })).toBeOnTheScreen();
});

test('an account from before is asked once whether it is an adult’s, and never without signal', async () => {
  let adult = false;
  fakeServer.on(accountsApi.me, () => ({ ...rider.user, adult }));
  await sessions.set(rider);
  render(<App />);
  await press('I am 18 or older', 'checkbox');
  await press('Continue');
  await screen.findByText("You're offline");
  await press('Ask me later');
  await screen.findByRole('tab', { name: 'Home' });
  act(() => setNetwork('NONE'));
  screen.unmount();
  queryClient.clear();

  render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
  fakeServer.on(accountsApi.confirm, ({ body }) => ({
    ...rider.user,
    adult: (adult = !!body.adult),
  }));
  act(() => setNetwork('WIFI'));
  await press('I am 18 or older', 'checkbox');
  await press('Continue');
  await screen.findByRole('tab', { name: 'Home' });
  expect(sessions.current()?.user.adult).toBe(true);
});

test('the question waits for a lesson that is near, and leaves a way out', async () => {
  let items = [lessonIn(50 * MINUTE)];
  fakeServer.on(lessonsApi.list, () => ({ items, nextCursor: null }));
  fakeServer.on(accountsApi.me, { ...rider.user, adult: false });
  await launchSignedIn();
  await waitFor(() => expect(sessions.current()?.user.adult).toBe(false));
  await screen.findAllByText(/Test provider/);
  expect(screen.queryByText('Before you go on')).toBeNull();

  items = [lessonIn(70 * MINUTE)];
  await act(() => queryClient.invalidateQueries({ queryKey: ['lessons', lessonsApi.list.path] }));
  await screen.findByText('Before you go on');
  await press('Settings');
  await screen.findByRole('button', { name: 'Delete account' });
});

test('Home can be seen and tapped before its entrance has begun', async () => {
  jest
    .mocked(AccessibilityInfo.isReduceMotionEnabled)
    .mockReturnValueOnce(new Promise(() => undefined));
  await launchSignedIn();
  expect(await screen.findByRole('button', { name: /^(Add|Log) / })).toBeVisible();
});

test('the socket refetches what changed and shows a push, and the device registers', async () => {
  fakeServer.on(walletApi.wallet, wallet(10));
  fakeServer.on(notificationsApi.registerDevice, undefined);
  await launchSignedIn();
  const [socket] = FakeWebSocket.all;
  act(() => socket?.accept());
  await screen.findByRole('button', { name: '10 credits' });

  fakeServer.on(walletApi.wallet, wallet(60));
  act(() => {
    socket?.deliver({ type: 'changed', topics: ['wallet'] });
    socket?.deliver({
      type: 'push',
      title: 'Credits added',
      body: '',
      data: { kind: 'wallet', notificationId: 'n' },
    });
  });
  await screen.findByRole('button', { name: '60 credits' });
  expect(notificationCentre.shown).toMatchObject([{ content: { title: 'Credits added' } }]);
  expect(fakeServer.calls(notificationsApi.registerDevice)[0]?.body).toMatchObject({
    token: 'device-token',
  });
});

test('a tap that launches the app opens its item, and only on that launch', async () => {
  fakeServer.on(notificationsApi.markRead, undefined);
  notificationCentre.tap({
    identifier: 'n',
    content: { data: { kind: 'wallet', notificationId: 'n' } },
  });
  await launchSignedIn();
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Wallet'));
  await waitFor(() =>
    expect(fakeServer.calls(notificationsApi.markRead)).toMatchObject([{ body: { id: 'n' } }]),
  );

  screen.unmount();
  await launchSignedIn();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});

test.each([
  ['unauthorized', 'unsent'],
  ['account_deleted', null],
])(
  'a session ended as %s returns to Welcome with no reminders, leaving %s work',
  async (code, left) => {
    const storage = accountStorage(rider.user.id);
    await storage.set('work', 'unsent');
    await launchSignedIn();
    notificationCentre.scheduled.set('lesson', { identifier: 'lesson', content: {} });
    fakeServer.on(walletApi.wallet, () => Promise.reject(new Refusal(401, 'unauthorized', '')));
    fakeServer.on(accountsApi.refresh, () => Promise.reject(new Refusal(401, code, '')));
    act(() => FakeWebSocket.all[0]?.accept());

    await screen.findByRole('button', { name: 'Create account' });
    expect(keychain.items.size).toBe(0);
    await waitFor(() => expect(notificationCentre.scheduled.size).toBe(0));
    await waitFor(async () => expect(await storage.get('work')).toBe(left));
  },
);

test('another item opens on a screen of its own, and the same item does not', async () => {
  await launchSignedIn();
  const open = (critiqueId: string) =>
    act(async () => navigationRef.navigate('Critique', { critiqueId }));
  for (const critiqueId of ['a', 'b', 'b']) await open(critiqueId);
  expect(navigationRef.getRootState()?.routes.slice(1)).toMatchObject([
    { name: 'Critique', params: { critiqueId: 'a' } },
    { name: 'Critique', params: { critiqueId: 'b' } },
  ]);
});
