import { BATTERY_LOW, isBatteryBelow, type SeatStatus } from '@railside/domain/rooms';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import type { CallView } from '../../../lib/call/view';
import { Badge, Fact } from './Badge';
import { exactTimeLeft } from './wording';

const SIGNAL_COLORS = { good: 'good', fair: 'waiting', weak: 'faultInk' } as const;

function BatteryFact({ status }: { status: SeatStatus }): ReactElement | null {
  const { t } = useTranslation();
  if (status.battery === null) return null;
  const level = formatNumber(status.battery, { style: 'percent' });
  return (
    <Fact
      icon={status.charging ? 'battery-charging-outline' : 'battery-half-outline'}
      color={isBatteryBelow(status, BATTERY_LOW) ? 'faultInk' : 'ink'}
      text={level}
      label={t('call.coach.battery', { level })}
    />
  );
}

/** What the coach can't see in the picture: the rider's signal, battery and microphone, and the time. */
export function RiderFacts({ view }: { view: CallView }): ReactElement | null {
  const { t } = useTranslation();
  const { camera, pocket, voiceSeat } = view;
  const phone = camera ?? pocket;
  const time = exactTimeLeft(view);
  if (!time) return null;
  return (
    <Badge>
      {phone && (
        <Fact
          icon="cellular"
          color={SIGNAL_COLORS[phone.signal]}
          text={t(`call.coach.signal.${phone.signal}`)}
        />
      )}
      {phone && <BatteryFact status={phone} />}
      {voiceSeat === 'pocket' && <Fact icon="headset-outline" text={t('call.pocket.title')} />}
      {camera && pocket && isBatteryBelow(pocket, BATTERY_LOW) && <BatteryFact status={pocket} />}
      {view[voiceSeat]?.interrupted && (
        <Fact icon="call" color="faultInk" text={t('call.coach.riderInterrupted')} />
      )}
      {view[voiceSeat]?.muted && (
        <Fact icon="mic-off" color="faultInk" text={t('call.coach.riderMuted')} />
      )}
      <Fact color="accent" text={time} />
    </Badge>
  );
}
