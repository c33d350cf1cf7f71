import { PROVIDER_KINDS, type ProviderFilters } from '@railside/domain/providers';
import { useState, type ReactElement } from 'react';
import { Button, Chip, ChipGroup, Field, Row, Segments, Sheet } from '../../components';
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

export function Filters({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [pricing, setPricing] = useState(false);
  const capped = PRICE_FILTERS.some((name) => filters[name]);
  const caps = [
    { value: NO_CAP, label: t('providers.find.anyPrice') },
    ...PRICE_CAPS.map((value) => ({ value, label: t('providers.find.upTo', { value }) })),
  ];
  return (
    <>
      <ChipGroup
        label={t('providers.disciplines')}
        options={disciplineOptions()}
        selected={filters.discipline}
        onPress={(value) =>
          onChange({ ...filters, discipline: value === filters.discipline ? undefined : value })
        }
      />
      <Row wrap gap="sm">
        <Segments
          label={t('providers.find.role')}
          style={styles.roles}
          options={(['all', ...PROVIDER_KINDS] as const).map((value) => ({
            value,
            label: t(`providers.find.roles.${value}`),
          }))}
          value={filters.kind ?? 'all'}
          onChange={(kind) => onChange({ ...filters, kind: kind === 'all' ? undefined : kind })}
        />
        <Chip
          role="button"
          aria-checked={undefined}
          label={t(capped ? 'providers.find.priceSet' : 'providers.find.price')}
          selected={capped}
          onPress={() => setPricing(true)}
        />
      </Row>
      <Sheet
        visible={pricing}
        title={t('providers.find.priceTitle')}
        onClose={() => setPricing(false)}
      >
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
        <Button label={t('common.done')} onPress={() => setPricing(false)} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(() => ({ roles: { flexGrow: 1, flexShrink: 1 } }));
