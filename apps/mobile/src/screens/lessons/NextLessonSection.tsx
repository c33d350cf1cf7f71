import { lessonTimes } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useLessons } from '../../api/lessons';
import { DemoLessonButton } from './parts/DemoLessonButton';
import { LessonRow } from './parts/LessonRow';
import { useNow } from './parts/useNow';

/** The next lesson, with its way in. With none booked it takes no room. */
export function NextLessonSection(): ReactElement {
  const now = useNow();
  // A list remembered from a run with signal may start with lessons that are over.
  const lesson = useLessons().data?.find((one) => lessonTimes(one).end > now);
  const roomOpen = lesson && lessonTimes(lesson).opens <= now;
  return (
    <>
      {lesson && <LessonRow next lesson={lesson} />}
      {!roomOpen && <DemoLessonButton />}
    </>
  );
}
