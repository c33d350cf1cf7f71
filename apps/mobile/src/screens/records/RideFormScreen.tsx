import { exercisesFor } from '@railside/domain/records';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useHorse, useHorses, useJournalLoaded } from '../../api/journal';
import {
  ChipGroup,
  ChoiceField,
  Field,
  LoadingState,
  Screen,
  TextField,
  toast,
  useZodForm,
} from '../../components';
import { RideVideoField, useDroppingPicks } from '../../components/media';
import { HorsePicker } from '../../components/records';
import { exerciseName, horseLabel, rideTypeOptions } from '../../components/records/labels';
import { useJournal } from '../../context/journal';
import { followClips, laterRun } from '../../lib/journal/outing';
import { logRide, planFor } from '../../lib/journal/plans';
import { timedMinutes, type RideTimer } from '../../lib/journal/timer';
import { useRideTimer } from '../../services/journal/rideTimer';
import { useOfferedVideos, useRiderUploads, useUploadsOpened } from '../../services/uploads/hooks';
import { useTranslation } from '../../i18n';
import { calendarDate, formatDay, joinDetails } from '../../i18n/format';
import { rideFormSchema, type RideFormResult, type RideFormValues } from '../../lib/journal/forms';
import type { Journal } from '../../lib/journal/journal';
import {
  followChoice,
  newRideValues,
  rideValues,
  nextRunValues,
} from '../../lib/journal/rideDraft';
import type { RideEntry } from '../../lib/journal/types';
import type { ScreenProps } from '../../navigation/routes';
import { MissingRecord, useEntryAsOpened } from './gates';
import { RecordForm } from './RecordForm';
import { FeelField, MinutesField, WhenField } from './ride/controls';
import { OutingFields } from './ride/OutingFields';
import { PractisedField } from './ride/PractisedField';
import { PlanOfRide, ResultFields } from './ride/ResultFields';
import { savedText } from './ride/savedText';

interface Props extends ScreenProps<'RideForm'> {
  ride?: RideEntry;
  /** The stopped timer that a new ride comes from. */
  timer?: RideTimer;
}

/** The form's first values, and the name of its draft. Each way in keeps a draft of its own. */
function openingOf(journal: Journal, { ride, timer, route }: Props): [RideFormValues, string] {
  if (ride) return [rideValues(journal, ride), ride.id];
  const earlier = journal.get('ride', route.params?.afterId ?? '');
  if (earlier) return [nextRunValues(journal, earlier), `after/${earlier.id}`];
  if (!timer) return [newRideValues(journal, calendarDate(), route.params ?? {}), 'new'];
  const usual = newRideValues(journal, calendarDate(timer.startedAt), timer);
  const minutes = timedMinutes(timer, Date.now()) ?? usual.minutes;
  // If its horse has been deleted meanwhile, the ride must not go to another.
  const horseId = timer.horseId ?? usual.horseId;
  return [{ ...usual, horseId, minutes, workedOn: timer.workedOn }, `timed/${timer.startedAt}`];
}

function RideForm(props: Props): ReactElement {
  const { ride, timer, route } = props;
  const { t } = useTranslation();
  const journal = useJournal();
  const videos = useOfferedVideos();
  const clipIds = videos.map(({ clipId, fileId }) => clipId ?? fileId);
  const [[opening, draftName]] = useState(() => openingOf(journal, props));
  // Runs that were added only after the form had opened would count as newer than its draft.
  const [initial] = useState<RideFormValues>(() =>
    ride || clipIds.length < 2 ? opening : followClips({ ...opening, type: 'show' }, clipIds),
  );
  const { changeTimer } = useRideTimer();
  const form = useZodForm(rideFormSchema, initial);
  const { control } = form;
  const [horseId, type, ticked] = useWatch({ control, name: ['horseId', 'type', 'exercises'] });
  const exercises = new Set([...exercisesFor(useHorse(horseId)?.discipline), ...(ticked ?? [])]);
  // If a later step of saving fails, trying again must not log the ride twice.
  const [loggedId, setLoggedId] = useState<string>();
  const uploads = useRiderUploads();
  const [runs, rideDate] = useWatch({ control, name: ['runs', 'rideDate'] });
  const plan = ride ? undefined : planFor(journal, { rideDate, horseId, type });
  const outing = runs.length > 0;
  const [videoFirst] = useState(!!route.params?.withVideo || videos.length > 0);
  const videoField = !ride && !outing && <RideVideoField />;
  const [typeChosen, setTypeChosen] = useState(false);
  useDroppingPicks(!ride);

  function choose(choice: Pick<RideFormValues, 'horseId' | 'type'>): void {
    form.reset(followChoice(journal, form.getValues(), choice, draftName === 'new'), {
      keepDefaultValues: true,
    });
  }

  const matchRunsToClips = useEffectEvent((): void => {
    const values = form.getValues();
    const next = followClips(values, clipIds);
    // Saving empties the tray, which must not undo the runs of a form that is on its way out.
    if (ride || loggedId || next === values) return;
    form.reset(next, { keepDefaultValues: true });
    if (values.runs.length === 0 && !typeChosen) choose({ type: 'show' });
  });
  useEffect(() => matchRunsToClips(), [videos, runs]);

  /** A new ride has one draft, which may be of another horse or day than the one just asked for. */
  function describeDraft({ horseId: id, rideDate: date }: RideFormValues): string {
    return joinDetails(horseLabel(id, journal.get('horse', id ?? '')), formatDay(date));
  }

  async function save(
    _: Journal,
    { nextTime, runs: logged, ...fields }: RideFormResult,
    seen?: RideEntry,
  ): Promise<void> {
    const existing = seen ?? journal.get('ride', loggedId ?? '');
    if (existing) await journal.update(existing, fields);
    const rideId = existing?.id ?? (await logRide(journal, fields));
    setLoggedId(rideId);
    if (timer) await changeTimer(timer, () => null);
    const videoRefusal =
      !ride &&
      (await uploads.attach(async ({ fileId, clipId = fileId }, index) => {
        if (index === 0) return rideId;
        const run = logged.find((each) => each.clipId === clipId);
        const later = laterRun(journal.get('ride', rideId) ?? fields, run, index);
        // A run takes its clip's id, so that a second try does not log it twice.
        return journal.get('ride', clipId)?.id ?? journal.create('ride', later, clipId);
      }));
    if (nextTime) await journal.create('checklist', { horseId: fields.horseId, text: nextTime });
    // One toast replaces another, and a missing video matters more than the week's total.
    if (videoRefusal) toast.error(videoRefusal);
    else if (outing) toast.success(t('clips.outing.saved', { runs: runs.length }));
    else if (!ride) toast.success(t('records.rideForm.saved'), savedText(journal, rideId));
  }

  const results = (
    <PlanOfRide value={plan}>
      {outing ? (
        <OutingFields control={control} videos={videos} />
      ) : (
        <ResultFields control={control} />
      )}
    </PlanOfRide>
  );
  return (
    <RecordForm
      form={form}
      entry={ride}
      draftName={`ride/${draftName}`}
      movingDefaults={timer ? [] : ['horseId', 'rideDate', 'type', 'minutes', 'resultDiscipline']}
      describeDraft={describeDraft}
      title={t(ride ? 'records.ride.edit' : 'records.logRide')}
      saveLabel={
        outing ? t('clips.outing.save', { runs: runs.length }) : t('records.rideForm.save')
      }
      dirty={!ride && videos.some(({ recorded }) => !recorded)}
      onSave={save}
    >
      {videoFirst && videoField}
      <HorsePicker value={horseId} onChange={(id) => choose({ horseId: id })} />
      <WhenField control={control} />
      <Field label={t('records.fields.type')}>
        <ChipGroup
          label={t('records.fields.type')}
          options={rideTypeOptions()}
          selected={type}
          onPress={(value) => {
            setTypeChosen(true);
            choose({ type: value });
          }}
        />
      </Field>
      {outing && results}
      <MinutesField control={control} />
      <FeelField control={control} />
      {!outing && type === 'show' && results}
      <TextField multiline control={control} name="note" label={t('records.fields.note')} />
      {!videoFirst && videoField}
      <PractisedField control={control} />
      <ChoiceField
        control={control}
        name="exercises"
        label={t('records.fields.exercises')}
        options={[...exercises].map((value) => ({ value, label: exerciseName(value) }))}
      />
      {!outing && type !== 'show' && results}
      {ride && type !== 'show' && (
        <TextField optional control={control} name="title" label={t('records.fields.title')} />
      )}
      <TextField
        optional
        control={control}
        name="nextTime"
        label={t('records.rideForm.nextTime')}
      />
    </RecordForm>
  );
}

export function RideFormScreen(props: ScreenProps<'RideForm'>): ReactElement {
  const rideId = props.route.params?.rideId;
  const ride = useEntryAsOpened('ride', rideId);
  const [horses, loaded] = [useHorses(), useJournalLoaded()];
  const { timer } = useRideTimer();
  const trayRead = useUploadsOpened();
  const timed = !!props.route.params?.timed;
  if (rideId && !ride) return <MissingRecord />;
  // On a new phone the defaults have to wait for the horses.
  const ready = (loaded || horses.length > 0 || ride) && !(timed && timer === undefined);
  return ready && trayRead ? (
    <RideForm key={rideId} ride={ride} timer={(timed && timer) || undefined} {...props} />
  ) : (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
