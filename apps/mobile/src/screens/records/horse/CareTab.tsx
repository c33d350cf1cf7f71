import { careStatus } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useCare, useCareDue, useCourses } from '../../../api/journal';
import { EmptyState, Notice, Section } from '../../../components';
import { CareDueRow, CourseRow } from '../../../components/records/CareDue';
import { useToday } from '../../../components/records/useToday';
import { useTranslation } from '../../../i18n';
import type { HorseEntry } from '../../../lib/journal/types';
import { NotificationPermission } from '../../settings/NotificationPermission';
import { HorsePapers } from '../attachments/Attachments';
import { CostCard } from '../care/CostCard';

/** What stands above the horse's care history. */
export function CareTab({ horse }: { horse: HorseEntry }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [dues, courses] = [useCareDue(today, horse.id), useCourses(today, horse.id)];
  const hasHistory = useCare(horse.id).some((entry) => careStatus(entry) === 'done');
  return (
    <>
      {dues.length + courses.length > 0 && (
        <Section title={t('records.care.upcoming')}>
          {courses.map((care) => (
            <CourseRow key={`course/${care.id}`} care={care} />
          ))}
          {dues.map((due) => (
            <CareDueRow key={due.entry.id} due={due} />
          ))}
          <NotificationPermission />
        </Section>
      )}
      <HorsePapers horseId={horse.id} />
      {!!horse.cautions && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          title={t('records.fields.cautions')}
          message={horse.cautions}
        />
      )}
      {!!horse.notes && (
        <Notice
          tone="neutral"
          icon="document-text-outline"
          title={t('records.fields.notes')}
          message={horse.notes}
        />
      )}
      <CostCard horseId={horse.id} />
      {hasHistory && <Section title={t('records.care.history')} />}
      {!hasHistory && dues.length === 0 && (
        <EmptyState
          compact
          icon="medkit-outline"
          title={t('records.care.empty')}
          message={t('records.care.emptyHint')}
        />
      )}
    </>
  );
}
