import { goesAhead, type Week } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDate, formatTime } from '../../../i18n/format';
import { clockShifts } from '../../../lib/lessons/weekly';

interface Props {
  weeks: (Pick<Week, 'startAt' | 'state'> & { moved?: boolean })[];
  coach: string;
}

/** Says from which weeks the coach's usual time is another time for the rider. */
export function ClockShifts({ weeks, coach }: Props): ReactElement | null {
  const { t } = useTranslation();
  const usual = weeks.filter((week) => !week.moved && goesAhead(week));
  const lines = clockShifts(usual.map(({ startAt }) => startAt)).map((start) =>
    t('series.shift', { date: formatDate(start), time: formatTime(start) }),
  );
  if (lines.length === 0) return null;
  return (
    <Notice
      tone="waiting"
      icon="time-outline"
      title={t('series.shiftTitle', { name: coach })}
      message={lines.join('\n')}
    />
  );
}
