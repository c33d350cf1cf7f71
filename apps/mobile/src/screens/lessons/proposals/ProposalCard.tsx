import { hasCode } from '@railside/client/api';
import { proposalsApi, type Proposal, type ProposalStatus } from '@railside/domain/series';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../api/hooks';
import { useReplayOutlook } from '../../../api/replays';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  Pill,
  Row,
  Text,
  toast,
  type Tone,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime, formatMinutes, joinDetails } from '../../../i18n/format';
import { useAppNavigation } from '../../../navigation/routes';
import { AskForReplay } from '../../recording';
import { CancelTerms } from '../booking/CostCard';
import { credits, useSide } from '../parts/labels';
import { otherName } from '../series/labels';

const TONES: Partial<Record<ProposalStatus, Tone>> = { open: 'waiting', accepted: 'good' };

interface OfferProps {
  providerId: string;
  asked: boolean;
  onChange: (asked: boolean) => void;
}

/** A card has no room to explain a replay that its coach does not allow. */
function ReplayOffer({ providerId, ...choice }: OfferProps): ReactElement | null {
  const outlook = useReplayOutlook(providerId).data?.outlook ?? 'not_allowed';
  if (outlook === 'not_allowed' && !choice.asked) return null;
  return <AskForReplay {...choice} outlook={outlook} />;
}

function RiderAnswer({ proposal }: { proposal: Proposal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, providerId, priceCredits } = proposal;
  const [replay, setReplay] = useState(false);
  const accept = useAction(proposalsApi.accept, {
    invalidates: ['lessons', 'wallet'],
    onSuccess: () => toast.success(t(priceCredits ? 'booking.book.booked' : 'booking.book.moved')),
  });
  const decline = useAction(proposalsApi.decline, { invalidates: ['lessons'] });
  const error = decline.submittedAt > accept.submittedAt ? decline.error : accept.error;
  return (
    <>
      {priceCredits !== null && (
        <ReplayOffer providerId={providerId} asked={replay} onChange={setReplay} />
      )}
      <CancelTerms {...proposal} />
      <ErrorNotice error={error} />
      {hasCode(error, 'not_enough_credits') && (
        <Button
          small
          variant="secondary"
          label={t('booking.book.buyCredits')}
          onPress={() => navigation.navigate('BuyCredits')}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          grow
          small
          variant="secondary"
          label={t('series.proposal.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate({ params: { id } })}
        />
        <Button
          grow
          small
          label={t('series.proposal.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params: { id }, body: { replay } })}
        />
      </Row>
    </>
  );
}

function Withdraw({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const withdraw = useAction(proposalsApi.withdraw, {
    invalidates: ['lessons'],
    onError: toast.error,
  });
  return (
    <Button
      small
      variant="plain"
      label={t('series.proposal.withdraw')}
      busy={withdraw.isPending}
      onPress={() => withdraw.mutate({ params: { id } })}
    />
  );
}

/** A coach's proposal as it now stands. While it is open, the rider accepts it with one tap. */
export function ProposalCard({
  proposal,
  selected,
}: {
  proposal: Proposal;
  selected?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const { id, status, startAt, fromAt, priceCredits, message, lessonId, seriesId } = proposal;
  const details = joinDetails(
    otherName(proposal, side),
    formatMinutes(proposal.durationMin),
    priceCredits !== null && credits(priceCredits),
  );
  return (
    <Card selected={selected}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="label" color="accent">
          {t(fromAt ? 'series.proposal.move' : 'series.proposal.lesson')}
        </Text>
        <Pill tone={TONES[status] ?? 'neutral'} label={t(`series.proposal.status.${status}`)} />
      </Row>
      <Column gap="xxs">
        <Text variant="row">{formatDayTime(startAt)}</Text>
        {!!fromAt && (
          <Text variant="detail" color="secondary">
            {t('series.proposal.insteadOf', { when: formatDayTime(fromAt) })}
          </Text>
        )}
        <Text variant="detail" color="secondary">
          {details}
        </Text>
      </Column>
      {!!message && <Text>“{message}”</Text>}
      {status === 'open' &&
        (side === 'rider' ? <RiderAnswer proposal={proposal} /> : <Withdraw id={id} />)}
      {status === 'accepted' && !!lessonId && (
        <Button
          small
          variant="secondary"
          label={t('series.proposal.open')}
          onPress={() =>
            seriesId
              ? navigation.navigate('Series', { seriesId })
              : navigation.navigate('Lesson', { lessonId })
          }
        />
      )}
    </Card>
  );
}
