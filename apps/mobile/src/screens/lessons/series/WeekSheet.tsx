import {
  canProposeMove,
  isKeeping,
  seriesApi,
  weekTimes,
  type Week,
} from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useSeriesAction } from '../../../api/series';
import { Button, ErrorNotice, Sheet, Text, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDate, formatDayTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { useSide } from '../parts/labels';
import { useNow } from '../parts/useNow';
import { weekStanding } from './labels';

/** What can be done with a week that has not become a lesson. */
export function WeekSheet({ week, onClose }: { week: Week; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const now = useNow();
  const skip = useSeriesAction(seriesApi.skipWeek, () => {
    toast.success(t('series.week.skipped'));
    onClose();
  });
  const { id, riderId } = week;
  const keeping = isKeeping(week);
  const canMove = side === 'rider' || (week.state !== 'skipped' && canProposeMove(week, now));
  function move(): void {
    onClose();
    if (side === 'rider') navigation.navigate('MoveWeek', { weekId: id });
    else navigation.navigate('Propose', { riderId, lessonId: id });
  }
  const riderMoves = keeping ? t('series.week.move') : t('series.week.pick');
  return (
    <Sheet visible title={formatDayTime(week.startAt)} onClose={onClose}>
      <Text color="secondary">
        {week.state === 'kept'
          ? t('series.week.bookedOn', { date: formatDate(weekTimes(week).due) })
          : weekStanding(week, side).label}
      </Text>
      <ErrorNotice error={skip.error} />
      {canMove && (
        <Button
          variant="secondary"
          icon="time-outline"
          label={side === 'rider' ? riderMoves : t('series.propose.newTime')}
          onPress={move}
        />
      )}
      {keeping && (
        <Button
          variant="secondary"
          icon="play-skip-forward-outline"
          label={t('series.week.skip')}
          busy={skip.isPending}
          onPress={() => skip.mutate({ params: { id }, body: {} })}
        />
      )}
    </Sheet>
  );
}
