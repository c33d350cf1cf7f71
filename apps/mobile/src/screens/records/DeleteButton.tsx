import { useState, type ReactElement } from 'react';
import { Button, Dialog } from '../../components';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import type { Journal } from '../../lib/journal/journal';
import type { Entry } from '../../lib/journal/types';
import { useDeletionWarning } from './useDeletionWarning';

/** Where each kind keeps its `delete` and `deleteTitle`. */
const TEXTS = {
  horse: 'records.horseForm',
  ride: 'records.ride',
  care: 'records.care',
  plan: 'plans',
} as const;

export type Deletable = Entry<keyof typeof TEXTS>;

export function DeleteButton({
  entry,
  onDeleted,
}: {
  entry: Deletable;
  onDeleted: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { busy, write } = useWrite();
  const warning = useDeletionWarning(entry);
  const texts = TEXTS[entry.kind];
  async function remove(journal: Journal): Promise<void> {
    await journal.remove(entry);
    setAsking(false);
    onDeleted();
  }
  return (
    <>
      <Button
        variant="plainDanger"
        icon="trash-outline"
        label={t(`${texts}.delete`)}
        onPress={() => setAsking(true)}
      />
      <Dialog
        destructive
        visible={asking}
        title={t(`${texts}.deleteTitle`, { name: entry.kind === 'horse' ? entry.name : '' })}
        message={warning}
        confirmLabel={t('common.delete')}
        busy={busy}
        onConfirm={() => write(remove)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
