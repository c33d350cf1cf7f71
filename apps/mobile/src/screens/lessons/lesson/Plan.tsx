import {
  lessonPlanSchema,
  lessonsApi,
  type Lesson,
  type LessonPlan,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useLessonAction, useLessonBrief } from '../../../api/lessons';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  QueryView,
  Section,
  Sheet,
  Text,
  useZodForm,
} from '../../../components';
import { HorseCard } from '../../../components/records';
import { useTranslation } from '../../../i18n';
import { PlanFields, useHorseSync } from '../booking/PlanFields';

function Goal({ goal }: { goal: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text color={goal ? 'ink' : 'secondary'}>{goal || t('lessons.page.noGoal')}</Text>
    </Card>
  );
}

function PlanForm(props: { id: string; plan: LessonPlan; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(lessonPlanSchema, props.plan);
  const syncHorse = useHorseSync();
  const change = useLessonAction(lessonsApi.changePlan, props.onSaved);
  const submit = handleSubmit(async ({ horseId, ...rest }) => {
    await syncHorse(horseId);
    // A horse that has since been removed can stay on the lesson, but could not be chosen again.
    const body = horseId === props.plan.horseId ? rest : { ...rest, horseId };
    change.mutate({ params: { id: props.id }, body });
  });
  return (
    <>
      <PlanFields control={control} />
      <ErrorNotice error={change.error} onRetry={submit} />
      <Button label={t('common.save')} busy={change.isPending} onPress={submit} />
    </>
  );
}

function PlanSheet({ lesson, onClose }: { lesson: Lesson; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, horseId } = lesson;
  return (
    <Sheet visible title={t('lessons.page.plan')} onClose={onClose}>
      <QueryView compact query={useLessonBrief(id)}>
        {({ goal, emergency }) =>
          emergency && <PlanForm id={id} plan={{ ...emergency, horseId, goal }} onSaved={onClose} />
        }
      </QueryView>
    </Sheet>
  );
}

export function RiderPlan({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const open = lesson.reason === null;
  if (!open && !lesson.goal) return null;
  const edit = { label: t('common.edit'), onPress: () => setEditing(true) };
  return (
    <Section title={t('lessons.page.plan')} action={open ? edit : undefined}>
      <Goal goal={lesson.goal} />
      {editing && <PlanSheet lesson={lesson} onClose={() => setEditing(false)} />}
    </Section>
  );
}

/** What the provider needs to prepare. Emergency details show here too, for when the call is lost. */
export function ProviderBrief(props: { lesson: Lesson; roomOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { lesson, roomOpen } = props;
  return (
    <Section title={t('lessons.page.goal')}>
      <Goal goal={lesson.goal} />
      <QueryView compact query={useLessonBrief(lesson.id)}>
        {({ horse, emergency }) => {
          const lines = [emergency?.arenaAddress, emergency?.emergencyContact].filter(Boolean);
          return (
            <>
              {horse && <HorseCard card={horse} />}
              {roomOpen && lines.length > 0 && (
                <Notice tone="neutral" icon="medkit-outline" title={t('lessons.page.emergency')}>
                  <Text selectable dataDetectorType="all">
                    {lines.join('\n')}
                  </Text>
                </Notice>
              )}
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}
