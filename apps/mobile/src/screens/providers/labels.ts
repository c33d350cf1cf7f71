import type { ListedProvider } from '@railside/domain/providers';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';

type Rated = Pick<ListedProvider, 'ratingAvg' | 'ratingCount'>;

/** "4.9 (32)", and the same as a screen reader should say it. */
export function ratingLabels({ ratingAvg, ratingCount: count }: Rated): {
  shown: string;
  spoken: string;
} {
  if (count === 0) {
    return { shown: i18n.t('providers.new'), spoken: i18n.t('providers.noReviews') };
  }
  const average = formatNumber(ratingAvg, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  return { shown: `${average} (${count})`, spoken: i18n.t('providers.rating', { average, count }) };
}
