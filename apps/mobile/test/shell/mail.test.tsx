import { Refusal } from '@railside/domain/core';
import { MAIL_TOPICS, mailApi, type MailSettings } from '@railside/domain/mail';
import { notificationTargetSchema, targetPath } from '@railside/domain/notifications';
import { statusApi } from '@railside/domain/status';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { openTarget } from '../../src/navigation/openTarget';
import type { ScreenProps } from '../../src/navigation/routes';
import { ResetPasswordScreen } from '../../src/screens/account/ResetPasswordScreen';
import { ConfirmEmailScreen } from '../../src/screens/mail/ConfirmEmailScreen';
import { EmailScreen } from '../../src/screens/mail/EmailScreen';
import { ConfirmEmailRow, EmailSettingsRow } from '../../src/screens/mail/rows';
import { linkingFrom } from '../../src/shell/linking';
import { fakeServer, renderScreen } from '../render';

const email = 'rider@example.com';
const unconfirmed = { email, confirmed: false, codeSentTo: null, topics: [...MAIL_TOPICS] };

test('an older account asks for a code, and a pasted one confirms it', async () => {
  let settings: MailSettings = unconfirmed;
  fakeServer.on(mailApi.settings, () => settings);
  fakeServer.on(mailApi.sendCode, () => (settings = { ...settings, codeSentTo: email }));
  fakeServer.on(mailApi.confirm, ({ body }) => {
    if (body.code !== '012345') throw new Refusal(403, 'wrong_confirmation_code', '');
    return (settings = { ...unconfirmed, confirmed: true });
  });
  await renderScreen(ConfirmEmailScreen, { name: 'ConfirmEmail' });
  fireEvent.press(await screen.findByRole('button', { name: 'Email me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Confirmation code'), '999999');
  await screen.findByText('That code is wrong or has expired.');
  fireEvent.changeText(screen.getByLabelText('Confirmation code'), ' 012 345\n');
  expect(await screen.findByText('Your email is confirmed')).toBeTruthy();
});

test('a choice that could not be saved says so, and goes back', async () => {
  fakeServer.on(mailApi.settings, { ...unconfirmed, confirmed: true });
  await renderScreen(EmailScreen, { name: 'Email' });
  fireEvent.press(await screen.findByRole('switch', { name: 'Messages' }));
  await screen.findByText(/offline/);
  expect(await screen.findByRole('switch', { name: 'Messages', checked: true })).toBeTruthy();
});

test('a server with no mail offers none', async () => {
  fakeServer.on(statusApi.info, { demo: false, billing: false, mail: false, contact: 'the barn' });
  await renderScreen((props: ScreenProps<'ResetPassword'>) => (
    <>
      <ConfirmEmailRow />
      <EmailSettingsRow />
      <ResetPasswordScreen {...props} />
    </>
  ));
  await screen.findByText('Contact: the barn');
  expect(screen.getByText(/^Ask the people who run this service/)).toBeTruthy();
  expect(screen.queryByRole('button', { name: /email|new code/i })).toBeNull();
});

test.each(notificationTargetSchema.shape.kind.options)(
  "a mail's link to a %s opens what its notification does",
  (kind) => {
    const [target, navigate] = [{ kind, id: 'one' }, jest.fn()];
    openTarget({ navigate }, target);
    const [name, params] = navigate.mock.calls[0];
    const state = getStateFromPath(targetPath(target), linkingFrom('Tabs').config);
    expect(state && findFocusedRoute(state)).toMatchObject(
      name === 'Tabs' ? { name: params.screen } : { name, ...(params && { params }) },
    );
  },
);
