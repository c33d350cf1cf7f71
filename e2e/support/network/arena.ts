import { FaultyLink, type Conditions } from './link.ts';
import { LOOPBACK, tcpProxy, udpProxy } from './proxies.ts';

/** The network of one phone: its way to the server and to the relay, and the faults on both. */
export interface Arena extends AsyncDisposable {
  link: FaultyLink;
  baseURL: string;
  turnUrl: string;
}

export async function openArena(
  serverUrl: string,
  turnPort: number,
  conditions?: Partial<Conditions>,
): Promise<Arena> {
  const link = new FaultyLink(conditions);
  const proxies = new AsyncDisposableStack();
  const tcp = proxies.use(await tcpProxy(link, Number(new URL(serverUrl).port)));
  const udp = proxies.use(await udpProxy(link, turnPort));
  return {
    link,
    baseURL: `http://${LOOPBACK}:${tcp.port}`,
    turnUrl: `turn:${LOOPBACK}:${udp.port}`,
    [Symbol.asyncDispose]: () => proxies.disposeAsync(),
  };
}
