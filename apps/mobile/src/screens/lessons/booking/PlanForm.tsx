import { lessonPlanSchema, type lessonsApi, type LessonPlan } from '@railside/domain/lessons';
import type { seriesApi } from '@railside/domain/series';
import type { ReactElement } from 'react';
import type { Action } from '../../../api/hooks';
import { Button, ErrorNotice, Sheet, useFormDraft, useZodForm } from '../../../components';
import { useTranslation } from '../../../i18n';
import { changedFields } from '../../../lib/forms/formDrafts';
import { AskForReplayField } from '../../recording';
import { PlanFields, useHorseSync } from './PlanFields';

interface Props {
  /** A lesson's, or a standing lesson's. */
  id: string;
  plan: LessonPlan;
  change: Action<typeof lessonsApi.changePlan> | Action<typeof seriesApi.changePlan>;
  /** The coach of a standing lesson. A single lesson's replay is asked for on its page. */
  replaysWith?: string;
  onClose: () => void;
}

export function PlanForm({ id, plan, change, replaysWith, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(lessonPlanSchema, plan);
  const draft = useFormDraft(`plan/${id}`, form);
  const syncHorse = useHorseSync();
  function onSuccess(): void {
    draft.clear();
    onClose();
  }
  const submit = form.handleSubmit(async (entered) => {
    await syncHorse(entered.horseId);
    // Only what was changed here, so that a change from another phone is not undone.
    const body = changedFields(entered, form.formState.defaultValues ?? {});
    change.mutate({ params: { id }, body }, { onSuccess });
  });
  return (
    <Sheet visible title={t('lessons.page.plan')} onClose={onClose} onDiscard={draft.clear}>
      <PlanFields control={form.control} />
      {!!replaysWith && (
        <AskForReplayField control={form.control} providerId={replaysWith} standing />
      )}
      <ErrorNotice error={change.error} onRetry={submit} />
      <Button label={t('common.save')} busy={change.isPending} onPress={submit} />
    </Sheet>
  );
}
