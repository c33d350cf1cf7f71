import { sideOfSeat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Button, toast, type IconName } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { RecordingStanding } from '../../../lib/replay/standing';
import type { ColorName } from '../../../theme';
import { useAgreement } from '../../recording/useAgreement';
import { Badge, Fact } from './Badge';
import type { RoomProps } from './types';

const MARKS: Record<RecordingStanding, { icon: IconName; color: ColorName }> = {
  recording: { icon: 'radio-button-on', color: 'faultInk' },
  ready: { icon: 'radio-button-off', color: 'secondary' },
  unable: { icon: 'videocam-off-outline', color: 'waiting' },
  stoppedByMe: { icon: 'stop-circle-outline', color: 'secondary' },
  stoppedByOther: { icon: 'stop-circle-outline', color: 'secondary' },
};

/** Says whether the lesson is being recorded, with the way to stop it, or to undo one's own stop. */
export function RecordingBadge({ lesson, seat, recording }: RoomProps): ReactElement | null {
  const { t } = useTranslation();
  const agreement = useAgreement(lesson.id);
  const { standing } = recording;
  if (!standing) return null;
  const bySide = standing === 'unable' || standing === 'stoppedByOther';
  const text = bySide
    ? t(`recording.room.${standing}.${sideOfSeat(seat)}`)
    : t(`recording.room.${standing}`);
  const action = standing === 'stoppedByMe' ? 'again' : 'stop';
  const again = (): void => agreement.mutate(true, { onError: toast.error });
  return (
    <Badge small>
      <Fact {...MARKS[standing]} text={text} />
      {!bySide && (
        <Button
          small
          variant="plain"
          label={t(`recording.room.${action}`)}
          aria-label={t(`recording.room.${action}Label`)}
          busy={agreement.isPending}
          onPress={action === 'stop' ? recording.stop : again}
        />
      )}
    </Badge>
  );
}
