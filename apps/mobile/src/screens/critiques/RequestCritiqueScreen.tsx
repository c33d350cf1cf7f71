import {
  critiqueRequestSchema,
  critiquesApi,
  MAX_QUESTIONS_LENGTH,
} from '@railside/domain/critiques';
import { useMemo, useState, type ReactElement } from 'react';
import { hasCode } from '../../api/client';
import { useCritiqueAction } from '../../api/critiques';
import { useJournalLoaded, useRides } from '../../api/journal';
import { useProvider } from '../../api/providers';
import { useWallet } from '../../api/wallet';
import {
  Button,
  EmptyState,
  ErrorNotice,
  GradientFrame,
  LoadingState,
  Notice,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  TextField,
  useDiscardGuard,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { ProviderChoices, ProviderPicker, RidePicker } from './pickers';

const questionsSchema = critiqueRequestSchema.pick({ questions: true });

function Cost({ price, available }: { price: number; available?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientFrame>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="button">{t('critiques.request.held', { count: price })}</Text>
        {available !== undefined && (
          <Text variant="detail" color={available < price ? 'waiting' : 'secondary'}>
            {available < price
              ? t('critiques.request.have', { count: available })
              : t('critiques.request.after', { count: available - price })}
          </Text>
        )}
      </Row>
      <Text variant="detail" color="secondary">
        {t('critiques.request.terms')}
      </Text>
    </GradientFrame>
  );
}

function NoRides({ uploading }: { uploading: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useJournalLoaded()) return <LoadingState compact />;
  if (uploading)
    return <Notice icon="cloud-upload-outline" message={t('critiques.request.uploading')} />;
  return (
    <EmptyState compact icon="videocam-outline" title={t('critiques.request.noRides')}>
      <Button
        small
        variant="secondary"
        label={t('critiques.request.upload')}
        onPress={() => navigation.navigate('RideForm', { withVideo: true })}
      />
    </EmptyState>
  );
}

interface FormProps {
  providerId: string;
  rideId: string | undefined;
  onProvider: (providerId: string) => void;
}

function RequestForm({ providerId, rideId: givenRideId, onProvider }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const provider = useProvider(providerId);
  const available = useWallet().data?.available;
  const allRides = useRides();
  const rides = useMemo(
    () => allRides.filter((each) => each.uploadState === 'uploaded'),
    [allRides],
  );
  const [rideId, setRideId] = useState(givenRideId);
  const ride = rideId ? rides.find(({ id }) => id === rideId) : rides[0];
  const form = useZodForm(questionsSchema, { questions: '' });
  const guard = useDiscardGuard(form.formState.isDirty);
  const send = useCritiqueAction(critiquesApi.request, ({ id }) => {
    guard.release();
    navigation.replace('Critique', { critiqueId: id });
  });

  const price = provider.data?.critiquePrice;
  const submit = form.handleSubmit(({ questions }) => {
    if (ride)
      send.mutate({ body: { providerId, rideId: ride.id, questions, priceCredits: price } });
  });
  const refusedForCredits = hasCode(send.error, 'not_enough_credits');
  const missing = (price ?? 0) - (available ?? 0);

  const footer = (
    <>
      {!refusedForCredits && <ErrorNotice error={send.error} onRetry={submit} />}
      {refusedForCredits && missing > 0 ? (
        <>
          <Notice
            tone="fault"
            icon="wallet-outline"
            title={t('common.errors.not_enough_credits')}
            message={t('critiques.request.missing', { count: missing })}
          />
          <Button
            label={t('critiques.request.buy')}
            onPress={() => navigation.navigate('BuyCredits')}
          />
        </>
      ) : (
        <Button
          label={t('critiques.request.confirm')}
          disabled={!ride || price === undefined}
          busy={send.isPending}
          onPress={submit}
        />
      )}
    </>
  );

  return (
    <Screen title={t('critiques.request.title')} footer={footer}>
      <QueryView compact query={provider}>
        {(value) => <ProviderPicker value={value} onChange={onProvider} />}
      </QueryView>
      <Section title={t('critiques.ride')}>
        {ride ? (
          <RidePicker rides={rides} value={ride} onChange={setRideId} />
        ) : (
          <NoRides
            uploading={allRides.some(
              ({ uploadState }) => uploadState === 'queued' || uploadState === 'uploading',
            )}
          />
        )}
      </Section>
      <TextField
        control={form.control}
        name="questions"
        label={t('critiques.request.questions')}
        placeholder={t('critiques.request.questionsHint')}
        optional
        multiline
        limit={MAX_QUESTIONS_LENGTH}
      />
      {price !== undefined && <Cost price={price} available={available} />}
      {guard.dialog}
    </Screen>
  );
}

export function RequestCritiqueScreen({ route }: ScreenProps<'RequestCritique'>): ReactElement {
  const { t } = useTranslation();
  const [providerId, setProviderId] = useState(route.params?.providerId);
  if (providerId) {
    return (
      <RequestForm
        providerId={providerId}
        rideId={route.params?.rideId}
        onProvider={setProviderId}
      />
    );
  }
  return (
    <Screen title={t('critiques.request.pickProvider')}>
      <ProviderChoices onPick={setProviderId} />
    </Screen>
  );
}
