import { hasCode } from '@railside/client/api';
import type { Message } from '@railside/domain/threads';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { PagedQuery } from '../../api/hooks';
import { ErrorState, LoadingState, usePageStyle } from '../../components';
import type { UnsentMessage } from '../../lib/threads/outbox';
import { makeStyles, useTheme } from '../../theme';
import { Entry, UnsentEntry } from './Entry';

/** Each new message moves every row that is drawn, so few are kept beyond the screen. */
const SCREENS_DRAWN = 7;
const FIRST_ROWS = 10;

interface Props {
  userId: string;
  name: string;
  messages: PagedQuery<Message>;
  unsent: readonly UnsentMessage[];
  firstUnread?: Message;
  onEdit?: (message: UnsentMessage) => void;
}

/** The thread, newest at the bottom. The list is inverted, so its end is the oldest entry. */
export function Conversation({
  userId,
  name,
  messages,
  unsent,
  firstUnread,
  onEdit,
}: Props): ReactElement {
  const { size } = useTheme();
  const page = usePageStyle();
  const styles = useStyles();
  const list = useRef<FlatList<Message | UnsentMessage>>(null);
  // A thread that is gone leaves its last answer in memory.
  const sent = hasCode(messages.error, 'not_found') ? [] : (messages.data ?? []);
  const rows = [...[...unsent].reverse(), ...sent];
  const lastWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [lastWritten]);

  // Bookings and wrap-ups that came after an unread message would push it out of sight.
  const unreadIndex = firstUnread ? rows.indexOf(firstUnread) : -1;
  const revealed = useRef(false);
  function revealUnread(): void {
    if (revealed.current) return;
    revealed.current = true;
    // The list measures a row just after its contents.
    setTimeout(() =>
      list.current?.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false }),
    );
  }

  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = messages;
  // The end may be reached during a refetch, and is not reported again afterwards.
  const [wantsOlderThan, setWantsOlderThan] = useState<number>();
  const oldest = sent.at(-1)?.position;
  const wantsOlder = hasNextPage && wantsOlderThan === oldest;
  useEffect(() => {
    if (wantsOlder && !isFetching && !isFetchNextPageError) void fetchNextPage();
  }, [wantsOlder, isFetching, isFetchNextPageError, fetchNextPage]);

  const failed = isFetchNextPageError || (messages.isError && !messages.data);
  return (
    <FlatList
      inverted
      ref={list}
      data={rows}
      initialNumToRender={Math.max(FIRST_ROWS, unreadIndex + 1)}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false })
      }
      windowSize={SCREENS_DRAWN}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        if (!('position' in item)) return <UnsentEntry message={item} onEdit={onEdit} />;
        const before = sent[index - unsent.length + 1]?.createdAt;
        const onUnreadDrawn = index === unreadIndex ? revealUnread : undefined;
        return <Entry message={item} {...{ before, userId, name, onUnreadDrawn }} />;
      }}
      contentContainerStyle={[page, styles.content]}
      keyboardShouldPersistTaps="handled"
      // A new message leaves the reader where they are, unless that is at the bottom.
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: size.textArea,
      }}
      onEndReached={() => setWantsOlderThan(oldest)}
      ListFooterComponent={
        failed ? (
          <ErrorState
            compact
            error={messages.error}
            onRetry={messages.data ? fetchNextPage : messages.refetch}
          />
        ) : hasNextPage || !messages.data ? (
          <LoadingState compact />
        ) : undefined
      }
      tabIndex={0}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { gap: space.sm, paddingTop: space.gap, paddingHorizontal: space.card },
}));
