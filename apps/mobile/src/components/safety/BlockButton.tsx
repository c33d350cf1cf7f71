import { safetyApi } from '@railside/domain/safety';
import { useState, type ReactElement } from 'react';
import { useBlockChange } from '../../api/safety';
import { useTranslation } from '../../i18n';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';
import { toast } from '../../device/ui/toast';

interface Props {
  id: string;
  name: string;
  onBlocked?: () => void;
}

export function BlockButton({ id, name, onBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const block = useBlockChange(safetyApi.block, () => {
    setAsking(false);
    toast.success(t('safety.block.done', { name }));
    onBlocked?.();
  });
  return (
    <>
      <Button
        small
        variant="plainDanger"
        icon="ban-outline"
        label={t('safety.block.open', { name })}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('safety.block.title', { name })}
        message={t('safety.block.message')}
        confirmLabel={t('safety.block.confirm')}
        busy={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate({ params: { id } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
