import {
  isBlank,
  itemsOf,
  type Exercise,
  type RecordKind,
  type Repeat,
  type RideResult,
  splitsOf,
  type Course,
  type Timing,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useJournalValue } from '../../api/journal';
import { i18n } from '../../i18n';
import {
  formatClock,
  formatFullDate,
  formatMinutes,
  formatNumber,
  joinDetails,
} from '../../i18n/format';
import { heightText } from '../../lib/journal/forms';
import type { Journal } from '../../lib/journal/journal';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { MediaImage } from '../media/MediaImage';
import { Text } from '../display/Text';
import {
  exerciseName,
  feelName,
  fieldName,
  horseLabel,
  repeatText,
  costText,
  courseText,
} from './labels';
import { resultInFull, secondsText } from './resultLabels';

const { t } = i18n;

interface Props {
  kind: RecordKind;
  field: string;
  value: unknown;
}

/** A field's choices are named under these keys. */
const CHOICES: Record<string, string | undefined> = {
  'ride.type': 'records.ride.types',
  'plan.type': 'records.ride.types',
  'care.type': 'records.care.types',
  'care.status': 'records.care.statuses',
  'horse.sex': 'records.horse.sexes',
  'horse.heightUnit': 'records.horseForm.units',
  'horse.discipline': 'common.disciplines',
};

function heightInBothUnits(cm: number): string {
  return joinDetails(
    t('records.horse.hands', { height: heightText(cm, 'hands') }),
    t('records.horse.cm', { height: heightText(cm, 'cm') }),
  );
}

function valueText({ kind, field, value }: Props, journal: Journal): string {
  if (typeof value === 'boolean') return t(value ? 'sync.values.yes' : 'sync.values.no');
  if (isBlank(value)) return t('sync.values.empty');
  const [text, choices] = [String(value), CHOICES[`${kind}.${field}`]];
  if (choices) return t(`${choices}.${text}`, { defaultValue: text });
  switch (field) {
    case 'rideDate':
    case 'careDate':
    case 'planDate':
      return formatFullDate(text);
    case 'minutes':
      return formatMinutes(Number(value));
    case 'feel':
      return joinDetails(
        feelName(Number(value)),
        t('records.ride.feelOf', { feel: formatNumber(Number(value)) }),
      );
    case 'atSec':
      return formatClock(Number(value));
    case 'heightCm':
      return heightInBothUnits(Number(value));
    case 'result':
      return resultInFull(value as RideResult);
    case 'timing':
      return joinDetails(
        ...splitsOf(value as Timing).map(({ totalSec }) => secondsText(totalSec, 2)),
      );
    case 'course':
      return joinDetails(courseText(value as Course), ...(value as Course).times);
    case 'cost':
      return costText(Number(value));
    case 'repeat':
      return repeatText(value as Repeat);
    case 'horseId':
      return horseLabel(text, journal.get('horse', text));
    case 'exercises':
      return joinDetails(...(value as Exercise[]).map(exerciseName));
    case 'workedOn':
      return joinDetails(...itemsOf(value).map((id) => journal.get('checklist', id)?.text));
    default:
      return text;
  }
}

/** The label of any field that a rider can write. Those that no form labels are in `sync.fields`. */
export function fieldLabel(field: string): string {
  return t(`sync.fields.${field}`, { defaultValue: fieldName(field) });
}

/** A value of any field of any record, as a rider reads it. */
export function FieldValue(props: Props & { brief?: boolean }): ReactElement {
  const { field, value, brief } = props;
  const styles = useStyles();
  const text = useJournalValue((journal) => valueText(props, journal));
  if (field === 'photoKey' && typeof value === 'string') {
    return (
      <View accessible role="img" aria-label={fieldLabel(field)} style={styles.photo}>
        <MediaImage mediaKey={value} fallback={<Icon name="image-outline" color="secondary" />} />
      </View>
    );
  }
  return (
    <Text selectable numberOfLines={brief ? 3 : undefined}>
      {text}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  photo: {
    width: size.button * 2,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.panel,
  },
}));
