import { MINUTE, SECOND } from '@railside/domain/core';
import {
  isCalledOff,
  isCharged,
  lessonsApi,
  whyPriceStands,
  type AttendanceEntry,
  type Lesson,
  type OutcomeReason,
  type Seat,
} from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Status } from '../components/Status.tsx';
import { Table } from '../components/Table.tsx';
import { formatClock, formatInstant } from '../format.ts';

const SEAT_NAMES: Record<Seat, string> = {
  coach: 'Provider',
  camera: "Rider's camera phone",
  pocket: "Rider's pocket phone",
};

const ENTRY_NAMES: Record<AttendanceEntry['kind'], string> = {
  present: 'In the room',
  voice: 'Heard the other side',
  muted: 'Connected, with the other side muted',
  end: 'Ended the lesson',
};

const HAPPENED: Record<OutcomeReason, string> = {
  provider_cancelled: 'The provider cancelled.',
  provider_suspended: 'It was cancelled when the provider was suspended.',
  provider_deleted: 'It was cancelled when the provider deleted their account.',
  rider_cancelled: 'The rider cancelled 24 hours or more ahead.',
  rider_cancelled_late: 'The rider cancelled less than 24 hours ahead.',
  rider_deleted: 'The rider deleted their account 24 hours or more ahead.',
  rider_deleted_late: 'The rider deleted their account less than 24 hours ahead.',
  server_down: 'The server was down in the first 10 minutes, and they had not talked.',
  provider_absent: 'The provider did not come in the first 10 minutes.',
  rider_absent: 'The rider did not come in the first 10 minutes, and the provider was waiting.',
  rider_absent_provider_left:
    'The rider did not come in the first 10 minutes, and the provider had left.',
  missed_provider_waited: 'Both came but missed each other. The provider came on time and waited.',
  missed:
    'Both came but missed each other. The provider did not wait through the first 10 minutes.',
  never_talked: "They were in the room together, and the provider's voice never reached the rider.",
  given: 'The provider gave half the booked time or more.',
  too_little_given: 'The provider gave less than half the booked time.',
  taught_late: "It was charged as the rider's no-show, and they then talked for 5 minutes or more.",
};

const PRICE_STANDS = {
  ended_early: 'The rider ended it while voice was working, so the rest of the time counted.',
  waited: 'The time that the provider waited alone counted.',
  half_given: '',
};

function verdictOn(lesson: Lesson): string {
  if (!lesson.reason) return 'This lesson has not settled yet.';
  const stands = whyPriceStands(lesson);
  const credits = isCharged(lesson) ? 'The rider was charged.' : 'The rider was not charged.';
  return [HAPPENED[lesson.reason], stands && PRICE_STANDS[stands], credits]
    .filter(Boolean)
    .join(' ');
}

/** "3 h 5 min before the start". */
function fromStart(lesson: Lesson, instant: string): string {
  const ms = Date.parse(instant) - Date.parse(lesson.startAt);
  const minutes = Math.floor(Math.abs(ms) / MINUTE);
  const hours = minutes >= 60 ? `${Math.floor(minutes / 60)} h ` : '';
  return `${hours}${minutes % 60} min ${ms < 0 ? 'before' : 'after'} the start`;
}

function timeFacts(lesson: Lesson): Record<string, string | null> {
  const { settledAt, givenSec } = lesson;
  const when = settledAt && `${formatInstant(settledAt)}, ${fromStart(lesson, settledAt)}`;
  if (isCalledOff(lesson)) return { Cancelled: when, Message: lesson.cancelMessage || null };
  return {
    Talked: formatClock(lesson.talkedSec),
    Together: formatClock(lesson.togetherSec),
    'Provider alone': settledAt && formatClock(lesson.waitedSec),
    'Time given': givenSec === null ? null : formatClock(givenSec),
    Settled: when,
  };
}

function Attendance({ lesson }: { lesson: Lesson }): ReactElement {
  const query = useRoute(lessonsApi.attendance, { params: { id: lesson.id } });
  const sinceStart = (at: number): string =>
    formatClock((at - Date.parse(lesson.startAt)) / SECOND);

  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          !isCalledOff(lesson) && <p className="empty">Nobody joined the room.</p>
        ) : (
          <>
            <h2>Attendance log</h2>
            <Table
              label="Attendance log"
              rows={items}
              rowKey={({ seat, kind, from }) => `${seat} ${kind} ${from}`}
              columns={{
                Who: ({ seat }) => SEAT_NAMES[seat],
                What: ({ kind }) => ENTRY_NAMES[kind],
                'From (0:00 is the start)': ({ from }) => sinceStart(from),
                To: ({ kind, to }) => kind !== 'end' && sinceStart(to),
              }}
            />
          </>
        )
      }
    </Loaded>
  );
}

export function LessonEvidence({ id }: { id: string }): ReactElement {
  const query = useRoute(lessonsApi.get, { params: { id } });
  return (
    <Loaded query={query}>
      {(lesson) => (
        <>
          <section className="card figures">
            <Facts
              facts={{
                Lesson: <Status status={lesson.status} />,
                Start: formatInstant(lesson.startAt),
                Booked: `${lesson.durationMin} min`,
                Price: `${lesson.priceCredits} credits`,
                ...timeFacts(lesson),
              }}
            />
          </section>
          <p>{verdictOn(lesson)}</p>
          <Attendance lesson={lesson} />
        </>
      )}
    </Loaded>
  );
}
