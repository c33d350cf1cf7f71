/** What each key does, by `KeyboardEvent.key`. */
export type Shortcuts = Partial<Record<string, () => void>>;

/** A phone has no keys to press. */
export function useShortcuts(_shortcuts: Shortcuts): void {}
