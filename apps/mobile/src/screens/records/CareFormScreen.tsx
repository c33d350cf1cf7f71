import {
  CARE_STATUSES,
  CARE_TYPES,
  careStatus,
  hasNamedSchedules,
  USUAL_REPEAT,
  type CareType,
  type Repeat,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useAttachments, useCare, useEntry, useHorse } from '../../api/journal';
import { askToNotify } from '../../api/notifications';
import {
  ChipGroup,
  ChoiceField,
  DateField,
  Field,
  TextField,
  useZodForm,
  NumberField,
} from '../../components';
import { CARE_ICONS } from '../../components/records/CareDue';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { newId } from '../../device/system/ids';
import { useTranslation } from '../../i18n';
import { calendarDate, joinDetails } from '../../i18n/format';
import { createCare, discardAttachments } from '../../lib/journal/careAttachments';
import { careFormSchema, isStillToCome } from '../../lib/journal/forms';
import type { CareEntry, HorseEntry } from '../../lib/journal/types';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Attachments } from './attachments/Attachments';
import { CourseFields } from './care/CourseFields';
import { RepeatFields } from './care/RepeatFields';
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
    history.find((entry) => entry.type === type && entry.repeat)?.repeat ?? USUAL_REPEAT[type];

  const form = useZodForm(careFormSchema, {
    horseId: horse.id,
    type: care?.type ?? 'farrier',
    careDate: care?.careDate ?? calendarDate(),
    status: care ? careStatus(care) : 'done',
    endsSchedule: care?.endsSchedule ?? false,
    title: care?.title ?? '',
    note: care?.note ?? '',
    cost: care?.cost ?? null,
    dose: care?.course?.dose ?? '',
    days: care?.course?.days ?? 1,
    times: care?.course?.times ?? [],
    attached: [],
    ...repeatValues(care ? care.repeat : usualRepeat('farrier')),
  });
  const { control } = form;
  const [type, careDate, repeats] = useWatch({ control, name: ['type', 'careDate', 'repeats'] });
  const attached = useWatch({ control, name: 'attached' }) ?? [];
  const attachments = useAttachments(care?.id).filter(({ id }) => care ?? attached.includes(id));

  function chooseType(next: CareType): void {
    const repeat = !care && repeatValues(usualRepeat(next));
    form.reset({ ...form.getValues(), type: next, ...repeat }, { keepDefaultValues: true });
  }

  return (
    <RecordForm
      form={form}
      entry={care}
      draftName={care ? `care/${care.id}` : `care/new/${horse.id}`}
      movingDefaults={['careDate']}
      title={joinDetails(t(care ? 'records.care.edit' : 'records.care.add'), horse.name)}
      saveLabel={t('common.save')}
      onSave={async (journal, { attached: _ids, ...fields }, seen) => {
        await (seen
          ? journal.update(seen, fields)
          : createCare(journal, newId(), fields, attached));
        if (fields.repeat || fields.status === 'booked' || fields.course?.times.length)
          void askToNotify();
      }}
      onDiscard={(journal) => discardAttachments(journal, attached)}
      onDeleted={navigation.goBack}
    >
      {live && <KeptTextNotice entry={live} onChanged={navigation.goBack} />}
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
      {!isStillToCome(careDate) && (
        <ChoiceField
          control={control}
          name="status"
          label={t('records.fields.status')}
          options={CARE_STATUSES.map((value) => ({
            value,
            label: t(`records.care.statuses.${value}`),
          }))}
        />
      )}
      <TextField
        optional
        control={control}
        name="title"
        label={t(type === 'medication' ? 'records.care.course.name' : 'records.care.title')}
        hint={hasNamedSchedules(type) && repeats ? t('records.care.titleHint') : undefined}
      />
      {type === 'medication' && <CourseFields control={control} />}
      <NumberField
        optional
        decimal
        control={control}
        name="cost"
        label={t('records.fields.cost')}
      />
      <Field optional label={t('files.attachments')}>
        <Attachments
          attachments={attachments}
          to={{ careId: care?.id, horseId: horse.id }}
          hint={t('files.careHint')}
          onAdded={(id) => {
            if (!care) form.setValue('attached', [...attached, id], { shouldDirty: true });
          }}
        />
      </Field>
      <RepeatFields control={control} others={history.filter(({ id }) => id !== care?.id)} />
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
