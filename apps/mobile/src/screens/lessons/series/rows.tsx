import { isWaiting, type Series, type Week } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { ListRow, Pill, Row, useIsSelected } from '../../../components';
import { YoungRiderPill } from '../../../components/safety/YoungRider';
import { useTranslation } from '../../../i18n';
import { formatDayTime, formatMinutes, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { useSide } from '../parts/labels';
import { otherName, rhythm, weekStanding } from './labels';

export function SeriesRow({ series }: { series: Series }): ReactElement {
  const navigation = useAppNavigation();
  const side = useSide();
  const params = { seriesId: series.id };
  const waiting = series.weeks.find(isWaiting);
  return (
    <ListRow
      icon="repeat-outline"
      title={rhythm(series)}
      subtitle={joinDetails(otherName(series, side), formatMinutes(series.durationMin))}
      selected={useIsSelected('Series', params)}
      onPress={() => navigation.navigate('Series', params)}
    >
      {waiting && <Pill {...weekStanding(waiting, side)} />}
    </ListRow>
  );
}

/** A week that is not a booking yet, in a list of lessons. */
export function KeptWeekRow({ week }: { week: Week }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  return (
    <ListRow
      icon="repeat-outline"
      title={formatDayTime(week.startAt)}
      subtitle={joinDetails(otherName(week, side), t('series.title'))}
      onPress={() => navigation.navigate('Series', { seriesId: week.seriesId })}
    >
      <Row wrap gap="xs">
        <Pill {...weekStanding(week, side)} />
        <YoungRiderPill name={week.youngRider} />
      </Row>
    </ListRow>
  );
}
