import type { SendMailOptions } from 'nodemailer';
import type { Context } from '../platform/context.ts';
import type { Queue } from '../platform/jobs/jobs.ts';
import { keepForDemo } from './demo-page.ts';
import { htmlOf, textOf, type Letter } from './letter.ts';
import { isBounce, sendBySmtp } from './smtp.ts';

/** Someone is waiting for a code, so it never stands in line behind news. */
export const CODES: Queue = { name: 'mail-codes', slots: 2 };
export const NEWS: Queue = { name: 'mail-news', slots: 4 };

function messageOf({ config }: Context, letter: Letter): SendMailOptions {
  const { to, subject, language, calendar, unsubscribeUrl } = letter;
  return {
    from: config.RAILSIDE_MAIL_FROM,
    to: { name: '', address: to },
    subject,
    text: textOf(letter),
    html: htmlOf(letter),
    attachments: calendar
      ? [{ filename: 'lesson.ics', contentType: 'text/calendar; charset=utf-8', content: calendar }]
      : [],
    list: unsubscribeUrl ? { unsubscribe: unsubscribeUrl } : undefined,
    headers: {
      'Auto-Submitted': 'auto-generated',
      'Content-Language': language,
      ...(unsubscribeUrl && { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' }),
    },
  };
}

/** For jobs. It throws if another try might succeed. */
export async function send(ctx: Context, letter: Letter, signal: AbortSignal): Promise<void> {
  const { demo, RAILSIDE_SMTP_URL } = ctx.config;
  if (demo) return keepForDemo(ctx, letter);
  if (!RAILSIDE_SMTP_URL) return;
  await sendBySmtp(RAILSIDE_SMTP_URL, messageOf(ctx, letter), signal).catch((error: unknown) => {
    // A mail server's answer often repeats the address, which the log must not hold.
    const reason = String(error).replace(/\S+/g, (word) =>
      word.includes('@') ? '[address]' : word,
    );
    if (!isBounce(error)) throw new Error(`The mail server did not take a mail. ${reason}`);
    ctx.log.warn({ reason }, 'the mail server refused a recipient');
  });
}
