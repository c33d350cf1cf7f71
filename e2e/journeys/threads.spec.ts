import { DAY } from '@railside/domain/core';
import { operatorApi } from '@railside/domain/operator';
import { safetyApi } from '@railside/domain/safety';
import { proposalsApi } from '@railside/domain/series';
import { testLesson } from '../../apps/server/src/testing/lessons.ts';
import { REASON } from '../../apps/server/src/testing/market.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { readThread, write } from '../../apps/server/src/testing/threads.ts';
import { accessibilityFaults } from '../support/axe.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { button, fill, press, shown } from '../support/controls.ts';
import { critiqueAt } from '../support/critiques.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { layoutFaults } from '../support/layout.ts';
import { loseNextAnswer } from '../support/lostAnswer.ts';
import { act, openConsole } from '../support/market.ts';
import { bubbles, composer, say } from '../support/threads.ts';

test('an enquiry becomes a conversation that outlasts lost signal, and ends at a block', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider', { displayName: 'Test Rider' });
  const coach = await testProvider(server, { displayName: 'Test Trainer' });
  await createRecord(rider, 'ride', { rideDate: '2026-05-04', title: 'Spins', note: 'Tense' });
  const phone = await open(rider, `/app/providers/${coach.id}`, SMALL_PHONE);
  const laptop = await open(coach, '/app/messages', LAPTOP);

  await press(phone, 'Message Test Trainer');
  await expect(shown(phone, /You can send one message now/)).toBeVisible();
  await screenshot(phone, 'thread-enquiry');
  await say(phone, 'Do you teach <b>beginners</b>?');
  await expect(shown(phone, /You can write again once they answer/)).toBeVisible();

  await expect(shown(laptop, '1 unread')).toBeVisible();
  await laptop.getByTestId('thread-row').click();
  await expect(bubbles(laptop)).toContainText(['Do you teach <b>beginners</b>?']);
  await expect(shown(laptop, '1 unread')).toBeHidden();
  await composer(laptop).fill('Yes.');
  await composer(laptop).press('Shift+Enter');
  await composer(laptop).pressSequentially('Send a ride.');
  await composer(laptop).press('Enter');
  await expect(bubbles(phone).first()).toContainText('Yes.\nSend a ride.');

  // The app still loads, as an installed one does, and every request of a thread fails.
  await phone.route('**/threads**', (route) => route.abort());
  await say(phone, 'First');
  await press(phone, 'Attach');
  await phone.getByRole('dialog').getByTestId('ride-row').click();
  await say(phone, 'Second');
  await composer(phone).fill('A draft');
  await expect(bubbles(phone).first()).toContainText('Waiting to send');
  await screenshot(phone, 'thread-offline');
  await phone.reload();
  await expect(bubbles(phone)).toContainText(['Second', 'First', 'Yes.', 'beginners']);
  await expect(composer(phone)).toHaveValue('A draft');
  await phone.unrouteAll();
  await loseNextAnswer(phone, `/threads/${coach.id}/messages`);
  await phone.reload();
  await expect(bubbles(laptop)).toContainText(['Second', 'First', 'Yes.', 'beginners']);
  expect(await readThread(coach, rider)).toHaveLength(4);

  await press(laptop, /^Spins/);
  await expect(shown(laptop, 'Tense')).toBeVisible();
  await screenshot(phone, 'thread-ride');
  await press(phone, 'Take back');
  await expect(shown(laptop, "This isn't available any more.")).toBeVisible();
  await expect(shown(phone, 'Taken back')).toBeVisible();

  await phone.context().setOffline(true);
  await press(phone, 'Send');
  await coach.call(safetyApi.block, { params: { id: rider.id } });
  await phone.context().setOffline(false);
  await expect(bubbles(phone).first()).toContainText(
    'A draftNot sent. This conversation has ended.',
  );
  await expect(composer(phone)).toBeHidden();
  await screenshot(phone, 'thread-refused');
  expect([...(await layoutFaults(phone)), ...(await accessibilityFaults(phone))]).toEqual([]);
});

test('"Ask about this" carries the moment, and the coach opens the critique there', async ({
  server,
  open,
}) => {
  const { rider, provider, id } = await critiqueAt(server, 'delivered');
  const phone = await open(rider, `/app/critiques/${id}?atSec=1.25`);
  await press(phone, 'Ask about this');
  await expect(phone.getByTestId('attached')).toContainText('At 0:01');
  await say(phone, 'Which leg?');

  const other = await open(provider, `/app/messages/${rider.id}`);
  await expect(other.getByTestId('happening')).toContainText([
    'Critique delivered',
    'Critique requested',
  ]);
  await press(other, /At 0:01/);
  await expect(button(other, 'Play')).toBeVisible();
  await expect
    .poll(() => other.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeCloseTo(1.25, 1);
});

test('a proposal is accepted in the thread, and a reported message reaches the operator', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider', { credits: 100 });
  const coach = await testProvider(server);
  await write(rider, coach, 'Hello');
  await write(coach, rider, 'A rude answer');
  const startAt = new Date((Math.floor(Date.now() / DAY) + 3) * DAY).toISOString();
  const phone = await open(rider, `/app/messages/${coach.id}`, SMALL_PHONE);
  await coach.call(proposalsApi.propose, { body: { riderId: rider.id, startAt, durationMin: 30 } });
  await button(phone, 'Accept').waitFor();
  await screenshot(phone, 'thread-proposal');
  await press(phone, 'Accept');
  await expect(phone.getByTestId('happening')).toContainText(['Lesson booked', 'Accepted']);

  await press(phone, 'More');
  await press(phone, 'Report a message');
  await press(phone, /^A rude answer/);
  await fill(phone, { 'What went wrong?': REASON });
  await press(phone, 'Send report');
  await expect(shown(phone, 'Report sent')).toBeVisible();

  const operator = await server.user('admin');
  const { items } = await operator.call(operatorApi.reports, { query: { state: 'open' } });
  const report = items.find(({ reporter }) => reporter.id === rider.id);
  const desk = await openConsole(open, operator, `/reports/${report?.id}`);
  await expect(desk.getByRole('main').getByRole('listitem')).toContainText([
    'Hello',
    'ReportedA rude answer',
  ]);
  await screenshot(desk, 'console-message');
  await act(desk, 'Hide message', 'We hid it.');
  await expect(bubbles(phone).first()).toContainText('This message was hidden after a report.');
});

test('a coach can propose to an enquirer, and later bookings do not bury unread words', async ({
  server,
  open,
}) => {
  const rider = await server.user('rider', { credits: 400, displayName: 'Ana' });
  const coach = await testProvider(server);
  await write(rider, coach, 'Do you take beginners?');
  const hers = await open(coach, `/app/messages/${rider.id}`, SMALL_PHONE);
  await press(hers, 'More');
  await press(hers, 'Propose a lesson');
  await expect(shown(hers, /^Until Ana accepts/)).toBeVisible();

  await write(coach, rider, 'Yes.');
  await write(rider, coach, 'She is a little lame.');
  for (const days of [2, 3, 4, 5, 6, 7]) {
    await testLesson(server, rider, coach, { startsInMin: days * 24 * 60 });
  }
  await hers.goto('/app/messages');
  await hers.getByTestId('thread-row').filter({ hasText: 'a little lame' }).click();
  await expect(bubbles(hers).filter({ hasText: 'a little lame' })).toBeInViewport({ ratio: 1 });
  await screenshot(hers, 'thread-unread');
});
