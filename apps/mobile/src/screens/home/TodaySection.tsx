import { SECOND } from '@railside/domain/core';
import type { ReactElement } from 'react';
import { useHorse, useHorses, usePlans } from '../../api/journal';
import { ListRow, Section } from '../../components';
import { PlanRow } from '../../components/records/PlanRow';
import { useToday } from '../../components/records/useToday';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { elapsedMs, isLeftRunning, type RideTimer } from '../../lib/journal/timer';
import { useAppNavigation } from '../../navigation/routes';
import { useRideTimer } from '../../services/journal/rideTimer';
import { useNow } from '../lessons/parts/useNow';
import { elapsedText } from '../records/timer/elapsedText';

function TimerRow({ timer }: { timer: RideTimer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [horse, now] = [useHorse(timer.horseId), useNow(SECOND)];
  const left = isLeftRunning(timer, now);
  return (
    <ListRow
      icon="stopwatch"
      iconColor={timer.runningSince && !left ? 'good' : 'waiting'}
      title={
        left ? t('timer.leftTitle') : t(timer.runningSince ? 'timer.running' : 'timer.notSaved')
      }
      subtitle={joinDetails(horse?.name, elapsedText(elapsedMs(timer, now)))}
      onPress={() => navigation.navigate('RideTimer')}
    />
  );
}

/** Today's plans, and the ride timer. */
export function TodaySection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const plans = usePlans().filter(({ planDate }) => planDate === today);
  const { timer } = useRideTimer();
  if (useHorses().length === 0 && !timer && plans.length === 0) return null;
  return (
    <Section
      title={t('plans.today')}
      action={{ label: t('plans.calendar'), onPress: () => navigation.navigate('Calendar') }}
    >
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {timer ? (
        <TimerRow timer={timer} />
      ) : (
        <ListRow
          icon="stopwatch-outline"
          title={t('timer.open')}
          onPress={() => navigation.navigate('RideTimer')}
        />
      )}
    </Section>
  );
}
