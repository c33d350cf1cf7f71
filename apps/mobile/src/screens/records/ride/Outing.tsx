import { inOneOuting, ridesBetween } from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useRides } from '../../../api/journal';
import { Button, Section } from '../../../components';
import { RideRow } from '../../../components/records';
import { useTranslation } from '../../../i18n';
import type { RideEntry } from '../../../lib/journal/types';
import { useAppNavigation } from '../../../navigation/routes';

/** A show's other runs, and the way to add one. Draws nothing for any other ride. */
export function Outing({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rides = useRides();
  if (ride.type !== 'show') return null;
  const others = ridesBetween(rides, ride.rideDate, ride.rideDate)
    .filter((other) => other.id !== ride.id && inOneOuting(ride, other))
    .reverse();
  return (
    <Section title={t('results.outing')}>
      {others.map((other) => (
        <RideRow key={other.id} ride={other} hideHorse />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('results.addRun')}
        onPress={() => navigation.navigate('RideForm', { afterId: ride.id })}
      />
    </Section>
  );
}
