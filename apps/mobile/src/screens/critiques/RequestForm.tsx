import {
  critiqueRequestSchema,
  critiquesApi,
  MAX_QUESTIONS_LENGTH,
} from '@railside/domain/critiques';
import { mustBeCut } from '@railside/domain/media';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '../../api/client';
import { useCritique, useCritiqueAction, useOpenCritique } from '../../api/critiques';
import { useJournalLoaded, useRides } from '../../api/journal';
import { useProvider } from '../../api/providers';
import { useWallet } from '../../api/wallet';
import {
  Button,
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
  useFormDraft,
  useZodForm,
} from '../../components';
import { EmptyJournal } from '../../components/records/EmptyJournal';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { ProviderPicker, RidePicker } from './pickers';

/** An empty `rideId` stands for the newest ride that can be sent whole. */
const formSchema = critiqueRequestSchema.pick({ questions: true }).extend({ rideId: z.string() });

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

function isOnItsWay(ride: RideEntry | undefined): boolean {
  return ride?.uploadState === 'queued' || ride?.uploadState === 'uploading';
}

function NoRides({ uploading }: { uploading: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useJournalLoaded()) return <LoadingState compact />;
  if (uploading)
    return <Notice icon="cloud-upload-outline" message={t('critiques.request.uploading')} />;
  return (
    <EmptyJournal compact icon="videocam-outline" title={t('critiques.request.noRides')}>
      <Button
        small
        variant="secondary"
        label={t('critiques.request.upload')}
        onPress={() => navigation.navigate('RideForm', { withVideo: true })}
      />
    </EmptyJournal>
  );
}

interface OpenRequestProps {
  critiqueId: string;
  /** What the form holds now. */
  questions: string;
  onLeave: (critiqueId: string) => void;
}

/** Stands in for Send when the provider already has the ride, as after a lost answer. */
function OpenRequest({ critiqueId, questions, onLeave }: OpenRequestProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sent = useCritique(critiqueId).data?.questions;
  // Questions that the request doesn't hold stay in the form, behind it.
  const nothingToLose = !questions || questions === sent;
  return (
    <>
      <Notice
        title={t('critiques.errors.already_requested')}
        message={t('critiques.request.heldOnce')}
      />
      <Button
        label={t('critiques.request.seeOpen')}
        onPress={() =>
          nothingToLose ? onLeave(critiqueId) : navigation.navigate('Critique', { critiqueId })
        }
      />
    </>
  );
}

/** Stands in for Send while the chosen ride is a replay. */
function CutFirst({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice icon="cut-outline" message={t('critiques.errors.cut_first')} />
      <Button
        label={t('player.cut.action')}
        onPress={() => navigation.navigate('CutRide', { rideId })}
      />
    </>
  );
}

/** What the form was opened with. */
export interface RequestStart {
  providerId?: string;
  rideId?: string;
  /** A part that has been cut since, which takes the place of the ride that was chosen. */
  clipId?: string;
  questions: string;
  /** The ids of providers who are not offered. */
  passedOver: readonly string[];
}

interface FormProps {
  start: RequestStart;
  providerId: string;
  onProvider: (providerId: string) => void;
}

export function RequestForm({ start, providerId, onProvider }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const provider = useProvider(providerId);
  const available = useWallet().data?.available;
  const allRides = useRides();
  const rides = useMemo(
    () => allRides.filter((each) => each.uploadState === 'uploaded' && !each.uploadFault),
    [allRides],
  );
  const form = useZodForm(formSchema, { rideId: start.rideId ?? '', questions: start.questions });
  const [rideId, typed] = useWatch({ control: form.control, name: ['rideId', 'questions'] });
  const chosen = allRides.find(({ id }) => id === rideId);
  const ride = rideId
    ? rides.find(({ id }) => id === rideId)
    : (rides.find((each) => !mustBeCut(each)) ?? rides[0]);
  const { clipId } = start;
  useEffect(() => {
    if (clipId) form.setValue('rideId', clipId, { shouldDirty: true });
  }, [form, clipId]);
  const draft = useFormDraft(`critique-request/${start.rideId ?? start.providerId ?? ''}`, form);
  const guard = useDiscardGuard(form.formState.isDirty, draft);
  function leaveFor(critiqueId: string): void {
    guard.release();
    navigation.replace('Critique', { critiqueId });
  }
  const send = useCritiqueAction(critiquesApi.request, ({ id }) => leaveFor(id));
  const open = useOpenCritique(ride?.id, providerId);

  const price = provider.data?.critiquePrice;
  const submit = form.handleSubmit(({ questions }) => {
    if (ride)
      send.mutate({ body: { providerId, rideId: ride.id, questions, priceCredits: price } });
  });
  const refusedForCredits = hasCode(send.error, 'not_enough_credits');
  const missing = (price ?? 0) - (available ?? 0);

  const sending = (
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

  const alreadyOpen = send.isPending || send.isSuccess ? undefined : open;
  const footer = alreadyOpen ? (
    <OpenRequest critiqueId={alreadyOpen.id} questions={typed?.trim() ?? ''} onLeave={leaveFor} />
  ) : ride && mustBeCut(ride) ? (
    <CutFirst rideId={ride.id} />
  ) : (
    sending
  );

  return (
    <Screen title={t('critiques.request.title')} footer={footer}>
      <QueryView compact query={provider}>
        {(value) => (
          <ProviderPicker value={value} except={start.passedOver} onChange={onProvider} />
        )}
      </QueryView>
      <Section title={t('critiques.ride')}>
        {ride || (rides.length > 0 && !isOnItsWay(chosen)) ? (
          <RidePicker
            rides={rides}
            value={ride}
            onChange={(id) => form.setValue('rideId', id, { shouldDirty: true })}
          />
        ) : chosen?.clip && isOnItsWay(chosen) ? (
          <Notice icon="cut-outline" message={t('player.cut.cutting')} />
        ) : (
          <NoRides uploading={allRides.some(isOnItsWay)} />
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
      {price !== undefined && !alreadyOpen && <Cost price={price} available={available} />}
      {guard.dialog}
    </Screen>
  );
}
