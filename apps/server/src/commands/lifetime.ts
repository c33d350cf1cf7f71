/**
 * Resolves when the process is asked to stop, or its launcher has gone. Later signals are ignored:
 * one Ctrl-C arrives from the terminal and again from each parent.
 */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect'])
      process.on(event, () => resolve());
    process.channel?.unref();
  });
}

/** Words for the person at the terminal. Stdout is kept for a command's result and the log. */
export function tell(text: string): void {
  console.error(text);
}
