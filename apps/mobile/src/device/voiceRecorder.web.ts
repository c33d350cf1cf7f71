import { SILENT_DB, type VoiceRecorder } from '../lib/narration/ports';

const BITS_PER_SECOND = 64_000;

interface Microphone {
  stream: MediaStream;
  context: AudioContext;
  meter: AnalyserNode;
}

interface Segment {
  recorder: MediaRecorder;
  startedAt: number;
  finished: Promise<Blob>;
}

async function openMicrophone(): Promise<Microphone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const context = new AudioContext();
  const meter = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(meter);
  return { stream, context, meter };
}

function beginSegment({ stream }: Microphone): Segment {
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: BITS_PER_SECOND });
  const finished = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = ({ data }) => resolve(data);
  });
  recorder.start();
  return { recorder, finished, startedAt: performance.now() };
}

async function finishSegment(segment: Segment | null): Promise<string> {
  if (!segment) throw new Error('No segment is open.');
  segment.recorder.stop();
  return URL.createObjectURL(await segment.finished);
}

function levelOf({ meter }: Microphone): number {
  const samples = new Float32Array(meter.fftSize);
  meter.getFloatTimeDomainData(samples);
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(SILENT_DB, 10 * Math.log10(power));
}

/** Keeps the microphone open from one segment to the next, so that nothing falls between them. */
export function createVoiceRecorder(): VoiceRecorder {
  let microphone: Microphone | null = null;
  let segment: Segment | null = null;

  function release(): void {
    for (const track of microphone?.stream.getTracks() ?? []) track.stop();
    void microphone?.context.close();
    microphone = null;
    segment = null;
  }

  return {
    async start() {
      try {
        microphone = await openMicrophone();
      } catch (error) {
        if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
        throw error;
      }
      segment = beginSegment(microphone);
      return true;
    },
    status: () => ({
      recording: segment?.recorder.state === 'recording',
      elapsedSec: segment ? (performance.now() - segment.startedAt) / 1000 : 0,
      levelDb: microphone ? levelOf(microphone) : SILENT_DB,
    }),
    split() {
      const finished = finishSegment(segment);
      segment = microphone?.stream.active ? beginSegment(microphone) : null;
      return finished;
    },
    stop: () => finishSegment(segment).finally(release),
    release,
  };
}
