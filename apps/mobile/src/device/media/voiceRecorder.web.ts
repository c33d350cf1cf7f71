import { SECOND } from '@railside/domain/core';
import pLimit from 'p-limit';
import { SILENT_DB, type DraftAddress, type VoiceRecorder } from '../../lib/narration/ports';
import { saveVoicePiece, type VoicePiece } from '../storage/draftFiles.web';

const BITS_PER_SECOND = 64_000;
/** The recorder hands over its sound this often without a break, and each piece is saved at once. */
const PIECE_MS = SECOND;

interface Microphone {
  stream: MediaStream;
  context: AudioContext;
  meter: AnalyserNode;
}

interface Segment {
  recorder: MediaRecorder;
  startedAt: number;
  /** Resolves once the recorder has stopped, and all of it that could be saved has been. */
  finished: Promise<void>;
}

async function openMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const context = new AudioContext();
  const meter = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(meter);
  return { stream, context, meter };
}

function beginSegment({ stream }: Microphone, save: (piece: VoicePiece) => Promise<void>): Segment {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const startedAt = performance.now();
  let pieces = 0;
  const inOrder = pLimit(1);
  let broken = false;
  async function keep(piece: VoicePiece): Promise<void> {
    try {
      if (!broken) await save(piece);
    } catch {
      // Sound after a missing piece can't be decoded, so the first failure ends the segment.
      broken = true;
      recorder.stop();
    }
  }
  recorder.ondataavailable = ({ data }) => {
    const piece = { sound: data, index: pieces++, endSec: (performance.now() - startedAt) / 1000 };
    void inOrder(keep, piece);
  };
  const finished = new Promise<void>((resolve) => {
    recorder.onstop = () => void inOrder(() => resolve());
  });
  recorder.start(PIECE_MS);
  return { recorder, finished, startedAt };
}

async function finishSegment(segment: Segment | null): Promise<void> {
  segment?.recorder.stop();
  await segment?.finished;
}

function levelOf({ meter }: Microphone): number {
  const samples = new Float32Array(meter.fftSize);
  meter.getFloatTimeDomainData(samples);
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(SILENT_DB, 10 * Math.log10(power));
}

/** Keeps the microphone open from one segment to the next, so that nothing falls between them. */
export function createVoiceRecorder({ userId, critiqueId }: DraftAddress): VoiceRecorder {
  let microphone: Microphone | null = null;
  let segment: Segment | null = null;

  function begin(from: Microphone, segmentId: string): Segment {
    return beginSegment(from, (piece) => saveVoicePiece([userId, critiqueId, segmentId], piece));
  }

  function release(): void {
    for (const track of microphone?.stream.getTracks() ?? []) track.stop();
    void microphone?.context.close();
    microphone = null;
    segment = null;
  }

  return {
    async start(segmentId) {
      try {
        microphone = await openMicrophone();
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
        throw error;
      }
      segment = begin(microphone, segmentId);
      return true;
    },
    status: () => ({
      recording: segment?.recorder.state === 'recording',
      elapsedSec: segment ? (performance.now() - segment.startedAt) / 1000 : 0,
      levelDb: microphone ? levelOf(microphone) : SILENT_DB,
    }),
    split(nextId) {
      const finished = finishSegment(segment);
      segment = microphone?.stream.active ? begin(microphone, nextId) : null;
      return finished;
    },
    stop: () => finishSegment(segment).finally(release),
    release,
  };
}
