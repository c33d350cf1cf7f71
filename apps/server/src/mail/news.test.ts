import { accountsApi } from '@railside/domain/accounts';
import { DAY, HOUR, later, MINUTE } from '@railside/domain/core';
import { lessonsApi } from '@railside/domain/lessons';
import { mailApi } from '@railside/domain/mail';
import { notificationsApi } from '@railside/domain/notifications';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { removeAccount } from '../accounts/deletion.ts';
import { moveLesson } from '../lessons/booking.ts';
import { tellBooked } from '../lessons/notices.ts';
import { notify } from '../notifications/notify.ts';
import { decisionNotice } from '../providers/notices.ts';
import { newPair } from '../series/testing.ts';
import { testLesson } from '../testing/lessons.ts';
import { write } from '../testing/threads.ts';
import { acquainted, strangers } from '../threads/testing.ts';
import { markRead } from '../threads/unread.ts';
import { setPayoutMethod } from '../wallet/payouts/methods.ts';
import { saveSettings } from './settings.ts';
import { mailBench, PUBLIC_URL } from './testing.ts';

const { server, mailTo, follow, subscribe } = await mailBench();
const { ctx } = server;

async function mailAfter(wait, reader) {
  await server.advance(wait);
  return mailTo(reader);
}
const subjectsAfter = async (wait, reader) =>
  (await mailAfter(wait, reader)).map(({ subject }) => subject);

async function booked(startsInMin = 3000) {
  const { rider, coach } = await strangers(server);
  await subscribe(rider, coach);
  const lesson = await testLesson(server, rider, coach, { startsInMin });
  await tellBooked(ctx, lesson);
  return { rider, coach, lesson };
}

function eventOf({ files: [file] }) {
  const event = new ICAL.Component(ICAL.parse(file)).getFirstSubcomponent('vevent');
  return ['uid', 'sequence', 'status'].map((name) => event.getFirstPropertyValue(name));
}

it('mails a booking, its move and its cancellation, each with the calendar’s next version', async () => {
  const { rider, coach, lesson } = await booked();
  expect(await mailTo(coach)).toEqual([]);
  await server.advance(MINUTE);
  await moveLesson(ctx, lesson, later(lesson.startAt, HOUR));
  await server.advance(MINUTE);
  await rider.call(lessonsApi.cancel, { params: { id: lesson.id }, body: {} });
  const mails = await mailAfter(MINUTE, coach);
  const uid = `${lesson.id}@railside`;
  expect(mails.map(eventOf)).toEqual([
    [uid, 0, 'CONFIRMED'],
    [uid, 1, 'CONFIRMED'],
    [uid, 2, 'CANCELLED'],
  ]);
  const [{ subject, text, links }] = mails;
  expect([subject, links[0]]).toEqual(['Lesson booked', `${PUBLIC_URL}/app/lessons/${lesson.id}`]);
  expect(text).toContain('With Ana Rider');
  expect(await (await follow(links[1])).text()).toContain(`href="railside://lessons/${lesson.id}"`);
});

it('reminds both people, but not once the lesson has begun', async () => {
  const [soon, missed] = [await booked(16), await booked(40)];
  await server.advance(MINUTE);
  expect(await subjectsAfter(MINUTE, soon.rider)).toEqual(['Your lesson starts soon']);
  expect(await subjectsAfter(0, soon.coach)).toEqual(['Lesson booked', 'Your lesson starts soon']);
  await server.advance(23 * MINUTE);
  expect(await subjectsAfter(15 * MINUTE, missed.rider)).toEqual([]);
});

it.each([
  ['read', ({ coach }) => coach.call(notificationsApi.markRead, { body: {} })],
  ['on screen', ({ coach, lesson }) => coach.call(mailApi.seen, { body: { itemId: lesson.id } })],
  [
    'turned off',
    ({ coach }) => coach.call(mailApi.choose, { body: { topics: ['lessons'], on: false } }),
  ],
  ['for an unconfirmed address', ({ coach }) => saveSettings(ctx, coach.id, { confirmedAt: null })],
  ['overtaken', ({ lesson }) => moveLesson(ctx, lesson, later(lesson.startAt, HOUR))],
  ['for a deleted account', ({ coach }) => removeAccount(ctx, { id: coach.id, role: 'provider' })],
])('skips news that is %s', async (_, meanwhile) => {
  const booking = await booked();
  await meanwhile(booking);
  expect(await subjectsAfter(MINUTE, booking.coach)).not.toContain('Lesson booked');
});

it('mails a run of messages once, and an unread thread once a day at most', async () => {
  const { rider, coach } = await acquainted(server);
  const read = () => markRead(ctx, { id: coach.id, role: 'provider' }, rider.id, Infinity);
  await read();
  await subscribe(coach);
  for (const text of ['One', 'Two', 'Three']) {
    await write(rider, coach, text);
    await server.advance(MINUTE);
  }
  expect(await subjectsAfter(5 * MINUTE, coach)).toEqual(['Unread from Ana Rider (3 messages)']);

  await write(rider, coach, 'Read in time');
  await read();
  expect(await mailAfter(5 * MINUTE, coach)).toHaveLength(1);

  for (const text of ['Four', 'Five', 'Six']) {
    await write(rider, coach, text);
    expect(await mailAfter(10 * MINUTE, coach)).toHaveLength(2);
  }
  expect((await mailAfter(DAY, coach)).slice(2)).toMatchObject([
    { text: expect.stringMatching(/^Six/) },
  ]);
  expect(await mailAfter(DAY, coach)).toHaveLength(3);
});

it('keeps what people wrote as text', async () => {
  const { rider, coach } = await strangers(server);
  await subscribe(coach);
  await rider.call(accountsApi.changeProfile, { body: { displayName: '<i>Zoë</i> {{to}}' } });
  await write(rider, coach, '<a href="x">Hi</a>\n.\nBye');
  const [{ subject, html, text }] = await mailAfter(5 * MINUTE, coach);
  expect(subject).toBe('Unread from <i>Zoë</i> {{to}}');
  expect(html).not.toMatch(/<i>|href="x"/);
  expect(text).toMatch(/^<a href="x">Hi<\/a>\s+\.\s+Bye/);
});

it('writes an approval in the reader’s language', async () => {
  const { coach } = await strangers(server);
  await subscribe(coach);
  await coach.call(accountsApi.changeProfile, { body: { language: 'es' } });
  await notify(ctx, coach.id, decisionNotice('approve', ''));
  const [{ subject, text }] = await mailAfter(MINUTE, coach);
  expect(subject).toMatch(/aprobad/i);
  expect(text).toContain('Darse de baja');
});

it('unsubscribes on a POST, as RFC 8058 has it, and never on a fetch', async () => {
  const { coach } = await booked();
  const topics = async () => (await coach.call(mailApi.settings)).topics;
  const [{ headers, links }] = await mailAfter(MINUTE, coach);
  expect(headers['List-Unsubscribe-Post']).toEqual(['List-Unsubscribe=One-Click']);
  const [, oneClick] = /^<(https:\S+)>$/.exec(headers['List-Unsubscribe'][0]);
  const click = {
    method: 'POST',
    headers: {},
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  };

  for (const link of [oneClick, links[2]]) expect((await follow(link)).status).toBe(200);
  expect((await follow(`${oneClick}x`, click)).status).toBe(404);
  expect(await topics()).toHaveLength(6);
  await follow(links[2], { method: 'POST' });
  expect(await topics()).toEqual(['reminders', 'critiques', 'messages', 'credits', 'account']);
  expect((await follow(oneClick, click)).status).toBe(200);
  expect(await topics()).toEqual([]);
});

it('tells a rider whose standing lesson is short of credits', async () => {
  const pair = await newPair(server, 10);
  await subscribe(pair.rider);
  const series = await pair.start();
  const { subject, links } = (await mailAfter(MINUTE, pair.rider)).at(-1);
  expect(subject).toBe('Add credits to keep your lesson');
  expect(links[0]).toBe(`${PUBLIC_URL}/app/standing/${series.id}`);
});

it('warns a confirmed address of new payout details, whatever is done in the app to hide it', async () => {
  const { coach } = await strangers(server);
  await setPayoutMethod(ctx, coach.id, { kind: 'bank', details: 'Account 00123' });
  expect(await mailAfter(MINUTE, coach)).toEqual([]);

  await subscribe(coach);
  await coach.call(mailApi.choose, { body: { topics: ['credits', 'account'], on: false } });
  await setPayoutMethod(ctx, coach.id, { kind: 'bank', details: 'Account 00456' });
  await coach.call(notificationsApi.markRead, { body: {} });
  const mails = await mailAfter(MINUTE, coach);
  expect(mails).toMatchObject([
    { subject: 'Your payout details were changed', links: [`${PUBLIC_URL}/app/earnings`] },
  ]);
  expect(mails[0].text).not.toContain('00456');
});
