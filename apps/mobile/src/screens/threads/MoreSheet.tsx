import type { Message, Thread } from '@railside/domain/threads';
import { useState, type ReactElement } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { useStudent } from '../../api/students';
import { ListRow, Sheet, Text } from '../../components';
import { BlockButton } from '../../components/safety/BlockButton';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { entryLine } from './labels';
import { OlderButton } from './OlderButton';

interface Props {
  thread: Thread;
  messages: PagedQuery<Message>;
  onClose: () => void;
}

/** A rider who has only enquired has no student's page yet. */
function StudentRow({
  userId,
  onPress,
}: {
  userId: string;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useStudent(userId).data) return null;
  return <ListRow icon="person-outline" title={t('threads.more.student')} onPress={onPress} />;
}

export function MoreSheet({ thread, messages, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rider = useUser().role === 'rider';
  const [reporting, setReporting] = useState(false);
  const { userId, displayName, standing } = thread;
  const entries = messages.data ?? [];
  const received = entries.filter(
    ({ kind, senderId, removed }) => kind === 'message' && senderId === userId && !removed,
  );
  const leaving = (go: () => void) => (): void => {
    onClose();
    go();
  };

  if (reporting) {
    return (
      <Sheet visible title={t('threads.more.report')} onClose={onClose}>
        <Text color="secondary">{t('threads.more.whichMessage')}</Text>
        {received.map((message) => (
          <ListRow
            key={message.id}
            title={entryLine(message)}
            subtitle={formatDayTime(message.createdAt)}
            onPress={leaving(() =>
              navigation.navigate('Report', { kind: 'message', id: message.id }),
            )}
          />
        ))}
        <OlderButton messages={messages} />
      </Sheet>
    );
  }
  const active = standing !== 'ended' && standing !== 'unavailable';
  return (
    <Sheet visible title={displayName} onClose={onClose}>
      {rider && active && (
        <>
          <ListRow
            icon="person-outline"
            title={t('threads.more.profile')}
            onPress={leaving(() => navigation.navigate('Provider', { providerId: userId }))}
          />
          <ListRow
            icon="headset-outline"
            title={t('providers.profile.bookLesson')}
            onPress={leaving(() => navigation.navigate('BookLesson', { providerId: userId }))}
          />
        </>
      )}
      {!rider && (
        <StudentRow
          userId={userId}
          onPress={leaving(() => navigation.navigate('Student', { userId }))}
        />
      )}
      {!rider && active && (
        <ListRow
          icon="calendar-outline"
          title={t('students.page.propose')}
          onPress={leaving(() => navigation.navigate('Propose', { riderId: userId }))}
        />
      )}
      {(received.length > 0 || messages.hasNextPage) && (
        <ListRow
          icon="flag-outline"
          title={t('threads.more.report')}
          onPress={() => setReporting(true)}
        />
      )}
      {standing === 'ended' ? (
        <ListRow
          icon="ban-outline"
          title={t('safety.blocked.title')}
          onPress={leaving(() => navigation.navigate('BlockedPeople'))}
        />
      ) : (
        <BlockButton id={userId} name={displayName} onBlocked={onClose} />
      )}
    </Sheet>
  );
}
