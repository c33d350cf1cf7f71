import { PROVIDER_KINDS, type ProviderFilters } from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button, Chip, ChipGroup, Field, Segments, Sheet } from '../../components';
import { disciplineOptions } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';

const PRICE_CAPS = [20, 30, 50, 75, 100, 200];
const NO_CAP = 0;
const PRICE_FILTERS = ['maxPrice', 'maxLivePrice'] as const;

interface Props {
  filters: ProviderFilters;
  onChange: (filters: ProviderFilters) => void;
}

function Disciplines({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('providers.disciplines')}
      options={disciplineOptions()}
      selected={filters.discipline}
      onPress={(value) =>
        onChange({ ...filters, discipline: value === filters.discipline ? undefined : value })
      }
    />
  );
}

/** It repeats the disciplines, since a mouse can't easily scroll their row. */
function AllFilters({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const caps = [
    { value: NO_CAP, label: t('providers.find.anyPrice') },
    ...PRICE_CAPS.map((value) => ({ value, label: t('providers.find.upTo', { value }) })),
  ];
  return (
    <>
      <Segments
        label={t('providers.find.role')}
        options={(['all', ...PROVIDER_KINDS] as const).map((value) => ({
          value,
          label: t(`providers.find.roles.${value}`),
        }))}
        value={filters.kind ?? 'all'}
        onChange={(kind) => onChange({ ...filters, kind: kind === 'all' ? undefined : kind })}
      />
      <Field label={t('providers.disciplines')}>
        <Disciplines filters={filters} onChange={onChange} />
      </Field>
      {PRICE_FILTERS.map((name) => (
        <Field key={name} label={t(`providers.find.${name}`)}>
          <ChipGroup
            label={t(`providers.find.${name}`)}
            options={caps}
            selected={filters[name] ?? NO_CAP}
            onPress={(cap) => onChange({ ...filters, [name]: cap === NO_CAP ? undefined : cap })}
          />
        </Field>
      ))}
    </>
  );
}

/** One row: a button that opens every filter and counts those in use, then the disciplines. */
export function Filters(props: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const count = Object.values(props.filters).filter(Boolean).length;
  const close = (): void => setOpen(false);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.toTheEdges}
        contentContainerStyle={styles.row}
      >
        <Chip
          role="button"
          aria-checked={undefined}
          icon="options-outline"
          label={
            count > 0 ? t('providers.find.filtersInUse', { count }) : t('providers.find.filters')
          }
          selected={count > 0}
          onPress={() => setOpen(true)}
        />
        <Disciplines {...props} />
      </ScrollView>
      <Sheet visible={open} title={t('providers.find.filters')} onClose={close}>
        <AllFilters {...props} />
        <Button label={t('common.done')} onPress={close} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  toTheEdges: { marginHorizontal: -space.gutter },
  row: { gap: space.sm, paddingHorizontal: space.gutter },
}));
