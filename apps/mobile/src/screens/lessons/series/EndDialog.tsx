import { SECOND } from '@railside/domain/core';
import { cancelSchema, LESSON_LIMITS, lessonTimes } from '@railside/domain/lessons';
import { seriesApi, type Series } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useSeriesAction } from '../../../api/series';
import { Dialog, TextField, useFormDraft, useZodForm } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { useSide } from '../parts/labels';
import { useNow } from '../parts/useNow';
import { otherName } from './labels';

/** Ending never costs anything: a lesson that is too near to cancel for nothing stays booked. */
export function EndDialog(props: { series: Series; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { series, onClose } = props;
  const side = useSide();
  const now = useNow(SECOND);
  const form = useZodForm(cancelSchema, { message: '' });
  const draft = useFormDraft(`series-end/${series.id}`, form);
  const close = (): void => {
    draft.clear();
    onClose();
  };
  const end = useSeriesAction(seriesApi.end, close);
  const name = otherName(series, side);
  const booked = series.weeks.filter(
    (week) => week.state === 'booked' && now < lessonTimes(week).start,
  );
  const late = booked.filter((week) => side === 'rider' && now > lessonTimes(week).freeUntil);
  const count = booked.length - late.length;
  const sentences = [
    t('series.end.freed'),
    count > 0 && t(`series.end.cancels.${side}`, { count, name }),
    ...late.map((week) => t('series.end.stays', { when: formatDayTime(week.startAt) })),
  ];
  return (
    <Dialog
      visible
      destructive
      title={t('series.end.title')}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('series.end.action')}
      cancelLabel={t('series.end.keep')}
      busy={end.isPending}
      error={end.error}
      onClose={close}
      onConfirm={form.handleSubmit(({ message }) =>
        end.mutate({ params: { id: series.id }, body: { message, keepLate: true } }),
      )}
    >
      <TextField
        optional
        control={form.control}
        name="message"
        label={t('lessons.cancel.message', { name })}
        limit={LESSON_LIMITS.cancelMessage}
      />
    </Dialog>
  );
}
