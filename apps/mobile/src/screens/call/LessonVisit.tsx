import type { Seat } from '@railside/domain/lessons';
import { useEffect, useState, type ReactElement } from 'react';
import { useLesson } from '../../api/lessons';
import { ErrorState, LoadingState, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import type { Ending } from '../../lib/call/view';
import { VoiceLog } from '../../lib/call/voiceLog';
import { useAppNavigation } from '../../navigation/routes';
import { LessonCall } from './LessonCall';
import { CallEnded } from './room/CallEnded';
import { NoteEditorHost } from './room/NoteEditor';
import { WithDevices } from './WithDevices';

interface Props {
  lessonId: string;
  seat: Seat;
  /** Stops at the arena check on the way in. */
  checkFirst?: boolean;
  onJoin?: () => void;
}

function Stages({ lessonId, seat, checkFirst = false, onJoin }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: lesson, error, refetch } = useLesson(lessonId);
  // It outlives each call, so that voice heard before an outage is still logged after Rejoin.
  const [voiceLog] = useState(() => new VoiceLog());
  const [rejoined, setRejoined] = useState(false);
  const [ending, setEnding] = useState<Ending | null>(null);
  const title = t(checkFirst ? 'call.check.title' : 'call.room.title');

  const walkedOut = ending === 'finished' || ending === 'left';
  useEffect(() => {
    if (walkedOut) navigation.popTo('Lesson', { lessonId });
  }, [walkedOut, navigation, lessonId]);

  if (!lesson || walkedOut) {
    return (
      <Screen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (ending) {
    const rejoin = (): void => {
      setRejoined(true);
      setEnding(null);
    };
    return (
      <CallEnded
        lesson={lesson}
        ending={ending}
        onRejoin={rejoin}
        onLeave={() => setEnding('left')}
      />
    );
  }
  return (
    <WithDevices seat={seat} title={title}>
      {(devices) => (
        <LessonCall
          lesson={lesson}
          seat={seat}
          devices={devices}
          voiceLog={voiceLog}
          checkFirst={checkFirst && !rejoined}
          onJoin={onJoin}
          onEnded={setEnding}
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
