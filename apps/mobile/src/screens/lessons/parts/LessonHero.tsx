import { HOUR, SECOND } from '@railside/domain/core';
import { canJoin, isFinishedFor, lessonTimes, type Lesson } from '@railside/domain/lessons';
import type { ReactElement } from 'react';
import {
  Button,
  Column,
  GradientFrame,
  Icon,
  Pill,
  Row,
  Text,
  Touchable,
} from '../../../components';
import { YoungRiderPill } from '../../../components/safety/YoungRider';
import { useTranslation } from '../../../i18n';
import { formatClock, formatDayTime, formatTime } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { lessonDetails, otherPerson, standing, timeInZone, useSide } from './labels';
import { OtherAvatar } from './OtherAvatar';
import { useEnterRoom } from './useEnterRoom';
import { useNow } from './useNow';

/** Join, with the last hour counted down on it. */
function WayIn({ lesson, now }: { lesson: Lesson; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const isRider = side === 'rider';
  const enterRoom = useEnterRoom(lesson);
  const { opens, end } = lessonTimes(lesson);
  const params = { lessonId: lesson.id };
  if (isFinishedFor(lesson, side)) return null;
  if (canJoin(lesson, now)) {
    const settled = lesson.reason !== null;
    return (
      <>
        <Button icon="videocam-outline" label={t('lessons.join')} onPress={enterRoom} />
        {settled && (
          <Text variant="detail" color="secondary" center>
            {t('lessons.page.roomStillOpen', { time: formatTime(end) })}
          </Text>
        )}
      </>
    );
  }

  // A check made shortly before leads on into the room, with the phone already on its stand.
  const soon = opens - now <= HOUR;
  if (lesson.reason !== null || now >= opens || !(isRider || soon)) return null;
  return (
    <Row gap="sm" align="stretch">
      <Button
        grow
        variant="secondary"
        label={t(isRider ? 'lessons.arenaCheck' : 'call.coachCheck.open')}
        onPress={() => navigation.navigate('ArenaCheck', soon ? params : undefined)}
      />
      {soon && (
        <Button
          grow
          disabled
          label={t('lessons.countdown.join', { time: formatClock((opens - now) / SECOND) })}
        />
      )}
    </Row>
  );
}

interface Props {
  lesson: Lesson;
  heading: string;
  selected?: boolean;
  /** Makes the lesson's lines a link. */
  onOpen?: () => void;
}

export function LessonHero({ lesson, heading, selected, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const now = useNow(SECOND);
  const { name, timezone } = otherPerson(lesson, side);
  const theirTime = lesson.reason === null && timeInZone(lesson.startAt, timezone);
  const lines = (
    <Row>
      <OtherAvatar lesson={lesson} />
      <Column grow gap="xxs">
        <Text variant="headline">{formatDayTime(lesson.startAt)}</Text>
        <Text variant="detail" color="secondary">
          {lessonDetails(lesson, side)}
        </Text>
        {!!theirTime && (
          <Text variant="detail" color="secondary">
            {t('lessons.theirTime', { time: theirTime, name })}
          </Text>
        )}
        <YoungRiderPill name={lesson.youngRider} />
      </Column>
      {onOpen && <Icon name="chevron-forward" color="secondary" />}
    </Row>
  );
  return (
    <GradientFrame selected={selected}>
      <Row wrap justify="space-between">
        <Text variant="label" color="accent">
          {heading}
        </Text>
        <Pill {...standing(lesson, side, now)} />
      </Row>
      {onOpen ? <Touchable onPress={onOpen}>{lines}</Touchable> : lines}
      <WayIn lesson={lesson} now={now} />
    </GradientFrame>
  );
}
