import { SECOND } from '@railside/domain/core';
import { lessonTimes, roomPhase, type Lesson, type Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useTakenSeats } from '../../../api/rooms';
import { Button, Column, Text } from '../../../components';
import { useNow } from '../../lessons/parts/useNow';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { SeatChoice } from '../SeatChoice';

interface Props {
  lesson: Lesson;
  seat: Seat;
  device: string;
  onJoin: (takeOver: boolean) => void;
}

/** After the scheduled end it still asks: only the server knows whether the call is running over. */
export function JoinButton({ lesson, seat, device, onJoin }: Props): ReactElement {
  const { t } = useTranslation();
  const early = roomPhase(lesson, useNow(SECOND)) === 'early';
  const taken = useTakenSeats(lesson.roomName, device, !early);
  if (taken?.includes(seat)) {
    return (
      <Column gap="sm">
        <Text variant="label" color="secondary" center>
          {t(`call.seat.${seat}.title`)}
        </Text>
        <SeatChoice lessonId={lesson.id} seat={seat} onTakeOver={() => onJoin(true)} />
      </Column>
    );
  }
  const when = formatDayTime(lessonTimes(lesson).opens);
  return (
    <Button
      label={early ? t('call.check.join.early', { when }) : t('call.check.join.open')}
      disabled={early}
      onPress={() => onJoin(false)}
    />
  );
}
