import { once } from 'node:events';
import { connect } from 'node:net';
import { SECOND } from '@railside/domain/core';
import { createTransport, type SendMailOptions } from 'nodemailer';
import pTimeout from 'p-timeout';
import { isLoopback } from '../platform/http/addresses.ts';

const SEND_LIMIT = 30 * SECOND;

/** Sends one message over a connection of its own, which is closed whatever happens. */
export async function sendBySmtp(
  address: string,
  message: SendMailOptions,
  signal: AbortSignal,
  milliseconds = SEND_LIMIT,
): Promise<void> {
  const url = new URL(address);
  const secure = url.protocol === 'smtps:';
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || (secure ? 465 : 587);
  const [user, pass] = [url.username, url.password].map(decodeURIComponent);
  // nodemailer cannot abandon a connection that it opened, and one that hangs would delay a stop.
  const connection = connect({ host, port });
  async function send(): Promise<void> {
    await once(connection, 'connect');
    const transport = createTransport({
      ...{ connection, host, port, secure },
      auth: user ? { user, pass } : undefined,
      // A password never crosses a network in the clear. A local server's certificate seldom fits.
      requireTLS: !!user && !isLoopback(host),
      ignoreTLS: isLoopback(host),
    });
    await transport.sendMail(message);
  }
  const broken = new Promise<never>((_, reject) => connection.on('error', reject));
  try {
    await pTimeout(Promise.race([send(), broken]), { milliseconds, signal });
  } finally {
    connection.destroy();
  }
}

/** Whether the mail server has said that it will never take mail for this recipient. */
export function isBounce(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 550 && responseCode <= 553;
}
