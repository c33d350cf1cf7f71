import type { PastImport, UndoneImport } from '@railside/domain/imports';
import { useState, type ReactElement } from 'react';
import { usePastImports, useUndoImport } from '../../api/imports';
import { Button, Dialog, ListRow, Section, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime, joinDetails } from '../../i18n/format';

/** The latest imports, each of which can be taken back. Draws nothing when there are none. */
export function PastImports(): ReactElement | null {
  const { t } = useTranslation();
  const imports = usePastImports().data?.items ?? [];
  const undo = useUndoImport();
  const [asking, setAsking] = useState<PastImport>();
  const close = (): void => setAsking(undefined);
  const nameOf = ({ fileName }: PastImport): string => fileName ?? t('imports.unnamed');

  function report({ undone, kept }: UndoneImport): void {
    toast.success(
      t('imports.undone', { count: undone }),
      kept > 0 ? t('imports.kept', { count: kept }) : undefined,
    );
  }

  if (imports.length === 0) return null;
  return (
    <Section title={t('imports.past')}>
      {imports.map((each) => (
        <ListRow
          key={each.id}
          title={nameOf(each)}
          subtitle={joinDetails(
            formatDayTime(each.createdAt),
            each.added > 0 && t('imports.pastAdded', { count: each.added }),
            each.updated > 0 && t('imports.pastUpdated', { count: each.updated }),
          )}
          trailing={
            <Button
              small
              variant="secondary"
              label={t('imports.undo')}
              aria-label={joinDetails(t('imports.undo'), nameOf(each))}
              onPress={() => setAsking(each)}
            />
          }
        />
      ))}
      {asking && (
        <Dialog
          visible
          destructive
          title={t('imports.undoTitle', { name: nameOf(asking) })}
          message={t('imports.undoMessage')}
          confirmLabel={t('imports.undoConfirm')}
          busy={undo.isPending}
          onConfirm={() => undo.mutateAsync(asking.id).then(report, toast.error).finally(close)}
          onClose={close}
        />
      )}
    </Section>
  );
}
