import { isCalledOff, isUnpaid, type Seat } from '@railside/domain/lessons';
import { useEffect, useState, type ReactElement } from 'react';
import { useLesson } from '../../api/lessons';
import { ErrorState, LoadingState, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { checkFor } from './check/checks';
import type { WayIn } from './hooks/useCall';
import { useEnding } from './hooks/useEnding';
import { useReturning } from './hooks/useReturning';
import { useSeatMemory } from './hooks/useSeatMemory';
import { LessonCall } from './LessonCall';
import { CallEnded } from './room/CallEnded';
import { NoteEditorHost } from './room/NoteEditor';
import { UnpaidWarning } from './UnpaidWarning';
import { WithDevices } from './WithDevices';

interface Props {
  lessonId: string;
  seat: Seat;
  /** Stops at the seat's check on the way in. */
  checkFirst?: boolean;
  onJoin?: () => void;
}

function Stages({ lessonId, seat, checkFirst = false, onJoin }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    data: lesson,
    error,
    isFetching,
    refetch,
  } = useLesson(lessonId, { afresh: seat === 'coach' });
  const memory = useSeatMemory(lessonId, seat);
  const [wayIn, setWayIn] = useState<WayIn>(checkFirst ? 'check' : 'join');
  // A coach who is coming back has a rider waiting, and has tried their devices already.
  const returning = useReturning(lessonId);
  if (seat === 'coach' && returning && wayIn === 'check') setWayIn('join');
  const [ending, setEnding] = useEnding();
  const [endingCost, setEndingCost] = useState(false);
  // A provider goes in only once a fresh copy of the lesson says that it pays, or they know otherwise.
  const [cleared, setCleared] = useState(seat !== 'coach');
  const unpaid = !!lesson && isUnpaid(lesson) && !isCalledOff(lesson);
  if (!cleared && lesson && !isFetching && !unpaid && wayIn !== 'check') setCleared(true);
  const title = t(checkFirst ? checkFor(seat).title : 'call.room.title');

  const leave = (): void => setEnding('left');
  useEffect(() => {
    if (ending === 'left') navigation.popTo('Lesson', { lessonId });
  }, [ending, navigation, lessonId]);

  const waiting = (
    <Screen title={title}>
      {error && !lesson ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
  if (!lesson || !memory || returning === null || ending === 'left') return waiting;
  if (ending) {
    const rejoin = (takeOver: boolean): void => {
      setWayIn(takeOver ? 'takeOver' : 'join');
      setEnding(null);
    };
    return (
      <CallEnded
        {...{ lesson, seat, ending, endingCost }}
        device={memory.device}
        onRejoin={rejoin}
        onLeave={leave}
      />
    );
  }
  if (!cleared && unpaid) {
    return <UnpaidWarning lesson={lesson} onJoin={() => setCleared(true)} onLeave={leave} />;
  }
  if (!cleared && wayIn !== 'check') return waiting;
  return (
    <WithDevices seat={seat} title={title}>
      {(devices) => (
        <LessonCall
          {...{ lesson, seat, devices, memory, wayIn }}
          onJoin={() => {
            setCleared(true);
            onJoin?.();
          }}
          onEnded={(last) => {
            setEndingCost(last.endingCosts);
            setEnding(last.ending);
          }}
        />
      )}
    </WithDevices>
  );
}

/** From the arena check, through the call and any Rejoin, to the way out. */
export function LessonVisit(props: Props): ReactElement {
  return (
    <NoteEditorHost lessonId={props.lessonId}>
      <Stages {...props} />
    </NoteEditorHost>
  );
}
