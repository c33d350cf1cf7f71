import { smallPhotoUrl } from '@railside/domain/providers';
import type { Thread } from '@railside/domain/threads';
import type { ReactElement } from 'react';
import { useThread, useThreads, useUnsent } from '../../api/threads';
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  PagedList,
  PageTitle,
  Pill,
  Row,
  Screen,
  Text,
  useIsSelected,
} from '../../components';
import { YoungRiderPill } from '../../components/safety/YoungRider';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { UnsentMessage } from '../../lib/threads/outbox';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import { entryLine, whenLabel } from './labels';

interface RowProps {
  thread: Thread;
  unsent: readonly UnsentMessage[];
}

function ThreadRow({ thread, unsent: all }: RowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { userId, displayName, unread, last } = thread;
  const unsent = all.filter((message) => message.userId === userId);
  const waiting = unsent.at(-1);
  const entry = waiting ? ({ ...waiting, kind: 'message', removed: false } as const) : last;
  const mine = !!waiting || (last?.kind === 'message' && last.senderId !== userId);
  const line = entry && entryLine(entry);
  return (
    <Card
      testID="thread-row"
      selected={useIsSelected('Thread', { userId })}
      onPress={() => navigation.navigate('Thread', { userId })}
      style={styles.row}
    >
      <Avatar name={displayName} uri={smallPhotoUrl(thread)} />
      <Column grow gap="xs">
        <Row gap="sm">
          <Text variant="row" numberOfLines={1} style={styles.fill}>
            {displayName}
          </Text>
          {last && (
            <Text variant="caption" color={unread > 0 ? 'accent' : 'secondary'}>
              {whenLabel(last.createdAt)}
            </Text>
          )}
        </Row>
        <Text variant="detail" color={unread > 0 ? 'ink' : 'secondary'} numberOfLines={2}>
          {mine ? t('threads.you', { text: line }) : line}
        </Text>
        <YoungRiderPill name={thread.youngRider} />
        {(unread > 0 || !!waiting) && (
          <Row wrap gap="xs">
            {unread > 0 && <Pill label={t('threads.unread', { count: unread })} />}
            {unsent.some(({ refusal }) => refusal) ? (
              <Pill tone="fault" label={t('threads.notSent')} />
            ) : (
              waiting && <Pill tone="waiting" label={t('threads.waiting')} />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

/** A thread that the server's list lacks, because its only message has not been sent. */
function UnsentThread({
  userId,
  unsent,
}: Pick<RowProps, 'unsent'> & { userId: string }): ReactElement {
  const { t } = useTranslation();
  const unknown = { userId, displayName: t('threads.someone'), photoUrl: null, last: null };
  const thread = useThread(userId).data ?? {
    ...unknown,
    standing: 'enquiry',
    unread: 0,
    readPosition: 0,
  };
  return <ThreadRow thread={thread} unsent={unsent} />;
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rider = useUser().role === 'rider';
  const threads = useThreads();
  const { unsent } = useUnsent();
  const unlisted = [...new Set(unsent.map(({ userId }) => userId))].filter(
    (id) => !threads.data?.some(({ userId }) => userId === id),
  );
  const empty = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('threads.empty.title')}
      message={t(rider ? 'threads.empty.rider' : 'threads.empty.provider')}
    >
      {rider && (
        <Button label={t('threads.empty.find')} onPress={() => openTab(navigation, 'Find')} />
      )}
    </EmptyState>
  );
  return (
    <Screen scroll={false}>
      <PagedList
        query={threads}
        keyOf={({ userId }) => userId}
        header={
          <>
            <PageTitle title={t('common.tabs.Messages')} />
            {unlisted.map((userId) => (
              <UnsentThread key={userId} userId={userId} unsent={unsent} />
            ))}
          </>
        }
        empty={unlisted.length > 0 ? <></> : empty}
        renderItem={(thread) => <ThreadRow thread={thread} unsent={unsent} />}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.gap },
  fill: { flex: 1 },
}));
