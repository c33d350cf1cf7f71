import { canJoin, isFinishedFor, type Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { ListRow, Pill, Row, useIsSelected } from '../../../components';
import { YoungRiderPill } from '../../../components/safety/YoungRider';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { lessonDetails, standing, useSide } from './labels';
import { LessonHero } from './LessonHero';
import { OtherAvatar } from './OtherAvatar';
import { useNow } from './useNow';

/** A lesson in a list. The `next` one, and any that can be joined, is drawn large with its way in. */
export function LessonRow({ lesson, next }: { lesson: Lesson; next?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const now = useNow();
  const open = (): void => navigation.navigate('Lesson', { lessonId: lesson.id });
  const selected = useIsSelected('Lesson', { lessonId: lesson.id });
  const joinable = lesson.reason === null && canJoin(lesson, now);
  if ((next || joinable) && !isFinishedFor(lesson, side)) {
    return (
      <LessonHero lesson={lesson} heading={t('lessons.next')} selected={selected} onOpen={open} />
    );
  }
  return (
    <ListRow
      leading={<OtherAvatar lesson={lesson} />}
      title={formatDayTime(lesson.startAt)}
      subtitle={lessonDetails(lesson, side)}
      selected={selected}
      onPress={open}
    >
      <Row wrap gap="xs">
        <Pill {...standing(lesson, side, now)} />
        <YoungRiderPill name={lesson.youngRider} />
      </Row>
    </ListRow>
  );
}
