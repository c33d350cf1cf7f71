import { isKeeping, seriesApi, type Week } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../../api/hooks';
import { useSeries, useSeriesAction } from '../../../api/series';
import { Notice, QueryView, Screen, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { Confirm, refreshBooking } from '../booking/Confirm';
import { CostCard } from '../booking/CostCard';
import { SlotPicker } from '../booking/SlotPicker';
import { useLostAnswer } from '../booking/useLostAnswer';
import { useSlotChoice } from '../booking/useSlotChoice';

function MoveWeek({ week }: { week: Week }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, seriesId, providerId, durationMin, hasLesson } = week;
  const series = useSeries(seriesId).data;
  const choice = useSlotChoice({ providerId, durationMin, lessonId: id }, week.startAt);
  const hasItsTime = hasLesson || isKeeping(week);
  const startAt = hasItsTime && choice.startAt === week.startAt ? undefined : choice.startAt;
  function finish(): void {
    toast.success(t('booking.book.moved'));
    navigation.popTo('Series', { seriesId });
  }
  const move = useSeriesAction(seriesApi.moveWeek, finish);
  const arrived = hasItsTime && week.startAt === move.variables?.body.startAt;
  useLostAnswer(move, arrived ? week : undefined, finish);
  const submit = (): void => {
    if (startAt) move.mutate({ params: { id }, body: { startAt } });
  };
  const price = series && Math.min(series.priceCredits, series.askedCredits);
  const footer = (
    <>
      {!!startAt && !!price && !hasLesson && (
        <CostCard standing {...{ price, startAt, durationMin }} />
      )}
      <Confirm verb="move" startAt={startAt} action={move} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('series.week.move')} onRefresh={refreshBooking} footer={footer}>
      <Notice
        icon="time-outline"
        title={t('booking.book.moving', { when: formatDayTime(week.startAt) })}
        message={t('series.week.moveHint')}
      />
      <SlotPicker choice={choice} name={week.providerName} />
    </Screen>
  );
}

export function MoveWeekScreen({ route }: ScreenProps<'MoveWeek'>): ReactElement {
  const { t } = useTranslation();
  const query = useRouteQuery('lessons', seriesApi.week, { params: { id: route.params.weekId } });
  if (query.data) return <MoveWeek week={query.data} />;
  return (
    <Screen title={t('series.week.move')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
