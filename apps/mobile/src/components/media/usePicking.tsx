import { Refusal } from '@railside/domain/core';
import { useState, type ReactElement } from 'react';
import { pickFromLibrary } from '../../device/media/library';
import { useTranslation } from '../../i18n';
import type { LooseFile } from '../../lib/uploads/intake';
import { ErrorNotice } from '../feedback/Notice';
import { PermissionNotice } from '../feedback/PermissionNotice';

interface Picking {
  /** Resolves with the error that `notice` shows, if there was one. */
  pick: () => Promise<unknown>;
  /** The system copies a whole video before it answers, and reports no progress. */
  busy: boolean;
  /** Why the last file was turned down. */
  notice: ReactElement;
}

export function usePicking(
  kind: 'video' | 'photo',
  take: (...files: [LooseFile, ...LooseFile[]]) => Promise<void>,
  most = 1,
): Picking {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function pick(): Promise<unknown> {
    setError(undefined);
    setBusy(true);
    try {
      const [file, ...more] = await pickFromLibrary(kind, most);
      if (file) await take(file, ...more);
      return undefined;
    } catch (failure) {
      setError(failure);
      return failure;
    } finally {
      setBusy(false);
    }
  }

  const notice =
    error instanceof Refusal && error.code === 'library_denied' ? (
      <PermissionNotice permission="library" reason={t('media.video.libraryReason')} />
    ) : (
      <ErrorNotice error={error} />
    );
  return { pick, busy, notice };
}
