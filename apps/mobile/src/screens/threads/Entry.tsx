import { Refusal } from '@railside/domain/core';
import type { Message } from '@railside/domain/threads';
import dayjs from 'dayjs';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../api/hooks';
import { useMessageOutbox, useUnsent } from '../../api/threads';
import { Button, Column, ListRow, Pill, Row, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { errorMessage } from '../../i18n/errors';
import { formatDay, formatDayTime, formatTime, joinDetails } from '../../i18n/format';
import type { UnsentMessage } from '../../lib/threads/outbox';
import { makeStyles } from '../../theme';
import { ItemCard } from './ItemCard';
import { ATTACHMENT_ICONS, momentLabel } from './labels';

interface BubbleProps extends PropsWithChildren {
  mine: boolean;
  card?: ReactNode;
  /** Under the words: the time, or why the message has not gone. */
  note: ReactElement;
}

function Bubble({ mine, card, note, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="message"
      style={[styles.bubble, mine ? styles.mine : styles.theirs, !!card && styles.wide]}
    >
      {card}
      <View style={styles.words}>
        {children}
        <View style={mine && styles.end}>{note}</View>
      </View>
    </View>
  );
}

interface EntryProps {
  message: Message;
  /** The other person. */
  userId: string;
  name: string;
}

function Written({ message, userId, name }: EntryProps): ReactElement {
  const { t } = useTranslation();
  const mine = message.senderId !== userId;
  const time = formatTime(message.createdAt);
  return (
    <Bubble
      mine={mine}
      card={message.card && <ItemCard message={message} userId={userId} />}
      note={
        <Text
          variant="caption"
          color="secondary"
          accessibilityLabel={joinDetails(mine ? t('threads.byYou') : name, time)}
        >
          {time}
        </Text>
      }
    >
      {message.removed && <Text color="secondary">{t('threads.removed')}</Text>}
      {!!message.text && <Text selectable>{message.text}</Text>}
    </Bubble>
  );
}

function Happening({
  message,
  userId,
  name,
}: EntryProps & { message: { kind: Exclude<Message['kind'], 'message'> } }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, senderId, startAt, formerStartAt, createdAt } = message;
  const who = senderId && (senderId === userId ? name : t('threads.byYou'));
  const times =
    startAt && formerStartAt
      ? t('threads.movedFrom', { from: formatDayTime(formerStartAt), to: formatDayTime(startAt) })
      : startAt && kind === 'week_skipped' && formatDayTime(startAt);
  return (
    <Column testID="happening" gap="xs" style={styles.happening}>
      <Text variant="caption" color="secondary" center>
        <Text variant="caption">{t(`threads.entries.${kind}`)}</Text>
        {` · ${joinDetails(who, formatTime(createdAt))}`}
      </Text>
      {!!times && (
        <Text variant="detail" center>
          {times}
        </Text>
      )}
      <ItemCard message={message} userId={userId} />
    </Column>
  );
}

interface Headings {
  /** When the entry above it was made. A day's first entry is headed by its date. */
  before?: string;
  /** Marks this as the first unread message, and is called once it has its place. */
  onUnreadDrawn?: () => void;
}

export const Entry = memo(function Entry({
  message,
  before,
  onUnreadDrawn,
  ...other
}: EntryProps & Headings): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, createdAt } = message;
  return (
    <Column gap="sm">
      {(!before || !dayjs(before).isSame(createdAt, 'day')) && (
        <Text variant="label" color="idleTab" center style={styles.day}>
          {formatDay(createdAt)}
        </Text>
      )}
      {onUnreadDrawn && (
        <View style={styles.unread} onLayout={onUnreadDrawn}>
          <Pill label={t('threads.new')} />
        </View>
      )}
      {kind === 'message' ? (
        <Written message={message} {...other} />
      ) : (
        <Happening message={{ ...message, kind }} {...other} />
      )}
    </Column>
  );
});

interface UnsentProps {
  message: UnsentMessage;
  /** Absent where the thread takes no messages now. */
  onEdit?: (message: UnsentMessage) => void;
}

export function UnsentEntry({ message, onEdit }: UnsentProps): ReactElement {
  const { t } = useTranslation();
  const outbox = useMessageOutbox();
  const { stalled } = useUnsent();
  const online = useOnline();
  const { text, attached, refusal } = message;
  const waiting = stalled || !online;
  const note = refusal ? (
    <Text variant="detail" color="faultInk" role="alert">
      {t('threads.refused', {
        reason: errorMessage(new Refusal(400, refusal.code, refusal.message, refusal.details)),
      })}
    </Text>
  ) : (
    <Text variant="caption" color={waiting ? 'waiting' : 'secondary'}>
      {t(waiting ? 'threads.waiting' : 'threads.sending')}
    </Text>
  );
  const card = attached && (
    <ListRow
      icon={ATTACHMENT_ICONS[attached.kind]}
      title={attached.title}
      subtitle={momentLabel(attached.atSec)}
    />
  );
  return (
    <Column gap="xxs">
      <Bubble mine card={card} note={note}>
        {!!text && <Text selectable>{text}</Text>}
      </Bubble>
      {refusal && (
        <Row wrap gap="xxs" justify="flex-end">
          <Button
            small
            variant="plainDanger"
            label={t('common.delete')}
            onPress={() => outbox.discard(message).catch(toast.error)}
          />
          {onEdit && (
            <>
              <Button
                small
                variant="plain"
                label={t('common.edit')}
                onPress={() => onEdit(message)}
              />
              <Button
                small
                variant="plain"
                label={t('common.retry')}
                onPress={() => outbox.retry(message).catch(toast.error)}
              />
            </>
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bubble: { maxWidth: '85%', borderRadius: radius.card, padding: space.xs },
  wide: { width: size.sidePanel },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.track, borderBottomRightRadius: space.xs },
  theirs: {
    alignSelf: 'flex-start',
    backgroundColor: colors.panel,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    borderBottomLeftRadius: space.xs,
  },
  words: { gap: space.xxs, paddingHorizontal: space.sm + space.xxs, paddingVertical: space.xs },
  unread: { alignSelf: 'center' },
  day: { marginTop: space.gap },
  end: { alignItems: 'flex-end' },
  happening: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    marginVertical: space.xs,
  },
}));
