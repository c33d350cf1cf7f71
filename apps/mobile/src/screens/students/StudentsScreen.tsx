import { STUDENT_LIMITS, type Student } from '@railside/domain/students';
import { useState, type ReactElement } from 'react';
import { useStudents } from '../../api/students';
import {
  Avatar,
  Button,
  EmptyState,
  SearchInput,
  ListRow,
  PagedList,
  PageTitle,
  Pill,
  Row,
  Screen,
  useIsSelected,
} from '../../components';
import { YoungRiderPill } from '../../components/safety/YoungRider';
import { useTranslation } from '../../i18n';
import { formatDay, formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';

function StudentRow({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, displayName, lastLessonAt, nextLessonAt, unread, openHomework } = student;
  const lines = [
    nextLessonAt && t('students.next', { when: formatDayTime(nextLessonAt) }),
    lastLessonAt && t('students.last', { when: formatDay(lastLessonAt) }),
  ].filter(Boolean);
  return (
    <ListRow
      testID="student-row"
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={lines.join('\n') || t('students.noLessons')}
      selected={useIsSelected('Student', { userId })}
      onPress={() => navigation.navigate('Student', { userId })}
    >
      {(unread > 0 || !!openHomework || !!student.youngRider) && (
        <Row wrap gap="xs">
          <YoungRiderPill name={student.youngRider} />
          {unread > 0 && <Pill tone="waiting" label={t('students.unread', { count: unread })} />}
          {!!openHomework && <Pill label={t('students.openHomework', { count: openHomework })} />}
        </Row>
      )}
    </ListRow>
  );
}

export function StudentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const query = useStudents(search);
  const header = (
    <>
      <PageTitle
        title={t('students.title')}
        actions={
          <Button
            small
            variant="secondary"
            label={t('students.week.open')}
            onPress={() => navigation.navigate('Week')}
          />
        }
      />
      <SearchInput
        label={t('students.search')}
        maxLength={STUDENT_LIMITS.search}
        value={typed}
        onChangeText={setTyped}
      />
    </>
  );
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        header={header}
        keyOf={({ userId }) => userId}
        renderItem={(student) => <StudentRow student={student} />}
        empty={
          search ? (
            <EmptyState compact icon="search-outline" title={t('students.noMatch', { search })} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('students.none')}
              message={t('students.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
