import { canMove, critiqueEnding, critiquesApi } from '@railside/domain/critiques';
import { providerEarning } from '@railside/domain/wallet';
import { useState, type ReactElement } from 'react';
import { useCritiqueAction } from '../../api/critiques';
import { Button, ErrorNotice, Notice, Row } from '../../components';
import { YoungRiderNotice } from '../../components/safety/YoungRider';
import { HorseCard } from '../../components/records';
import { resultInFull } from '../../components/records/resultLabels';
import { BlockButton } from '../../components/safety/BlockButton';
import { MessageButton } from '../../components/threads/MessageButton';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewForm } from '../reviews';
import { StudentLink } from '../students/SinceLastLesson';
import { Byline, Footage, Passage, WriteUp, type CritiqueProps } from './parts';
import { ReasonDialog } from './ReasonDialog';
import { DraftNotice } from './studio/DraftNotices';

function Answer({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  const accept = useCritiqueAction(critiquesApi.accept);
  const params = { id: critique.id };
  return (
    <>
      <ErrorNotice error={accept.error} />
      <Row gap="sm">
        <Button
          grow
          variant="secondary"
          label={t('critiques.decline.open')}
          onPress={() => setDeclining(true)}
        />
        <Button
          grow
          label={t('critiques.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      </Row>
      {declining && (
        <ReasonDialog critique={critique} move="decline" onClose={() => setDeclining(false)} />
      )}
    </>
  );
}

/** What the provider can do next with open work. */
export function ProviderActions({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (critique.status === 'requested') return <Answer critique={critique} />;
  return (
    <Button
      icon="mic-outline"
      label={t(
        critique.status === 'accepted' ? 'critiques.openStudio' : 'critiques.continueStudio',
      )}
      disabled={!critique.video}
      onPress={() => navigation.navigate('Studio', { critiqueId: critique.id })}
    />
  );
}

function HandBack({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        variant="plainDanger"
        icon="arrow-undo-outline"
        label={t('critiques.handBack.open')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog critique={critique} move="handBack" onClose={() => setAsking(false)} />
      )}
    </>
  );
}

export function ProviderView({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const { status, expiresAt, horse, result, riderId, riderName } = critique;
  const ending = critiqueEnding(critique);
  const earning = expiresAt ? 'toEarn' : status === 'delivered' ? 'earned' : 'unearned';
  return (
    <>
      <DraftNotice critique={critique} />
      <Footage critique={critique} />
      <Byline
        critique={critique}
        name={riderName}
        note={t(`critiques.credits.${earning}`, { count: providerEarning(critique.priceCredits) })}
      />
      <YoungRiderNotice name={critique.youngRider} parent={riderName} />
      {!!expiresAt && (
        <Notice
          icon="time-outline"
          message={t(status === 'requested' ? 'critiques.answerBy' : 'critiques.dueBy', {
            when: formatDayTime(expiresAt),
          })}
        />
      )}
      {ending && (
        <Notice
          tone="neutral"
          title={t(`critiques.endings.${ending}.provider`, { name: riderName })}
          message={critique.declineReason ?? undefined}
        />
      )}
      <Passage title={t('critiques.riderAsks')} text={critique.questions} />
      {result && <Passage title={t('critiques.rideResult')} text={resultInFull(result)} />}
      <WriteUp critique={critique} />
      <MessageButton userId={riderId} name={riderName} />
      {!!critique.deliveredAt && <ReviewForm itemId={critique.id} />}
      {horse && <HorseCard card={horse} />}
      <StudentLink userId={riderId} name={riderName} />
      {canMove(status, 'hand back') && <HandBack critique={critique} />}
      <BlockButton id={riderId} name={riderName} />
    </>
  );
}
