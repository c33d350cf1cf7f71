import { SECOND } from '@railside/domain/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useChecklist, useHorse } from '../../../api/journal';
import {
  Button,
  Card,
  Column,
  Dialog,
  LoadingState,
  Notice,
  Row,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../../components';
import { HorsePicker } from '../../../components/records';
import { useWrite } from '../../../components/records/useWrite';
import { useJournal } from '../../../context/journal';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { useTranslation } from '../../../i18n';
import { calendarDate, formatDayTime, joinDetails } from '../../../i18n/format';
import { openItems } from '../../../lib/journal/coaching';
import { plansOn } from '../../../lib/journal/plans';
import { horseToRide } from '../../../lib/journal/rideDraft';
import {
  elapsedMs,
  isLeftRunning,
  pauseTimer,
  resumeTimer,
  startTimer,
  withItem,
  type RideTimer,
  type TimerChange,
} from '../../../lib/journal/timer';
import { useAppNavigation } from '../../../navigation/routes';
import { useRideTimer } from '../../../services/journal/rideTimer';
import { makeStyles } from '../../../theme';
import { useNow } from '../../lessons/parts/useNow';
import { elapsedText } from './elapsedText';

interface HomeworkProps {
  horseId: string | null;
  timer: RideTimer | null;
  onTick: (itemId: string, on: boolean) => void;
}

/** The day's plan and the horse's open items, which can be ticked once the timer runs. */
function Homework({ horseId, timer, onTick }: HomeworkProps): ReactElement | null {
  const { t } = useTranslation();
  const items = openItems(useChecklist(), horseId);
  const [plan] = plansOn(useJournal(), calendarDate(timer?.startedAt), horseId);
  const planned = joinDetails(plan?.title, plan?.note);
  if (items.length === 0 && !planned) return null;
  return (
    <Section title={t('records.checklist.title')}>
      {!!planned && (
        <Card>
          <Text variant="detail" color="secondary">
            {t('timer.planned')}
          </Text>
          <Text variant="section" role="none">
            {planned}
          </Text>
        </Card>
      )}
      {items.map(({ id, text, coachName }) => (
        <Card key={id}>
          {timer ? (
            <SwitchRow
              checkbox
              large
              label={text}
              hint={coachName ? t('records.checklist.from', { name: coachName }) : undefined}
              value={timer.workedOn.includes(id)}
              onChange={(on) => onTick(id, on)}
            />
          ) : (
            <Text variant="section" role="none">
              {text}
            </Text>
          )}
        </Card>
      ))}
    </Section>
  );
}

function Timing({ timer }: { timer: RideTimer | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const journal = useJournal();
  const { changeTimer } = useRideTimer();
  const { write } = useWrite();
  const now = useNow(SECOND / 4);
  const [chosenId, setChosenId] = useState(() => horseToRide(journal, calendarDate()));
  const [discarding, setDiscarding] = useState(false);
  const horseId = timer ? timer.horseId : chosenId;
  const horse = useHorse(horseId);
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  useScreenAwake();

  const start = (): Promise<void> =>
    write(() => changeTimer(null, () => startTimer(horseId, Date.now())));
  const change = (how: TimerChange<RideTimer>): Promise<void> =>
    write(async () => timer && changeTimer(timer, how));
  const finish = (seen: RideTimer, forgotten = seen.forgotten): Promise<void> =>
    write(async () => {
      const stopped = await changeTimer(seen, (each) =>
        pauseTimer({ ...each, forgotten }, Date.now()),
      );
      if (stopped?.startedAt === seen.startedAt) navigation.replace('RideForm', { timed: 'yes' });
    });
  const large = { grow: true, style: styles.control };
  const asking = !!timer && isLeftRunning(timer, now);

  function controls(): ReactElement {
    if (!timer) {
      return <Button {...large} icon="play" label={t('timer.start')} onPress={start} />;
    }
    const resume = (): Promise<void> => change((each) => resumeTimer(each, Date.now()));
    if (asking) {
      return (
        <>
          <Button {...large} variant="secondary" label={t('timer.stillRiding')} onPress={resume} />
          <Button {...large} label={t('timer.enterTime')} onPress={() => finish(timer, true)} />
        </>
      );
    }
    return (
      <>
        {timer.runningSince ? (
          <Button
            {...large}
            variant="secondary"
            icon="pause"
            label={t('timer.pause')}
            onPress={() => change((each) => pauseTimer(each, Date.now()))}
          />
        ) : (
          <Button
            {...large}
            variant="secondary"
            icon="play"
            label={t('timer.resume')}
            onPress={resume}
          />
        )}
        <Button {...large} icon="stop" label={t('timer.stop')} onPress={() => finish(timer)} />
      </>
    );
  }

  return (
    <Screen
      title={joinDetails(t('timer.title'), timer && horse?.name)}
      footer={<Row align="stretch">{controls()}</Row>}
    >
      {!timer && <HorsePicker value={chosenId} onChange={setChosenId} />}
      {asking && (
        <Notice
          tone="waiting"
          icon="alarm-outline"
          title={t('timer.leftTitle')}
          message={t('timer.leftMessage')}
        />
      )}
      <View style={[styles.parts, sideways && styles.abreast]}>
        <Column grow={sideways} gap="xxs" style={styles.clock}>
          <Text
            role="timer"
            variant="giant"
            center
            color={timer?.runningSince ? 'ink' : 'secondary'}
            maxFontSizeMultiplier={1.1}
            style={styles.digits}
          >
            {elapsedText(timer ? elapsedMs(timer, now) : 0)}
          </Text>
          <Text color="secondary" center>
            {timer
              ? joinDetails(
                  !timer.runningSince && t('timer.paused'),
                  t('timer.started', { time: formatDayTime(timer.startedAt) }),
                )
              : t('timer.hint')}
          </Text>
        </Column>
        <Column grow={sideways}>
          <Homework
            horseId={horseId}
            timer={timer}
            onTick={(id, on) => void change((each) => withItem(each, id, on))}
          />
        </Column>
      </View>
      {timer && (!timer.runningSince || asking) && (
        <Button
          variant="plainDanger"
          label={t('timer.discard')}
          onPress={() => setDiscarding(true)}
        />
      )}
      <Dialog
        destructive
        visible={discarding}
        title={t('timer.discardTitle')}
        message={t('timer.discardMessage')}
        confirmLabel={t('timer.discard')}
        onConfirm={() => change(() => null).then(() => setDiscarding(false))}
        onClose={() => setDiscarding(false)}
      />
    </Screen>
  );
}

export function RideTimerScreen(): ReactElement {
  const { timer } = useRideTimer();
  if (timer !== undefined) return <Timing timer={timer} />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  control: { minHeight: size.glove + space.card, flexBasis: 0 },
  parts: { gap: space.gap },
  abreast: { flexDirection: 'row' },
  clock: { paddingVertical: space.card },
  digits: { fontVariant: ['tabular-nums'] },
}));
