import { canWaive, lessonsApi, type Lesson } from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import { useState, type ReactElement } from 'react';
import { useLessonAction } from '../../../api/lessons';
import { Button, Dialog } from '../../../components';
import { useTranslation } from '../../../i18n';
import { credits } from '../parts/labels';

/** Lets a coach give back the fee for a late cancellation. */
export function Waive({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const waive = useLessonAction(lessonsApi.waive);
  if (!canWaive(lesson)) return null;
  const { id, riderName: name, priceCredits } = lesson;
  const words = { name, credits: credits(priceCredits), earned: providerEarning(priceCredits) };
  return (
    <>
      <Button
        variant="secondary"
        label={t('series.waive.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        title={t('series.waive.title')}
        message={t('series.waive.terms', words)}
        confirmLabel={t('series.waive.confirm', words)}
        busy={waive.isPending}
        error={waive.error}
        onClose={() => setAsking(false)}
        onConfirm={() => waive.mutate({ params: { id } })}
      />
    </>
  );
}
