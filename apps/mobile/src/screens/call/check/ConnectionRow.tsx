import { systemTimers } from '@railside/client/player';
import { gradeConnection } from '@railside/domain/rooms';
import { useEffect, useState, type ReactElement } from 'react';
import { isOffline } from '../../../api/client';
import { arenaCheckServer } from '../../../api/rooms';
import { IconButton } from '../../../components';
import { rtc } from '../../../device/call/webrtc';
import { useTranslation } from '../../../i18n';
import { errorMessage } from '../../../i18n/errors';
import { testConnection, type ConnectionResult } from '../../../lib/call/connectionTest';
import type { Stream } from '../../../lib/call/ports';
import { CheckRow } from './CheckRow';

const VERDICTS = { good: 'good', weak: 'warning', voiceOnly: 'warning', unusable: 'bad' } as const;

interface Outcome {
  result?: ConnectionResult;
  error?: unknown;
}

function useConnectionTest(stream: Stream): Outcome & { again: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>({});
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const server = arenaCheckServer(signal);
    testConnection({
      rtc,
      timers: systemTimers,
      stream,
      signal,
      onFault: console.warn,
      ...server,
    }).then(
      (result) => signal.aborted || setOutcome({ result }),
      (error: unknown) => signal.aborted || setOutcome({ error }),
    );
    return () => controller.abort();
  }, [stream, attempt]);
  const again = (): void => {
    setOutcome({});
    setAttempt(attempt + 1);
  };
  return { ...outcome, again };
}

export function ConnectionRow({ stream }: { stream: Stream }): ReactElement {
  const { t } = useTranslation();
  const { result, error, again } = useConnectionTest(stream);
  const retest = (
    <IconButton
      icon="refresh"
      fill="field"
      label={t('call.check.connection.again')}
      onPress={again}
    />
  );

  if (error) {
    const title = t(
      isOffline(error) ? 'call.check.connection.offline.title' : 'call.check.connection.failed',
    );
    const advice = isOffline(error)
      ? t('call.check.connection.offline.advice')
      : errorMessage(error);
    return <CheckRow verdict="bad" title={title} advice={advice} trailing={retest} />;
  }
  const grade = result && gradeConnection(result);
  const finding = result?.relayBlocked ? 'blocked' : (grade ?? 'testing');
  return (
    <CheckRow
      verdict={result?.relayBlocked ? 'warning' : grade ? VERDICTS[grade] : 'working'}
      title={t(`call.check.connection.${finding}.title`)}
      advice={t(`call.check.connection.${finding}.advice`)}
      trailing={result && retest}
    />
  );
}
