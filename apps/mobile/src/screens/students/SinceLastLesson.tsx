import type { Lesson } from '@railside/domain/lessons';
import type { PastWrapUp } from '@railside/domain/students';
import type { ReactElement } from 'react';
import { useLastWrapUp } from '../../api/students';
import { Card, ErrorNotice, ListRow, Section, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDay, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { WrapUpText } from '../lessons/lesson/WrapUpText';
import { useSide } from '../lessons/parts/labels';
import { SharedRides } from './journal/SharedRides';

export function LastWrapUp({ wrapUp }: { wrapUp: PastWrapUp }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { lessonId, startAt, horseName } = wrapUp;
  return (
    <Section
      title={t('students.lastWrapUp')}
      action={{
        label: t('students.openLesson'),
        onPress: () => navigation.navigate('Lesson', { lessonId }),
      }}
    >
      <Card>
        <Text variant="caption" color="secondary">
          {joinDetails(formatDay(startAt), horseName)}
        </Text>
        <WrapUpText wrapUp={wrapUp} />
      </Card>
    </Section>
  );
}

function WrapUpBefore({ lessonId }: { lessonId: string }): ReactElement | null {
  const { data, error, refetch } = useLastWrapUp(lessonId);
  if (!data) return <ErrorNotice error={error} onRetry={refetch} />;
  return data.wrapUp && <LastWrapUp wrapUp={data.wrapUp} />;
}

export function StudentLink({ userId, name }: { userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="person-outline"
      title={name}
      subtitle={t('students.pageHint')}
      onPress={() => navigation.navigate('Student', { userId })}
    />
  );
}

/** For a lesson's page: where the two left off, and for the coach, what the rider has done since. */
export function SinceLastLesson({ lesson }: { lesson: Lesson }): ReactElement {
  const coach = useSide() === 'provider';
  const { id, riderId, riderName, reason, wrapUp, accessEnded } = lesson;
  const toCome = reason === null && wrapUp === null;
  return (
    <>
      {toCome && <WrapUpBefore lessonId={id} />}
      {toCome && coach && !accessEnded && <SharedRides userId={riderId} name={riderName} />}
      {coach && <StudentLink userId={riderId} name={riderName} />}
    </>
  );
}
