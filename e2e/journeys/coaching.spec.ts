import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Session } from '@railside/domain/accounts';
import { DAY, HOUR, MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { walletApi } from '@railside/domain/wallet';
import { clientFor, type Client } from '../../apps/server/src/testing/client.ts';
import { testProvider } from '../../apps/server/src/testing/providers.ts';
import { createRecord } from '../../apps/server/src/testing/records.ts';
import { auditBooks } from '../../apps/server/src/wallet/audit.ts';
import { LAPTOP, SMALL_PHONE } from '../support/browser.ts';
import { expectVoice, holdToEnd } from '../support/call.ts';
import { installCallProbe } from '../support/callProbe.ts';
import { button, choose, fill, press, shown, write } from '../support/controls.ts';
import { expect, screenshot, test } from '../support/fixtures.ts';
import { bubbles, say } from '../support/threads.ts';

/** "Fri, Jan 8", at the start of a week's row. */
const dayOf = (instant: number): string =>
  new Date(instant).toLocaleDateString('en-US', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

test('a coach brings a student in, and they carry on from one week to the next', async ({
  server,
  open,
}) => {
  const first = (Math.floor(Date.now() / DAY) + 3) * DAY + 9 * HOUR;
  const week = (n: number): number => first + n * 7 * DAY;
  const coach = await testProvider(server, { displayName: 'Coach' });
  const slots = [{ weekday: new Date(first).getUTCDay(), startTime: '09:00', endTime: '11:00' }];
  await coach.call(lessonsApi.setAvailability, { body: { timezone: 'UTC', slots } });

  const prepare = (page: Page) => installCallProbe(page, { smallPicture: true });
  const hers = await open(coach, '/app/you', { ...LAPTOP, prepare });
  await press(hers, /^Public page/);
  await hers.getByRole('switch', { name: 'Show my public page' }).click();
  const link = await hers.getByTestId('page-link').innerText();
  const phone = await open(null, link, { ...SMALL_PHONE, prepare });

  /** For what the journey is not about. It borrows the phone's session as that now stands. */
  async function rider(): Promise<Client> {
    const stored = await phone.evaluate(() => localStorage.getItem('railside.session'));
    return clientFor(server.url, (JSON.parse(stored ?? '') as Session).accessToken);
  }
  async function travelTo(instant: number, path: string): Promise<void> {
    await server.setClock(new Date(instant));
    for (const page of [hers, phone]) await page.clock.setSystemTime(instant);
    await Promise.all([hers, phone].map((page) => page.goto(path)));
  }

  await test.step('her link leads through sign-up to her profile, and they write', async () => {
    await phone.getByRole('link', { name: 'Create account' }).click();
    await fill(phone, {
      'Your name': 'Student',
      Email: `${randomUUID()}@example.com`,
      Password: 'a long password',
    });
    await phone.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
    await press(phone, 'Create account');
    await choose(phone, /^Rider/);
    await press(phone, 'Continue');
    await press(phone, 'Message Coach');
    await say(phone, 'Could I ride with you every week?');
    await hers.getByRole('tab', { name: /^Messages/ }).click();
    await hers.getByTestId('thread-row').click();
    await say(hers, 'Yes, take the 9 o’clock.');
    await expect(bubbles(phone).first()).toContainText('Yes, take the 9 o’clock.');
  });

  await (await rider()).call(walletApi.topUp, { body: { receipt: `credits_100:${randomUUID()}` } });
  const horseId = await createRecord(await rider(), 'horse', { name: 'Juniper' });

  await test.step('they agree a standing lesson, skip a week and move another', async () => {
    await press(phone, 'Back');
    await press(phone, 'Book live lesson');
    await choose(phone, 'Weekly');
    await choose(phone, /^9:00\sAM/);
    await expect(phone.getByRole('radio', { name: 'Juniper' })).toBeChecked();
    await press(phone, 'See the weeks');
    await screenshot(phone, 'series-preview');
    await press(phone, /^Start /);

    await press(phone, new RegExp(`^${dayOf(week(1))},`));
    await press(phone, 'Skip this week');
    await press(phone, new RegExp(`^${dayOf(week(2))},`));
    await press(phone, 'Move this week');
    await choose(phone, /^10:00\sAM/);
    await press(phone, /^Move to/);
    await expect(button(phone, /\d:00\sAM/).filter({ visible: true })).toContainText([
      /9:00\sAMBooked/,
      /9:00\sAMSkipped/,
      /10:00\sAMKeptMoved/,
      /9:00\sAMKept/,
    ]);
    await expect(hers.getByTestId('happening')).toHaveCount(4);
    await screenshot(hers, 'series-thread');
  });

  await test.step('they ride the first, and she wraps it up', async () => {
    await press(phone, new RegExp(`^${dayOf(week(0))},`));
    await expect(phone).toHaveURL(/\/app\/lessons\//);
    await travelTo(week(0) + MINUTE, `${new URL(phone.url()).pathname}/room`);
    await expectVoice(phone, hers);
    const id = phone.url().split('/').at(-2) ?? '';
    const heard = async () =>
      (await (await rider()).call(lessonsApi.attendance, { params: { id } })).items;
    await expect
      .poll(heard)
      .toContainEqual(expect.objectContaining({ kind: 'voice', seat: 'camera' }));
    await holdToEnd(phone);
    await holdToEnd(hers);
    await press(hers, 'Back to the lesson');
    await write(hers, 'How it went', 'Lift your inside hand.');
    await press(hers, 'Send to Student');
    await expect(shown(hers, 'Wrap-up sent')).toBeVisible();
  });

  await test.step('the next lesson’s page shows that wrap-up, and the rides since', async () => {
    await travelTo(week(1) + 2 * HOUR, '/app/messages');
    await expect(phone.getByTestId('thread-row')).toBeVisible();
    const rideDate = new Date(week(1)).toISOString().slice(0, 10);
    await createRecord(await rider(), 'ride', { horseId, rideDate, title: 'Spins at home' });
    await phone.goto(`/app/horses/${horseId}`);
    await press(phone, 'Share this journal with a coach');
    await phone.getByRole('switch', { name: 'Coach' }).click();

    await hers.getByRole('tab', { name: 'Lessons' }).click();
    await press(hers, new RegExp(`${dayOf(week(2))}.* 10:00`));
    await expect(shown(hers, 'Lift your inside hand.')).toBeVisible();
    await expect(hers.getByTestId('shared-ride')).toContainText(['Spins at home']);
    await screenshot(hers, 'series-next-lesson');
    expect(await (await rider()).call(walletApi.wallet)).toMatchObject({ balance: 60, held: 40 });
    expect((await auditBooks(server.ctx.db)).faults).toEqual([]);
  });
});
