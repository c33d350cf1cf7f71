import {
  CARE_TYPES,
  hasNamedSchedules,
  nextCareDate,
  REPEAT_UNITS,
  USUAL_REPEAT,
  type CareType,
  type Repeat,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useCare, useEntry, useHorse } from '../../api/journal';
import { askToNotify } from '../../api/notifications';
import {
  Card,
  ChipGroup,
  Column,
  DateField,
  Field,
  NumberField,
  Row,
  Segments,
  SwitchRow,
  Text,
  TextField,
  useZodForm,
} from '../../components';
import { CARE_ICONS } from '../../components/records/CareDue';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { useTranslation } from '../../i18n';
import { calendarDate, formatDate, joinDetails } from '../../i18n/format';
import { careFormSchema } from '../../lib/journal/forms';
import type { CareEntry, HorseEntry } from '../../lib/journal/types';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { MissingRecord, useEntryAsOpened } from './gates';
import { RecordForm } from './RecordForm';

function repeatValues(repeat: Repeat | null | undefined) {
  return { repeats: !!repeat, count: repeat?.count ?? 12, unit: repeat?.unit ?? 'month' };
}

function CareForm({ horse, care }: { horse: HorseEntry; care?: CareEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const history = useCare(horse.id);
  const live = useEntry('care', care?.id);
  const usualRepeat = (type: CareType): Repeat | null =>
    history.find((entry) => entry.type === type)?.repeat ?? USUAL_REPEAT[type];

  const form = useZodForm(careFormSchema, {
    horseId: horse.id,
    type: care?.type ?? 'farrier',
    careDate: care?.careDate ?? calendarDate(),
    title: care?.title ?? '',
    note: care?.note ?? '',
    ...repeatValues(care ? care.repeat : usualRepeat('farrier')),
  });
  const { control } = form;
  const values = useWatch({ control });
  const { type = 'farrier', repeats = false } = values;
  const draft = careFormSchema.safeParse(values).data;

  function chooseType(next: CareType): void {
    const repeat = !care && repeatValues(usualRepeat(next));
    form.reset({ ...form.getValues(), type: next, ...repeat }, { keepDefaultValues: true });
  }

  return (
    <RecordForm
      form={form}
      title={joinDetails(t(care ? 'records.care.edit' : 'records.care.add'), horse.name)}
      saveLabel={t('common.save')}
      onSave={async (journal, fields) => {
        await (care ? journal.update(care, fields) : journal.create('care', fields));
        if (fields.repeat || fields.careDate > calendarDate()) void askToNotify();
      }}
      deletion={
        care && {
          entry: care,
          label: t('records.care.delete'),
          title: t('records.care.deleteTitle'),
          message: t('records.care.deleteMessage'),
          onDeleted: navigation.goBack,
        }
      }
    >
      {live && <KeptTextNotice entry={live} onSettled={navigation.goBack} />}
      <Field label={t('records.fields.type')}>
        <ChipGroup
          label={t('records.fields.type')}
          options={CARE_TYPES.map((value) => ({
            value,
            icon: CARE_ICONS[value],
            label: t(`records.care.types.${value}`),
          }))}
          selected={type}
          onPress={chooseType}
        />
      </Field>
      <DateField
        control={control}
        name="careDate"
        label={t('records.fields.careDate')}
        hint={t('records.care.dateHint')}
      />
      <TextField
        optional
        control={control}
        name="title"
        label={t('records.care.title')}
        hint={hasNamedSchedules(type) ? t('records.care.titleHint') : undefined}
      />
      <Card>
        <SwitchRow
          label={t('records.fields.repeat')}
          hint={t('records.care.repeatHint')}
          value={repeats}
          onChange={(on) => form.setValue('repeats', on, { shouldDirty: true })}
        />
        {repeats && (
          <Field label={t('records.care.repeatEvery')}>
            <Row align="flex-start">
              <NumberField
                grow
                hideLabel
                control={control}
                name="count"
                label={t('records.care.repeatEvery')}
              />
              <Controller
                control={control}
                name="unit"
                render={({ field }) => (
                  <Column>
                    <Segments
                      label={t('records.care.repeatUnit')}
                      options={REPEAT_UNITS.map((value) => ({
                        value,
                        label: t(`records.care.units.${value}`),
                      }))}
                      value={field.value}
                      onChange={field.onChange}
                    />
                  </Column>
                )}
              />
            </Row>
          </Field>
        )}
        {draft?.repeat && (
          <Text variant="label" color="accent">
            {t('records.care.nextDue', {
              date: formatDate(nextCareDate(draft.careDate, draft.repeat)),
            })}
          </Text>
        )}
      </Card>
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

export function CareFormScreen({ route }: ScreenProps<'CareForm'>): ReactElement {
  const { horseId, careId } = route.params;
  const horse = useHorse(horseId);
  const care = useEntryAsOpened('care', careId);
  if (!horse || (careId && !care)) return <MissingRecord />;
  return <CareForm key={careId} horse={horse} care={care} />;
}
