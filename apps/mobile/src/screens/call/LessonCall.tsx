import type { Lesson, Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import type { Ending } from '../../lib/call/view';
import type { VoiceLog } from '../../lib/call/voiceLog';
import { ArenaCheck } from './check/ArenaCheck';
import { JoinButton } from './check/JoinButton';
import { useAnnouncements } from './hooks/useAnnouncements';
import { useCall } from './hooks/useCall';
import type { Devices } from './hooks/useDevices';
import { Room } from './room/Room';

interface Props {
  lesson: Lesson;
  seat: Seat;
  devices: Devices;
  voiceLog: VoiceLog;
  checkFirst: boolean;
  onJoin?: () => void;
  onEnded: (ending: Ending) => void;
}

/** The arena check and the room share one camera and one call, so Join has nothing left to start. */
export function LessonCall({
  lesson,
  seat,
  devices,
  voiceLog,
  checkFirst,
  onJoin,
  onEnded,
}: Props): ReactElement | null {
  const { roomName } = lesson;
  const { capture } = devices;
  const { call, view } = useCall({ roomName, seat, capture, voiceLog, join: !checkFirst });
  useAnnouncements(call, seat, onEnded);
  if (!call) return null;
  if (checkFirst && view.phase === 'lobby') {
    const join = (): void => {
      call.join();
      onJoin?.();
    };
    const footer = <JoinButton lesson={lesson} onJoin={join} />;
    return <ArenaCheck seat={seat} devices={devices} lessonId={lesson.id} footer={footer} />;
  }
  return <Room lesson={lesson} seat={seat} devices={devices} call={call} view={view} />;
}
