import { canMove, critiqueEnding, critiquesApi } from '@railside/domain/critiques';
import { useState, type ReactElement } from 'react';
import { useCritiqueAction } from '../../api/critiques';
import { Button, Dialog, Notice } from '../../components';
import { ReportButton } from '../../components/safety/ReportButton';
import { MessageButton } from '../../components/threads/MessageButton';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewForm } from '../reviews';
import { Byline, Footage, Passage, WriteUp, type CritiqueProps } from './parts';
import { Progress } from './Progress';

function Ending({ critique }: CritiqueProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, providerName: name, rideId, rideDeleted, declineReason } = critique;
  const ending = critiqueEnding(critique);
  if (!ending) return null;
  return (
    <Notice
      tone={ending === 'withdrawn' ? 'neutral' : 'waiting'}
      title={t(`critiques.endings.${ending}.rider`, { name })}
      message={declineReason ?? undefined}
    >
      {!rideDeleted && ending !== 'duplicate' && (
        <Button
          small
          label={t('critiques.askAgain')}
          onPress={() => navigation.navigate('RequestCritique', { rideId, insteadOf: id })}
        />
      )}
    </Notice>
  );
}

/** The dialog outlasts its button, so that it can say if the provider has just started. */
function Withdraw({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const { id, status, expiresAt, providerName: name, priceCredits: count } = critique;
  const [asking, setAsking] = useState(false);
  const withdraw = useCritiqueAction(critiquesApi.withdraw, () => setAsking(false));
  return (
    <>
      {canMove(status, 'withdraw') && (
        <Button
          small
          variant="plainDanger"
          icon="arrow-undo-outline"
          label={t('critiques.withdraw.open')}
          onPress={() => {
            withdraw.reset();
            setAsking(true);
          }}
        />
      )}
      <Dialog
        destructive
        visible={asking && !!expiresAt}
        title={t('critiques.withdraw.title')}
        message={t('critiques.withdraw.message', { name, count })}
        confirmLabel={t('critiques.withdraw.confirm')}
        cancelLabel={t('critiques.withdraw.keep')}
        busy={withdraw.isPending}
        error={withdraw.error}
        onConfirm={() => withdraw.mutate({ params: { id } })}
        onClose={() => setAsking(false)}
      />
    </>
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
      <Ending critique={critique} />
      <WriteUp critique={critique} />
      <Passage title={t('critiques.youAsked')} text={critique.questions} />
      <MessageButton userId={critique.providerId} name={critique.providerName} />
      {!!deliveredAt && <ReviewForm itemId={id} />}
      {!deliveredAt && <Footage critique={critique} />}
      <Withdraw critique={critique} />
      {!!deliveredAt && <ReportButton kind="critique" id={id} chargedAt={deliveredAt} />}
    </>
  );
}
