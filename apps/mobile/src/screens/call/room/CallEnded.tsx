import { SECOND } from '@railside/domain/core';
import {
  canJoin,
  isCalledOff,
  lessonTimes,
  type Lesson,
  type Seat,
} from '@railside/domain/lessons';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTakenSeats } from '../../../api/rooms';
import { Button, Column, Screen, Text, Touchable } from '../../../components';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { useNow } from '../../lessons/parts/useNow';
import { useTranslation } from '../../../i18n';
import { formatTime } from '../../../i18n/format';
import { isNearTheEnd, type Ending } from '../../../lib/call/view';
import { makeStyles } from '../../../theme';
import { UnsentReplay } from '../../recording';
import { SeatChoice } from '../SeatChoice';

interface Props {
  lesson: Lesson;
  seat: Seat;
  device: string;
  ending: Exclude<Ending, 'left'>;
  /** The rider hung up on a working call, so the rest of the lesson counts. */
  endingCost: boolean;
  onRejoin: (takeOver: boolean) => void;
  onLeave: () => void;
}

/** Closing the call's audio session lets the screen sleep, whoever else has asked it not to. */
const AUDIO_CLOSED_AFTER_MS = 2 * SECOND;

/** After these, the room takes nobody. */
const FINAL: readonly Ending[] = ['over', 'cancelled', 'refused'];

function StayAwake(): null {
  useScreenAwake();
  return null;
}

/** The stand is across the arena, so it comes back by itself when the pocket phone calls again. */
function useFollowPocket(taken: Seat[] | undefined, rejoin: () => void): void {
  const pocketIn = taken?.includes('pocket');
  const wasOut = useRef(false);
  const follow = useEffectEvent(rejoin);
  useEffect(() => {
    if (pocketIn && wasOut.current) follow();
    wasOut.current = pocketIn === false;
  }, [pocketIn]);
}

/** Why the call stopped and, for as long as the room is open, a way back in that is hard to miss. */
export function CallEnded(props: Props): ReactElement {
  const { lesson, seat, device, endingCost, onRejoin, onLeave } = props;
  const ending = isCalledOff(lesson) ? 'cancelled' : props.ending;
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(SECOND);
  const [endedAt] = useState(now);
  const { end } = lessonTimes(lesson);
  const open = !FINAL.includes(ending) && canJoin(lesson, now);
  const taken = useTakenSeats(lesson.roomName, device, open);
  const seatTaken = open && (taken?.includes(seat) ?? ending === 'taken');
  const hungUp = ending === 'finished';
  const followsPocket = open && hungUp && seat === 'camera' && !seatTaken;
  useFollowPocket(followsPocket ? taken : undefined, () => onRejoin(false));

  // After hanging up at the close of a lesson, the way out is what is wanted.
  const done =
    hungUp &&
    (lesson.status === 'completed' || isNearTheEnd({ secondsLeft: (end - now) / SECOND }));
  const way = !open ? 'none' : seatTaken ? 'choose' : done ? 'small' : 'large';
  const closed = !open && !FINAL.includes(ending) && ending !== 'early';
  const words = seatTaken
    ? (`call.seat.${seat}` as const)
    : (`call.ended.${closed ? 'over' : ending}` as const);
  const label = t(hungUp ? 'call.ended.callAgain' : 'call.ended.rejoin');
  return (
    <Screen header={false}>
      {way === 'large' && now - endedAt >= AUDIO_CLOSED_AFTER_MS && <StayAwake />}
      <Column gap="xs" grow={way !== 'large'} justify="center" role="alert">
        <Text variant="title" center>
          {t(`${words}.title`)}
        </Text>
        <Text color="secondary" center>
          {t(`${words}.message`, { time: formatTime(end) })}
        </Text>
        {way === 'large' && hungUp && endingCost && (
          <Text color="waiting" center>
            {t('call.ended.restCounts', { count: lesson.priceCredits })}
          </Text>
        )}
      </Column>
      {seat === 'coach' && <UnsentReplay lessonId={lesson.id} />}
      {way === 'choose' && (
        <SeatChoice lessonId={lesson.id} seat={seat} onTakeOver={() => onRejoin(true)} />
      )}
      {way === 'large' && (
        <Touchable aria-label={label} onPress={() => onRejoin(false)} style={styles.rejoin}>
          <Text variant="figure" center>
            {label}
          </Text>
        </Touchable>
      )}
      <Button
        variant={way === 'none' || way === 'small' ? 'primary' : 'plain'}
        label={t('call.ended.leave')}
        onPress={onLeave}
      />
      {way === 'small' && <Button variant="plain" label={label} onPress={() => onRejoin(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  rejoin: {
    flex: 1,
    minHeight: size.emblem,
    paddingHorizontal: space.gutter,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
}));
