import { hash, X509Certificate } from 'node:crypto';
import { railside, type Command } from '../../apps/server/src/testing/cli.ts';
import { temporaryFolder } from '../../apps/server/src/testing/cluster.ts';
import { startMailpit, type Mailpit } from '../../apps/server/src/testing/mailpit.ts';
import { freePort } from '../../apps/server/src/testing/ports.ts';
import { LOOPBACK } from './network/proxies.ts';
import { startTlsProxy } from './network/tls-proxies.ts';
import { installPacked } from './package.ts';

export interface Deployment {
  url: string;
  mailpit: Mailpit;
  /** Makes Chromium trust the proxy's certificate, as a service worker needs. */
  trustFlag: string;
  /** Runs the installed command with the deployment's settings. */
  railside(...args: string[]): Command;
}

/** The packed package behind Caddy, with a mail server, as docs/deployment.md has it. Nothing serves yet. */
export async function prepareDeployment(cleanup: AsyncDisposableStack): Promise<Deployment> {
  const program = [await installPacked(cleanup)];
  const mailpit = await startMailpit(cleanup);
  const PORT = String(await freePort());
  const proxy = await startTlsProxy(cleanup, 'caddy', `${LOOPBACK}:${PORT}`);
  const url = `https://${LOOPBACK}:${proxy.port}`;
  const key = new X509Certificate(proxy.ca).publicKey.export({ type: 'spki', format: 'der' });
  const settings = {
    ...mailpit.settings,
    PORT,
    RAILSIDE_DATA: await temporaryFolder(cleanup),
    RAILSIDE_PUBLIC_URL: url,
    STUN_URLS: '',
  };
  return {
    url,
    mailpit,
    trustFlag: `--ignore-certificate-errors-spki-list=${hash('sha256', key, 'base64')}`,
    railside(...args) {
      const command = railside(args, settings, { program });
      cleanup.defer(async () => void (await command.stop()));
      return command;
    },
  };
}
