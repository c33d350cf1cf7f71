import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { MIB, Refusal, SECOND } from '@railside/domain/core';
import { VIDEO_CONTAINERS } from '@railside/domain/media';

/** Playlists, scripts and image sequences are absent: they can point ffmpeg at other files. */
const INPUT_FORMATS = [...VIDEO_CONTAINERS, 'ogg', 'wav', 'aac', 'mp3'].join(',');
const MAX_OUTPUT_BYTES = 32 * MIB;
const REPORTED_CHARACTERS = 600;
const SERVER_SHORTAGES =
  /No space left on device|Disk quota exceeded|Cannot allocate memory|Too many open files|Resource temporarily unavailable/;

export interface FfmpegRun {
  /** Files from users. ffmpeg may open these and nothing that they name. */
  inputs: string[];
  /** Jumps to the keyframe at or before this second, without decoding up to it. */
  nearSec?: number;
  /** Everything after the inputs, ending with the output file. */
  args: string[];
  timeoutMs: number;
  /** Nobody is waiting on it: it gets only the processor time that is left over. */
  idle?: boolean;
  signal?: AbortSignal | undefined;
}

type ErrorClass = new (message: string) => Error;

/** ffmpeg ran and could not make sense of its input, or ran past its limits doing so. */
export class UnreadableMedia extends Error {}

/** It ran past its time, which on a busy server may be no fault of the file. */
export class MediaTimeout extends UnreadableMedia {}

/** The answer to a request whose ffmpeg ran out of time. */
export function serverBusy(): Refusal {
  return new Refusal(503, 'unavailable', 'The server is busy. Try again shortly.');
}

function confined(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', INPUT_FORMATS, '-i', `file:${path}`];
}

async function printed(stream: Readable): Promise<string> {
  let text = '';
  for await (const more of stream.setEncoding('utf8') as AsyncIterable<string>) {
    text += more;
    if (text.length > MAX_OUTPUT_BYTES) throw new UnreadableMedia('ffmpeg printed too much');
  }
  return text;
}

/** Tells a bad file from a fault of ours, such as a full disk or a shutdown. */
function faultOf(exitCode: number | null, timedOut: boolean, complaints: string): ErrorClass {
  if (SERVER_SHORTAGES.test(complaints)) return Error;
  if (timedOut) return MediaTimeout;
  // 255 is ffmpeg's answer to a termination signal.
  return exitCode === null || exitCode === 255 ? Error : UnreadableMedia;
}

async function run<T>(
  [program, ...leading]: [program: 'ffmpeg' | 'ffprobe', ...leading: string[]],
  { inputs, args, timeoutMs, idle, signal }: FfmpegRun,
  read: (output: Readable) => Promise<T>,
): Promise<T> {
  const child = spawn(program, ['-v', 'error', ...leading, ...inputs.flatMap(confined), ...args], {
    stdio: ['ignore', 'pipe', 'pipe'],
    killSignal: 'SIGKILL',
    signal,
  });
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  const { PRIORITY_LOW, PRIORITY_BELOW_NORMAL } = constants.priority;
  const priority = Math.max(getPriority(), idle ? PRIORITY_LOW : PRIORITY_BELOW_NORMAL);
  try {
    if (child.pid) setPriority(child.pid, priority);
  } catch {
    // It has ended already.
  }
  try {
    const [output, complaints] = await Promise.all([
      read(child.stdout),
      printed(child.stderr),
      once(child, 'close'),
    ]);
    if (child.exitCode === 0) return output;
    const Fault = faultOf(child.exitCode, child.killed, complaints);
    const ending = child.signalCode ?? child.exitCode;
    throw new Fault(`${program} ended with ${ending}: ${complaints.slice(-REPORTED_CHARACTERS)}`);
  } finally {
    clearTimeout(timer);
    // At its priority ffmpeg can take minutes to end, and a stop would wait for it.
    child.kill('SIGKILL');
    child.unref();
  }
}

/** Runs ffmpeg, and hands what it writes to `pipe:1` to `read` as it comes. */
export function streamFfmpeg<T>(
  job: FfmpegRun,
  read: (output: Readable) => Promise<T>,
): Promise<T> {
  // The kernel enforces this one, so it also ends an ffmpeg whose server was killed.
  const cpuSeconds = String(Math.ceil((job.timeoutMs / SECOND) * 8));
  const seek = job.nearSec ? ['-noaccurate_seek', '-ss', job.nearSec.toFixed(3)] : [];
  return run(['ffmpeg', '-nostdin', '-y', '-timelimit', cpuSeconds, ...seek], job, read);
}

/** Runs ffmpeg below the server's priority, so that video work never starves requests. */
export function runFfmpeg(job: FfmpegRun): Promise<string> {
  return streamFfmpeg(job, printed);
}

/** Runs ffprobe under the same confinement, and returns what it prints. */
export function runFfprobe(job: FfmpegRun): Promise<string> {
  return run(['ffprobe'], job, printed);
}
