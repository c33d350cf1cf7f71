import {
  isTimed,
  recentNames,
  RESULT_SCALES,
  testOf,
  type RideFields,
} from '@railside/domain/records';
import { createContext, useContext, useMemo, useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useHorse, useRides } from '../../../api/journal';
import {
  Button,
  Card,
  Chip,
  ChoiceField,
  Column,
  NumberField,
  Row,
  TextField,
} from '../../../components';
import { disciplineOptions } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';
import { holdsResult, type ResultValues } from '../../../lib/journal/resultForm';
import type { PlanEntry } from '../../../lib/journal/types';
import type { RideControl } from './controls';
import { DivisionFields, RunFields } from './RunFields';

const NAMES_OFFERED = 4;

const NAME_OF = {
  venue: (ride: RideFields) => ride.result?.venue,
  test: testOf,
  showClass: testOf,
};

/** The plan whose venue and class are saved if their fields are left empty. */
export const PlanOfRide = createContext<PlanEntry | undefined>(undefined);

/** Offers the names used before, as one spelling keeps results together. */
export function NameField({
  control,
  name,
  label,
}: RideControl & { name: keyof typeof NAME_OF; label: string }): ReactElement {
  const { field } = useController({ control, name });
  const horseId = useWatch({ control, name: 'horseId' });
  const plan = useContext(PlanOfRide);
  const planned = { venue: plan?.venue, showClass: plan?.title, test: null }[name];
  const rides = useRides((name !== 'venue' && horseId) || undefined);
  const names = useMemo(() => recentNames(rides, NAME_OF[name], NAMES_OFFERED), [rides, name]);
  return (
    <Column gap="sm">
      <TextField control={control} name={name} label={label} placeholder={planned ?? undefined} />
      {!field.value && !planned && names.length > 0 && (
        <Row wrap gap="sm">
          {names.map((each) => (
            <Chip key={each} label={each} onPress={() => field.onChange(each)} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** Open for a show, and a tap away for any other ride. */
export function ResultFields({ control }: RideControl): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control }) as ResultValues & Pick<RideFields, 'type' | 'horseId'>;
  const { resultDiscipline: discipline, noTime } = values;
  const isShow = values.type === 'show';
  const ofHorse = useHorse(values.horseId)?.discipline;
  const { errors } = useFormState({ control, name: 'divisionGapsSec' });
  const [wanted, setWanted] = useState(false);
  const [more, setMore] = useState(false);
  const filled = holdsResult(values, isShow);
  // Once open it stays open, also while its only field is being retyped.
  if (filled && !wanted) setWanted(true);
  if (!wanted && !isShow) {
    return (
      <Button
        variant="secondary"
        icon="trophy-outline"
        label={t('records.rideForm.addResult')}
        onPress={() => setWanted(true)}
      />
    );
  }

  const timed = !!discipline && isTimed(discipline);
  const unit = discipline ? RESULT_SCALES[discipline].unit : 'score';
  const expanded = more || !!errors.divisionGapsSec;
  const disciplines = (
    <ChoiceField
      control={control}
      name="resultDiscipline"
      label={t('records.rideForm.resultDiscipline')}
      options={disciplineOptions()}
    />
  );
  const ownDiscipline = !!ofHorse && (ofHorse === discipline || expanded);
  return (
    <Card>
      {!ownDiscipline && disciplines}
      {!(timed && noTime) && (
        <NumberField
          decimal
          control={control}
          name="resultValue"
          label={t(`records.rideForm.value.${unit}`)}
        />
      )}
      {timed && <RunFields control={control} values={values} />}
      <NameField control={control} name="venue" label={t('records.fields.venue')} />
      <NameField
        control={control}
        name={isShow ? 'showClass' : 'test'}
        label={t('records.rideForm.showTitle')}
      />
      <NumberField control={control} name="placing" label={t('results.placing')} />
      {expanded && timed && <DivisionFields control={control} values={values} />}
      {expanded && ownDiscipline && disciplines}
      {!expanded && (timed || ownDiscipline) && (
        <Button small variant="plain" label={t('records.more')} onPress={() => setMore(true)} />
      )}
    </Card>
  );
}
