import { MINUTE } from '@railside/domain/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { calendarDate } from '../../i18n/format';

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, MINUTE);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** Today's date, which turns over in an app that is left open for days. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, calendarDate);
}
