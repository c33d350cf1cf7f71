import { MINUTE, SECOND } from '@railside/domain/core';
import { MEDIA_LINK_LIFE } from '@railside/domain/media';
import type { MediaDevice, MediaLink, MediaStatus } from './ports.ts';

const RETRY_DELAYS = [0, SECOND, 3 * SECOND, 8 * SECOND];
const FAILURES_FORGOTTEN_AFTER = MINUTE;
/** An expired link may stall with no error, so an old one gets little patience. */
const OLD_LINK = MEDIA_LINK_LIFE - 30 * SECOND;
const STALL_ON_OLD_LINK = SECOND;
/** Long, because starting again on a slow network would lose what had arrived. */
const STALL_ON_FRESH_LINK = 45 * SECOND;
/** A phone may report its old position for a moment after a seek. */
const SEEK_ARRIVAL_SEC = 0.25;
const SEEK_PATIENCE = 2 * SECOND;

/** A player over a link that expires: on an error or a stall it renews, and carries on in place. */
export class LinkedMedia {
  private readonly device: MediaDevice;
  private readonly now: () => number;
  private link: MediaLink;
  private phase: 'due' | 'linking' | 'restoring' | 'live' | 'failed' | 'released' = 'due';
  /** As of the last poll: on Android each reading waits for the main thread. */
  private deviceState: ReturnType<MediaDevice['state']> = 'loading';
  private playing = false;
  private rate = 1;
  private lastPosition = 0;
  private soughtAt: number | null = null;
  private dueAt = 0;
  private linkedAt = 0;
  private stalledSince: number | null = null;
  private failures = 0;
  private failedAt = 0;

  constructor(device: MediaDevice, link: MediaLink, now: () => number) {
    this.device = device;
    this.link = link;
    this.now = now;
  }

  get status(): MediaStatus {
    if (this.phase === 'failed') return 'failed';
    if (this.phase !== 'live' || this.soughtAt !== null) return 'loading';
    return this.deviceState === 'ready' || this.deviceState === 'ended' ? 'ready' : 'loading';
  }

  get ended(): boolean {
    return this.status === 'ready' && this.deviceState === 'ended';
  }

  position(): number {
    if (this.status === 'ready') this.lastPosition = this.device.position();
    return this.lastPosition;
  }

  setPlaying(playing: boolean): void {
    if (playing === this.playing) return;
    this.playing = playing;
    if (this.phase !== 'live') return;
    if (playing) this.run();
    else this.device.pause();
  }

  setRate(rate: number): void {
    if (rate === this.rate) return;
    this.rate = rate;
    // Setting a rate starts an iOS player, so a paused one gets its rate when it next runs.
    if (this.phase === 'live' && this.playing) this.device.setRate(rate);
  }

  setScrubbing(scrubbing: boolean): void {
    if (this.phase !== 'released') this.device.setScrubbing?.(scrubbing);
  }

  seek(sec: number): void {
    this.lastPosition = sec;
    if (this.phase !== 'live') return;
    this.soughtAt = this.now();
    this.device.seek(sec);
  }

  /** Carries on in another file. */
  switchTo(link: MediaLink, sec: number): void {
    if (this.phase === 'released') return;
    this.link = link;
    this.lastPosition = sec;
    this.failures = 0;
    this.renewAfter(0);
  }

  retry(): void {
    if (this.phase === 'failed') this.switchTo(this.link, this.lastPosition);
  }

  release(): void {
    this.phase = 'released';
    this.device.release();
  }

  poll(): void {
    if (this.phase === 'due' && this.now() >= this.dueAt) void this.renew();
    if (this.phase !== 'restoring' && this.phase !== 'live') return;
    this.deviceState = this.device.state();
    if (this.deviceState === 'failed') return this.fail();
    if (this.deviceState === 'loading') return this.watchStall();
    this.stalledSince = null;
    if (this.phase === 'restoring') this.restore();
    else if (this.soughtAt !== null && this.seekArrived(this.soughtAt)) this.soughtAt = null;
  }

  private seekArrived(soughtAt: number): boolean {
    const distance = Math.abs(this.device.position() - this.lastPosition);
    return distance < SEEK_ARRIVAL_SEC || this.now() - soughtAt > SEEK_PATIENCE;
  }

  private watchStall(): void {
    const now = this.now();
    this.stalledSince ??= now;
    const patience = now - this.linkedAt > OLD_LINK ? STALL_ON_OLD_LINK : STALL_ON_FRESH_LINK;
    if (now - this.stalledSince > patience) this.fail();
  }

  private fail(): void {
    if (this.now() - this.failedAt > FAILURES_FORGOTTEN_AFTER) this.failures = 0;
    this.failedAt = this.now();
    const delay = RETRY_DELAYS[this.failures++];
    if (delay === undefined) this.phase = 'failed';
    else this.renewAfter(delay);
  }

  private renewAfter(delay: number): void {
    if (this.phase === 'live') this.device.pause();
    this.phase = 'due';
    this.dueAt = this.now() + delay;
    this.soughtAt = null;
    this.stalledSince = null;
  }

  private async renew(): Promise<void> {
    const { link } = this;
    this.phase = 'linking';
    const url = await link().catch(() => null);
    if (this.phase !== 'linking' || link !== this.link) return;
    if (url === null) return this.fail();
    this.phase = 'restoring';
    this.linkedAt = this.now();
    this.device.load(url);
  }

  private restore(): void {
    this.phase = 'live';
    if (this.lastPosition > 0) this.seek(this.lastPosition);
    if (this.playing) this.run();
  }

  private run(): void {
    this.device.setRate(this.rate);
    this.device.play();
  }
}
