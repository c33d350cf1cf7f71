import type { ReactElement } from 'react';
import { useCritique } from '../../api/critiques';
import { QueryView, Screen } from '../../components';
import { critiqueTitle } from '../../components/critiques/labels';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ProviderActions, ProviderView } from './ProviderView';
import { RiderView } from './RiderView';

export function CritiqueScreen({ route }: ScreenProps<'Critique'>): ReactElement {
  const { t } = useTranslation();
  const coaching = useUser().role === 'provider';
  const query = useCritique(route.params.critiqueId);
  const { data } = query;
  return (
    <Screen
      title={data ? critiqueTitle(data) : t('critiques.one')}
      onRefresh={query.refetch}
      footer={coaching && data?.expiresAt && <ProviderActions critique={data} />}
    >
      <QueryView query={query}>
        {(critique) =>
          coaching ? <ProviderView critique={critique} /> : <RiderView critique={critique} />
        }
      </QueryView>
    </Screen>
  );
}
