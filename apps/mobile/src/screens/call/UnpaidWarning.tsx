import { noShowOf, type Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { useTranslation } from '../../i18n';

interface Props {
  lesson: Lesson;
  onJoin: () => void;
  onLeave: () => void;
}

/** Stands before the room of a lesson whose credits have gone back to the rider. */
export function UnpaidWarning({ lesson, onJoin, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const why = noShowOf(lesson)?.absent === 'provider' ? 'late' : 'released';
  return (
    <Screen title={t('call.room.title')}>
      <EmptyState
        icon="time-outline"
        title={t('call.unpaid.title')}
        message={t(`call.unpaid.${why}`, { name: lesson.riderName })}
      >
        <Button label={t('call.unpaid.join')} onPress={onJoin} />
        <Button variant="plain" label={t('call.ended.leave')} onPress={onLeave} />
      </EmptyState>
    </Screen>
  );
}
