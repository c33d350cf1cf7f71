import { MAX_MESSAGE_LENGTH, RIDE_SHARE_DAYS } from '@railside/domain/threads';
import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMessageOutbox } from '../../api/threads';
import { Column, Icon, IconButton, Row, Text, toast } from '../../components';
import { MessageInput } from '../../device/ui/messageInput';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { isBlank, joined } from '../../lib/threads/kept';
import { makeStyles, useTheme } from '../../theme';
import { ATTACHMENT_ICONS, momentLabel } from './labels';
import type { Draft } from './useDraft';

/** The count of characters shows only this near the limit. */
const COUNT_FROM = MAX_MESSAGE_LENGTH - 200;

interface Props {
  userId: string;
  draft: Draft;
  /** There is room for only two lines of text. */
  short: boolean;
  onAttach: () => void;
}

export function Composer({ userId, draft, short, onAttach }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const outbox = useMessageOutbox();
  const composed = useSyncExternalStore(draft.subscribe, draft.get);
  const { text, attached } = composed;
  const { length } = text.trim();
  const tooLong = length > MAX_MESSAGE_LENGTH;

  function send(): void {
    const held = draft.get();
    if (tooLong || isBlank(held)) return;
    outbox.add(userId, { ...held, text: held.text.trim() }).catch((error: unknown) => {
      toast.error(error);
      void draft.change(joined(held, draft.get()));
    });
    void draft.change({ text: '', attached: undefined });
  }

  return (
    <Column gap="xs">
      {attached && (
        <Row gap="sm" style={styles.attached} testID="attached">
          <Icon name={ATTACHMENT_ICONS[attached.kind]} />
          <Column grow gap="xxs">
            <Text variant="label" numberOfLines={1}>
              {joinDetails(momentLabel(attached.atSec), attached.title)}
            </Text>
            {attached.kind === 'ride' && (
              <Text variant="caption" color="secondary">
                {t('threads.ride.terms', { days: RIDE_SHARE_DAYS })}
              </Text>
            )}
          </Column>
          <IconButton
            icon="close"
            color="secondary"
            label={t('threads.detach')}
            onPress={() => void draft.change({ attached: undefined })}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-end">
        <View style={[styles.box, tooLong && styles.invalid]}>
          <IconButton icon="add" label={t('threads.attach.open')} onPress={onAttach} />
          <MessageInput
            aria-label={t('threads.field')}
            placeholder={t('threads.field')}
            placeholderTextColor={colors.secondary}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={1.6}
            disableFullscreenUI
            value={text}
            onChangeText={(typed) => void draft.change({ text: typed })}
            onSend={send}
            style={[styles.input, short && styles.short]}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="ink"
          fill="primary"
          label={t('threads.send')}
          disabled={tooLong || isBlank(composed)}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {length > COUNT_FROM && (
        <Text
          variant="detail"
          color={tooLong ? 'faultInk' : 'secondary'}
          role={tooLong ? 'alert' : undefined}
        >
          {joinDetails(
            `${length}/${MAX_MESSAGE_LENGTH}`,
            tooLong && t('common.form.tooLong', { limit: MAX_MESSAGE_LENGTH }),
          )}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  attached: { paddingLeft: space.gap, borderRadius: radius.field, backgroundColor: colors.panel },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: size.field / 2,
    borderWidth: space.xxs,
    borderColor: colors.track,
    backgroundColor: colors.field,
  },
  invalid: { borderColor: colors.fault },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: size.textArea + space.gutter,
    paddingVertical: space.gap,
    paddingLeft: 0,
    paddingRight: space.gap,
    color: colors.ink,
    // The caret shows focus, in place of the browser's own ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  short: { maxHeight: size.glove },
  send: { width: size.field, height: size.field },
}));
