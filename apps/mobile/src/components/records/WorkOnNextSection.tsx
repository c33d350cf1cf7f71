import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useChecklist, useHorses } from '../../api/journal';
import { useJournal } from '../../context/journal';
import { useTranslation } from '../../i18n';
import { isLeavingWithHorse } from '../../lib/journal/checklist';
import { useAppNavigation } from '../../navigation/routes';
import { Section } from '../layout/Section';
import { ChecklistRow } from './ChecklistRow';

const SHOWN = 3;

/** The newest open items, except those of retired horses. Draws nothing when there are none. */
export function WorkOnNextSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const journal = useJournal();
  const inWork = useHorses().filter((horse) => !horse.retired);
  // An item ticked here stays until the screen is left, so that a slip can be undone.
  const [ticked, setTicked] = useState<string[]>([]);
  useFocusEffect(useCallback(() => () => setTicked([]), []));
  const items = useChecklist().filter(
    (item) =>
      (!item.done || ticked.includes(item.id)) &&
      !journal.get('horse', item.horseId ?? '')?.retired &&
      !isLeavingWithHorse(journal, item),
  );
  if (items.length === 0) return null;
  const openAll = (): void => navigation.navigate('Checklist');
  return (
    <Section
      title={t('records.checklist.title')}
      action={{ label: t('common.seeAll'), onPress: openAll }}
    >
      {items.slice(0, SHOWN).map((item) => (
        <ChecklistRow
          key={item.id}
          item={item}
          showHorse={inWork.length > 1}
          onPress={openAll}
          onToggle={() => setTicked([...ticked, item.id])}
        />
      ))}
    </Section>
  );
}
