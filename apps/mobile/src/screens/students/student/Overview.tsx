import type { Homework, Student } from '@railside/domain/students';
import { useState, type ReactElement } from 'react';
import { useLessonsWith } from '../../../api/lessons';
import { useHomework } from '../../../api/students';
import { EmptyState, ListRow, Notice, PagedItems, Section } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDay, joinDetails } from '../../../i18n/format';
import { StandingSection } from '../../lessons/series/sections';
import { SharedRides } from '../journal/SharedRides';
import { LastWrapUp } from '../SinceLastLesson';

function HomeworkRow({ item }: { item: Homework }): ReactElement {
  const { t } = useTranslation();
  const { text, done, practised, lastPractised } = item;
  const practice = lastPractised
    ? joinDetails(
        t('records.checklist.practised', { count: practised }),
        t('students.last', { when: formatDay(lastPractised) }),
      )
    : t('students.homework.notPractised');
  return (
    <ListRow
      wholeTitle
      icon={done ? 'checkmark-circle-outline' : 'flag-outline'}
      iconColor={done || practised > 0 ? 'good' : 'secondary'}
      title={text}
      subtitle={practice}
    />
  );
}

function HomeworkList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<'open' | 'done'>('open');
  const other = state === 'open' ? 'done' : 'open';
  return (
    <Section
      title={t(`students.homework.${state}.title`)}
      action={{ label: t(`students.homework.${other}.show`), onPress: () => setState(other) }}
    >
      <PagedItems
        query={useHomework(userId, state)}
        renderItem={(item) => <HomeworkRow key={item.id} item={item} />}
        empty={
          <EmptyState compact icon="flag-outline" title={t(`students.homework.${state}.none`)} />
        }
      />
    </Section>
  );
}

export function Overview({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName: name, openHomework, blocked } = student;
  const last = useLessonsWith(userId, 'past').data?.find((lesson) => lesson.wrapUp);
  return (
    <>
      <StandingSection withUserId={userId} />
      {last?.wrapUp && <LastWrapUp wrapUp={{ ...last, ...last.wrapUp, lessonId: last.id }} />}
      {openHomework !== null && <HomeworkList userId={userId} />}
      {openHomework === null && !blocked && (
        <Notice tone="neutral" icon="eye-off-outline" message={t('students.homework.hidden')} />
      )}
      {!blocked && <SharedRides userId={userId} name={name} />}
    </>
  );
}
