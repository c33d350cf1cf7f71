import type { Role, Session, User } from '@railside/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { http, sessions } from '../src/api/client';
import { queryClient } from '../src/api/queryClient';
import { ToastHost } from '../src/components';
import { UserContext } from '../src/context/session';
import { serverAddress } from '../src/device/system/serverAddress';
import { i18n } from '../src/i18n';
import { navigationRef, Stack } from '../src/shell/Navigation';
import type { StackParams, TabName } from '../src/navigation/routes';
import { setNetwork } from './fakes/network';
import { notificationCentre } from './fakes/notifications';
import { fakeAdapter, fakeServer } from './fakes/server';
import { FakeWebSocket } from './fakes/webSocket';

export { fakeServer };

export const SERVER_URL = 'http://127.0.0.1:1';

http.defaults.adapter = fakeAdapter;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

// Answers arrive between a test's own steps, and React must be told to expect them.
notifyManager.setNotifyFunction((notify) => void act(notify));

// No waits between tries, and no timers left running after a test.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaults.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaults.mutations, gcTime: Infinity },
});

beforeEach(async () => {
  await serverAddress.set(SERVER_URL);
});

afterEach(async () => {
  cleanup();
  queryClient.clear();
  fakeServer.reset();
  notificationCentre.reset();
  FakeWebSocket.all = [];
  setNetwork('WIFI');
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

export function testSession(role: Role | null): Session {
  const id = `00000000-0000-4000-8000-00000000000${role === 'rider' ? 1 : 2}`;
  const user: User = {
    id,
    authId: id,
    role,
    displayName: `Test ${role ?? 'user'}`,
    email: `${role ?? 'user'}@example.com`,
    language: 'en',
    timezone: 'UTC',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user };
}

interface Options {
  /** The screen's route. A tab's name gives it a tab's header. */
  name?: keyof StackParams | TabName;
  params?: object;
  role?: Role;
  /** Providers that the screen needs, such as `JournalProvider`. */
  wrapper?: ComponentType<PropsWithChildren>;
}

interface Rendered {
  user: User;
  /** Each move to a screen that is not mounted, as `[name, params]`. */
  navigated: [string, unknown][];
}

/** Shows one screen, signed in, over the fake server. Query it through Testing Library's `screen`. */
export async function renderScreen(
  component: ComponentType<never>,
  { name = 'Settings', params, role = 'rider', wrapper: Wrapper = Fragment }: Options = {},
): Promise<Rendered> {
  const session = testSession(role);
  await sessions.set(session);
  const navigated: Rendered['navigated'] = [];
  render(
    <QueryClientProvider client={queryClient}>
      <UserContext value={session.user}>
        <Wrapper>
          <NavigationContainer
            ref={navigationRef}
            onUnhandledAction={({ type, payload }) => {
              const target = payload as { name?: string; params?: unknown } | undefined;
              navigated.push([target?.name ?? type, target?.params]);
            }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name={name as keyof StackParams}
                component={component as ComponentType}
                initialParams={params}
              />
            </Stack.Navigator>
          </NavigationContainer>
        </Wrapper>
      </UserContext>
      <ToastHost />
    </QueryClientProvider>,
  );
  await act(async () => undefined);
  return { user: session.user, navigated };
}
