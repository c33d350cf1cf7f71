import { DAY, later } from '@railside/domain/core';
import { mailApi } from '@railside/domain/mail';
import { erasureDue, passwordChanged, signedUp } from '../accounts/events.ts';
import { dropExpiredResetCodes } from '../accounts/reset-codes.ts';
import { on } from '../platform/events.ts';
import { serve } from '../platform/http/endpoint.ts';
import { dropDeadJobs } from '../platform/jobs/jobs.ts';
import type { Subject } from '../platform/subject.ts';
import {
  confirmAddress,
  dropAddressChange,
  mailFormerAddress,
  startAddressChange,
} from './address.ts';
import {
  confirmationByCode,
  dropExpiredConfirmations,
  mailConfirmationCode,
  sendCodeAgain,
  sendFirstCode,
} from './confirmation.ts';
import { sendDemoPage } from './demo-page.ts';
import { linkPages } from './link-pages.ts';
import { mailNews, mailWarning, markSeen, scheduleMail } from './news.ts';
import { askForReset, mailResetCode } from './reset.ts';
import { eraseMailSettings, settingsOf, turnTopics } from './settings.ts';

const jobs = [mailResetCode, mailConfirmationCode, mailFormerAddress, mailWarning, mailNews];

export const mail: Subject = {
  routes: [
    serve(mailApi.forgotPassword, (ctx, { body, request }) =>
      askForReset(ctx, body.email, request.ip),
    ),
    serve(mailApi.settings, (ctx, { user }) => settingsOf(ctx, user.id)),
    serve(mailApi.choose, async (ctx, { user, body }) => {
      await turnTopics(ctx, user.id, body);
      return settingsOf(ctx, user.id);
    }),
    serve(mailApi.sendCode, async (ctx, { user }) => {
      await sendCodeAgain(ctx, user.id);
      return settingsOf(ctx, user.id);
    }),
    serve(mailApi.confirm, async (ctx, { user, body }) => {
      await confirmAddress(ctx, await confirmationByCode(ctx, user.id, body.code));
      return settingsOf(ctx, user.id);
    }),
    serve(mailApi.changeAddress, async (ctx, { user, body, request }) => {
      await startAddressChange(ctx, user.id, body, request.ip);
      return settingsOf(ctx, user.id);
    }),
    serve(mailApi.keepAddress, async (ctx, { user }) => {
      await dropAddressChange(ctx, user.id);
      return settingsOf(ctx, user.id);
    }),
    serve(mailApi.seen, (ctx, { user, body }) => markSeen(ctx, user.id, body.itemId)),
    ...linkPages,
  ],
  demoRoutes: [serve(mailApi.demoPage, (ctx, { reply }) => sendDemoPage(ctx, reply))],
  jobs,
  listeners: [
    scheduleMail,
    on(signedUp, sendFirstCode),
    on(passwordChanged, dropAddressChange),
    on(erasureDue, eraseMailSettings),
  ],
  async tidy(ctx) {
    await dropExpiredConfirmations(ctx);
    await dropExpiredResetCodes(ctx);
    // Dead mail stays in the metrics for a day, which is long enough for an alert and a retry.
    for (const job of jobs) await dropDeadJobs(ctx, job, later(ctx.clock.now(), -DAY));
  },
};
