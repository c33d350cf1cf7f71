import type { Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import { useCritiques } from '../../../api/critiques';
import { useLessonsWith } from '../../../api/lessons';
import {
  Card,
  Column,
  EmptyState,
  PagedItems,
  Pill,
  Row,
  Section,
  Text,
} from '../../../components';
import { CritiqueRow } from '../../../components/critiques/CritiqueRow';
import { useTranslation } from '../../../i18n';
import { formatDayTime, formatMinutes, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { WrapUpText } from '../../lessons/lesson/WrapUpText';
import { standing } from '../../lessons/parts/labels';
import { useNow } from '../../lessons/parts/useNow';

function LessonCard({ lesson }: { lesson: Lesson }): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  return (
    <Card onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}>
      <Row align="flex-start">
        <Column grow gap="xxs">
          <Text variant="row">{formatDayTime(lesson.startAt)}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(lesson.horseName, formatMinutes(lesson.durationMin))}
          </Text>
        </Column>
        <Pill {...standing(lesson, 'provider', now)} />
      </Row>
      {lesson.wrapUp && <WrapUpText wrapUp={lesson.wrapUp} />}
    </Card>
  );
}

function Lessons({ riderId, when }: { riderId: string; when: 'upcoming' | 'past' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`lessons.list.${when}`)}>
      <PagedItems
        query={useLessonsWith(riderId, when)}
        renderItem={(lesson) => <LessonCard key={lesson.id} lesson={lesson} />}
        empty={<EmptyState compact icon="headset-outline" title={t(`students.history.${when}`)} />}
      />
    </Section>
  );
}

/** A student's lessons, each with its wrap-up. */
export function LessonHistory({ riderId }: { riderId: string }): ReactElement {
  return (
    <>
      <Lessons riderId={riderId} when="upcoming" />
      <Lessons riderId={riderId} when="past" />
    </>
  );
}

export function CritiqueHistory({ riderId }: { riderId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedItems
      query={useCritiques({ riderId })}
      renderItem={(critique) => <CritiqueRow key={critique.id} critique={critique} />}
      empty={<EmptyState compact icon="videocam-outline" title={t('students.history.critiques')} />}
    />
  );
}
