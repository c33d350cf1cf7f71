import { SECOND } from '@railside/domain/core';
import { lessonTimes, roomPhase, type Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { useNow } from '../../lessons/parts/useNow';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';

/** After the scheduled end it still asks: only the server knows whether the call is running over. */
export function JoinButton({
  lesson,
  onJoin,
}: {
  lesson: Lesson;
  onJoin: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const early = roomPhase(lesson, useNow(SECOND)) === 'early';
  const when = formatDayTime(lessonTimes(lesson).opens);
  return (
    <Button
      label={early ? t('call.check.join.early', { when }) : t('call.check.join.open')}
      disabled={early}
      onPress={onJoin}
    />
  );
}
