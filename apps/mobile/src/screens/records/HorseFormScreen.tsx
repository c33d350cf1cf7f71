import { HEIGHT_UNITS, HORSE_SEXES, type HeightUnit } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  ChoiceField,
  Row,
  Section,
  Segments,
  SwitchRow,
  TextField,
  useZodForm,
} from '../../components';
import { PhotoField } from '../../components/media';
import { disciplineOptions } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import {
  heightFrom,
  heightText,
  horseFormSchema,
  type HorseFormValues,
} from '../../lib/journal/forms';
import type { HorseEntry } from '../../lib/journal/types';
import { openTab, useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import { MissingRecord, useEntryAsOpened } from './gates';
import { RecordForm } from './RecordForm';

function valuesOf(horse: Partial<HorseEntry> = {}): HorseFormValues {
  const heightUnit = horse.heightUnit ?? 'hands';
  return {
    name: horse.name ?? '',
    breed: horse.breed ?? '',
    age: String(horse.birthYear ?? ''),
    sex: horse.sex ?? null,
    height: heightText(horse.heightCm, heightUnit),
    heightUnit,
    discipline: horse.discipline ?? null,
    level: horse.level ?? '',
    cautions: horse.cautions ?? '',
    notes: horse.notes ?? '',
    photoKey: horse.photoKey ?? null,
    retired: horse.retired ?? false,
  };
}

function HorseForm({ horse }: { horse?: HorseEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const form = useZodForm(horseFormSchema, valuesOf(horse));
  const { control } = form;
  const [unit, photoKey] = useWatch({ control, name: ['heightUnit', 'photoKey'] });

  function changeUnit(next: HeightUnit): void {
    const cm = heightFrom(form.getValues('height'), unit);
    if (cm) form.setValue('height', heightText(cm, next));
    form.setValue('heightUnit', next, { shouldDirty: true });
  }

  return (
    <RecordForm
      form={form}
      entry={horse}
      draftName={`horse/${horse?.id ?? 'new'}`}
      title={t(horse ? 'records.horse.edit' : 'records.horseForm.newTitle')}
      saveLabel={t('records.horseForm.save')}
      onSave={(journal, fields, seen) =>
        seen ? journal.update(seen, fields) : journal.create('horse', fields)
      }
      onDeleted={() => openTab(navigation, 'Horses')}
    >
      <TextField
        control={control}
        name="name"
        label={t('records.fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        optional
        control={control}
        name="discipline"
        label={t('records.fields.discipline')}
        options={disciplineOptions()}
      />
      <Section ruled title={t('records.horseForm.about')}>
        <PhotoField
          label={t('records.fields.photoKey')}
          value={photoKey}
          onChange={(key) => form.setValue('photoKey', key, { shouldDirty: true })}
        />
        <TextField
          control={control}
          name="breed"
          label={t('records.fields.breed')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="age"
          label={t('records.fields.birthYear')}
          inputMode="numeric"
        />
        <Row align="flex-start">
          <TextField
            grow
            control={control}
            name="height"
            label={t('records.fields.heightCm')}
            inputMode="decimal"
            placeholder={unit === 'cm' ? '157' : '15.2'}
          />
          <Segments
            label={t('records.horseForm.heightUnit')}
            options={HEIGHT_UNITS.map((value) => ({
              value,
              label: t(`records.horseForm.units.${value}`),
            }))}
            value={unit}
            onChange={changeUnit}
            style={styles.beside}
          />
        </Row>
        <ChoiceField
          optional
          control={control}
          name="sex"
          label={t('records.fields.sex')}
          options={HORSE_SEXES.map((value) => ({
            value,
            label: t(`records.horse.sexes.${value}`),
          }))}
        />
      </Section>
      <Section ruled title={t('records.horseForm.work')}>
        <TextField
          control={control}
          name="level"
          label={t('records.fields.level')}
          placeholder={t('records.horseForm.levelExample')}
        />
        <TextField
          multiline
          control={control}
          name="cautions"
          label={t('records.fields.cautions')}
          hint={t('records.horseForm.cautionsHint')}
        />
        <TextField
          multiline
          control={control}
          name="notes"
          label={t('records.fields.notes')}
          hint={t('records.horseForm.notesHint')}
        />
      </Section>
      {horse && (
        <Controller
          control={control}
          name="retired"
          render={({ field }) => (
            <SwitchRow
              label={t('records.fields.retired')}
              hint={t('records.horseForm.retiredHint')}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </RecordForm>
  );
}

export function HorseFormScreen({ route }: ScreenProps<'HorseForm'>): ReactElement {
  const horseId = route.params?.horseId;
  const horse = useEntryAsOpened('horse', horseId);
  return horseId && !horse ? <MissingRecord /> : <HorseForm key={horseId} horse={horse} />;
}

const useStyles = makeStyles(({ space, type }) => ({
  beside: { flex: 1, marginTop: type.label.lineHeight + space.sm },
}));
