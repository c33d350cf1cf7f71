import { accountsApi } from '@railside/domain/accounts';
import { providersApi } from '@railside/domain/providers';
import { StackRouter, type StackNavigationState } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import { sessions } from '../../src/api/client';
import { isWide } from '../../src/components/layout/panes';
import { arrange } from '../../src/navigation/desk';
import { screenPerItem } from '../../src/navigation/items';
import { PROVIDER_TABS, type TabName } from '../../src/navigation/routes';
import { navigationRef } from '../../src/shell/Navigation';
import { theme } from '../../src/theme/tokens';
import { listed } from '../providers/fixtures';
import { fakeServer, testSession } from '../render';

const rider = testSession('rider');
const phone = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: phone, screen: phone })));

test.each([
  [956, 440, false],
  [667, 375, false],
  [744, 1133, true],
  [1280, 420, true],
])('whether a window of %i by %i is wide', (width, height, wide) => {
  expect(isWide({ width, height }, theme)).toBe(wide);
});

test.each<[TabName, string, string]>([
  ['Queue', '', 'Queue'],
  ['Earnings', '', ''],
  ['Queue', 'Lesson', 'Lessons Lesson'],
  ['Students', 'Student Lesson', 'Students Student'],
  ['Lessons', 'Lesson Settings', ''],
  ['You', '', ''],
  ['Queue', 'Pricing', 'You Pricing'],
  ['Lessons', 'Lesson Propose', 'Lessons Lesson'],
  ['Queue', 'Propose', 'Students Propose'],
  ['Students', 'Student Notifications Critique', 'Queue Critique'],
  ['Lessons', 'Lesson Room', 'no rail'],
])('over %s, the screens "%s" have the list and selection "%s"', (tab, open, expected) => {
  const screens = (open.match(/\w+/g) ?? []).map((name) => ({ key: name, name }));
  const { rail, list, selection } = arrange(PROVIDER_TABS, tab, screens);
  expect(rail ? [list, selection?.name].join(' ').trim() : 'no rail').toBe(expected);
});

test('choosing from a list goes back to an open item, and keeps only the latest open', () => {
  const stack = StackRouter({});
  const options = { routeNames: ['Tabs', 'Lesson'], routeParamList: {}, routeGetIdList: {} };
  let state = stack.getInitialState(options);
  function choose(...ids: string[]): unknown[] {
    for (const lessonId of ids) {
      const payload = { name: 'Lesson', params: { lessonId } };
      const action = { type: 'NAVIGATE', source: 'list', payload } as const;
      state = screenPerItem(stack).getStateForAction?.(
        state,
        action,
        options,
      ) as StackNavigationState<never>;
    }
    return state.routes.map(({ name, params }) => Object.values(params ?? { name }).join());
  }
  expect(choose('a', 'b', 'c', 'b')).toEqual(['Tabs', 'a', 'b']);
  expect(choose(...'defghijklmnop')).toEqual(['Tabs', ...'efghijklmnop']);
});

test('a tablet shows the list beside its detail, and loses nothing in a narrow split view', async () => {
  const tablet = { ...phone, width: 820, height: 1180 };
  Dimensions.set({ window: tablet, screen: tablet });
  fakeServer.on(providersApi.search, { items: [listed], nextCursor: null });
  fakeServer.on(providersApi.get, listed);
  await sessions.set(rider);
  render(<App />);
  const find = await screen.findByRole('tab', { name: 'Find' });
  await act(async () => undefined);
  fireEvent.press(find);
  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'te');
  fireEvent.press(await screen.findByText(listed.displayName));
  await screen.findByRole('button', { name: 'Request critique' });
  expect(screen.getByLabelText('Search by name')).toBeVisible();

  act(() => Dimensions.set({ window: { ...tablet, width: 375 }, screen: tablet }));
  expect(screen.queryByLabelText('Search by name')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByLabelText('Search by name')).toHaveDisplayValue('te');
  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('a link followed while signed out opens after a restart and the choice of role, once', async () => {
  const listen = jest.mocked(Linking.addEventListener);
  listen.mockClear();
  await sessions.set(null);
  render(<App />);
  await screen.findByRole('button', { name: 'Create account' });
  const url = `railside://providers/${listed.id}`;
  await act(async () => listen.mock.calls.forEach(([, onLink]) => onLink({ url })));
  screen.unmount();

  await sessions.set({ ...rider, user: { ...rider.user, role: null } });
  fakeServer.on(accountsApi.chooseRole, rider.user);
  render(<App />);
  fireEvent.press(await screen.findByRole('radio', { name: /^Rider/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Provider',
      params: { providerId: listed.id },
    }),
  );
  screen.unmount();

  render(<App />);
  await screen.findByRole('tab', { name: 'Home' });
  expect(navigationRef.getCurrentRoute()?.name).toBe('Home');
});
