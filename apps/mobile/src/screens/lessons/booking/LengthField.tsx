import { LESSON_DURATIONS, lessonPrice, type LessonDuration } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { Segments } from '../../../components';
import { useTranslation } from '../../../i18n';

interface Props {
  pricePer30: number;
  value: LessonDuration;
  onChange: (minutes: LessonDuration) => void;
}

export function LengthField({ pricePer30, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const options = LESSON_DURATIONS.map((minutes) => ({
    value: minutes,
    label: t('booking.slots.lengthPrice', { minutes, price: lessonPrice(pricePer30, minutes) }),
  }));
  return <Segments label={t('booking.slots.length')} options={options} {...choice} />;
}
