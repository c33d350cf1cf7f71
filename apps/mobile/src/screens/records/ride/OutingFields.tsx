import { isTimed, RESULT_SCALES } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useHorse } from '../../../api/journal';
import {
  Button,
  ChoiceField,
  Column,
  NumberField,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '../../../components';
import { ClipRow } from '../../../components/media/ClipRow';
import { disciplineOptions } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';
import { joinDetails } from '../../../i18n/format';
import { hasDetails, type RunValues } from '../../../lib/journal/outing';
import type { LocalVideo } from '../../../lib/uploads/types';
import type { RideControl } from './controls';
import { NameField } from './ResultFields';
import { BarrelsField } from './RunFields';

interface RunProps extends RideControl {
  index: number;
  run: RunValues;
  video: LocalVideo;
}

function RunEntry({ control, index, run, video }: RunProps): ReactElement {
  const { t } = useTranslation();
  const path = `runs.${index}` as const;
  const discipline = useWatch({ control, name: 'resultDiscipline' });
  const noTime = useController({ control, name: `${path}.noTime` }).field;
  const [more, setMore] = useState(hasDetails(run) || run.noTime);
  const timed = !!discipline && isTimed(discipline);
  const unit = discipline ? RESULT_SCALES[discipline].unit : 'score';
  const name = t('clips.outing.run', { number: index + 1 });
  const named = (label: string): string => joinDetails(name, label);
  return (
    <Column gap="sm">
      <ClipRow video={video} name={name} />
      <Row gap="sm" align="flex-end">
        <Column grow>
          {!(timed && run.noTime) && (
            <NumberField
              decimal
              control={control}
              name={`${path}.resultValue`}
              label={named(t(`records.rideForm.value.${unit}`))}
            />
          )}
        </Column>
        {!more && (
          <Button
            variant="plain"
            label={t('records.more')}
            aria-label={named(t('records.more'))}
            onPress={() => setMore(true)}
          />
        )}
      </Row>
      {more && timed && (
        <>
          <SwitchRow
            checkbox
            label={t('results.noTime')}
            value={run.noTime}
            onChange={noTime.onChange}
          />
          {!run.noTime && <BarrelsField control={control} name={`${path}.penaltySec`} />}
          <NumberField
            decimal
            control={control}
            name={`${path}.winningSec`}
            label={t('results.winningTime')}
          />
        </>
      )}
      {(more || !timed) && (
        <TextField
          control={control}
          name={`${path}.test`}
          label={t('records.rideForm.showTitle')}
        />
      )}
      {more && (
        <NumberField control={control} name={`${path}.placing`} label={t('results.placing')} />
      )}
    </Column>
  );
}

/** The venue once, and then each clip with its own result. */
export function OutingFields({
  control,
  videos,
}: RideControl & { videos: readonly LocalVideo[] }): ReactElement {
  const { t } = useTranslation();
  const [runs, horseId, discipline] = useWatch({
    control,
    name: ['runs', 'horseId', 'resultDiscipline'],
  });
  const ofHorse = useHorse(horseId)?.discipline;
  return (
    <>
      {(!ofHorse || ofHorse !== discipline) && (
        <ChoiceField
          control={control}
          name="resultDiscipline"
          label={t('records.rideForm.resultDiscipline')}
          options={disciplineOptions()}
        />
      )}
      <NameField control={control} name="venue" label={t('records.fields.venue')} />
      {runs.map((run, index) => {
        const video = videos.find(({ clipId }) => clipId === run.clipId);
        return (
          video && <RunEntry key={`${index} ${run.clipId}`} {...{ control, index, run, video }} />
        );
      })}
      <Text variant="detail" color="secondary">
        {t('clips.outing.countedOnce')}
      </Text>
    </>
  );
}
