import type { Student } from '@railside/domain/students';
import type { ReactElement } from 'react';
import { Avatar, Button, Column, GradientFrame, Notice, Row, Text } from '../../../components';
import { YoungRiderNotice } from '../../../components/safety/YoungRider';
import { useTranslation } from '../../../i18n';
import { formatDay, formatDayTime, formatWith } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column grow gap="xxs">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="row">{value}</Text>
    </Column>
  );
}

function Actions({ student: { userId, unread } }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row wrap gap="sm" align="stretch">
      <Button
        small
        grow
        label={t(unread > 0 ? 'students.page.unread' : 'students.page.message', { unread })}
        onPress={() => navigation.navigate('Thread', { userId })}
      />
      <Button
        small
        grow
        variant="secondary"
        label={t('students.page.propose')}
        onPress={() => navigation.navigate('Propose', { riderId: userId })}
      />
    </Row>
  );
}

export function StudentHero({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const { displayName, firstAt, lastLessonAt, nextLessonAt, blocked } = student;
  const month = formatWith(firstAt, { month: 'long', year: 'numeric' });
  return (
    <>
      <GradientFrame>
        <Row>
          <Avatar size="avatarLarge" name={displayName} />
          <Column grow gap="xxs">
            <Text variant="headline" role="heading">
              {displayName}
            </Text>
            <Text variant="detail" color="secondary">
              {t('students.page.since', { month })}
            </Text>
          </Column>
        </Row>
        <Row align="flex-start">
          <Fact
            label={t('students.page.lastLesson')}
            value={lastLessonAt ? formatDay(lastLessonAt) : t('students.page.noneYet')}
          />
          <Fact
            label={t('students.page.nextLesson')}
            value={nextLessonAt ? formatDayTime(nextLessonAt) : t('students.page.noneBooked')}
          />
        </Row>
      </GradientFrame>
      <YoungRiderNotice name={student.youngRider} parent={displayName} />
      {blocked ? (
        <Notice tone="waiting" icon="lock-closed-outline" message={t('students.page.blocked')} />
      ) : (
        <Actions student={student} />
      )}
    </>
  );
}
