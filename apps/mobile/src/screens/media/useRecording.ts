import { SECOND } from '@railside/domain/core';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { roomAfter } from '../../device/background/uploadTransport';
import type { RideRecorder } from '../../device/media/rideCamera.types';
import type { LooseFile } from '../../lib/uploads/intake';
import { recordingLimits, type RecordingLimits } from '../../lib/uploads/recordingLimits';

const CLOCK_TICK = SECOND / 4;

const limitsNow = (): RecordingLimits => recordingLimits(roomAfter(0));

export type Stage = 'idle' | 'countdown' | 'recording' | 'saving' | 'saved' | 'failed';

export interface Recording {
  camera: RefObject<RideRecorder | null>;
  stage: Stage;
  /** Left of the countdown, or recorded so far. */
  seconds: number;
  /** The longest recording that is allowed and fits on the phone. */
  longestSec: number;
  start: (delaySec: number) => void;
  /** Ends a recording and saves it, or calls off a countdown. */
  stop: () => void;
}

export function useRecording(save: (file: LooseFile) => Promise<unknown>): Recording {
  const camera = useRef<RideRecorder>(null);
  const [stage, setStage] = useState<Stage>('idle');
  const [clock, setClock] = useState({ zero: 0, now: 0 });
  const [limits, setLimits] = useState(limitsNow);

  async function record(within: RecordingLimits): Promise<void> {
    setClock({ zero: Date.now(), now: Date.now() });
    setStage('recording');
    try {
      const file = await camera.current?.record(within);
      if (!file) throw new Error('The camera has gone.');
      setStage('saving');
      await save(file);
      setStage('saved');
    } catch {
      setStage('failed');
    }
  }

  const tick = useEffectEvent(() => {
    if (stage === 'countdown' && Date.now() >= clock.zero) void record(limits);
    else setClock(({ zero }) => ({ zero, now: Date.now() }));
  });

  useEffect(() => {
    if (stage !== 'countdown' && stage !== 'recording') return;
    const timer = setInterval(tick, CLOCK_TICK);
    return () => clearInterval(timer);
  }, [stage]);

  return {
    camera,
    stage,
    seconds: Math.abs(Math.floor((clock.now - clock.zero) / SECOND)),
    longestSec: limits.seconds,
    start(delaySec) {
      // The rider may have made room since the screen opened.
      const latest = limitsNow();
      setLimits(latest);
      if (latest.seconds === 0) return setStage('idle');
      if (delaySec === 0) return void record(latest);
      const now = Date.now();
      setClock({ zero: now + delaySec * SECOND, now });
      setStage('countdown');
    },
    stop: () => (stage === 'countdown' ? setStage('idle') : camera.current?.stop()),
  };
}
