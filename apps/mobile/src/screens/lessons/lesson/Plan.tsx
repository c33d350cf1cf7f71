import { lessonsApi, type Lesson } from '@railside/domain/lessons';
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
} from '../../../components';
import { HorseCard, HorsePicker } from '../../../components/records';
import { useTranslation } from '../../../i18n';
import { useHorseSync } from '../booking/PlanFields';
import { PlanForm } from '../booking/PlanForm';
import { otherPerson, useSide } from '../parts/labels';

function Goal({ goal }: { goal: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text color={goal ? 'ink' : 'secondary'}>{goal || t('lessons.page.noGoal')}</Text>
    </Card>
  );
}

interface SheetProps {
  lesson: Lesson;
  onClose: () => void;
}

/** Once a lesson is over, only its horse can be corrected. */
function HorseSheet({ lesson, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [horseId, setHorseId] = useState(lesson.horseId);
  const syncHorse = useHorseSync();
  const change = useLessonAction(lessonsApi.changePlan, onClose);
  async function submit(): Promise<void> {
    await syncHorse(horseId);
    change.mutate({ params: { id: lesson.id }, body: { horseId } });
  }
  return (
    <Sheet visible title={t('booking.plan.changeHorse')} onClose={onClose}>
      <HorsePicker optional value={horseId} onChange={setHorseId} />
      <Text variant="detail" color="secondary">
        {t('booking.plan.horseHint')}
      </Text>
      <ErrorNotice error={change.error} onRetry={submit} />
      <Button label={t('common.save')} busy={change.isPending} onPress={submit} />
    </Sheet>
  );
}

/** The arena's details are not part of a lesson, so the sheet opens once they have loaded. */
function PlanSheet({ lesson, onClose }: SheetProps): ReactElement {
  const { id, horseId } = lesson;
  const change = useLessonAction(lessonsApi.changePlan);
  return (
    <QueryView compact query={useLessonBrief(id)}>
      {({ goal, emergency }) =>
        emergency && (
          <PlanForm {...{ id, change, onClose }} plan={{ ...emergency, horseId, goal }} />
        )
      }
    </QueryView>
  );
}

export function RiderPlan({ lesson }: { lesson: Lesson }): ReactElement | null {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<'plan' | 'horse'>();
  const open = lesson.reason === null;
  const onRecord = !!(lesson.rideId ?? lesson.wrapUp);
  if (!open && !onRecord && !lesson.goal && !editing) return null;
  const edit = open
    ? { label: t('common.edit'), onPress: () => setEditing('plan') }
    : { label: t('booking.plan.changeHorse'), onPress: () => setEditing('horse') };
  const sheet = { lesson, onClose: () => setEditing(undefined) };
  return (
    <Section title={t('lessons.page.plan')} action={open || onRecord ? edit : undefined}>
      <Goal goal={lesson.goal} />
      {editing === 'plan' && <PlanSheet {...sheet} />}
      {editing === 'horse' && <HorseSheet {...sheet} />}
    </Section>
  );
}

/** What a lesson that goes ahead across a block has to do without. */
export function AccessEnded({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const { name } = otherPerson(lesson, side);
  return <Notice tone="waiting" message={t(`booking.plan.accessEnded.${side}`, { name })} />;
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
