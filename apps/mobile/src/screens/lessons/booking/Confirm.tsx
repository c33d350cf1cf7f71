import type { ReactElement } from 'react';
import { invalidate } from '../../../api/queryClient';
import { Button, ErrorNotice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime } from '../../../i18n/format';

export const refreshBooking = (): Promise<void> => invalidate('lessons', 'providers', 'wallet');

interface Props {
  verb: 'confirm' | 'move' | 'preview' | 'start' | 'propose';
  startAt: string | undefined;
  action: { error: unknown; isPending: boolean };
  busy?: boolean;
  onPress: () => unknown;
}

export function Confirm({ verb, startAt, action, busy, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const when = startAt && formatDayTime(startAt);
  // The time is no longer on offer if the request did arrive, and then only looking again helps.
  const retry = when ? onPress : refreshBooking;
  return (
    <>
      <ErrorNotice error={action.error} onRetry={retry} />
      <Button
        label={when ? t(`booking.book.${verb}`, { when }) : t('booking.book.pickTime')}
        disabled={!when}
        busy={action.isPending || busy}
        onPress={onPress}
      />
    </>
  );
}
