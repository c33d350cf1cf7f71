import type { ReactElement } from 'react';
import { useProviderReviews } from '../../api/reviews';
import { Column, EmptyState, PagedItems } from '../../components';
import { useTranslation } from '../../i18n';
import { ReviewCard } from './ReviewCard';

/** A provider's reviews, newest first, a few at a time. It has no heading and does not scroll. */
export function ReviewList({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProviderReviews(providerId);
  return (
    <Column>
      <PagedItems
        query={query}
        renderItem={(review) => <ReviewCard key={review.id} review={review} />}
        empty={
          <EmptyState
            compact
            icon="star-outline"
            title={t('reviews.none')}
            message={t('reviews.noneHint')}
          />
        }
      />
    </Column>
  );
}
