import type { LessonNote, NoteKind } from '@railside/domain/lessons';
import type { MarkPlace, Replay } from '@railside/domain/replays';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/routes';
import type { ColorName } from '../../theme';

export const NOTE_COLORS: Record<NoteKind, ColorName> = {
  good: 'good',
  fix: 'waiting',
  note: 'accent',
};

/** A note of the coach's, and where it is in the replay. */
export interface PlayableMark extends MarkPlace {
  note: LessonNote;
}

export function playableMarks(replay: Replay | undefined): PlayableMark[] {
  return (replay?.marks ?? []).flatMap(({ video, ...note }) => (video ? [{ ...video, note }] : []));
}

/** As a player's `play`, in place of a note's id. */
export const HIGHLIGHTS = 'highlights';

/** Opens a replay: at its start, or playing a note or the highlights. A rider's is their own ride. */
export function useOpenReplay(
  lessonId: string,
  replay: Replay | undefined,
): (play?: string) => void {
  const navigation = useAppNavigation();
  const isRider = useUser().role === 'rider';
  return (play) => {
    if (!replay?.video) return;
    if (isRider) navigation.navigate('RidePlayer', { rideId: replay.video.rideId, play });
    else navigation.navigate('Replay', { lessonId, play });
  };
}
