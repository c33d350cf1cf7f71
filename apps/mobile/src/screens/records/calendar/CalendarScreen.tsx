import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components';
import { SyncNotice } from '../../../components/records';
import { useJournal } from '../../../context/journal';
import { useTranslation } from '../../../i18n';
import { calendarDate } from '../../../i18n/format';
import { JournalCalendar, PlanButton } from './JournalCalendar';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const [date, setDate] = useState(calendarDate);
  return (
    <Screen
      width="wide"
      title={t('plans.calendar')}
      onRefresh={() => journal.sync()}
      footer={<PlanButton date={date} />}
    >
      <SyncNotice />
      <JournalCalendar date={date} onSelect={setDate} />
    </Screen>
  );
}
