import { sideOfSeat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Badge, Fact } from './Badge';
import { RecordingBadge } from './RecordingBadge';
import type { RoomProps } from './types';
import { noticeWords } from './wording';

/** What stays true behind the room's main message: the recording, who is muted, and the credits. */
export function Reminders(props: RoomProps): ReactElement {
  const { lesson, seat, view } = props;
  const { t } = useTranslation();
  const side = sideOfSeat(seat);
  // Each of these is the main message itself, in one phase.
  const notice = view.phase !== 'waiting' && noticeWords(view, lesson, side);
  const muted = view.muted && (side === 'provider' || view.phase !== 'live');
  return (
    <>
      <RecordingBadge {...props} />
      {muted && (
        <Badge small>
          <Fact icon="mic-off" color="faultInk" text={t(`call.room.youAreMuted.${side}`)} />
        </Badge>
      )}
      {view.coach?.muted && (
        <Badge small>
          <Fact icon="mic-off" color="faultInk" text={t('call.rider.coachMuted')} />
        </Badge>
      )}
      {view.coach?.interrupted && (
        <Badge small>
          <Fact icon="call" color="faultInk" text={t('call.rider.coachInterrupted')} />
        </Badge>
      )}
      {notice && (
        <Badge small>
          <Fact icon="wallet-outline" color="waiting" text={notice.credits} />
        </Badge>
      )}
    </>
  );
}
