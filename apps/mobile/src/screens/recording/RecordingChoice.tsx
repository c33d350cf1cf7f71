import type { Replay } from '@railside/domain/replays';
import type { ReactElement } from 'react';
import { useLesson } from '../../api/lessons';
import { useReplay } from '../../api/replays';
import { Card, ErrorNotice, Notice, SwitchRow, Text } from '../../components';
import { useUser } from '../../context/session';
import { recordingSize } from '../../device/replay/support';
import { useTranslation } from '../../i18n';
import { AskForReplay } from './AskForReplay';
import { AllowReplays } from './ReplaySettings';
import { useAgreement } from './useAgreement';

interface Props {
  lessonId: string;
  replay: Replay;
}

function RiderChoice({ lessonId, replay: { asked, outlook } }: Props): ReactElement {
  const agreement = useAgreement(lessonId);
  return (
    <Card>
      <AskForReplay asked={asked} outlook={outlook} onChange={agreement.mutate} />
      <ErrorNotice error={agreement.error} />
    </Card>
  );
}

function CoachChoice({
  lessonId,
  replay: { outlook },
  name,
}: Props & { name: string }): ReactElement {
  const { t } = useTranslation();
  const agreement = useAgreement(lessonId);
  if (outlook === 'not_allowed') {
    return (
      <Card>
        <Text variant="row">{t('recording.coach.notAllowed', { name })}</Text>
        <AllowReplays />
      </Card>
    );
  }
  const on = outlook !== 'coach_stopped';
  return (
    <Card>
      <SwitchRow
        label={t('recording.coach.label')}
        hint={t('recording.coach.asked', { name })}
        value={on}
        onChange={agreement.mutate}
      />
      {on && !recordingSize() && (
        <Notice tone="waiting" icon="videocam-off-outline" message={t('recording.coach.cannot')} />
      )}
      <ErrorNotice error={agreement.error} />
    </Card>
  );
}

/** Each person's say in the recording of a lesson to come. A coach has one once the rider has asked. */
export function RecordingChoice({ lessonId }: { lessonId: string }): ReactElement | null {
  const isRider = useUser().role === 'rider';
  const { data: lesson } = useLesson(lessonId);
  const { data: replay } = useReplay(lessonId);
  if (!lesson || !replay || lesson.accessEnded || replay.state === 'deleted') return null;
  if (isRider) return <RiderChoice lessonId={lessonId} replay={replay} />;
  return replay.asked ? <CoachChoice {...{ lessonId, replay }} name={lesson.riderName} /> : null;
}
