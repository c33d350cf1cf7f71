import { proposalsApi } from '@railside/domain/series';
import type { ReactElement } from 'react';
import { useRouteQuery } from '../../../api/hooks';
import { QueryView, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { ProposalCard } from './ProposalCard';

export function ProposalScreen({ route }: ScreenProps<'Proposal'>): ReactElement {
  const { t } = useTranslation();
  const params = { id: route.params.proposalId };
  const query = useRouteQuery('lessons', proposalsApi.get, { params });
  return (
    <Screen title={t('series.proposal.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(proposal) => <ProposalCard proposal={proposal} />}</QueryView>
    </Screen>
  );
}
