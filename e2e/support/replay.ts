import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { MINUTE, SECOND } from '@railside/domain/core';
import type { Seat } from '@railside/domain/lessons';
import { replaysApi, type Replay } from '@railside/domain/replays';
import { runFfmpeg, runFfprobe } from '../../apps/server/src/media/index.ts';
import { piecesOf } from '../../apps/server/src/replays/rows.ts';
import { FRAME_BITS, frameNumber } from '../../apps/server/src/testing/clips.ts';
import { download } from '../../apps/server/src/testing/media.ts';
import type { Booked } from '../../apps/server/src/testing/rooms.ts';
import { roomPath } from './call.ts';
import { installCallProbe } from './callProbe.ts';
import { button } from './controls.ts';
import type { Open, ServerProcess } from './fixtures.ts';
import type { Arena } from './network/arena.ts';

const FPS = 30;
const TONES = { rider: 300, coach: 2000 };

interface Stage {
  /** The rider's camera. Changing its size changes the picture's. */
  canvas: HTMLCanvasElement;
  /** The number on the largest picture. */
  seen(): number;
  /** Makes the coach say something, and answers the number on the rider's picture at that moment. */
  callOut(): number;
  /** Waits for a video to play, and answers the number on the frame that it started from. */
  firstPlayed(): Promise<number>;
}

declare global {
  var stage: Stage;
}

function installStage(given: { isCoach: boolean; hertz: number; bits: number; fps: number }): void {
  if (location.protocol !== 'http:') return;
  const { isCoach, hertz, bits, fps } = given;
  const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('There is no canvas.');
  const sound = new AudioContext();
  const loudness = new GainNode(sound, { gain: isCoach ? 0 : 0.2 });
  const tone = new OscillatorNode(sound, { frequency: hertz });
  tone.connect(loudness);
  tone.start();

  // The picture's number is the time, so a frame says when it was filmed.
  const film = (): void => {
    const number = Math.floor((Date.now() * fps) / 1000) % 2 ** bits;
    const { width, height } = canvas;
    pen.fillStyle = '#C4A272';
    pen.fillRect(0, 0, width, height);
    pen.fillStyle = '#3B2415';
    pen.fillRect(((number % 240) / 240) * width, height * 0.6, width / 8, height / 5);
    for (let bit = 0; bit < bits; bit += 1) {
      pen.fillStyle = (number >> bit) & 1 ? 'white' : 'black';
      pen.fillRect((bit * width) / bits, 0, width / bits, height / 10);
    }
  };
  if (!isCoach) setInterval(film, 1000 / fps);

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (asked) => {
    const stream = new MediaStream();
    if (asked?.audio) {
      const microphone = sound.createMediaStreamDestination();
      loudness.connect(microphone);
      for (const track of microphone.stream.getTracks()) stream.addTrack(track);
    }
    if (asked?.video) {
      const camera = isCoach ? await getUserMedia({ video: true }) : canvas.captureStream();
      for (const track of camera.getTracks()) stream.addTrack(track);
    }
    return stream;
  };

  const numberOn = (video: HTMLVideoElement | undefined): number => {
    if (!video) throw new Error('No picture is showing.');
    pen.drawImage(video, 0, 0, canvas.width, canvas.height);
    let number = 0;
    for (let bit = 0; bit < bits; bit += 1) {
      const x = ((bit + 0.5) * canvas.width) / bits;
      const [red = 0] = pen.getImageData(x, canvas.height / 20, 1, 1).data;
      if (red > 127) number += 2 ** bit;
    }
    return number;
  };
  const next = (target: EventTarget, type: string): Promise<Event> =>
    new Promise((resolve) => target.addEventListener(type, resolve, { capture: true, once: true }));

  globalThis.stage = {
    canvas,
    seen: () =>
      numberOn(
        [...document.querySelectorAll('video')].sort((a, b) => b.clientWidth - a.clientWidth)[0],
      ),
    callOut() {
      const number = stage.seen();
      loudness.gain.value = 0.5;
      loudness.gain.setValueAtTime(0, sound.currentTime + 0.2);
      return number;
    },
    async firstPlayed() {
      const video = (await next(document, 'playing')).target as HTMLVideoElement;
      while (video.played.length === 0) await next(video, 'timeupdate');
      if (video.muted) throw new Error('The video plays without its sound.');
      // A busy page hears of a frame too late to read it, so the player is taken back to it.
      video.pause();
      video.currentTime = video.played.start(0);
      await next(video, 'seeked');
      return numberOn(video);
    },
  };
}

/** Gives a page a camera that films the time, and a voice of its own pitch. A coach's is silent until told. */
export async function setStage(page: Page, seat: Seat, arena?: Arena): Promise<void> {
  const isCoach = seat === 'coach';
  await installCallProbe(page, { turnUrl: arena?.turnUrl, smallPicture: true });
  const hertz = isCoach ? TONES.coach : TONES.rider;
  await page.addInitScript(installStage, { isCoach, hertz, bits: FRAME_BITS, fps: FPS });
}

export function openOnStage(
  open: Open,
  booked: Booked,
  seat: Seat,
  way: { path?: string; arena?: Arena; viewport?: { width: number; height: number } } = {},
): Promise<Page> {
  const { path = roomPath(booked, seat), arena, viewport } = way;
  return open(seat === 'coach' ? booked.provider : booked.rider, path, {
    ...(arena && { baseURL: arena.baseURL }),
    ...(viewport && { viewport }),
    prepare: (page) => setStage(page, seat, arena),
  });
}

/** Waits until the server holds a piece that ended after a moment, which is now unless given. */
export async function expectRecorded(
  { ctx }: ServerProcess,
  { lesson }: Booked,
  moment = Date.now(),
): Promise<void> {
  const latest = async (): Promise<number> => (await piecesOf(ctx, lesson.id)).at(-1)?.to ?? 0;
  await expect.poll(latest, { intervals: [200], timeout: 3 * MINUTE }).toBeGreaterThan(moment);
}

/** The coach calls out three times, and gets the number of the frame that they saw at each. */
export function callOut(coach: Page): Promise<number[]> {
  return coach.evaluate(async () => {
    const seen: number[] = [];
    for (let call = 0; call < 3; call += 1) {
      await new Promise((resolve) => setTimeout(resolve, 500));
      seen.push(stage.callOut());
    }
    await new Promise((resolve) => setTimeout(resolve, 300));
    return seen;
  });
}

/** The coach presses Good, and gets the number of the frame that they saw as they did. */
export function mark(coach: Page): Promise<number> {
  return button(coach, 'Mark this moment: Good').evaluate((good: HTMLElement) => {
    good.click();
    return stage.seen();
  });
}

export async function replayWhenReady({ rider, lesson }: Booked): Promise<Replay> {
  const read = (): Promise<Replay> => rider.call(replaysApi.get, { params: { id: lesson.id } });
  await expect.poll(read, { timeout: 2 * MINUTE }).toMatchObject({ state: 'ready' });
  return read();
}

/** What both AVPlayer and ExoPlayer take, with its index first so that it starts before it has arrived. */
async function expectPhoneFormat(path: string): Promise<void> {
  const entries = 'format=format_name:stream=codec_name,profile,pix_fmt';
  const args = ['-show_entries', entries, '-of', 'json'];
  expect(JSON.parse(await runFfprobe({ inputs: [path], args, timeoutMs: MINUTE }))).toMatchObject({
    format: { format_name: expect.stringContaining('mp4') },
    streams: [
      {
        codec_name: 'h264',
        profile: expect.stringMatching(/Baseline$|^High$/),
        pix_fmt: expect.stringMatching(/^yuvj?420p$/),
      },
      { codec_name: 'aac', profile: 'LC' },
    ],
  });
  const bytes = await readFile(path);
  expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
}

/** A replay, decoded. Each list has 30 entries a second. */
export interface Watched {
  frames: number[];
  riderHeard: boolean[];
  coachHeard: boolean[];
}

export function watch({ ctx }: ServerProcess, { rider }: Booked, key: string): Promise<Watched> {
  return ctx.blobs.withScratch(async (folder) => {
    const [path, raw] = [join(folder, 'replay.mp4'), join(folder, 'raw')];
    await writeFile(path, await download(rider, key));
    await expectPhoneFormat(path);
    async function decoded(...args: string[]): Promise<Buffer> {
      await runFfmpeg({ inputs: [path], args: [...args, raw], timeoutMs: 10 * MINUTE });
      return readFile(raw);
    }
    async function heard(hertz: number): Promise<boolean[]> {
      const band = `bandpass=f=${hertz}:w=4`;
      const samples = await decoded('-af', `${band},${band}`, '-ar', '6000', '-f', 's8');
      const each = 6000 / FPS;
      return Array.from({ length: samples.length / each }, (_, at) =>
        new Int8Array(samples.subarray(at * each, (at + 1) * each)).some((level) => level > 8),
      );
    }
    const strip = `fps=${FPS},crop=iw:ih/20:0:0,scale=${FRAME_BITS}:2:flags=neighbor,format=gray`;
    const cells = await decoded('-vf', strip, '-f', 'rawvideo');
    return {
      frames: Array.from({ length: cells.length / (2 * FRAME_BITS) }, (_, frame) =>
        frameNumber((x) => cells[2 * FRAME_BITS * frame + Math.floor(x * FRAME_BITS)] ?? 0),
      ),
      riderHeard: await heard(TONES.rider),
      coachHeard: await heard(TONES.coach),
    };
  });
}

/** How much later one frame was filmed than another, in milliseconds. The numbers wrap round. */
export function msBetween(earlier: number, later: number): number {
  const half = 2 ** (FRAME_BITS - 1);
  return ((((later - earlier + 3 * half) % (2 * half)) - half) * SECOND) / FPS;
}

/** The number that the camera shows at this moment. */
export function frameFilmedAt(moment: number): number {
  return Math.floor((moment * FPS) / SECOND) % 2 ** FRAME_BITS;
}

/** For each call of the coach's, how long after the frame that they saw it is heard in the replay. */
function voiceDelaysMs({ frames, coachHeard }: Watched, seen: number[]): number[] {
  const onsets = coachHeard.flatMap((on, at) => (on && !coachHeard[at - 1] ? [at] : []));
  return seen.map((number) => {
    const shownAt = frames.findIndex((shown) => {
      const after = msBetween(number, shown);
      return after >= 0 && after < SECOND;
    });
    const delays = shownAt < 0 ? [] : onsets.map((at) => ((at - shownAt) * SECOND) / FPS);
    return delays.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? Infinity;
  });
}

/** The middle one of three calls, so that one hiccup of a busy machine's sound does not decide. */
export function voiceDelayMs(watched: Watched, seen: number[]): number {
  return voiceDelaysMs(watched, seen).sort((a, b) => a - b)[1] ?? Infinity;
}
