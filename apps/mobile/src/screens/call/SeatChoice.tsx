import type { Seat } from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { Button, Dialog } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

export function PocketButton({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon="headset-outline"
      label={t('call.check.pocket.useThis')}
      onPress={() => navigation.replace('Room', { lessonId, seat: 'pocket' })}
    />
  );
}

interface Props {
  lessonId: string;
  seat: Seat;
  onTakeOver: () => void;
}

/** The ways in when the person's other device has the seat. A second phone is most often for a pocket. */
export function SeatChoice({ lessonId, seat, onTakeOver }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  if (seat !== 'camera') return <Button label={t('call.seat.useThis')} onPress={onTakeOver} />;
  return (
    <>
      <PocketButton lessonId={lessonId} />
      <Button small variant="plain" label={t('call.seat.film')} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        title={t('call.seat.takeOver.title')}
        message={t('call.seat.takeOver.message')}
        confirmLabel={t('call.seat.takeOver.confirm')}
        onConfirm={onTakeOver}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
