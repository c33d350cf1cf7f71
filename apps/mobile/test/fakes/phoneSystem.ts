import { request } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE } from '@railside/domain/core';
import { AppState, Platform } from 'react-native';
import { setAppState } from './appState';
import { backgroundService } from './backgroundService';
import { phoneRuns } from './nativeSource';
import { hasNetwork, onMobileData } from './network';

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
  /** The system holds it while the phone is on mobile data. */
  wifiOnly: boolean;
  /** The app that started it has been ended, so nothing hears its answer or can cancel it. */
  orphaned: boolean;
  run: () => Promise<void>;
}

/** iOS doubles this at each wake. Its real start is not documented; a minute fails four chunks. */
const FIRST_WAKE_DELAY = MINUTE;
const QUIET_TURNS = 20;

/** Unpatched, the library answers iOS's wake at once, and iOS then suspends the app again. */
const wakeLasts = phoneRuns(
  'expo-file-system',
  'ios/Legacy/FileSystemBackgroundSessionHandler.swift',
  'asyncAfter(deadline: .now() + 10)',
);
const dropsOrphans = phoneRuns(
  'expo-file-system',
  'ios/FileSystemDownloadTask.swift',
  'dispatcher.cancelOrphans',
);

let ended = false;
let woken = false;
let asleep: (() => void)[] = [];
let callsRunning = 0;

/** iOS runs a locked app only when it wakes it. Android does while a data service is up. */
function javaScriptRuns(): boolean {
  if (ended) return false;
  if (AppState.currentState === 'active' || woken) return true;
  if (Platform.OS === 'ios') return false;
  return backgroundService.running?.foregroundServiceType?.includes('dataSync') ?? false;
}

function whenAwake(): Promise<void> {
  return javaScriptRuns() ? Promise.resolve() : new Promise((resume) => asleep.push(resume));
}

function resumeJavaScript(): void {
  if (ended) return;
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

/** Lets a locked iPhone's JavaScript run until it has nothing more to do. */
async function runBriefly(): Promise<void> {
  woken = true;
  resumeJavaScript();
  await quiet();
  woken = false;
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
  /** What carries a file request. A test can put a worse link in its place. */
  link: sendHttp,
  /** Every file request that reached the server. */
  sent: [] as string[],
  /** Those of them that went over mobile data. */
  sentOnMobileData: [] as string[],

  /** Lets up to `count` transfers run, one after another, with whatever each leads the app to add. */
  async carry(count = Infinity): Promise<void> {
    for (let carried = 0; carried < count; carried += 1) {
      await quiet();
      const next = [...this.transfers].find(({ wifiOnly }) => !(wifiOnly && onMobileData()));
      if (!next) return;
      this.transfers.delete(next);
      await next.run();
    }
    await quiet();
  },

  /** iOS gives an app that leaves the screen a few seconds before it suspends it. */
  async lock(): Promise<void> {
    await quiet();
    if (AppState.currentState === 'background') return;
    setAppState('background');
    if (Platform.OS === 'ios') await runBriefly();
  },

  /** Locks the phone for this long, on a link fast enough that only the system's rules matter. */
  async lockFor(milliseconds: number): Promise<void> {
    await this.lock();
    for (let elapsed = 0, delay = FIRST_WAKE_DELAY; elapsed < milliseconds; delay *= 2) {
      await this.carry();
      if (Platform.OS !== 'ios') return;
      if (wakeLasts) await runBriefly();
      else resumeJavaScript();
      if (this.transfers.size === 0) return;
      elapsed += delay;
    }
  },

  /** Gives the locked app time to run a background task, and stops it again when that ends. */
  async runInBackground(task: () => Promise<unknown>): Promise<void> {
    // Expo starts JavaScript on iOS only for a screen, and its task service has no other way to.
    if (ended) return;
    setAppState('background');
    woken = true;
    const running = task().finally(() => (woken = false));
    // iOS's transfers are the system's own, and outlive the task.
    while (woken) await this.carry(Platform.OS === 'ios' ? 0 : 1);
    await running;
  },

  /** iOS ends the suspended app to free memory. Its transfers go on, and it stays so until `unlock`. */
  endApp(): void {
    ended = true;
    asleep = [];
    for (const transfer of this.transfers) transfer.orphaned = true;
  },

  async unlock(): Promise<void> {
    ended = false;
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
  transfer(
    call: () => HttpCall,
    signal?: AbortSignal,
    { wifiOnly = false } = {},
  ): Promise<HttpAnswer> {
    for (const earlier of this.transfers)
      if (earlier.orphaned && dropsOrphans) this.transfers.delete(earlier);
    return new Promise<HttpAnswer>((resolve, reject) => {
      const transfer: Transfer = {
        wifiOnly,
        orphaned: false,
        run: async () => {
          try {
            const made = call();
            const answer = await this.link(made);
            this.sent.push(made.url);
            if (onMobileData()) this.sentOnMobileData.push(made.url);
            if (!transfer.orphaned) resolve(answer);
          } catch (error) {
            if (!transfer.orphaned) reject(error as Error);
          }
        },
      };
      const cancel = (): void => {
        if (transfer.orphaned) return;
        this.transfers.delete(transfer);
        reject(new Error('The operation was aborted.'));
      };
      this.transfers.add(transfer);
      if (signal?.aborted) cancel();
      signal?.addEventListener('abort', cancel);
    }).finally(whenAwake);
  },
};
