import { SECOND } from '@railside/domain/core';
import type { Battery } from '@railside/domain/rooms';
import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { useEffect, useState } from 'react';

/** Android's level events fire only at its own "low" and "okay" marks, so the level is polled. */
const READ_EVERY_MS = 20 * SECOND;

export function useBattery(): Battery {
  const [battery, setBattery] = useState<number | null>(null);
  const [charging, setCharging] = useState(false);
  useEffect(() => {
    async function read(): Promise<void> {
      const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
      setBattery(level < 0 ? null : Math.round(level * 100) / 100);
      setCharging(state === BatteryState.CHARGING || state === BatteryState.FULL);
    }
    const poll = (): void => void read().catch(console.warn);
    poll();
    const timer = setInterval(poll, READ_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return { battery, charging };
}
