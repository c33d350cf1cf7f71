import { isWaiting } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useOpenProposals, useSeriesList } from '../../../api/series';
import { useSide } from '../parts/labels';
import { ProposalCard } from '../proposals/ProposalCard';
import { SeriesRow } from './rows';
import { Waiting } from './Waiting';

/** What waits for a rider's answer: weeks that cannot be booked yet, and proposals. A coach sees her own proposals. */
export function AwaitingAnswer(): ReactElement {
  const isRider = useSide() === 'rider';
  const waiting = useSeriesList().data?.filter(({ weeks }) => isRider && weeks.some(isWaiting));
  return (
    <>
      {waiting?.map((series) => (
        <Waiting key={series.id} series={series} />
      ))}
      {useOpenProposals().data?.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
    </>
  );
}

/** The standing lessons and open proposals with one person. With none it takes no room. */
export function StandingSection({ withUserId }: { withUserId: string }): ReactElement {
  return (
    <>
      {useSeriesList(withUserId).data?.map((series) => (
        <SeriesRow key={series.id} series={series} />
      ))}
      {useOpenProposals(withUserId).data?.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
    </>
  );
}
