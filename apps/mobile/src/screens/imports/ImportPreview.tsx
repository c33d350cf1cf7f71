import type { ImportReport } from '@railside/domain/imports';
import type { PropsWithChildren, ReactElement } from 'react';
import {
  Column,
  GradientFrame,
  ListRow,
  Notice,
  Section,
  Text,
  type IconName,
} from '../../components';
import { useTranslation } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { FewAtATime } from './FewAtATime';
import { careText, placeText, planText, rideText, type RowText } from './rowTexts';

interface RowsProps<Row> {
  title: string;
  icon: IconName;
  rows: Row[];
  count: number;
  textOf: (row: Row) => RowText;
}

function NewRows<Row extends { duplicate: boolean }>({
  title,
  icon,
  rows,
  count,
  textOf,
}: RowsProps<Row>): ReactElement | null {
  if (count === 0) return null;
  return (
    <Section title={title}>
      <FewAtATime items={rows.filter(({ duplicate }) => !duplicate).map(textOf)} count={count}>
        {(text, index) => (
          <ListRow key={index} icon={icon} title={text.title} subtitle={text.details}>
            {!!text.note && <Text variant="detail">{text.note}</Text>}
          </ListRow>
        )}
      </FewAtATime>
    </Section>
  );
}

function Lines({ lines, count }: { lines: string[]; count: number }): ReactElement {
  return (
    <Column gap="sm">
      <FewAtATime items={lines} count={count}>
        {(line) => (
          <Text key={line} variant="detail">
            {line}
          </Text>
        )}
      </FewAtATime>
    </Column>
  );
}

function Summary({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { newRides, newCare, newPlans, updatedRides, newHorses, ignoredColumns, notedColumns } =
    report;
  const duplicates = report.duplicates - updatedRides;
  const facts = [
    newCare > 0 && t('imports.newCare', { count: newCare }),
    newPlans > 0 && t('imports.newPlans', { count: newPlans }),
    updatedRides > 0 && t('imports.updated', { count: updatedRides }),
    newHorses.length > 0 &&
      t('imports.newHorses', { count: newHorses.length, names: newHorses.join(', ') }),
    duplicates > 0 && t('imports.duplicates', { count: duplicates }),
    ignoredColumns.length > 0 && t('imports.ignored', { names: ignoredColumns.join(', ') }),
    notedColumns.length > 0 && t('imports.noted', { names: notedColumns.join(', ') }),
  ].filter((fact) => fact !== false);
  return (
    <GradientFrame>
      <Column gap="xs">
        <Text variant="figure" color="accent">
          {formatNumber(newRides)}
        </Text>
        <Text variant="row">{t('imports.newRides', { count: newRides })}</Text>
        {facts.map((fact) => (
          <Text key={fact} variant="detail" color="secondary" numberOfLines={4}>
            {fact}
          </Text>
        ))}
      </Column>
    </GradientFrame>
  );
}

/** What becomes of each row. Children, the rider's choices, go under the summary. */
export function ImportPreview({
  report,
  children,
}: PropsWithChildren<{ report: ImportReport }>): ReactElement {
  const { t } = useTranslation();
  const { problems, problemRows, skipped, skippedRows } = report;
  return (
    <>
      <Summary report={report} />
      {children}
      {problemRows > 0 && (
        <Notice
          tone="waiting"
          icon="alert-circle-outline"
          title={t('imports.badRows', { count: problemRows })}
          message={t('imports.badRowsHint')}
        >
          <Lines
            count={problemRows}
            lines={problems.map(({ code, value, ...place }) =>
              joinDetails(placeText(place), t(`imports.problems.${code}`, { value })),
            )}
          />
        </Notice>
      )}
      {skippedRows > 0 && (
        <Notice tone="neutral" title={t('imports.skippedRows', { count: skippedRows })}>
          <Lines
            count={skippedRows}
            lines={skipped.map(({ reason, value, ...place }) =>
              joinDetails(placeText(place), value, t(`imports.skipped.${reason}`)),
            )}
          />
        </Notice>
      )}
      <NewRows
        title={t('imports.rides')}
        icon="horse"
        rows={report.rides}
        count={report.newRides}
        textOf={rideText}
      />
      <NewRows
        title={t('imports.care')}
        icon="medkit-outline"
        rows={report.care}
        count={report.newCare}
        textOf={careText}
      />
      <NewRows
        title={t('imports.plans')}
        icon="calendar-outline"
        rows={report.plans}
        count={report.newPlans}
        textOf={planText}
      />
    </>
  );
}
