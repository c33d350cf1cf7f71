import { isWaiting, type Proposal } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useOpenProposals, useSeriesList } from '../../../api/series';
import { useIsSelected } from '../../../components';
import { ProposalCard } from '../proposals/ProposalCard';
import { SeriesRow } from './rows';
import { Waiting } from './Waiting';

function ListedProposal({ proposal }: { proposal: Proposal }): ReactElement {
  const selected = useIsSelected('Proposal', { proposalId: proposal.id });
  return <ProposalCard proposal={proposal} selected={selected} />;
}

/** Weeks that are let go unless the rider adds credits or accepts a price. */
export function WaitingWeeks(): ReactElement {
  const waiting = useSeriesList().data?.filter(({ weeks }) => weeks.some(isWaiting));
  return (
    <>
      {waiting?.map((series) => (
        <Waiting key={series.id} series={series} />
      ))}
    </>
  );
}

export function OpenProposals(): ReactElement {
  return (
    <>
      {useOpenProposals().data?.map((proposal) => (
        <ListedProposal key={proposal.id} proposal={proposal} />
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

/** The open proposals of a new time for any of these lessons or weeks. */
export function NewTimes({ ids }: { ids: string[] }): ReactElement {
  const proposals = useOpenProposals().data?.filter(({ lessonId }) => ids.includes(lessonId ?? ''));
  return (
    <>
      {proposals?.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} />
      ))}
    </>
  );
}
