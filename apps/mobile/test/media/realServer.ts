import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Session } from '@railside/domain/accounts';
import { AxiosError, type AxiosAdapter } from 'axios';
import { http } from '../../src/api/client';
import { nativeCall, sendHttp } from '../fakes/phoneSystem';

const HOST = join(__dirname, '../../../server/src/testing/phone-host.ts');

export interface RealServer {
  url: string;
  session: Session;
  video: { path: string; sha256: string };
  storedHash(rideId: string): Promise<unknown>;
  stop(): Promise<unknown>;
}

/** The app's own requests: real, and frozen like the rest of its JavaScript. */
const throughThePhone: AxiosAdapter = async (config) => {
  const { status, body } = await nativeCall(() =>
    sendHttp({
      method: config.method ?? 'get',
      url: http.getUri(config),
      headers: config.headers.toJSON(true) as Record<string, string>,
      body: config.data as string | undefined,
    }),
  ).catch(() => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  const response = { status, statusText: '', headers: {}, config, data: body };
  if (status >= 400) throw new AxiosError(body, undefined, config, undefined, response);
  return response;
};

export async function startRealServer(videoBytes: number): Promise<RealServer> {
  const host = fork(HOST, [String(videoBytes)], { execArgv: [] });
  const exited = once(host, 'exit');
  const answer = async (): Promise<unknown> => {
    const died = exited.then(() => Promise.reject(new Error('The server ended.')));
    return ((await Promise.race([once(host, 'message'), died])) as unknown[])[0];
  };
  http.defaults.adapter = throughThePhone;
  return {
    ...((await answer()) as Pick<RealServer, 'url' | 'session' | 'video'>),
    storedHash(rideId) {
      host.send(rideId);
      return answer();
    },
    stop() {
      host.disconnect();
      return exited;
    },
  };
}
