import type { ReactElement } from 'react';
import { useAvailability } from '../../api/slots';
import { Button, ListRow, Notice, PageTitle, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { LessonList } from './LessonList';

export function LessonsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const noHours = useAvailability().data?.slots.length === 0;
  const editHours = (): void => navigation.navigate('Availability');
  const header = (
    <>
      <PageTitle
        title={t('lessons.title')}
        actions={
          <Button
            small
            variant="secondary"
            label={t('booking.availability.title')}
            onPress={editHours}
          />
        }
      />
      {noHours && (
        <Notice
          tone="waiting"
          title={t('lessons.list.noHours')}
          message={t('lessons.list.noHoursHint')}
        >
          <Button small label={t('lessons.list.setHours')} onPress={editHours} />
        </Notice>
      )}
      <ListRow
        icon="calendar-outline"
        title={t('students.week.title')}
        onPress={() => navigation.navigate('Week')}
      />
    </>
  );
  return (
    <Screen scroll={false}>
      <LessonList header={header} />
    </Screen>
  );
}
