import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { temporaryFolder } from './cluster.ts';
import { freePort } from './ports.ts';

const RETRY_MS = 50;
const PASSWORD = 'p@ss/w#rd';

export interface ReceivedMail {
  subject: string;
  text: string;
  html: string;
  headers: Record<string, string[]>;
  /** Those of the text part, in order. */
  links: string[];
  code: string;
  /** Each attachment's text. */
  files: string[];
}

export interface Mailpit {
  /** With `RAILSIDE_PUBLIC_URL`, these make a server send its mail here. */
  settings: Record<string, string>;
  /** Oldest first. */
  mailTo(address: string): Promise<ReceivedMail[]>;
}

interface Message {
  ID: string;
  Subject: string;
  Text: string;
  HTML: string;
  Attachments: { PartID: string }[];
}

/** Starts a real SMTP server on loopback. It wants a password, and takes mail only for example.com. */
export async function startMailpit(cleanup: AsyncDisposableStack): Promise<Mailpit> {
  const folder = await temporaryFolder(cleanup);
  await writeFile(join(folder, 'passwords'), `railside:${PASSWORD}\n`);
  const [smtp, web] = [`127.0.0.1:${await freePort()}`, `127.0.0.1:${await freePort()}`];
  const mailpit = spawn(
    'mailpit',
    [
      ...[`--smtp=${smtp}`, `--listen=${web}`, '--database=mail.db', '--quiet'],
      ...['--disable-version-check', '--smtp-disable-rdns'],
      ...['--smtp-auth-file=passwords', '--smtp-auth-allow-insecure'],
      '--smtp-allowed-recipients=@example\\.com$',
    ],
    { cwd: folder, stdio: 'ignore' },
  );
  await once(mailpit, 'spawn');
  cleanup.defer(async () => {
    if (mailpit.kill('SIGKILL')) await once(mailpit, 'exit');
  });
  while (!(await fetch(`http://${web}/readyz`).catch(() => undefined))?.ok) {
    if (mailpit.exitCode !== null) throw new Error(`Mailpit ended with ${mailpit.exitCode}.`);
    await sleep(RETRY_MS);
  }

  const get = (path: string): Promise<Response> => fetch(`http://${web}/api/v1/${path}`);
  async function read({ ID }: Message): Promise<ReceivedMail> {
    const { Subject, Text, HTML, Attachments } = (await (
      await get(`message/${ID}`)
    ).json()) as Message;
    const parts = Attachments.map(async ({ PartID }) =>
      (await get(`message/${ID}/part/${PartID}`)).text(),
    );
    return {
      ...{ subject: Subject, text: Text, html: HTML },
      headers: (await (await get(`message/${ID}/headers`)).json()) as ReceivedMail['headers'],
      links: Text.match(/^http\S+/gm) ?? [],
      code: /^(\d{6}|\w{5}-\w{5})$/m.exec(Text)?.[0] ?? '',
      files: await Promise.all(parts),
    };
  }
  return {
    settings: {
      RAILSIDE_SMTP_URL: `smtp://railside:${encodeURIComponent(PASSWORD)}@${smtp}`,
      RAILSIDE_MAIL_FROM: 'Railside <hello@example.com>',
    },
    async mailTo(address) {
      const found = await get(`search?query=${encodeURIComponent(`to:${address}`)}`);
      const { messages } = (await found.json()) as { messages: Message[] };
      return Promise.all(messages.toReversed().map(read));
    },
  };
}
