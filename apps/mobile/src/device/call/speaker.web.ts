const playing = new Set<HTMLAudioElement>();
let speakerId = '';

/** Plays a stream's sound through the chosen speaker until the returned function is called. */
export function playSound(stream: MediaStream): () => void {
  const audio = new Audio();
  audio.autoplay = true;
  audio.srcObject = stream;
  if (speakerId) audio.setSinkId(speakerId).catch(console.warn);
  playing.add(audio);
  return () => {
    playing.delete(audio);
    audio.srcObject = null;
  };
}

/** Moves the call's sound to a listed speaker, or with an empty id, to the system's default. */
export function chooseSpeaker(id: string): void {
  if (id === speakerId) return;
  speakerId = id;
  for (const audio of playing) audio.setSinkId(id).catch(console.warn);
}
