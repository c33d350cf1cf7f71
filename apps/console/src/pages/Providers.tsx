import { operatorApi } from '@railside/domain/operator';
import { PROVIDER_STATUSES, type ProviderStatus } from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { request } from '../api/client.ts';
import { usePages } from '../api/queries.ts';
import { LoadedPages } from '../components/Loaded.tsx';
import { Page } from '../components/Page.tsx';
import { ProviderCard } from '../components/ProviderCard.tsx';
import { Segments } from '../components/Segments.tsx';

export function Providers(): ReactElement {
  const [status, setStatus] = useState<ProviderStatus>('pending');
  const query = usePages(['providers', status], (cursor) =>
    request(operatorApi.providers, { query: { status, cursor } }),
  );

  return (
    <Page
      title="Providers"
      tools={
        <Segments label="Status" options={PROVIDER_STATUSES} value={status} onChange={setStatus} />
      }
    >
      <LoadedPages query={query} empty={`No ${status} providers.`}>
        {(providers) => providers.map((one) => <ProviderCard key={one.id} provider={one} />)}
      </LoadedPages>
    </Page>
  );
}
