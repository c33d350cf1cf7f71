import { typeOfRide } from '@railside/domain/records';
import { useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useHorses, useRemovedHorseRideCount, useRides } from '../../api/journal';
import {
  Button,
  Chip,
  ChipGroup,
  DateInput,
  EmptyState,
  Field,
  SearchInput,
  Pill,
  Row,
  Screen,
  Sheet,
  Text,
  type Option,
} from '../../components';
import {
  exerciseName,
  horseLabel,
  rideTypeName,
  rideTypeOptions,
  workloadText,
} from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { formatDate } from '../../i18n/format';
import {
  EVERY_RIDE,
  REMOVED_HORSES,
  RIDE_MARKS,
  RideFinder,
  type RideQuery,
} from '../../lib/journal/search';
import { startTimer } from '../../lib/journal/syncLoop';
import type { RideEntry } from '../../lib/journal/types';
import type { ScreenProps } from '../../navigation/routes';
import { EntryList } from './EntryList';

/** Each label is translated once, however many rides carry it. */
function remembered<Key>(translate: (key: Key) => string): (key: Key) => string {
  const known = new Map<Key, string>();
  return (key) => {
    const label = known.get(key) ?? translate(key);
    known.set(key, label);
    return label;
  };
}

function useFoundRides(query: RideQuery): readonly RideEntry[] {
  const [horses, rides] = [useHorses(), useRides()];
  const finder = useMemo(() => {
    const byId = new Map(horses.map((horse) => [horse.id, horse]));
    const horse = remembered((id: RideEntry['horseId']) => horseLabel(id, byId.get(id ?? '')));
    const [type, exercise] = [remembered(rideTypeName), remembered(exerciseName)];
    return new RideFinder(new Set(byId.keys()), (ride) =>
      [horse(ride.horseId), type(typeOfRide(ride)), ...(ride.exercises ?? []).map(exercise)].join(
        '\n',
      ),
    );
  }, [horses]);
  useEffect(() => finder.readAhead(rides, startTimer), [finder, rides]);
  return useMemo(() => finder.find(rides, query), [finder, rides, query]);
}

function Filter<Value extends string>(props: {
  label: string;
  options: Option<Value>[];
  chosen: readonly Value[];
  onChange: (chosen: Value[]) => void;
}): ReactElement {
  const { label, options, chosen, onChange } = props;
  const toggle = (value: Value): void =>
    onChange(
      chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
    );
  return (
    <Field label={label}>
      <ChipGroup label={label} options={options} selected={chosen} onPress={toggle} />
    </Field>
  );
}

export function RideSearchScreen({ route }: ScreenProps<'RideSearch'>): ReactElement {
  const { t } = useTranslation();
  const horseId = route.params?.horseId;
  const [query, setQuery] = useState<RideQuery>({
    ...EVERY_RIDE,
    horseIds: horseId ? [horseId] : [],
  });
  const [filtering, setFiltering] = useState(false);
  const found = useFoundRides(useDeferredValue(query));
  const change = (part: Partial<RideQuery>): void => setQuery({ ...query, ...part });

  const horses = useHorses().map((horse) => ({ value: horse.id, label: horse.name }));
  if (useRemovedHorseRideCount() > 0) {
    horses.push({ value: REMOVED_HORSES, label: t('records.horseRemoved') });
  }
  const marks = RIDE_MARKS.map((value) => ({ value, label: t(`records.search.marks.${value}`) }));
  const chosen: string[] = [...query.horseIds, ...query.types, ...query.marks];
  const filters = [...horses, ...rideTypeOptions(), ...marks]
    .filter(({ value }) => chosen.includes(value))
    .map(({ label }) => label);
  if (query.from) filters.push(`${t('records.search.from')} ${formatDate(query.from)}`);
  const active = filters.length;
  const minutes = found.reduce((total, ride) => total + (ride.minutes ?? 0), 0);
  const narrowed = active > 0 || query.text !== '';

  return (
    <Screen scroll={false} title={t('records.search.title')}>
      <EntryList
        entries={found}
        header={
          <>
            <SearchInput
              label={t('records.search.title')}
              placeholder={t('records.search.placeholder')}
              value={query.text}
              onChangeText={(text) => change({ text })}
            />
            <Row wrap justify="space-between">
              <Text variant="label" color="secondary" aria-live="polite">
                {workloadText({ rides: found.length, minutes })}
              </Text>
              <Chip
                icon="options-outline"
                label={
                  active > 0
                    ? t('records.search.filtersOn', { count: active })
                    : t('records.search.filters')
                }
                onPress={() => setFiltering(true)}
              />
            </Row>
            {active > 0 && (
              <Row wrap gap="xs">
                {filters.map((label, index) => (
                  <Pill key={index} label={label} />
                ))}
              </Row>
            )}
            {found.length === 0 && (
              <EmptyState
                icon="search-outline"
                title={t(narrowed ? 'records.search.none' : 'records.horse.noRides')}
                message={t(narrowed ? 'records.search.noneHint' : 'records.horse.noRidesHint')}
              >
                {narrowed && (
                  <Button
                    variant="secondary"
                    label={t('records.search.clear')}
                    onPress={() => setQuery(EVERY_RIDE)}
                  />
                )}
              </EmptyState>
            )}
          </>
        }
      />
      <Sheet
        visible={filtering}
        title={t('records.search.filters')}
        onClose={() => setFiltering(false)}
      >
        <Filter
          label={t('records.fields.horseId')}
          options={horses}
          chosen={query.horseIds}
          onChange={(horseIds) => change({ horseIds })}
        />
        <Filter
          label={t('records.fields.type')}
          options={rideTypeOptions()}
          chosen={query.types}
          onChange={(types) => change({ types })}
        />
        <Filter
          label={t('records.search.only')}
          options={marks}
          chosen={query.marks}
          onChange={(chosen) => change({ marks: chosen })}
        />
        <DateInput
          optional
          label={t('records.search.from')}
          value={query.from}
          onChange={(from) => change({ from })}
        />
        <Button
          label={t('records.search.show', { count: found.length })}
          onPress={() => setFiltering(false)}
        />
        {active > 0 && (
          <Button
            variant="plain"
            label={t('records.search.clear')}
            onPress={() => setQuery({ ...EVERY_RIDE, text: query.text })}
          />
        )}
      </Sheet>
    </Screen>
  );
}
