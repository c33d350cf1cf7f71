import { MAX_NAME_SEARCH, type ProviderFilters } from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { useProviders } from '../../api/providers';
import { useNextFreeTimes } from '../../api/slots';
import { Button, EmptyState, SearchInput, PagedList, PageTitle, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { MyCoaches } from '../students/MyCoaches';
import { Filters } from './Filters';
import { ProviderCard } from './ProviderCard';

export function FindScreen(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ProviderFilters>({});
  const [typed, setTyped] = useState('');
  const name = typed.trim() || undefined;
  const query = useProviders({ ...filters, name });
  const nextFree = useNextFreeTimes(query.data?.map(({ id }) => id) ?? []);
  const { discipline, ...others } = filters;
  const narrowed = Object.values(others).some(Boolean);
  const unnamed = narrowed ? 'noMatch' : discipline ? 'noneInDiscipline' : 'none';
  const empty = name ? (narrowed || discipline ? 'noMatch' : 'noName') : unnamed;
  function showAll(): void {
    setFilters({});
    setTyped('');
  }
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
            <SearchInput
              label={t('providers.find.byName')}
              maxLength={MAX_NAME_SEARCH}
              value={typed}
              onChangeText={setTyped}
            />
            {!name && <MyCoaches />}
            <Filters filters={filters} onChange={setFilters} />
          </>
        }
        empty={
          <EmptyState icon="search-outline" title={t(`providers.find.${empty}`)}>
            {empty !== 'none' && (
              <Button variant="secondary" label={t('providers.find.showAll')} onPress={showAll} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
