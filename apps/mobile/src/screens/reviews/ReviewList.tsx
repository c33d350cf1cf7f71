import type { ReactElement } from 'react';
import { useProviderReviews } from '../../api/reviews';
import { Button, Column, EmptyState, ErrorNotice, QueryView } from '../../components';
import { useTranslation } from '../../i18n';
import { ReviewCard } from './ReviewCard';

/** A provider's reviews, newest first, a few at a time. It has no heading and does not scroll. */
export function ReviewList({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProviderReviews(providerId);
  return (
    <QueryView compact query={query}>
      {(reviews) => (
        <Column>
          {reviews.length === 0 && (
            <EmptyState
              compact
              icon="star-outline"
              title={t('reviews.none')}
              message={t('reviews.noneHint')}
            />
          )}
          {reviews.map((review) => (
            <ReviewCard key={review.id} review={review} />
          ))}
          <ErrorNotice error={query.isFetchNextPageError && query.error} />
          {query.hasNextPage && (
            <Button
              small
              variant="secondary"
              label={t('reviews.more')}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
