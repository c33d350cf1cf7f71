import { isFinishedFor, lessonTimes } from '@railside/domain/lessons';
import type { PropsWithChildren, ReactElement } from 'react';
import { useLessons } from '../../api/lessons';
import { DemoLessonButton } from './parts/DemoLessonButton';
import { useSide } from './parts/labels';
import { LessonRow } from './parts/LessonRow';
import { useNow } from './parts/useNow';
import { OpenProposals, WaitingWeeks } from './series/sections';

/** The next lesson with its way in, then `children`, then lessons that are further off. */
export function NextLessonSection({ children }: PropsWithChildren): ReactElement {
  const now = useNow();
  const side = useSide();
  // A list remembered from a run with signal may start with lessons that are over.
  const [lesson, ...later] =
    useLessons().data?.filter((one) => lessonTimes(one).end > now && !isFinishedFor(one, side)) ??
    [];
  const roomOpen = lesson && lessonTimes(lesson).opens <= now;
  return (
    <>
      {lesson && <LessonRow next lesson={lesson} />}
      {side === 'rider' && <WaitingWeeks />}
      {!roomOpen && <DemoLessonButton />}
      {children}
      {side === 'rider' && <OpenProposals />}
      {later.slice(0, 1).map((one) => (
        <LessonRow key={one.id} lesson={one} />
      ))}
    </>
  );
}
