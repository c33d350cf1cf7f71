import {
  CARE_SOON_DAYS,
  nextCareDate,
  type CareDue,
  type CareType,
} from '@railside/domain/records';
import type { ReactElement } from 'react';
import { useCareDue, useHorse } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';
import type { Journal } from '../../lib/journal/journal';
import type { CareEntry } from '../../lib/journal/types';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { Pill, TONE_COLORS, type Tone } from '../Pill';
import { Section } from '../Section';
import { toast } from '../Toast';
import { ActionRow } from './ActionRow';
import { careName, dueText } from './labels';
import { useToday } from './useToday';
import { useWrite } from './useWrite';

export const CARE_ICONS: Record<CareType, IconName> = {
  farrier: 'hammer-outline',
  vet: 'medkit-outline',
  vaccination: 'shield-checkmark-outline',
  worming: 'flask-outline',
  dental: 'happy-outline',
};

type Due = CareDue<CareEntry>;

const isSoon = ({ daysLeft }: Due): boolean => daysLeft <= CARE_SOON_DAYS;

function toneOf(due: Due): Tone {
  if (due.daysLeft < 0) return 'fault';
  return isSoon(due) ? 'waiting' : 'neutral';
}

/** The horse's most pressing care, if any is near. */
export function CareDuePill({ horseId }: { horseId: string }): ReactElement | null {
  const due = useCareDue(useToday(), horseId).find(isSoon);
  return due ? <Pill tone={toneOf(due)} label={dueText(due)} /> : null;
}

export function CareDueRow({ due, showHorse }: { due: Due; showHorse?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { write } = useWrite();
  const { id: careId, horseId, type, title, repeat } = due.entry;
  const horse = useHorse(horseId);
  const care = careName(due.entry);

  async function markDone(journal: Journal): Promise<void> {
    if (due.booked) await journal.update(due.entry, { careDate: today });
    else await journal.create('care', { horseId, type, title, repeat, careDate: today });
    const next =
      repeat && t('records.care.nextDue', { date: formatDate(nextCareDate(today, repeat)) });
    toast.success(t('records.care.logged', { care }), next ?? undefined);
  }

  return (
    <ActionRow
      icon={CARE_ICONS[type]}
      iconColor={TONE_COLORS[toneOf(due)]}
      title={isSoon(due) ? dueText(due) : care}
      subtitle={joinDetails(
        showHorse && horse?.name,
        due.booked && t('records.care.booked'),
        formatDate(due.dueDate),
        title,
      )}
      onPress={() =>
        showHorse
          ? navigation.navigate('Horse', { horseId, tab: 'care' })
          : navigation.navigate('CareForm', { horseId, careId })
      }
      after={
        isSoon(due) && (
          <Button
            small
            variant="secondary"
            label={t('common.done')}
            aria-label={t('records.care.markDone', { care })}
            onPress={() => write(markDone)}
          />
        )
      }
    />
  );
}

/** Care that is near or overdue, across all horses. Draws nothing when there is none. */
export function CareDueSection(): ReactElement | null {
  const { t } = useTranslation();
  const dues = useCareDue(useToday()).filter(isSoon);
  if (dues.length === 0) return null;
  return (
    <Section title={t('records.care.due')}>
      {dues.map((due) => (
        <CareDueRow key={due.entry.id} due={due} showHorse />
      ))}
    </Section>
  );
}
