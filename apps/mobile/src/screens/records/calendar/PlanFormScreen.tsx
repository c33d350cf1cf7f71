import { journalDateSchema } from '@railside/domain/records';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useEntry } from '../../../api/journal';
import {
  ChoiceField,
  DateField,
  Field,
  NumberField,
  TextField,
  useZodForm,
  WeekStrip,
} from '../../../components';
import { HorsePicker } from '../../../components/records';
import { KeptTextNotice } from '../../../components/records/KeptTextNotice';
import { rideTypeOptions } from '../../../components/records/labels';
import { useToday } from '../../../components/records/useToday';
import { useJournal } from '../../../context/journal';
import { useTranslation } from '../../../i18n';
import { planFormSchema, type PlanFormValues } from '../../../lib/journal/forms';
import { newRideValues } from '../../../lib/journal/rideDraft';
import type { PlanEntry } from '../../../lib/journal/types';
import type { ScreenProps } from '../../../navigation/routes';
import { MissingRecord, useEntryAsOpened } from '../gates';
import { RecordForm } from '../RecordForm';

function PlanForm({
  plan,
  route,
  navigation,
}: ScreenProps<'PlanForm'> & { plan?: PlanEntry }): ReactElement {
  const { t } = useTranslation();
  const journal = useJournal();
  const today = useToday();
  const live = useEntry('plan', plan?.id);
  const [initial] = useState((): PlanFormValues => {
    const planDate = plan?.planDate ?? journalDateSchema.catch(today).parse(route.params?.date);
    const usual = plan ?? newRideValues(journal, today, { horseId: route.params?.horseId });
    return {
      planDate,
      horseId: usual.horseId ?? null,
      type: usual.type ?? null,
      minutes: plan?.minutes ?? null,
      title: plan?.title ?? '',
      venue: plan?.venue ?? '',
      note: plan?.note ?? '',
      alsoOn: [],
    };
  });
  const form = useZodForm(planFormSchema, initial);
  const { control } = form;
  const [planDate, type] = useWatch({ control, name: ['planDate', 'type'] });
  const horse = useController({ control, name: 'horseId' }).field;
  const alsoOn = useController({ control, name: 'alsoOn' }).field;
  // If saving fails part-way, trying again must not plan a day twice.
  const savedDays = useRef(new Set<string>());

  function toggleDay(date: string): void {
    const others = alsoOn.value.filter((other) => other !== date);
    alsoOn.onChange(others.length < alsoOn.value.length ? others : [...others, date]);
  }

  return (
    <RecordForm
      form={form}
      entry={plan}
      draftName={`plan/${plan?.id ?? 'new'}`}
      movingDefaults={['horseId', 'planDate', 'type']}
      title={t(plan ? 'plans.edit' : 'plans.add')}
      saveLabel={t('plans.save')}
      onSave={async (_, { alsoOn: moreDays, ...fields }, seen) => {
        if (seen) return journal.update(seen, fields);
        for (const day of [fields.planDate, ...moreDays]) {
          if (!savedDays.current.has(day))
            await journal.create('plan', { ...fields, planDate: day });
          savedDays.current.add(day);
        }
      }}
      onDeleted={navigation.goBack}
    >
      {live && <KeptTextNotice entry={live} onChanged={navigation.goBack} />}
      <HorsePicker value={horse.value} onChange={horse.onChange} />
      <ChoiceField
        control={control}
        name="type"
        label={t('records.fields.type')}
        options={rideTypeOptions()}
      />
      <DateField
        control={control}
        name="planDate"
        label={t('records.fields.planDate')}
        min={today}
      />
      {!plan && (
        <Field optional label={t('plans.alsoOn')}>
          <WeekStrip start={planDate} selected={[planDate, ...alsoOn.value]} onSelect={toggleDay} />
        </Field>
      )}
      <TextField
        optional
        control={control}
        name="title"
        label={t(type === 'show' ? 'records.rideForm.showTitle' : 'plans.focus')}
      />
      {type === 'show' && (
        <TextField optional control={control} name="venue" label={t('records.fields.venue')} />
      )}
      <NumberField optional control={control} name="minutes" label={t('records.fields.minutes')} />
      <TextField
        optional
        multiline
        control={control}
        name="note"
        label={t('records.fields.note')}
      />
    </RecordForm>
  );
}

export function PlanFormScreen(props: ScreenProps<'PlanForm'>): ReactElement {
  const planId = props.route.params?.planId;
  const plan = useEntryAsOpened('plan', planId);
  return planId && !plan ? <MissingRecord /> : <PlanForm key={planId} plan={plan} {...props} />;
}
