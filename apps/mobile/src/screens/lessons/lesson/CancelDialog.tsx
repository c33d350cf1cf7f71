import { SECOND } from '@railside/domain/core';
import {
  cancellation,
  cancelSchema,
  LESSON_LIMITS,
  lessonsApi,
  type Lesson,
} from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { hasCode } from '../../../api/client';
import { useLessonAction } from '../../../api/lessons';
import { Dialog, TextField, useFormDraft, useZodForm } from '../../../components';
import { useTranslation } from '../../../i18n';
import { credits, otherPerson, useSide } from '../parts/labels';
import { useNow } from '../parts/useNow';

/** States the cost first, and sends it along, so that nobody pays more than they were told. */
export function CancelDialog(props: { lesson: Lesson; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { lesson, onClose } = props;
  const side = useSide();
  const now = useNow(SECOND);
  const form = useZodForm(cancelSchema, { message: '' });
  const draft = useFormDraft(`cancellation/${lesson.id}`, form);
  const close = (): void => {
    draft.clear();
    onClose();
  };
  const cancel = useLessonAction(lessonsApi.cancel, close);
  // Where this phone's clock is behind, it is the server that says the free time has passed.
  const late =
    cancellation(lesson, side, now) === 'rider_cancelled_late' ||
    hasCode(cancel.error, 'cancel_costs') ||
    !!cancel.variables?.body?.costCredits;
  const words = { name: otherPerson(lesson, side).name, credits: credits(lesson.priceCredits) };
  const terms = side === 'provider' ? 'provider' : late ? 'late' : 'free';
  const costCredits = late ? lesson.priceCredits : 0;
  return (
    <Dialog
      visible
      destructive
      title={t('lessons.cancel.title')}
      message={t(`lessons.cancel.${terms}`, words)}
      confirmLabel={late ? t('lessons.cancel.pay', words) : t('lessons.page.cancel')}
      cancelLabel={t('lessons.cancel.keep')}
      busy={cancel.isPending}
      error={cancel.error}
      onClose={close}
      onConfirm={form.handleSubmit(({ message }) =>
        cancel.mutate({ params: { id: lesson.id }, body: { message, costCredits } }),
      )}
    >
      {!lesson.accessEnded && (
        <TextField
          optional
          control={form.control}
          name="message"
          label={t('lessons.cancel.message', words)}
          limit={LESSON_LIMITS.cancelMessage}
        />
      )}
    </Dialog>
  );
}
