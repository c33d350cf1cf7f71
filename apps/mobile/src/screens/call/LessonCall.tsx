import type { Lesson, Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import type { CallView } from '../../lib/call/view';
import { checkFor } from './check/checks';
import { JoinButton } from './check/JoinButton';
import { useAnnouncements } from './hooks/useAnnouncements';
import { useCall, type WayIn } from './hooks/useCall';
import type { Devices } from './hooks/useDevices';
import { useNoteEntry } from './hooks/useReturning';
import type { SeatMemory } from './hooks/useSeatMemory';
import { Room } from './room/Room';

interface Props {
  lesson: Lesson;
  seat: Seat;
  devices: Devices;
  memory: SeatMemory;
  wayIn: WayIn;
  /** Join has been pressed in the arena check. */
  onJoin: () => void;
  onEnded: (last: CallView) => void;
}

/** The arena check and the room share one camera and one call, so Join has nothing left to start. */
export function LessonCall(props: Props): ReactElement | null {
  const { lesson, seat, devices, memory, wayIn, onJoin } = props;
  const { roomName } = lesson;
  const { call, view } = useCall({ roomName, seat, ...devices, memory, wayIn });
  useAnnouncements(call, props);
  useNoteEntry(lesson.id, view.secondsLeft !== null);
  if (!call) return null;
  if (wayIn === 'check' && view.phase === 'lobby') {
    const join = (takeOver: boolean): void => {
      call.join(takeOver);
      onJoin();
    };
    const footer = <JoinButton lesson={lesson} seat={seat} device={memory.device} onJoin={join} />;
    const { Check } = checkFor(seat);
    return <Check devices={devices} lessonId={lesson.id} footer={footer} />;
  }
  return <Room lesson={lesson} seat={seat} devices={devices} call={call} view={view} />;
}
