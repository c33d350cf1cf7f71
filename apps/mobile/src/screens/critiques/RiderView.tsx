import type { ReactElement } from 'react';
import { Button, Notice } from '../../components';
import { ReportButton } from '../../components/safety/ReportButton';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewForm } from '../reviews';
import { Byline, Footage, Passage, WriteUp, type CritiqueProps } from './parts';
import { Progress } from './Progress';

function Setback({ critique }: CritiqueProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, providerName: name, rideId, rideDeleted, declineReason } = critique;
  if (status !== 'declined' && status !== 'expired') return null;
  return (
    <Notice
      tone="waiting"
      title={t(`critiques.setback.${status}`, { name })}
      message={declineReason ?? undefined}
    >
      {!rideDeleted && (
        <Button
          small
          label={t('critiques.askAgain')}
          onPress={() => navigation.navigate('RequestCritique', { rideId })}
        />
      )}
    </Notice>
  );
}

export function RiderView({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const { id, status, expiresAt, deliveredAt, priceCredits: count } = critique;
  const credits = expiresAt ? 'held' : status === 'delivered' ? 'paid' : 'returned';
  return (
    <>
      {!!deliveredAt && <Footage critique={critique} />}
      <Byline
        critique={critique}
        name={critique.providerName}
        note={t(`critiques.credits.${credits}`, { count })}
      />
      <Progress critique={critique} />
      <Setback critique={critique} />
      <WriteUp critique={critique} />
      <Passage title={t('critiques.youAsked')} text={critique.questions} />
      {status === 'delivered' && <ReviewForm itemId={id} />}
      {!deliveredAt && <Footage critique={critique} />}
      {!!deliveredAt && <ReportButton kind="critique" id={id} chargedAt={deliveredAt} />}
    </>
  );
}
