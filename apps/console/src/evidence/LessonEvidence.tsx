import { SECOND } from '@railside/domain/core';
import { lessonsApi, type AttendanceEntry, type Lesson, type Seat } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useRoute } from '../api/queries.ts';
import { Facts } from '../components/Facts.tsx';
import { Loaded } from '../components/Loaded.tsx';
import { Status } from '../components/Status.tsx';
import { Table } from '../components/Table.tsx';
import { formatClock, formatInstant, humanize } from '../format.ts';

const SEAT_NAMES: Record<Seat, string> = {
  coach: 'Provider',
  camera: "Rider's camera phone",
  pocket: "Rider's pocket phone",
};

const ENTRY_NAMES: Record<AttendanceEntry['kind'], string> = {
  present: 'In the room',
  voice: 'Heard the other side',
  end: 'Ended the lesson',
};

function Attendance({ lesson }: { lesson: Lesson }): ReactElement {
  const query = useRoute(lessonsApi.attendance, { params: { id: lesson.id } });
  const sinceStart = (at: number): string =>
    formatClock((at - Date.parse(lesson.startAt)) / SECOND);

  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <p className="empty">Nobody joined the room.</p>
        ) : (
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
                'Time given': lesson.givenSec === null ? null : formatClock(lesson.givenSec),
                Price: `${lesson.priceCredits} credits`,
                'Settled as': lesson.reason && humanize(lesson.reason),
              }}
            />
          </section>
          <h2>Attendance log</h2>
          <Attendance lesson={lesson} />
        </>
      )}
    </Loaded>
  );
}
