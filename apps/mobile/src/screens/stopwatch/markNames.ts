import { isTimed } from '@railside/domain/records';
import { useHorse } from '../../api/journal';
import { useTranslation } from '../../i18n';
import type { RideEntry } from '../../lib/journal/types';

/** Names each of a ride's marks: the start, its barrels or fences, and last the finish. */
export function useMarkNames(ride: RideEntry): (index: number) => string {
  const { t } = useTranslation();
  const ofHorse = useHorse(ride.horseId)?.discipline;
  const discipline = ride.result?.discipline ?? ofHorse;
  const between =
    discipline && isTimed(discipline) ? 'barrel' : discipline === 'hunters' ? 'fence' : 'point';
  const last = (ride.timing?.marksSec.length ?? 0) - 1;
  return (index) => {
    if (index === 0) return t('stopwatch.start');
    return index === last ? t('stopwatch.finish') : t(`stopwatch.${between}`, { number: index });
  };
}
