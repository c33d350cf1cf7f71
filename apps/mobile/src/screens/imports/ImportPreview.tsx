import type { ImportReport, Problem } from '@railside/domain/imports';
import { typeOfRide } from '@railside/domain/records';
import { useState, type ReactElement } from 'react';
import { Button, Column, GradientFrame, ListRow, Notice, Section, Text } from '../../components';
import { RIDE_LOOKS, rideTitle } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { formatFullDate, formatMinutes, formatNumber, joinDetails } from '../../i18n/format';

const FIRST_FEW = 5;

function BadRows({ problems, count }: { problems: Problem[]; count: number }): ReactElement {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  const shown = all ? problems : problems.slice(0, FIRST_FEW);
  return (
    <Notice
      tone="waiting"
      icon="alert-circle-outline"
      title={t('imports.badRows', { count })}
      message={t('imports.badRowsHint')}
    >
      <Column gap="sm">
        {shown.map(({ sheet, row, code, value }) => (
          <Text key={`${sheet}:${row}`} variant="detail">
            {joinDetails(
              sheet,
              t('imports.row', { row }),
              t(`imports.problems.${code}`, { value }),
            )}
          </Text>
        ))}
        {shown.length < problems.length && (
          <Button
            small
            variant="secondary"
            label={t('common.showMore')}
            onPress={() => setAll(true)}
          />
        )}
      </Column>
    </Notice>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { newRides, duplicates, newHorses, ignoredColumns, notedColumns } = report;
  const sample = report.rides.filter((ride) => !ride.duplicate).slice(0, FIRST_FEW);
  const facts = [
    newHorses.length > 0 &&
      t('imports.newHorses', { count: newHorses.length, names: newHorses.join(', ') }),
    duplicates > 0 && t('imports.duplicates', { count: duplicates }),
    ignoredColumns.length > 0 && t('imports.ignored', { names: ignoredColumns.join(', ') }),
    notedColumns.length > 0 && t('imports.noted', { names: notedColumns.join(', ') }),
  ].filter((fact) => fact !== false);
  return (
    <>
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
      {report.problemRows > 0 && <BadRows problems={report.problems} count={report.problemRows} />}
      {sample.length > 0 && (
        <Section title={t('imports.sample')}>
          {sample.map((ride) => (
            <ListRow
              key={`${ride.sheet}:${ride.row}`}
              icon={RIDE_LOOKS[typeOfRide(ride)].icon}
              iconColor={RIDE_LOOKS[typeOfRide(ride)].color}
              title={joinDetails(ride.horseName, rideTitle(ride))}
              subtitle={joinDetails(
                formatFullDate(ride.rideDate),
                !!ride.minutes && formatMinutes(ride.minutes),
                ride.note,
              )}
            />
          ))}
        </Section>
      )}
    </>
  );
}
