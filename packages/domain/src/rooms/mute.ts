import { z } from 'zod';

/** A person's choice to be muted or not, which all their devices in a lesson share. */
export const muteSchema = z.object({
  muted: z.boolean(),
  /** When they chose it, on the server's clock. */
  at: z.int().min(0),
});
export type Mute = z.infer<typeof muteSchema>;

export const NEVER_MUTED: Mute = { muted: false, at: 0 };

/** The later choice wins, whatever way it travelled. On a tie, the microphone stays off. */
export function laterMute(known: Mute, heard: Mute): Mute {
  const breaksTie = heard.at === known.at && heard.muted && !known.muted;
  return heard.at > known.at || breaksTie ? heard : known;
}
