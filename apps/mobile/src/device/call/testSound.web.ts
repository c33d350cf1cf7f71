import { playSound } from './speaker.web';

const CHIME_HZ = [523, 659, 784];
const NOTE_SEC = 0.35;

/** A chime, because a browser's speech goes to the system's speaker whichever one is chosen. */
export async function playTestSound(): Promise<void> {
  const context = new AudioContext();
  const output = context.createMediaStreamDestination();
  const stopPlaying = playSound(output.stream);
  const notes = CHIME_HZ.map((frequency, index) => {
    const start = context.currentTime + (index + 0.5) * NOTE_SEC;
    const note = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context, { gain: 0.3 });
    volume.gain.setTargetAtTime(0, start, NOTE_SEC / 2);
    note.connect(volume).connect(output);
    note.start(start);
    note.stop(start + 3 * NOTE_SEC);
    return new Promise((resolve) => (note.onended = resolve));
  });
  await Promise.all(notes);
  stopPlaying();
  await context.close();
}
