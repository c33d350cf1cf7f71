import { providersApi, type ProviderProfile } from '@railside/domain/providers';
import { safetyApi } from '@railside/domain/safety';
import { walletApi } from '@railside/domain/wallet';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../src/components';
import { FindScreen } from '../../src/screens/providers/FindScreen';
import { ProviderGate } from '../../src/screens/providers/ProviderGate';
import { ProviderScreen } from '../../src/screens/providers/ProviderScreen';
import { YouScreen } from '../../src/screens/providers/YouScreen';
import { BlockedPeopleScreen } from '../../src/screens/safety/BlockedPeopleScreen';
import { ReportScreen } from '../../src/screens/safety/ReportScreen';
import { fakeServer, renderScreen } from '../render';
import { listed, profile } from './fixtures';

async function press(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

function showGate(change?: Partial<ProviderProfile>) {
  if (change) fakeServer.on(providersApi.mine, { profile: { ...profile, ...change } });
  const Gated = () => (
    <ProviderGate>
      <Text>The tabs</Text>
    </ProviderGate>
  );
  return renderScreen(Gated, { name: 'Tabs', role: 'provider' });
}

describe('Find', () => {
  it('lists cards that open a profile, and says when a discipline has nobody', async () => {
    fakeServer.on(providersApi.search, ({ query }) => ({
      items: query.discipline ? [] : [listed],
      nextCursor: null,
    }));
    const { navigated } = await renderScreen(FindScreen, { name: 'Find' });
    expect(await screen.findByLabelText(/4\.9 stars from 32 reviews/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Critique for 20 credits')).toBeOnTheScreen();
    expect(screen.getByLabelText('Live lesson of 30 minutes for 40 credits')).toBeOnTheScreen();
    expect(screen.getByText(/^Trainer · /)).toBeOnTheScreen();
    fireEvent.press(screen.getByText('Test Trainer'));
    expect(navigated).toEqual([['Provider', { providerId: listed.id }]]);
    await press('Cutting');
    expect(await screen.findByText('No providers in this discipline yet.')).toBeOnTheScreen();
  });

  it('offers Retry when the server is out of reach', async () => {
    await renderScreen(FindScreen, { name: 'Find' });
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    fakeServer.on(providersApi.search, { items: [listed], nextCursor: null });
    await press('Retry');
    expect(await screen.findByText('Test Trainer')).toBeOnTheScreen();
  });
});

it('shows both prices on a profile, and blocks only after asking', async () => {
  fakeServer.on(providersApi.get, listed);
  fakeServer.on(safetyApi.block, undefined);
  await renderScreen(ProviderScreen, { name: 'Provider', params: { providerId: listed.id } });
  expect(await screen.findByText('20 credits')).toBeOnTheScreen();
  expect(screen.getByText('40 credits')).toBeOnTheScreen();
  await press('Block Test Trainer');
  expect(fakeServer.calls(safetyApi.block)).toEqual([]);
  await press('Block');
  expect(await screen.findByText('Test Trainer is blocked')).toBeOnTheScreen();
});

describe('the provider gate', () => {
  it('holds an approved provider at Pricing until valid prices are saved', async () => {
    const unpaid = { pending: 0, disputed: 0, onTheWay: 0, paidOut: 0 };
    fakeServer.on(walletApi.earnings, { ...unpaid, creditValueMinor: 150, currency: 'EUR' });
    const { navigated } = await showGate({
      pricesSet: false,
      critiquePrice: null,
      livePricePer30: null,
    });
    fireEvent.changeText(await screen.findByLabelText('Critique price'), '501');
    fireEvent.changeText(screen.getByLabelText('Live price per 30 minutes'), '45');
    expect(screen.getByText('45 minutes costs 68, and you take home 54.')).toBeOnTheScreen();
    await press('Save prices');
    expect(await screen.findByText('Enter 500 or less.')).toBeOnTheScreen();

    fakeServer.on(providersApi.setPrices, profile);
    fakeServer.on(providersApi.mine, { profile });
    fireEvent.changeText(screen.getByLabelText('Critique price'), '24');
    expect(screen.getByText('You take home 19 credits · €28.50')).toBeOnTheScreen();
    expect(screen.getByText(/is paid out as €1\.50/)).toBeOnTheScreen();
    await press('Save prices');
    expect(await screen.findByText('The tabs')).toBeOnTheScreen();
    expect(navigated).toEqual([['Availability', undefined]]);
    expect(fakeServer.calls(providersApi.setPrices)).toMatchObject([
      { body: { critiquePrice: 24, livePricePer30: 45 } },
    ]);
  });

  it('shows why an application was rejected, and sends it again with the earlier answers', async () => {
    await showGate({ status: 'rejected', statusReason: 'No licence number.' });
    expect(await screen.findByText('No licence number.')).toBeOnTheScreen();
    await press('Apply again');
    await press('Continue');
    await screen.findByLabelText('Background');
    await press('Continue');
    fireEvent.changeText(await screen.findByLabelText('Credentials'), 'Licence number 0000 0000');

    const pending = { ...profile, status: 'pending' } as const;
    fakeServer.on(providersApi.apply, pending);
    fakeServer.on(providersApi.mine, { profile: pending });
    await press('Send application');
    expect(await screen.findByText('Your application is pending')).toBeOnTheScreen();
    expect(fakeServer.calls(providersApi.apply)).toMatchObject([
      { body: { background: profile.background, credentials: 'Licence number 0000 0000' } },
    ]);
  });

  it('says that the profile did not load, and shows no tabs until it has', async () => {
    await showGate();
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('The tabs')).toBeNull();
    fakeServer.on(providersApi.mine, { profile });
    await press('Retry');
    expect(await screen.findByText('The tabs')).toBeOnTheScreen();
  });
});

it('leads from the You tab to pricing', async () => {
  fakeServer.on(providersApi.mine, { profile });
  const { navigated } = await renderScreen(YouScreen, { name: 'You', role: 'provider' });
  fireEvent.press(await screen.findByText('Critique 20 · Live 40 per 30 min'));
  expect(navigated).toEqual([['Pricing', undefined]]);
});

it('keeps the text of a report that could not be sent', async () => {
  fakeServer.on(safetyApi.myReport, { report: null });
  await renderScreen(ReportScreen, { name: 'Report', params: { kind: 'lesson', id: listed.id } });
  fireEvent.changeText(await screen.findByLabelText('What went wrong?'), 'I heard nothing at all.');
  await press('Send report');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I heard nothing at all.')).toBeOnTheScreen();
});

it('unblocks a person', async () => {
  let items = [{ id: listed.id, displayName: 'Test Trainer', createdAt: profile.appliedAt }];
  fakeServer.on(safetyApi.blocked, () => ({ items, nextCursor: null }));
  fakeServer.on(safetyApi.unblock, () => void (items = []));
  await renderScreen(BlockedPeopleScreen, { name: 'BlockedPeople' });
  await press('Unblock Test Trainer');
  await waitFor(() => expect(screen.getByText("You haven't blocked anyone")).toBeOnTheScreen());
});
