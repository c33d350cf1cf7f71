import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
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

/** ffmpeg ran and could not make sense of its input, or ran past its limits doing so. */
export class UnreadableMedia extends Error {}

/** It ran past its time, which on a busy server may be no fault of the file. */
export class MediaTimeout extends UnreadableMedia {}

/** The answer to a request whose ffmpeg ran out of time. */
export function serverBusy(): Refusal {
  return new Refusal(503, 'unavailable', 'The server is busy. Try again shortly.');
}

function timedOut(error: Error): boolean {
  return 'killed' in error && error.killed === true;
}

function confined(path: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', INPUT_FORMATS, '-i', `file:${path}`];
}

/** Tells a bad file from a fault of ours, such as a missing program, a full disk or a shutdown. */
function blamesTheFile(error: Error): boolean {
  if (error.name === 'AbortError' || SERVER_SHORTAGES.test(error.message)) return false;
  const exitCode = 'code' in error ? error.code : undefined;
  // 255 is ffmpeg's answer to a termination signal.
  const failed = typeof exitCode === 'number' && exitCode !== 255;
  return failed || timedOut(error) || exitCode === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
}

async function run(
  program: 'ffmpeg' | 'ffprobe',
  { inputs, args, timeoutMs, idle, signal }: FfmpegRun,
  leading: string[] = [],
): Promise<string> {
  const running = promisify(execFile)(
    program,
    ['-v', 'error', ...leading, ...inputs.flatMap(confined), ...args],
    { timeout: timeoutMs, killSignal: 'SIGKILL', maxBuffer: MAX_OUTPUT_BYTES, signal },
  );
  const { pid } = running.child;
  const { PRIORITY_LOW, PRIORITY_BELOW_NORMAL } = constants.priority;
  try {
    if (pid) setPriority(pid, idle ? PRIORITY_LOW : PRIORITY_BELOW_NORMAL);
  } catch {
    // The server itself already runs at a lower priority, which the child inherits.
  }
  try {
    return (await running).stdout;
  } catch (error) {
    if (!(error instanceof Error) || !blamesTheFile(error)) throw error;
    const Fault = timedOut(error) ? MediaTimeout : UnreadableMedia;
    throw new Fault(`${program}: ${error.message.slice(-REPORTED_CHARACTERS)}`);
  } finally {
    // An abort only asks ffmpeg to end. At its priority that can take minutes, and a stop would wait.
    running.child.kill('SIGKILL');
    running.child.unref();
  }
}

/** Runs ffmpeg below the server's priority, so that video work never starves requests. */
export function runFfmpeg(job: FfmpegRun): Promise<string> {
  // The kernel enforces this one, so it also ends an ffmpeg whose server was killed.
  const cpuSeconds = String(Math.ceil((job.timeoutMs / SECOND) * 8));
  const seek = job.nearSec ? ['-noaccurate_seek', '-ss', job.nearSec.toFixed(3)] : [];
  return run('ffmpeg', job, ['-nostdin', '-y', '-timelimit', cpuSeconds, ...seek]);
}

/** Runs ffprobe under the same confinement, and returns what it prints. */
export function runFfprobe(job: FfmpegRun): Promise<string> {
  return run('ffprobe', job);
}
