import { costsByYear } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { useCare } from '../../../api/journal';
import { Card, PeriodBanner, Row, Text } from '../../../components';
import { costText } from '../../../components/records/labels';
import { useTranslation } from '../../../i18n';

/** What a horse's care has cost, a year at a time. Draws nothing until an entry has a cost. */
export function CostCard({ horseId }: { horseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const years = costsByYear(useCare(horseId));
  const [chosen, setChosen] = useState<string>();
  const index = Math.max(
    0,
    years.findIndex(({ year }) => year === chosen),
  );
  const shown = years[index];
  if (!shown) return null;
  const step = (by: number): (() => void) | undefined => {
    const year = years[index + by]?.year;
    return year ? () => setChosen(year) : undefined;
  };
  return (
    <Card>
      <PeriodBanner
        title={t('records.care.costIn', { year: shown.year })}
        previous={{ label: t('records.care.earlierYear'), onPress: step(1) }}
        next={{ label: t('records.care.laterYear'), onPress: step(-1) }}
      />
      <Text variant="figure" color="accent" center maxFontSizeMultiplier={1.3}>
        {costText(shown.total)}
      </Text>
      {shown.byType.map(([type, cost]) => (
        <Row key={type} justify="space-between">
          <Text color="secondary">{t(`records.care.types.${type}`)}</Text>
          <Text variant="row">{costText(cost)}</Text>
        </Row>
      ))}
    </Card>
  );
}
