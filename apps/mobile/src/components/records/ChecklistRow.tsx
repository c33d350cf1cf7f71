import type { ReactElement } from 'react';
import { useHorse } from '../../api/journal';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import type { ChecklistEntry } from '../../lib/journal/types';
import { IconButton } from '../controls/Button';
import { ActionRow } from './ActionRow';
import { horseLabel } from './labels';
import { useWrite } from './useWrite';

interface Props {
  item: ChecklistEntry;
  showHorse?: boolean;
  practised?: number;
  onPress: () => void;
  onToggle?: () => void;
}

export function ChecklistRow({
  item,
  showHorse,
  practised,
  onPress,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { write } = useWrite();
  const horse = useHorse(item.horseId);
  const done = item.done ?? false;
  return (
    <ActionRow
      title={item.text}
      quiet={done}
      subtitle={joinDetails(
        item.horseId && (showHorse || !horse) && horseLabel(item.horseId, horse),
        item.coachName && t('records.checklist.from', { name: item.coachName }),
        !!practised && t('records.checklist.practised', { count: practised }),
        item.shared && t('records.checklist.shared'),
        item.unsynced.length > 0 && t('sync.unsynced'),
        !!item.keptText?.length && t('sync.kept.pill'),
      )}
      onPress={onPress}
      before={
        <IconButton
          role="checkbox"
          aria-checked={done}
          label={item.text}
          icon={done ? 'checkmark-circle' : 'ellipse-outline'}
          color={done ? 'good' : 'accent'}
          onPress={() => {
            onToggle?.();
            void write((journal) => journal.update(item, { done: !done }));
          }}
        />
      }
    />
  );
}
