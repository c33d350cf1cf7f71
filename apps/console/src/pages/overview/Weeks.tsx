import { outcomeReasonSchema, type OutcomeReason } from '@railside/domain/lessons';
import type { Overview, WeekFigures } from '@railside/domain/operator';
import { moneyText } from '@railside/domain/payouts';
import type { ReactElement } from 'react';
import { formatCount, formatWeek } from '../../format.ts';

type TwoWeeks = Pick<Overview, 'thisWeek' | 'lastWeek'>;
type Lines = Record<string, (week: WeekFigures) => string>;

const sum = (counts: number[]): string => formatCount(counts.reduce((a, b) => a + b, 0));

const SALES: Lines = {
  'Paid for orders': ({ takings }) => takings.map(moneyText).join(', ') || '0',
  'Orders confirmed': ({ takings }) => sum(takings.map(({ orders }) => orders)),
  'Credits sold by order': ({ credits }) => formatCount(credits.ordered),
  'Credits sold in stores': ({ credits }) => formatCount(credits.inStores),
  'Credits granted': ({ credits }) => formatCount(credits.granted),
};

const ENDINGS: Record<OutcomeReason, string> = {
  given: 'Completed',
  taught_late: 'Completed',
  rider_cancelled: 'Rider cancelled',
  rider_cancelled_late: 'Rider cancelled',
  provider_cancelled: 'Provider cancelled',
  rider_absent: 'Rider did not come',
  rider_absent_provider_left: 'Rider did not come',
  provider_absent: 'Provider did not come',
  missed: 'Missed each other',
  missed_provider_waited: 'Missed each other',
  never_talked: 'No voice got through',
  too_little_given: 'Cut short',
  server_down: 'Server was down',
  rider_deleted: 'Account closed',
  rider_deleted_late: 'Account closed',
  provider_deleted: 'Account closed',
  provider_suspended: 'Provider suspended',
};

/** Completed lessons, and each other ending that happened. */
function lessonLines({ thisWeek, lastWeek }: TwoWeeks): Lines {
  const happened = outcomeReasonSchema.options.filter(
    (reason) => thisWeek.lessons[reason] || lastWeek.lessons[reason],
  );
  const lines: Lines = {};
  for (const ending of Object.values(ENDINGS)) {
    const reasons = happened.filter((reason) => ENDINGS[reason] === ending);
    if (reasons.length === 0 && ending !== ENDINGS.given) continue;
    lines[ending] = ({ lessons }) => sum(reasons.map((reason) => lessons[reason] ?? 0));
  }
  return lines;
}

function Compared({
  title,
  lines,
  thisWeek,
  lastWeek,
}: TwoWeeks & { title: string; lines: Lines }): ReactElement {
  return (
    <table className="compared" aria-label={title}>
      <thead>
        <tr>
          <th scope="col">
            <h2>{title}</h2>
          </th>
          <th scope="col" title={formatWeek(thisWeek.week)}>
            This week
          </th>
          <th scope="col" title={formatWeek(lastWeek.week)}>
            Last week
          </th>
        </tr>
      </thead>
      <tbody>
        {Object.entries(lines).map(([label, figure]) => (
          <tr key={label}>
            <th scope="row">{label}</th>
            <td>{figure(thisWeek)}</td>
            <td className="quiet">{figure(lastWeek)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function Weeks(weeks: TwoWeeks): ReactElement {
  return (
    <div className="pair">
      <Compared {...weeks} title="Sales" lines={SALES} />
      <Compared {...weeks} title="Lessons" lines={lessonLines(weeks)} />
    </div>
  );
}
