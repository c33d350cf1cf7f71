import { SECOND } from '@railside/domain/core';
import { MAX_VIDEO_SECONDS } from '@railside/domain/media';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { RideRecorder } from '../../device/media/rideCamera.types';
import type { LooseFile } from '../../lib/uploads/intake';

const CLOCK_TICK = SECOND / 4;

export type Stage = 'idle' | 'countdown' | 'recording' | 'saving' | 'saved' | 'failed';

export interface Recording {
  camera: RefObject<RideRecorder | null>;
  stage: Stage;
  /** Left of the countdown, or recorded so far. */
  seconds: number;
  start: (delaySec: number) => void;
  /** Ends a recording and saves it, or calls off a countdown. */
  stop: () => void;
}

export function useRecording(save: (file: LooseFile) => Promise<void>): Recording {
  const camera = useRef<RideRecorder>(null);
  const [stage, setStage] = useState<Stage>('idle');
  const [clock, setClock] = useState({ zero: 0, now: 0 });

  async function record(): Promise<void> {
    setClock({ zero: Date.now(), now: Date.now() });
    setStage('recording');
    try {
      const file = await camera.current?.record(MAX_VIDEO_SECONDS);
      if (!file) throw new Error('The camera has gone.');
      setStage('saving');
      await save(file);
      setStage('saved');
    } catch {
      setStage('failed');
    }
  }

  const tick = useEffectEvent(() => {
    if (stage === 'countdown' && Date.now() >= clock.zero) void record();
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
    start(delaySec) {
      if (delaySec === 0) return void record();
      const now = Date.now();
      setClock({ zero: now + delaySec * SECOND, now });
      setStage('countdown');
    },
    stop: () => (stage === 'countdown' ? setStage('idle') : camera.current?.stop()),
  };
}
