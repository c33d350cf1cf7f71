import { isWaiting, seriesApi, weekTimes, type Series } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useSeriesAction } from '../../../api/series';
import { Button, ErrorNotice, Notice, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { credits } from '../parts/labels';

/** What the rider has to do for a series' weeks to be booked: accept a new price, or add credits. */
export function Waiting({ series }: { series: Series }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const agree = useSeriesAction(seriesApi.acceptPrice, () =>
    toast.success(t('series.waiting.accepted')),
  );
  const { id, providerName: name, priceCredits, askedCredits } = series;
  const week = series.weeks.find(isWaiting);
  const words = { name, price: credits(askedCredits), was: priceCredits };
  const deadline = week && {
    when: formatDayTime(week.startAt),
    by: formatDayTime(weekTimes(week).letGo),
  };
  if (series.endedBy) return null;
  if (askedCredits > priceCredits) {
    return (
      <Notice
        tone="waiting"
        icon="pricetag-outline"
        title={t('series.waiting.price', words)}
        message={deadline ? t('series.waiting.priceBy', deadline) : t('series.waiting.priceLater')}
      >
        <ErrorNotice error={agree.error} />
        <Button
          small
          label={t('series.waiting.accept', words)}
          busy={agree.isPending}
          onPress={() => agree.mutate({ params: { id }, body: { priceCredits: askedCredits } })}
        />
      </Notice>
    );
  }
  if (!deadline || week.state !== 'needs_credits') return null;
  return (
    <Notice
      tone="waiting"
      icon="wallet-outline"
      title={t('series.waiting.credits', words)}
      message={t('series.waiting.creditsBy', { ...words, ...deadline })}
    >
      <Button
        small
        label={t('booking.book.buyCredits')}
        onPress={() => navigation.navigate('BuyCredits')}
      />
    </Notice>
  );
}
