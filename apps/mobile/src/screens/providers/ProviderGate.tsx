import { providerStage } from '@railside/domain/providers';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useOwnProfile } from '../../api/providers';
import { Button, QueryView, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import { ConfirmEmailRow } from '../mail/rows';
import { ApplicationSteps } from './ApplicationSteps';
import { PricingScreen } from './PricingScreen';
import { Standing } from './Standing';

/** Stands in for a provider's tabs until they have applied, been approved and set their prices. */
export function ProviderGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const query = useOwnProfile();
  // The rejection or suspension that the provider has read, so that a later one is shown again.
  const [read, setRead] = useState<string>();

  if (!query.data) {
    // The profile is remembered, so only a device that has never loaded it waits here.
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { profile } = query.data;
  if (!profile) return <ApplicationSteps />;
  const stage = providerStage(profile);
  if (stage === 'ready') return children;
  if (stage === 'pricing') return <PricingScreen />;

  const verdict = `${stage} ${profile.appliedAt} ${profile.statusReason}`;
  if (read === verdict) {
    return stage === 'rejected' ? <ApplicationSteps earlier={profile} /> : children;
  }
  return (
    <Screen onRefresh={query.refetch}>
      <Standing profile={profile}>
        {stage !== 'pending' && (
          <Button
            label={t(stage === 'rejected' ? 'providers.standing.applyAgain' : 'common.continue')}
            onPress={() => setRead(verdict)}
          />
        )}
      </Standing>
      <ConfirmEmailRow />
    </Screen>
  );
}
