import { SECOND } from '@railside/domain/core';
import { canJoin, type Lesson } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { Button, Column, Screen, Text, Touchable } from '../../../components';
import { useScreenAwake } from '../../../device/keepAwake';
import { useNow } from '../../lessons/parts/useNow';
import { useTranslation } from '../../../i18n';
import type { Ending } from '../../../lib/call/view';
import { makeStyles } from '../../../theme';

interface Props {
  lesson: Lesson;
  ending: Exclude<Ending, 'finished' | 'left'>;
  onRejoin: () => void;
  onLeave: () => void;
}

/** Closing the call's audio session lets the screen sleep, whoever else has asked it not to. */
const AUDIO_CLOSED_AFTER_MS = 2 * SECOND;

function StayAwake(): null {
  useScreenAwake();
  return null;
}

/** Why the call stopped and, for as long as the room is open, a button too large to miss. */
export function CallEnded({ lesson, ending, onRejoin, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(SECOND);
  const [endedAt] = useState(now);
  const mayRejoin = ending !== 'over' && ending !== 'refused' && canJoin(lesson, now);
  const told = ending === 'lost' && !mayRejoin ? 'over' : ending;
  return (
    <Screen header={false}>
      {told === 'lost' && now - endedAt >= AUDIO_CLOSED_AFTER_MS && <StayAwake />}
      <Column gap="xs" grow={!mayRejoin} justify="center" role="alert">
        <Text variant="title" center>
          {t(`call.ended.${told}.title`)}
        </Text>
        <Text color="secondary" center>
          {t(`call.ended.${told}.message`)}
        </Text>
      </Column>
      {mayRejoin && (
        <Touchable aria-label={t('call.ended.rejoin')} onPress={onRejoin} style={styles.rejoin}>
          <Text variant="figure" center>
            {t('call.ended.rejoin')}
          </Text>
        </Touchable>
      )}
      <Button
        variant={mayRejoin ? 'plain' : 'primary'}
        label={t('call.ended.leave')}
        onPress={onLeave}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  rejoin: {
    flex: 1,
    minHeight: size.emblem,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
}));
