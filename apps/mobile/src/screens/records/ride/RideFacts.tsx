import { isPersonalBest, type Exercise, type RideFields } from '@railside/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { useChecklist, useRides } from '../../../api/journal';
import {
  Button,
  Card,
  Column,
  GradientFrame,
  Icon,
  Pill,
  Row,
  Section,
  Text,
} from '../../../components';
import { exerciseName, feelName } from '../../../components/records/labels';
import { resultDetails, resultHeading, resultText } from '../../../components/records/resultLabels';
import { useTranslation } from '../../../i18n';
import { formatMinutes } from '../../../i18n/format';
import type { RideEntry } from '../../../lib/journal/types';
import { makeStyles } from '../../../theme';

function Tile({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.tile}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="headline">{children}</Text>
    </Card>
  );
}

/** A ride's figures: its result, its length and how it felt. */
export function Figures({ ride, best }: { ride: RideFields; best?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { result, minutes, feel } = ride;
  return (
    <>
      {result && (
        <GradientFrame>
          <Column gap="xxs">
            <Row wrap justify="space-between">
              <Text variant="label" color="accent">
                {resultHeading(result.discipline)}
              </Text>
              {best && <Pill tone="waiting" label={t('records.result.best')} />}
            </Row>
            {resultText(result) ? (
              <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3}>
                {resultText(result)}
              </Text>
            ) : (
              <Text variant="row">{t('results.toCome')}</Text>
            )}
            {!!resultDetails(result) && <Text color="secondary">{resultDetails(result)}</Text>}
          </Column>
        </GradientFrame>
      )}
      {!!(minutes || feel) && (
        <Row align="stretch">
          {!!minutes && <Tile label={t('records.ride.duration')}>{formatMinutes(minutes)}</Tile>}
          {!!feel && (
            <Tile label={t('records.fields.feel')}>
              {feelName(feel)}{' '}
              <Text variant="detail" color="secondary">
                {t('records.ride.feelOf', { feel }).replaceAll(' ', '\u00a0')}
              </Text>
            </Tile>
          )}
        </Row>
      )}
    </>
  );
}

export function RideFigures({
  ride,
  onEdit,
}: {
  ride: RideEntry;
  onEdit: () => void;
}): ReactElement {
  const rides = useRides(ride.horseId ?? undefined);
  const { t } = useTranslation();
  const awaited = ride.type === 'show' && !(ride.result && resultText(ride.result));
  return (
    <>
      <Figures ride={ride} best={isPersonalBest(ride, rides)} />
      {awaited && (
        <Button
          variant="secondary"
          icon="trophy-outline"
          label={t('records.rideForm.addResult')}
          onPress={onEdit}
        />
      )}
    </>
  );
}

/** The exercises ridden, and the checklist items practised. */
export function Work(props: { exercises: Exercise[]; items: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const { exercises, items } = props;
  if (items.length === 0 && exercises.length === 0) return null;
  return (
    <Section title={t('records.ride.practised')}>
      {exercises.length > 0 && (
        <Row wrap gap="sm">
          {exercises.map((exercise) => (
            <Pill key={exercise} label={exerciseName(exercise)} />
          ))}
        </Row>
      )}
      {items.map((text, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="flag-outline" />
          <Column grow>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Section>
  );
}

export function RideWork({ ride }: { ride: RideEntry }): ReactElement {
  const items = useChecklist().filter(({ id }) => ride.workedOn?.includes(id));
  return <Work exercises={ride.exercises ?? []} items={items.map(({ text }) => text)} />;
}

const useStyles = makeStyles(({ space }) => ({ tile: { flex: 1, gap: space.xxs } }));
