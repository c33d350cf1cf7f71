import {
  PROVIDER_KINDS,
  applicationSchema,
  providersApi,
  type ProviderProfile,
} from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { askToNotify } from '../../api/notifications';
import { useProfileAction } from '../../api/providers';
import {
  Button,
  ChoiceField,
  Column,
  ErrorNotice,
  Notice,
  Row,
  Screen,
  StepBars,
  Text,
  useFormDraft,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { CertificatesField, useAttaching } from './CertificatesField';
import { DisciplinesField, PortraitField, ProfileTextField } from './ProfileFields';

const STEPS = [
  { name: 'work', fields: ['kind', 'disciplines'] },
  { name: 'introduction', fields: ['photoKey', 'background'] },
  { name: 'proof', fields: ['credentials'] },
] as const;

/** The application, one question a panel. After a rejection it starts from the `earlier` answers. */
export function ApplicationSteps({ earlier }: { earlier?: ProviderProfile }): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const form = useZodForm(applicationSchema, {
    kind: 'trainer',
    disciplines: [],
    ...earlier,
    photoKey: earlier?.photoKey ?? undefined,
  });
  const { control, trigger, handleSubmit } = form;
  const draft = useFormDraft(`application/${earlier?.appliedAt ?? 'first'}`, form);
  const apply = useProfileAction(providersApi.apply, () => {
    draft.clear();
    // The decision, and then each request for work, comes as a notification.
    void askToNotify();
  });
  const attaching = useAttaching(form);
  const step = STEPS[index] ?? STEPS[0];
  const last = index === STEPS.length - 1;

  async function next(): Promise<void> {
    if (last) await handleSubmit((body) => apply.mutate({ body }))();
    else if (await trigger(step.fields, { shouldFocus: true })) setIndex(index + 1);
  }

  return (
    <Screen
      footer={
        <Row>
          {index > 0 && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => setIndex(index - 1)}
            />
          )}
          <Button
            grow
            label={t(last ? 'providers.application.send' : 'common.continue')}
            busy={apply.isPending}
            disabled={last && attaching.isPending}
            onPress={next}
          />
        </Row>
      }
    >
      <StepBars step={index + 1} of={STEPS.length} />
      <Column gap="gutter" key={step.name}>
        <Column gap="sm">
          <Text variant="title">{t(`providers.application.${step.name}.title`)}</Text>
          <Text color="secondary">{t(`providers.application.${step.name}.message`)}</Text>
        </Column>
        {!!earlier?.statusReason && (
          <Notice
            tone="waiting"
            title={t('providers.application.toCorrect')}
            message={earlier.statusReason}
          />
        )}
        {step.name === 'work' && (
          <>
            <ChoiceField
              control={control}
              name="kind"
              label={t('providers.application.kind')}
              options={PROVIDER_KINDS.map((value) => ({
                value,
                label: t(`providers.kinds.${value}`),
              }))}
            />
            <DisciplinesField control={control} name="disciplines" />
          </>
        )}
        {step.name === 'introduction' && (
          <>
            <PortraitField control={control} name="photoKey" />
            <ProfileTextField control={control} name="background" />
          </>
        )}
        {step.name === 'proof' && (
          <>
            <ProfileTextField control={control} name="credentials" />
            <CertificatesField form={form} attaching={attaching} />
          </>
        )}
        <ErrorNotice error={apply.error} />
      </Column>
    </Screen>
  );
}
