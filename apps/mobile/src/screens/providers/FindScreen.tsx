import type { ProviderFilters } from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { useProviders } from '../../api/providers';
import { useNextFreeTimes } from '../../api/slots';
import { Button, EmptyState, PagedList, PageTitle, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { Filters } from './Filters';
import { ProviderCard } from './ProviderCard';

export function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ProviderFilters>({});
  const query = useProviders(filters);
  const nextFree = useNextFreeTimes(query.data?.map(({ id }) => id) ?? []);
  const { discipline, ...others } = filters;
  const narrowed = Object.values(others).some(Boolean);
  const empty = narrowed ? 'noMatch' : discipline ? 'noneInDiscipline' : 'none';
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        renderItem={(provider) => (
          <ProviderCard provider={provider} nextFreeAt={nextFree[provider.id]} />
        )}
        header={
          <>
            <PageTitle title={t('providers.find.title')} />
            <Filters filters={filters} onChange={setFilters} />
          </>
        }
        empty={
          <EmptyState icon="search-outline" title={t(`providers.find.${empty}`)}>
            {empty !== 'none' && (
              <Button
                variant="secondary"
                label={t('providers.find.showAll')}
                onPress={() => setFilters({})}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
