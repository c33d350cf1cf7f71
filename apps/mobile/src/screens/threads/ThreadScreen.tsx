import { hasCode } from '@railside/client/api';
import { canWrite, type ThreadStanding } from '@railside/domain/threads';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessageOutbox, useMessages, useThread, useUnsent } from '../../api/threads';
import {
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Text,
  toast,
  usePageStyle,
  usePane,
} from '../../components';
import { AboveKeyboard, useKeyboardOpen } from '../../device/ui/keyboard';
import { useTranslation } from '../../i18n';
import { joined } from '../../lib/threads/kept';
import type { UnsentMessage } from '../../lib/threads/outbox';
import type { ScreenProps } from '../../navigation/routes';
import { makeStyles, tint } from '../../theme';
import { AttachSheet } from './AttachSheet';
import { Composer } from './Composer';
import { Conversation } from './Conversation';
import { MoreSheet } from './MoreSheet';
import { useDraft } from './useDraft';
import { useReading } from './useReading';

const SHORT_PANE = 480;

function ThreadPage({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const page = usePageStyle();
  const styles = useStyles();
  // Held sideways, a phone has only a few lines above its keyboard.
  const short = usePane().height < SHORT_PANE;
  const cramped = useKeyboardOpen() && short;
  const outbox = useMessageOutbox();
  const { data: thread, error } = useThread(userId);
  const messages = useMessages(userId);
  const draft = useDraft(userId);
  const [sheet, setSheet] = useState<'attach' | 'more'>();
  const firstUnread = useReading(userId, messages);

  const gone = hasCode(error, 'not_found');
  const name = thread?.displayName ?? '';
  // A message can arrive on the socket before the answer to its own request.
  const unsent = useUnsent().unsent.filter(
    (message) => message.userId === userId && !messages.data?.some(({ id }) => id === message.id),
  );
  // With no word from the server a message can still be written, and the server decides later.
  let standing: ThreadStanding = gone ? 'ended' : (thread?.standing ?? 'open');
  const written = !!messages.data?.length || unsent.some(({ refusal }) => !refusal);
  if (standing === 'enquiry' && written) standing = 'awaiting_answer';

  async function edit(message: UnsentMessage): Promise<void> {
    await draft.change(joined(message, draft.get()));
    await outbox.discard(message);
  }

  const closeSheet = (): void => setSheet(undefined);
  const more = thread && !gone && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('threads.more.open')}
      onPress={() => setSheet('more')}
    />
  );
  const footer = canWrite(standing) ? (
    <Composer userId={userId} draft={draft} short={short} onAttach={() => setSheet('attach')} />
  ) : (
    <Notice tone="neutral" message={t(`threads.errors.thread_${standing}`)} />
  );
  const empty = unsent.length === 0 && (gone || messages.data?.length === 0);
  return (
    // The keyboard covers the home bar, so the room that the screen leaves for that is given back.
    <AboveKeyboard style={styles.fill} keyboardVerticalOffset={-bottom}>
      <Screen title={name} actions={more} header={!cramped} scroll={false} footer={footer}>
        {!!thread?.youngRider && !cramped && (
          <Text variant="detail" color="waiting" center style={styles.youngRider}>
            {t('youngRider.thread', { name: thread.youngRider })}
          </Text>
        )}
        {empty ? (
          <ScrollView contentContainerStyle={page} keyboardShouldPersistTaps="handled" tabIndex={0}>
            <EmptyState
              icon="chatbubbles-outline"
              title={gone ? t('common.errors.not_found') : t('threads.enquiry.title', { name })}
              message={gone ? undefined : t('threads.enquiry.hint')}
            />
          </ScrollView>
        ) : (
          <Conversation
            {...{ userId, name, messages, unsent, firstUnread }}
            onEdit={
              canWrite(standing) ? (message) => void edit(message).catch(toast.error) : undefined
            }
          />
        )}
      </Screen>
      {sheet === 'attach' && (
        <AttachSheet
          messages={messages}
          onClose={closeSheet}
          onPick={(attached) => {
            closeSheet();
            void draft.change({ attached });
          }}
        />
      )}
      {sheet === 'more' && thread && (
        <MoreSheet thread={thread} messages={messages} onClose={closeSheet} />
      )}
    </AboveKeyboard>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { userId } = route.params;
  return <ThreadPage key={userId} userId={userId} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  fill: { flex: 1, backgroundColor: colors.page },
  youngRider: {
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    backgroundColor: tint(colors.waiting),
  },
}));
