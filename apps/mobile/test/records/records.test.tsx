import { recordsApi, shiftDate, type AnyFields, type RecordKind } from '@railside/domain/records';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { CareReminders } from '../../src/components/records/CareReminders';
import { JournalProvider } from '../../src/services/journal/JournalProvider';
import { accountStorage } from '../../src/context/session';
import { calendarDate, formatDay } from '../../src/i18n/format';
import type { OutboxItem } from '../../src/lib/journal/types';
import { recordsArea } from '../../src/screens/records';
import { notificationCentre } from '../fakes/notifications';
import { fakeServer, renderScreen, testSession } from '../render';

const idOf = (n: number): string => `00000000-0000-4000-8000-00000000010${n}`;
const [horseId, rideId] = [idOf(0), idOf(1)];
const daysAgo = (days: number): string => shiftDate(calendarDate(), -days, 'day');
const storage = accountStorage(testSession('rider').user.id);

const reining = (value: number) => ({ discipline: 'reining', value });
const JOURNAL: [RecordKind, AnyFields][] = [
  ['horse', { name: 'Juniper', discipline: 'reining' }],
  ['ride', { horseId, rideDate: daysAgo(1), minutes: 40, feel: 4, result: reining(70.5) }],
  ['ride', { horseId, rideDate: daysAgo(9), minutes: 40, note: 'Cañón', result: reining(68) }],
  ['care', { horseId, type: 'farrier', careDate: daysAgo(32), repeat: { count: 6, unit: 'week' } }],
  ['checklist', { horseId, text: 'Sit deeper' }],
];

function Rider({ children }: PropsWithChildren): ReactElement {
  return (
    <JournalProvider>
      <CareReminders />
      {children}
    </JournalProvider>
  );
}

/** The journal downloads, but no change can be sent: whatever is saved stays in the outbox. */
async function show(
  name: 'Horses' | keyof NonNullable<typeof recordsArea.screens>,
  params?: object,
  journal = JOURNAL,
) {
  const items = journal.map(([kind, fields], n) => {
    return { kind, fields, recordId: idOf(n), version: 1, deleted: false };
  });
  fakeServer.on(recordsApi.pull, { items, nextCursor: '5', more: false });
  const component =
    name === 'Horses' ? recordsArea.tabs?.Horses : recordsArea.screens?.[name]?.component;
  return renderScreen(component as ComponentType<never>, { name, params, wrapper: Rider });
}

async function outbox(): Promise<unknown[]> {
  const stored = await storage.entries('journal/change/');
  return stored.map(([, text]) => (JSON.parse(text) as OutboxItem).change.fields);
}

const press = async (label: string): Promise<void> =>
  fireEvent.press(await screen.findByLabelText(label));

test("a ride is logged from the rider's habits, and is in AsyncStorage with no signal", async () => {
  await show('RideForm');
  await press('Great, 5 of 5');
  await press('Sit deeper');
  await press('Save ride');
  await screen.findByText('Ride saved');
  expect(await outbox()).toMatchObject([
    { horseId, rideDate: daysAgo(0), type: 'schooling', minutes: 40, feel: 5, workedOn: [idOf(4)] },
  ]);
});

test('a score can be typed with a decimal comma', async () => {
  await show('RideForm');
  await press('Add a result');
  fireEvent.changeText(await screen.findByLabelText('Score'), '70,5');
  await press('Save ride');
  await waitFor(async () => expect(await outbox()).toMatchObject([{ result: reining(70.5) }]));
});

test('the horse form names a bad height, then sends only what changed', async () => {
  await show('HorseForm', { horseId });
  fireEvent.changeText(await screen.findByLabelText('Height'), '15.7');
  await press('Save horse');
  await screen.findByText(/Enter hands/);
  fireEvent.changeText(screen.getByLabelText('Height'), '15.1');
  await press('Save horse');
  await waitFor(async () =>
    expect(await outbox()).toEqual([{ heightCm: 154.9, heightUnit: 'hands' }]),
  );
});

test("the horse's page shows trends, and care that is done moves its reminders", async () => {
  await show('Horse', { horseId, tab: 'trends' });
  await screen.findByText('+2.5');
  const reminderDays = () =>
    [...notificationCentre.scheduled.values()].map(({ trigger }) => calendarDate(trigger?.date));
  await waitFor(() => expect(reminderDays()).toEqual([daysAgo(-3), daysAgo(-10)]));

  fireEvent.press(screen.getByText('Calendar'));
  await screen.findByText('Log a ride on this day');
  fireEvent.press(screen.getByRole('radio', { name: 'Care' }));
  await press('Mark done: Farrier for Juniper');
  await waitFor(() => expect(reminderDays()).toEqual([daysAgo(-35), daysAgo(-42)]));
  await screen.findByText('Farrier done for Juniper');
  await press('Undo');
  await waitFor(() => expect(reminderDays()).toEqual([daysAgo(-3), daysAgo(-10)]));
});

test('an appointment that does not repeat also asks to send its reminders', async () => {
  notificationCentre.permission = { granted: false, canAskAgain: true };
  await show('CareForm', { horseId, careId: idOf(1) }, [
    ['horse', { name: 'Juniper' }],
    ['care', { horseId, type: 'vet', careDate: daysAgo(-3) }],
  ]);
  await press('Save');
  await waitFor(() => expect(notificationCentre.scheduled.size).toBe(1));
});

test('a ride from an earlier week is answered with its day, not with an empty week', async () => {
  await show('RideForm', { horseId, date: daysAgo(10) });
  await press('Save ride');
  expect(await screen.findByText(`Juniper · ${formatDay(daysAgo(10))}`)).toBeTruthy();
});

test('homework for a deleted horse is listed, and deleting it asks first', async () => {
  await show('Checklist', undefined, [['checklist', { horseId: idOf(9), text: 'Sit deeper' }]]);
  fireEvent.press(await screen.findByText('Horse removed'));
  await press('Delete');
  await screen.findByText('Delete this item?');
  expect(await outbox()).toEqual([]);
  await press('Delete');
  await screen.findByText('Nothing to work on yet');
});

test('search ignores case and accents', async () => {
  await show('RideSearch');
  await screen.findByText(/^2 rides/);
  fireEvent.changeText(screen.getByLabelText('Search rides'), 'juniper CANON');
  await screen.findByText(/^1 ride/);
});

test.each([
  ['Horses', undefined, 'Farrier in 10 days'],
  ['Ride', { rideId }, 'Personal best'],
  ['CareForm', { horseId }, 'Add care · Juniper'],
  ['Checklist', { horseId }, 'Sit deeper'],
  ['SyncProblems', undefined, 'Everything is synced'],
] as const)('%s renders', async (name, params, text) => {
  await show(name, params);
  expect(await screen.findByText(text)).toBeTruthy();
});

test("a newer app's journal is refused with a clear message, and left alone", async () => {
  await storage.set('journal/format', '99');
  await show('Horses');
  await screen.findByText('Update Railside to open your journal');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('journal/'))).toHaveLength(
    1,
  );
});
