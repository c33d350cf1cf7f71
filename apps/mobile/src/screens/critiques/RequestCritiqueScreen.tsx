import { critiqueEnding } from '@railside/domain/critiques';
import { useState, type ReactElement } from 'react';
import { useCritique, useCritiques } from '../../api/critiques';
import { QueryView, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ProviderChoices } from './pickers';
import { RequestForm, type RequestStart } from './RequestForm';

function Request({ start }: { start: RequestStart }): ReactElement {
  const { t } = useTranslation();
  const [providerId, setProviderId] = useState(start.providerId);
  if (providerId) {
    return <RequestForm start={start} providerId={providerId} onProvider={setProviderId} />;
  }
  return (
    <Screen title={t('critiques.request.pickProvider')}>
      <ProviderChoices except={start.passedOver} onPick={setProviderId} />
    </Screen>
  );
}

/** Takes a critique's ride and questions to a provider who has not already turned them down. */
function RequestInstead({
  id,
  rideId,
  clipId,
}: {
  id: string;
  rideId: string;
  clipId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const ended = useCritique(id);
  const others = useCritiques({ rideId }).data ?? [];
  if (!ended.data) {
    return (
      <Screen title={t('critiques.request.pickProvider')}>
        <QueryView query={ended}>{() => null}</QueryView>
      </Screen>
    );
  }
  const refused = others.filter((other) => {
    const ending = critiqueEnding(other);
    return ending === 'declined' || ending === 'handed_back';
  });
  const passedOver = [ended.data, ...refused].map(({ providerId }) => providerId);
  return <Request start={{ rideId, clipId, questions: ended.data.questions, passedOver }} />;
}

export function RequestCritiqueScreen({ route }: ScreenProps<'RequestCritique'>): ReactElement {
  const { providerId, rideId, insteadOf, clipId } = route.params ?? {};
  if (insteadOf && rideId) return <RequestInstead id={insteadOf} rideId={rideId} clipId={clipId} />;
  return <Request start={{ providerId, rideId, clipId, questions: '', passedOver: [] }} />;
}
