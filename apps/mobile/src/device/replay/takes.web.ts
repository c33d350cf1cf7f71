import type { StartTake } from '../../lib/replay/ports';
import { recordingSize } from './support.web';

/** How this browser records, if it can. `voiceOnlyText` takes the picture's place while there is none. */
export function takesWith(voiceOnlyText: string): StartTake | null {
  const size = recordingSize();
  if (!size) return null;
  return (options) => {
    let stopped = false;
    // The encoders and containers are over a megabyte, so only a coach who records fetches them.
    const started = import('./browser/take')
      .then(({ startTake }) => (stopped ? null : startTake(options, size, voiceOnlyText)))
      .catch(options.onFault);
    return {
      async stop() {
        stopped = true;
        await (await started)?.stop();
      },
    };
  };
}
