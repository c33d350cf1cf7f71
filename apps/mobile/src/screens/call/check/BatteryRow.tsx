import { BATTERY_FOR_LESSON, isBatteryBelow } from '@railside/domain/rooms';
import type { ReactElement } from 'react';
import { useBattery } from '../../../device/call/battery';
import { useTranslation } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { CheckRow } from './CheckRow';

export function BatteryRow(): ReactElement | null {
  const { t } = useTranslation();
  const power = useBattery();
  if (power.battery === null) return null;
  const low = isBatteryBelow(power, BATTERY_FOR_LESSON);
  return (
    <CheckRow
      verdict={low ? 'warning' : 'good'}
      title={t('call.check.battery.title', {
        level: formatNumber(power.battery, { style: 'percent' }),
      })}
      advice={t(`call.check.battery.${low ? 'low' : power.charging ? 'charging' : 'enough'}`)}
    />
  );
}
