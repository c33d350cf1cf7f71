import type { Page } from '@playwright/test';

interface Plugs {
  /** Unplugs the devices whose names match, and plugs in all the others. It outlasts a reload. */
  leaveOut(pattern: string): void;
  /** The name of the speaker that each playing voice is sent to. */
  speakers(): Promise<string[]>;
}

declare global {
  var plugs: Plugs;
}

function install(): void {
  if (location.protocol !== 'http:') return;
  const { mediaDevices } = navigator;
  const isOut = (name: string): boolean =>
    new RegExp(sessionStorage.getItem('test.unplugged') || '^$').test(name);
  const list = mediaDevices.enumerateDevices.bind(mediaDevices);
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  const tracks: MediaStreamTrack[] = [];
  const players: HTMLAudioElement[] = [];

  mediaDevices.enumerateDevices = async () => (await list()).filter(({ label }) => !isOut(label));
  mediaDevices.getUserMedia = async (asked) => {
    const opened = (await open(asked)).getTracks();
    if (opened.some(({ label }) => isOut(label))) {
      for (const track of opened) track.stop();
      throw new DOMException('Unplugged', 'NotFoundError');
    }
    tracks.push(...opened);
    return new MediaStream(opened);
  };
  globalThis.Audio = class extends Audio {
    constructor() {
      super();
      players.push(this);
    }
  };
  globalThis.plugs = {
    leaveOut(pattern) {
      sessionStorage.setItem('test.unplugged', pattern);
      for (const track of tracks.filter(({ label }) => isOut(label))) {
        track.stop();
        track.dispatchEvent(new Event('ended'));
      }
      mediaDevices.dispatchEvent(new Event('devicechange'));
    },
    async speakers() {
      const outputs = (await list()).filter(({ kind }) => kind === 'audiooutput');
      return players
        .filter(({ srcObject }) => srcObject)
        .map(({ sinkId }) => outputs.find((one) => one.deviceId === sinkId)?.label ?? 'default');
    },
  };
}

/** Lets a test unplug Chromium's fake microphones, speakers and camera. */
export async function installPlugs(page: Page): Promise<void> {
  await page.addInitScript(install);
}

export function unplugOnly(page: Page, names: RegExp): Promise<void> {
  return page.evaluate((pattern) => plugs.leaveOut(pattern), names.source);
}

export const NOTHING = /^$/;
