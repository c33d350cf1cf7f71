import { request } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '@railside/domain/core';
import { AppState, Platform } from 'react-native';
import { setAppState } from './appState';
import { backgroundService } from './backgroundService';
import { hasNetwork } from './network';

export interface HttpCall {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: Uint8Array | string;
}

export interface HttpAnswer {
  status: number;
  body: string;
}

interface Transfer {
  run: () => Promise<void>;
}

/** iOS doubles this at each wake. Its real start is not documented; a minute fails four chunks. */
const FIRST_WAKE_DELAY = MINUTE;
const QUIET_TURNS = 20;

let woken = false;
let asleep: (() => void)[] = [];
let callsRunning = 0;

/** iOS runs a locked app only when it wakes it. Android does while a data service is up. */
function javaScriptRuns(): boolean {
  if (AppState.currentState === 'active' || woken) return true;
  if (Platform.OS === 'ios') return false;
  return backgroundService.running?.foregroundServiceType?.includes('dataSync') ?? false;
}

function whenAwake(): Promise<void> {
  return javaScriptRuns() ? Promise.resolve() : new Promise((resume) => asleep.push(resume));
}

function resumeJavaScript(): void {
  const waiting = asleep;
  asleep = [];
  for (const resume of waiting) resume();
}

/** Resolves when JavaScript has nothing left to do until the system next gives it something. */
async function quiet(): Promise<void> {
  for (let turns = 0; turns < QUIET_TURNS; turns = callsRunning > 0 ? 0 : turns + 1) {
    await nextTurn();
  }
}

/** A call across the bridge. While JavaScript is stopped it neither starts nor answers. */
export async function nativeCall<T>(work: () => T | Promise<T>): Promise<T> {
  await whenAwake();
  callsRunning += 1;
  try {
    return await work();
  } finally {
    callsRunning -= 1;
    await whenAwake();
  }
}

/** A real request, over the phone's network. */
export function sendHttp({ url, body, ...options }: HttpCall): Promise<HttpAnswer> {
  return new Promise((resolve, reject) => {
    if (!hasNetwork()) throw new Error('The Internet connection appears to be offline.');
    request(url, { ...options, agent: false }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (piece: string) => (text += piece));
      response.on('end', () => resolve({ status: response.statusCode ?? 0, body: text }));
    })
      .on('error', reject)
      .end(body);
  });
}

/** The phone around the app. File transfers wait in it until a test lets them through. */
export const phoneSystem = {
  transfers: new Set<Transfer>(),
  /** Every file request that reached the server. */
  sent: [] as string[],

  /** Lets up to `count` transfers run, one after another, with whatever each leads the app to add. */
  async carry(count = Infinity): Promise<void> {
    for (let carried = 0; carried < count; carried += 1) {
      await quiet();
      const [next] = this.transfers;
      if (!next) return;
      this.transfers.delete(next);
      await next.run();
    }
    await quiet();
  },

  /** Locks the phone for this long, on a link fast enough that only the system's rules matter. */
  async lockFor(milliseconds: number): Promise<void> {
    await quiet();
    setAppState('background');
    for (let elapsed = 0, delay = FIRST_WAKE_DELAY; elapsed < milliseconds; delay *= 2) {
      await this.carry();
      if (Platform.OS !== 'ios') return;
      woken = true;
      resumeJavaScript();
      await quiet();
      woken = false;
      if (this.transfers.size === 0) return;
      elapsed += delay;
    }
  },

  /** Gives the locked app time to run a background task, and stops it again when that ends. */
  async runInBackground(task: () => Promise<unknown>): Promise<void> {
    setAppState('background');
    woken = true;
    const running = task().finally(() => (woken = false));
    // iOS's transfers are the system's own, and outlive the task.
    while (woken) await this.carry(Platform.OS === 'ios' ? 0 : 1);
    await running;
  },

  async unlock(): Promise<void> {
    setAppState('active');
    resumeJavaScript();
    await quiet();
  },

  /** The rider swipes the app away: its transfers are cancelled, and it never hears of them. */
  forceQuit(): void {
    this.transfers.clear();
    asleep = [];
  },

  /** Takes a file request. Its answer, or its cancellation, reaches JavaScript when that runs. */
  transfer(call: () => HttpCall, signal?: AbortSignal): Promise<HttpAnswer> {
    return new Promise<HttpAnswer>((resolve, reject) => {
      const transfer: Transfer = {
        run: async () => {
          try {
            const made = call();
            const answer = await sendHttp(made);
            this.sent.push(made.url);
            resolve(answer);
          } catch (error) {
            reject(error as Error);
          }
        },
      };
      const cancel = (): void => {
        this.transfers.delete(transfer);
        reject(new Error('The operation was aborted.'));
      };
      this.transfers.add(transfer);
      if (signal?.aborted) cancel();
      signal?.addEventListener('abort', cancel);
    }).finally(whenAwake);
  },
};
