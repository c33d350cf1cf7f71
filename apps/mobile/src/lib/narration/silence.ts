import { clamp } from '@railside/domain/core';
import { SILENT_DB } from './ports';

/** The gap between two words is shorter than this; the breath between two sentences is not. */
const SILENCE_SEC = 0.4;
/** The room's own level is the lowest heard in this long. */
const ROOM_MEMORY_SEC = 10;
const ABOVE_ROOM_DB = 8;
const ALWAYS_QUIET_DB = -45;
const LOUDEST_QUIET_DB = -25;

/** Finds pauses in speech, in a quiet office or a noisy barn. */
export class SilenceDetector {
  private levels: { sec: number; db: number }[] = [];
  private loudAt = 0;

  /**
   * Takes the level at a narration time, and says whether the speaker is in a pause. In a
   * `loudPlace` the room's own level counts as quiet, however high it is.
   */
  hear(sec: number, db: number, loudPlace: boolean): boolean {
    this.levels = this.levels.filter((level) => sec - level.sec < ROOM_MEMORY_SEC);
    // A meter with nothing to report says nothing about the room.
    if (db > SILENT_DB) this.levels.push({ sec, db });
    const room = Math.min(...this.levels.map((level) => level.db));
    const ceiling = loudPlace ? 0 : LOUDEST_QUIET_DB;
    if (db > clamp(room + ABOVE_ROOM_DB, ALWAYS_QUIET_DB, ceiling)) this.loudAt = sec;
    return sec - this.loudAt >= SILENCE_SEC;
  }
}
