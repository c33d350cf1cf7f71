import { isRefused } from '@railside/client/api';
import {
  goesAhead,
  seriesApi,
  type Series,
  type SeriesBooking,
  type SeriesPreview,
} from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../../api/hooks';
import { useSeriesAction, useSeriesList } from '../../../api/series';
import { ErrorNotice, Pill, QueryView, Row, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDate, formatWith } from '../../../i18n/format';
import { Confirm } from '../booking/Confirm';
import { useLostAnswer } from '../booking/useLostAnswer';
import { credits } from '../parts/labels';
import { ClockShifts } from './ClockShifts';
import { rhythm, weekStanding } from './labels';

function Weeks({ weeks }: Pick<SeriesPreview, 'weeks'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap gap="xs">
        {weeks.filter(goesAhead).map(({ startAt }) => (
          <Pill key={startAt} label={formatWith(startAt, { month: 'short', day: 'numeric' })} />
        ))}
      </Row>
      {weeks
        .filter((week) => !goesAhead(week))
        .map((week) => (
          <Text key={week.startAt} variant="detail" color="waiting">
            {t('series.repeat.leftOut', {
              date: formatDate(week.startAt),
              why: weekStanding(week, 'rider').label,
            })}
          </Text>
        ))}
    </>
  );
}

interface Props {
  booking: SeriesBooking;
  coach: string;
  onStarted: (series: Series) => void;
  onClose: () => void;
}

/** The last step before a standing lesson: its first 12 weeks, with those that clash or shift, and its price. */
export function StartSheet({ booking, coach, onStarted, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { providerId, startAt, durationMin, everyWeeks } = booking;
  const query = { providerId, startAt, durationMin, everyWeeks };
  const preview = useRouteQuery('lessons', seriesApi.preview, { query }, { gcTime: 0 });
  const start = useSeriesAction(seriesApi.start, onStarted);
  const started = useSeriesList().data?.find(
    (one) => one.providerId === providerId && one.weeks[0]?.startAt === startAt,
  );
  useLostAnswer(start, started, onStarted);
  return (
    <Sheet visible title={rhythm({ everyWeeks, usualAt: startAt })} onClose={onClose}>
      {isRefused(preview.error) && !start.isPending ? (
        <ErrorNotice error={preview.error} />
      ) : (
        <QueryView compact query={preview}>
          {({ weeks, priceCredits }) => (
            <>
              <Weeks weeks={weeks} />
              <ClockShifts weeks={weeks} coach={coach} />
              <Text variant="detail" color="secondary">
                {t('series.repeat.terms', { price: credits(priceCredits) })}
              </Text>
              <Confirm
                verb="start"
                startAt={startAt}
                action={start}
                onPress={() => start.mutate({ body: { ...booking, priceCredits } })}
              />
            </>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
