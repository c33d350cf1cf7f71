import { isPersonalBest } from '@railside/domain/records';
import type { PropsWithChildren, ReactElement } from 'react';
import { useChecklist, useRides } from '../../../api/journal';
import { Card, Column, GradientFrame, Icon, Pill, Row, Section, Text } from '../../../components';
import {
  exerciseName,
  feelName,
  resultHeading,
  resultText,
} from '../../../components/records/labels';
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
export function RideFigures({ ride }: { ride: RideEntry }): ReactElement {
  const { t } = useTranslation();
  const rides = useRides(ride.horseId ?? undefined);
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
              {isPersonalBest(ride, rides) && (
                <Pill tone="waiting" label={t('records.result.best')} />
              )}
            </Row>
            <Text variant="figure" color="accent" maxFontSizeMultiplier={1.3}>
              {resultText(result)}
            </Text>
            {!!result.penaltySec && (
              <Text variant="detail" color="secondary">
                {t('records.result.penalty', { seconds: result.penaltySec })}
              </Text>
            )}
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

/** The exercises ridden, and the checklist items practised. */
export function RideWork({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  const items = useChecklist().filter(({ id }) => ride.workedOn?.includes(id));
  if (items.length === 0 && !ride.exercises?.length) return null;
  return (
    <Section title={t('records.ride.practised')}>
      {!!ride.exercises?.length && (
        <Row wrap gap="sm">
          {ride.exercises.map((exercise) => (
            <Pill key={exercise} label={exerciseName(exercise)} />
          ))}
        </Row>
      )}
      {items.map(({ id, text }) => (
        <Row key={id} gap="sm" align="flex-start">
          <Icon name="flag-outline" />
          <Column grow>
            <Text>{text}</Text>
          </Column>
        </Row>
      ))}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ tile: { flex: 1, gap: space.xxs } }));
