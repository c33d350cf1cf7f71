import { DISCIPLINES, type Discipline } from '@railside/domain/core';
import type { ListedProvider } from '@railside/domain/providers';
import type { Option } from '../../components';
import { i18n } from '../../i18n';
import { formatNumber } from '../../i18n/format';

export function disciplineName(discipline: Discipline): string {
  return i18n.t(`common.disciplines.${discipline}`);
}

export function disciplineOptions(): Option<Discipline>[] {
  return DISCIPLINES.map((value) => ({ value, label: disciplineName(value) }));
}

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
