import {
  careDue,
  isDueSoon,
  scheduleOf,
  visitDone,
  type CareDue,
  type CareType,
  dayOfCourse,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useCareDue, useHorse, useCourses } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { formatDate, formatDay, joinDetails, formatTime } from '../../i18n/format';
import type { Journal } from '../../lib/journal/journal';
import type { CareEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import type { IconName } from '../display/Icon';
import { Pill, TONE_COLORS, type Tone } from '../display/Pill';
import { Section } from '../layout/Section';
import { toast } from '../../device/ui/toast';
import { ActionRow } from './ActionRow';
import { careName, dueText, courseDayText, doseText } from './labels';
import { useToday } from './useToday';
import { useWrite } from './useWrite';

export const CARE_ICONS: Record<CareType, IconName> = {
  farrier: 'hammer-outline',
  vet: 'medkit-outline',
  vaccination: 'shield-checkmark-outline',
  worming: 'flask-outline',
  dental: 'happy-outline',
  medication: 'water-outline',
  injury: 'bandage-outline',
  bodywork: 'hand-left-outline',
  saddle_fit: 'resize-outline',
  other: 'ellipsis-horizontal-circle-outline',
};

type Due = CareDue<CareEntry>;

function toneOf(due: Due): Tone {
  if (due.daysLeft < 0) return 'fault';
  return isDueSoon(due) ? 'waiting' : 'neutral';
}

/** The horse's most pressing care, if any is near. */
export function CareDuePill({ horseId }: { horseId: string }): ReactElement | null {
  const due = useCareDue(useToday(), horseId).find(isDueSoon);
  return due ? <Pill tone={toneOf(due)} label={dueText(due)} /> : null;
}

/** Records the visit, and returns the way to take that back. */
async function recordVisit(
  journal: Journal,
  due: Due,
  today: string,
): Promise<() => Promise<void>> {
  const { entry } = due;
  const visit = visitDone(due, today);
  if (due.booked) {
    await journal.update(entry, { careDate: visit.careDate, status: visit.status });
    return async () => {
      const marked = journal.get('care', entry.id);
      if (marked) await journal.update(marked, { careDate: entry.careDate, status: 'booked' });
    };
  }
  const id = await journal.create('care', visit);
  return async () => {
    const logged = journal.get('care', id);
    if (logged) await journal.remove(logged);
  };
}

export function CareDueRow({ due, showHorse }: { due: Due; showHorse?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { write } = useWrite();
  const { id: careId, horseId, type } = due.entry;
  const horse = useHorse(horseId);
  const names = { care: careName(due.entry), horse: horse?.name };

  async function markDone(journal: Journal): Promise<void> {
    const undo = await recordVisit(journal, due, today);
    const next = careDue(journal.list('care', horseId), today).find(
      ({ entry }) => scheduleOf(entry) === scheduleOf(due.entry),
    );
    toast.undoable(
      t('records.care.logged', names),
      joinDetails(
        formatDay(visitDone(due, today).careDate),
        next && t('records.care.nextDue', { date: formatDate(next.dueDate) }),
      ),
      () => undo().catch(() => toast.error(t('records.saveFailed'))),
    );
  }

  return (
    <ActionRow
      icon={CARE_ICONS[type]}
      iconColor={TONE_COLORS[toneOf(due)]}
      title={isDueSoon(due) ? dueText(due) : names.care}
      subtitle={joinDetails(
        showHorse && horse?.name,
        due.booked && t('records.care.statuses.booked'),
        formatDate(due.dueDate),
        due.title,
      )}
      onPress={() =>
        showHorse
          ? navigation.navigate('Horse', { horseId, tab: 'care' })
          : navigation.navigate('CareForm', { horseId, careId })
      }
      after={
        isDueSoon(due) && (
          <Button
            small
            variant="secondary"
            label={t('records.care.statuses.done')}
            aria-label={t('records.care.markDone', names)}
            onPress={() => write(markDone)}
          />
        )
      }
    />
  );
}

/** One day of a medication, today unless `date` says. Draws nothing for a course that has yet to begin. */
export function CourseRow({
  care,
  date,
  showHorse,
}: {
  care: CareEntry;
  date?: string;
  showHorse?: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { id: careId, horseId, course } = care;
  const today = useToday();
  const [day, horse] = [dayOfCourse(care, date ?? today), useHorse(horseId)];
  if (!day) return null;
  const times = course?.times.map((time) => formatTime(`${care.careDate}T${time}`)) ?? [];
  return (
    <ActionRow
      icon={CARE_ICONS.medication}
      iconColor="waiting"
      title={doseText(care)}
      subtitle={joinDetails(showHorse && horse?.name, courseDayText(care, day), times.join(', '))}
      onPress={() => navigation.navigate('CareForm', { horseId, careId })}
    />
  );
}

/** Care that is near, overdue or being given, across all horses. Draws nothing when there is none. */
export function CareDueSection(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const dues = useCareDue(today).filter(isDueSoon);
  const courses = useCourses(today).filter((care) => dayOfCourse(care, today));
  if (dues.length + courses.length === 0) return null;
  return (
    <Section title={t('records.care.due')}>
      {courses.map((care) => (
        <CourseRow key={`course/${care.id}`} care={care} showHorse />
      ))}
      {dues.map((due) => (
        <CareDueRow key={due.entry.id} due={due} showHorse />
      ))}
    </Section>
  );
}
