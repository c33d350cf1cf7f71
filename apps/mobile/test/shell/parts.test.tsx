import { ApiError } from '@railside/client/api';
import { Refusal } from '@railside/domain/core';
import { walletApi } from '@railside/domain/wallet';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking, Modal, Platform } from 'react-native';
import { z } from 'zod';
import { useAction } from '../../src/api/hooks';
import {
  Button,
  DateInput,
  ErrorBoundary,
  ErrorNotice,
  PermissionNotice,
  Sheet,
  Text,
  TextField,
  useZodForm,
} from '../../src/components';
import { i18n } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { errorMessage } from '../../src/i18n/errors';
import { es } from '../../src/i18n/es';
import { fakeServer, renderScreen } from '../render';

test('an action keeps its Idempotency-Key until it has succeeded', async () => {
  function Pay(): ReactElement {
    const pay = useAction(walletApi.topUp);
    return (
      <>
        <Button
          label="Pay"
          busy={pay.isPending}
          onPress={() => pay.mutate({ body: { receipt: 'a' } })}
        />
        <ErrorNotice error={pay.error} />
        {pay.isSuccess && <Text>Paid</Text>}
      </>
    );
  }
  await renderScreen(Pay);
  const outcomes = [
    [() => Promise.reject(new Error('lost')), "You're offline"],
    [() => Promise.reject(new Refusal(403, 'forbidden', '')), "Your account can't do this."],
    [() => Promise.resolve({ balance: 1, held: 0, available: 1 }), 'Paid'],
    [() => Promise.reject(new Refusal(402, 'not_enough_credits', '')), 'Not enough credits'],
  ] as const;
  for (const [answer, shown] of outcomes) {
    fakeServer.on(walletApi.topUp, answer);
    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));
    await screen.findByText(shown);
  }
  const [lost, refused, repeat, next] = fakeServer
    .calls(walletApi.topUp)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect([refused, repeat]).toEqual([lost, lost]);
  expect(next).not.toBe(lost);
});

test('a sheet asks before it drops typed text, and only then', async () => {
  const onClose = jest.fn();
  function Note(): ReactElement {
    const { control } = useZodForm(z.object({ text: z.string() }), { text: '' });
    return <TextField control={control} name="text" label="Words" />;
  }
  await renderScreen(() => (
    <Sheet visible title="Note" onClose={onClose}>
      <Note />
    </Sheet>
  ));
  const press = (name: string): void => fireEvent.press(screen.getByRole('button', { name }));
  const back = (): void => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  back();
  expect(onClose).toHaveBeenCalledTimes(1);

  fireEvent.changeText(screen.getByLabelText('Words'), 'Heels down');
  back();
  press('Keep editing');
  expect(screen.getByLabelText('Words')).toHaveDisplayValue('Heels down');
  press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
  press('Discard');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test("the system's date picker gives a calendar date", () => {
  const onChange = jest.fn();
  render(<DateInput label="Date" value="2027-01-05" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
  const picker = screen.UNSAFE_getByType('DateTimePicker' as never);
  expect(picker.props.value).toEqual(new Date(2027, 0, 5));
  fireEvent(picker, 'valueChange', {}, new Date(2027, 0, 3, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-01-03');
  // Android's dialog closes with the choice. The calendar of iOS stays in its sheet.
  const stillOpen = screen.UNSAFE_queryByType('DateTimePicker' as never) !== null;
  expect(stillOpen).toBe(Platform.OS === 'ios');
});

test('a denied permission leads to Settings', async () => {
  render(<PermissionNotice permission="camera" reason="Your coach cannot see you." />);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a screen that fails to draw can be reopened', () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let broken = true;
  function Flaky(): ReactElement {
    if (broken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Flaky />
    </ErrorBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Railside' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  log.mockRestore();
});

test("a refusal is worded in the user's language, and an unknown one in the server's words", async () => {
  await i18n.changeLanguage('es');
  expect(errorMessage(new ApiError(409, 'price_changed', '', { price: 25 }))).toBe(
    'El precio ahora es de 25 créditos.',
  );
  expect(errorMessage(new ApiError(409, 'from_a_later_server', 'No {{x}}.'))).toBe('No {{x}}.');
});

test('each Spanish string takes the same values as its English one', () => {
  const blanks = (strings: object): unknown =>
    JSON.parse(JSON.stringify(strings), (_, value: unknown) =>
      typeof value === 'string' ? [...new Set(value.match(/(?<={{)\w+/g))].sort() : value,
    );
  expect(blanks(es)).toEqual(blanks(en));
});
