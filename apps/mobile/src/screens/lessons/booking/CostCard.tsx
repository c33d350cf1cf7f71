import { lessonTimes, type LessonDuration } from '@railside/domain/lessons';
import { weekTimes } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useWallet } from '../../../api/wallet';
import { Button, GradientFrame, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDate, formatDayTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { makeStyles } from '../../../theme';
import { useNow } from '../parts/useNow';

interface Timing {
  startAt: string;
  durationMin: LessonDuration;
}

export function CancelTerms({
  startAt,
  durationMin,
  center,
}: Timing & { center?: boolean }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { freeUntil } = lessonTimes({ startAt, durationMin });
  const late = freeUntil <= now;
  return (
    <Text variant="detail" color={late ? 'waiting' : 'secondary'} center={center}>
      {late
        ? t('booking.book.notFree')
        : t('booking.book.freeUntil', { when: formatDayTime(freeUntil) })}
    </Text>
  );
}

interface Cost extends Timing {
  price: number;
  /** It is a week of a standing lesson, whose credits are held only 7 days ahead. */
  standing?: boolean;
}

export function CostCard({ price, standing, ...timing }: Cost): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const available = useWallet().data?.available;
  const short = available !== undefined && available < price;
  const { due } = weekTimes(timing);
  if (useNow() < due && standing) {
    return (
      <GradientFrame contentStyle={styles.card}>
        <Text variant="row">
          {t('series.repeat.heldOn', { count: price, date: formatDate(due) })}
        </Text>
      </GradientFrame>
    );
  }
  return (
    <GradientFrame contentStyle={styles.card}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="row">{t('booking.book.held', { count: price })}</Text>
        {available !== undefined && (
          <Text variant="detail" color={short ? 'faultInk' : 'secondary'}>
            {short
              ? t('booking.book.short', { available, price })
              : t('booking.book.leftAfter', { credits: available - price })}
          </Text>
        )}
      </Row>
      <CancelTerms {...timing} />
      {short && (
        <Button
          small
          variant="secondary"
          label={t('booking.book.buyCredits')}
          onPress={() => navigation.navigate('BuyCredits')}
        />
      )}
    </GradientFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingVertical: space.gap },
}));
