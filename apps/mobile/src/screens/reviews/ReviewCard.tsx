import type { Review } from '@railside/domain/reviews';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card, Column, IconButton, Row, Text } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { Stars } from './Stars';

export function ReviewCard({
  review,
  children,
}: PropsWithChildren<{ review: Review }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const own = useUser().id === review.riderId;
  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="xs">
          <Row wrap gap="sm">
            <Text variant="row">{review.riderName}</Text>
            <Stars value={review.stars} />
          </Row>
          <Text variant="detail" color="secondary">
            {joinDetails(
              t(`reviews.kinds.${review.itemKind}`),
              formatDate(review.createdAt),
              review.edited && t('reviews.edited'),
            )}
          </Text>
        </Column>
        {!own && !review.hidden && (
          <IconButton
            icon="flag-outline"
            color="secondary"
            label={t('reviews.report', { name: review.riderName })}
            onPress={() => navigation.navigate('Report', { kind: 'review', id: review.id })}
          />
        )}
      </Row>
      {!!review.text && <Text>{review.text}</Text>}
      {review.hidden && <Text color="waiting">{t('reviews.hidden')}</Text>}
      {children}
    </Card>
  );
}
