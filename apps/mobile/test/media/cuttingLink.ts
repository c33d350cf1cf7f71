import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { MIB } from '@railside/domain/core';
import { uploadStatusSchema } from '@railside/domain/media';
import { Platform } from 'react-native';
import { sendHttp, type HttpAnswer, type HttpCall } from '../fakes/phoneSystem';

const CARRIED_BYTES = 6 * MIB;
const POLL_MS = 50;

async function untilKept({ url, headers }: HttpCall): Promise<void> {
  const [upload = '', index] = url.split('/chunks/');
  for (;;) {
    const { body } = await sendHttp({ method: 'GET', url: upload, headers });
    const { partial } = uploadStatusSchema.parse(JSON.parse(body));
    if (partial.some((kept) => kept.index === Number(index) && kept.bytes === CARRIED_BYTES))
      return;
    await sleep(POLL_MS);
  }
}

/** Gives the server's answer if it refuses the request early, and nothing if the connection is lost. */
function sendStartOf(call: HttpCall, body: Uint8Array): Promise<HttpAnswer | undefined> {
  const headers = { ...call.headers, 'Content-Length': body.length };
  const sending = request(call.url, { method: call.method, headers, agent: false });
  return new Promise<HttpAnswer | undefined>((resolve, reject) => {
    sending.on('error', () => resolve(undefined));
    sending.on('response', (answer) => {
      text(answer).then((said) => resolve({ status: answer.statusCode ?? 0, body: said }), reject);
    });
    sending.write(body.subarray(0, CARRIED_BYTES), () => {
      untilKept(call).then(() => resolve(undefined), reject);
    });
  }).finally(() => sending.destroy());
}

/**
 * A link on which a connection dies after 6 MiB. Android's task then fails. iOS's background session
 * sends the same request again, for as long as it gets no answer.
 */
export async function cuttingLink(call: HttpCall): Promise<HttpAnswer> {
  const { body = '' } = call;
  if (typeof body === 'string' || body.length <= CARRIED_BYTES) return sendHttp(call);
  for (;;) {
    const answer = await sendStartOf(call, body);
    if (answer) return answer;
    if (Platform.OS !== 'ios') throw new Error('Connection reset');
  }
}
