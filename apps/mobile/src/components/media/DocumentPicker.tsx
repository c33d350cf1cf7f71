import { Refusal } from '@railside/domain/core';
import { useState, type ReactElement } from 'react';
import { documentPickers } from '../../device/media/documentPicker';
import type { DocumentSource, NamedFile } from '../../device/media/documentPicker.types';
import { localFiles } from '../../device/storage/localFiles';
import { useTranslation } from '../../i18n';
import { Button } from '../controls/Button';
import type { IconName } from '../display/Icon';
import { ErrorNotice } from '../feedback/Notice';
import { PermissionNotice } from '../feedback/PermissionNotice';
import { Column, Row } from '../layout/Layout';

const ICONS: Record<DocumentSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-outline',
  files: 'document-outline',
  any: 'attach-outline',
};

interface Props {
  /** Takes the file over. What it throws is shown above the buttons. */
  onPick: (file: NamedFile) => Promise<unknown>;
}

/** Buttons that take or choose a photo or a PDF. */
export function DocumentPicker({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<DocumentSource>();
  const [error, setError] = useState<unknown>();

  async function choose({ source, pick }: (typeof documentPickers)[number]): Promise<void> {
    setError(undefined);
    setOpen(source);
    let file: NamedFile | null = null;
    try {
      file = await pick();
      if (file) await onPick(file);
    } catch (failure) {
      setError(failure);
      if (file) localFiles.drop(file.uri);
    } finally {
      setOpen(undefined);
    }
  }

  const denied = (['camera', 'library'] as const).find(
    (permission) => error instanceof Refusal && error.code === `${permission}_denied`,
  );
  return (
    <Column gap="sm">
      {denied ? (
        <PermissionNotice permission={denied} reason={t('files.pick.deniedReason')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Row wrap gap="sm">
        {documentPickers.map((picker) => (
          <Button
            key={picker.source}
            small
            grow
            variant="secondary"
            icon={ICONS[picker.source]}
            label={t(`files.pick.${picker.source}`)}
            busy={open === picker.source}
            disabled={!!open}
            onPress={() => choose(picker)}
          />
        ))}
      </Row>
    </Column>
  );
}
