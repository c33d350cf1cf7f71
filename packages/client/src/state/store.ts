import { createListeners } from './listeners.ts';

/** An engine's state, in the shape that `useSyncExternalStore` reads. */
export interface Readable<State> {
  get(): State;
  subscribe(listener: () => void): () => void;
}

export class Store<State extends object> implements Readable<State> {
  private readonly listeners = createListeners();
  private state: State;

  constructor(initial: State) {
    this.state = initial;
  }

  readonly get = (): State => this.state;

  readonly subscribe = this.listeners.add;

  /** Listeners hear only of a patch that changes something. */
  patch(change: Partial<State>): void {
    const keys = Object.keys(change) as (keyof State)[];
    if (keys.every((key) => Object.is(change[key], this.state[key]))) return;
    this.state = { ...this.state, ...change };
    this.listeners.emit();
  }
}
