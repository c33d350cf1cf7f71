import { typeOfRide } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useHorse } from '../../api/journal';
import { toast } from '../../device/ui/toast';
import { useTranslation } from '../../i18n';
import { formatDay, formatMinutes, joinDetails } from '../../i18n/format';
import type { Journal } from '../../lib/journal/journal';
import { rideAsPlanned } from '../../lib/journal/plans';
import type { PlanEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';
import { ActionRow } from './ActionRow';
import { RIDE_LOOKS, rideTitle } from './labels';
import { useToday } from './useToday';
import { useWrite } from './useWrite';

/** A planned ride. From its day on, one tap logs it. */
export function PlanRow({
  plan,
  hideHorse,
}: {
  plan: PlanEntry;
  hideHorse?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const [horse, today] = [useHorse(plan.horseId), useToday()];
  const title = rideTitle(plan);

  async function log(journal: Journal): Promise<void> {
    const { rideId, undo } = await rideAsPlanned(journal, plan);
    const minutes = journal.get('ride', rideId)?.minutes;
    toast.undoable(
      t('records.rideForm.saved'),
      joinDetails(horse?.name, formatDay(plan.planDate), !!minutes && formatMinutes(minutes)),
      () => undo().catch(() => toast.error(t('records.saveFailed'))),
    );
  }

  return (
    <ActionRow
      icon={RIDE_LOOKS[typeOfRide(plan)].icon}
      iconColor="secondary"
      title={title}
      subtitle={joinDetails(
        t('plans.planned'),
        !hideHorse && horse?.name,
        plan.venue,
        !!plan.minutes && formatMinutes(plan.minutes),
        plan.note?.split('\n', 1)[0],
        plan.unsynced.length > 0 && t('sync.unsynced'),
        !!plan.keptText?.length && t('sync.kept.pill'),
      )}
      onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
      after={
        plan.planDate <= today && (
          <Button
            small
            variant="secondary"
            label={t('plans.rode')}
            aria-label={joinDetails(t('plans.rode'), horse?.name, title)}
            onPress={() => write(log)}
          />
        )
      }
    />
  );
}
