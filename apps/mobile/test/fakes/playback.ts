/** The clock of a fake player: it runs on `Date.now`, so fake timers move it too. */
export class FakePlayback {
  playing = false;
  released = false;
  protected rate = 1;
  private position = 0;
  private since = Date.now();
  private readonly listeners = new Map<string, (event: object) => void>();

  get currentTime(): number {
    this.assertLive();
    return this.position + (this.playing ? ((Date.now() - this.since) / 1000) * this.rate : 0);
  }

  set currentTime(sec: number) {
    this.position = sec;
    this.since = Date.now();
  }

  play(): void {
    this.change({ playing: true });
  }

  pause(): void {
    this.change({ playing: false });
  }

  addListener(name: string, listener: (event: object) => void): { remove(): void } {
    this.listeners.set(name, listener);
    return { remove: () => this.listeners.delete(name) };
  }

  emit(name: string, event: object = {}): void {
    this.listeners.get(name)?.(event);
  }

  release(): void {
    this.released = true;
  }

  protected change({
    playing = this.playing,
    rate = this.rate,
  }: {
    playing?: boolean;
    rate?: number;
  }): void {
    const now = this.currentTime;
    Object.assign(this, { playing, rate, currentTime: now });
  }

  private assertLive(): void {
    if (this.released) throw new Error('Cannot use a shared object that was already released');
  }
}
