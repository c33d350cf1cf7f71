import { critiquesApi, declineSchema, MAX_DECLINE_REASON_LENGTH } from '@railside/domain/critiques';
import { providerEarning } from '@railside/domain/wallet';
import { useState, type ReactElement } from 'react';
import { useCritiqueAction } from '../../api/critiques';
import {
  Button,
  Chip,
  Dialog,
  ErrorNotice,
  Notice,
  Row,
  TextField,
  useZodForm,
} from '../../components';
import { HorseCard } from '../../components/records';
import { BlockButton } from '../../components/safety/BlockButton';
import { useTranslation } from '../../i18n';
import { formatDayTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewForm } from '../reviews';
import { Byline, Footage, Passage, WriteUp, type CritiqueProps } from './parts';

const USUAL_REASONS = ['busy', 'video', 'discipline'] as const;

function Answer({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  const form = useZodForm(declineSchema, { reason: '' });
  const accept = useCritiqueAction(critiquesApi.accept);
  const decline = useCritiqueAction(critiquesApi.decline);
  const params = { id: critique.id };
  return (
    <>
      <ErrorNotice error={accept.error} />
      <Row gap="sm">
        <Button
          grow
          variant="secondary"
          label={t('critiques.decline.open')}
          onPress={() => setDeclining(true)}
        />
        <Button
          grow
          label={t('critiques.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate({ params })}
        />
      </Row>
      <Dialog
        visible={declining}
        keepsText
        destructive
        title={t('critiques.decline.title')}
        message={t('critiques.decline.message', { name: critique.riderName })}
        confirmLabel={t('critiques.decline.confirm')}
        busy={decline.isPending}
        error={decline.error}
        onConfirm={form.handleSubmit((body) => decline.mutate({ params, body }))}
        onClose={() => setDeclining(false)}
      >
        <Row wrap gap="sm">
          {USUAL_REASONS.map((reason) => (
            <Chip
              key={reason}
              label={t(`critiques.decline.${reason}.label`)}
              onPress={() =>
                form.setValue('reason', t(`critiques.decline.${reason}.text`), {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Row>
        <TextField
          control={form.control}
          name="reason"
          label={t('critiques.decline.reason')}
          multiline
          limit={MAX_DECLINE_REASON_LENGTH}
        />
      </Dialog>
    </>
  );
}

/** What the provider can do next with open work. */
export function ProviderActions({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (critique.status === 'requested') return <Answer critique={critique} />;
  return (
    <Button
      icon="mic-outline"
      label={t(
        critique.status === 'accepted' ? 'critiques.openStudio' : 'critiques.continueStudio',
      )}
      disabled={!critique.video}
      onPress={() => navigation.navigate('Studio', { critiqueId: critique.id })}
    />
  );
}

export function ProviderView({ critique }: CritiqueProps): ReactElement {
  const { t } = useTranslation();
  const { status, expiresAt, horse, riderId, riderName } = critique;
  const earning = expiresAt ? 'toEarn' : status === 'delivered' ? 'earned' : 'unearned';
  return (
    <>
      <Footage critique={critique} />
      <Byline
        critique={critique}
        name={riderName}
        note={t(`critiques.credits.${earning}`, { count: providerEarning(critique.priceCredits) })}
      />
      {!!expiresAt && (
        <Notice
          icon="time-outline"
          message={t(status === 'requested' ? 'critiques.answerBy' : 'critiques.dueBy', {
            when: formatDayTime(expiresAt),
          })}
        />
      )}
      <Passage title={t('critiques.riderAsks')} text={critique.questions} />
      <Passage title={t('critiques.decline.reason')} text={critique.declineReason} />
      <WriteUp critique={critique} />
      {status === 'delivered' && <ReviewForm itemId={critique.id} />}
      {horse && <HorseCard card={horse} />}
      <BlockButton id={riderId} name={riderName} />
    </>
  );
}
