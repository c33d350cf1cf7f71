import type { Student } from '@railside/domain/students';
import { useState, type ReactElement } from 'react';
import { invalidate } from '../../../api/queryClient';
import { useStudent } from '../../../api/students';
import { QueryView, Screen, Segments } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { CritiqueHistory, LessonHistory } from './History';
import { Overview } from './Overview';
import { PrivateNotes } from './PrivateNotes';
import { StudentHero } from './StudentHero';

const SECTIONS = ['overview', 'lessons', 'critiques', 'notes'] as const;

function StudentPage({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('overview');
  return (
    <>
      <StudentHero student={student} />
      <Segments
        label={t('students.page.sections')}
        options={SECTIONS.map((value) => ({ value, label: t(`students.page.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'overview' && <Overview student={student} />}
      {section === 'lessons' && <LessonHistory riderId={student.userId} />}
      {section === 'critiques' && <CritiqueHistory riderId={student.userId} />}
      {section === 'notes' && <PrivateNotes student={student} />}
    </>
  );
}

export function StudentScreen({ route }: ScreenProps<'Student'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('students.one')} onRefresh={() => invalidate('lessons', 'critiques')}>
      <QueryView query={useStudent(route.params.userId)}>
        {(student) => <StudentPage key={student.userId} student={student} />}
      </QueryView>
    </Screen>
  );
}
