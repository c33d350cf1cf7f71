import type { ReactElement } from 'react';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { Pill } from '../display/Pill';
import { Notice } from '../feedback/Notice';

interface Props {
  name: string | null | undefined;
}

/** Tells a provider that the rider is a child. */
export function YoungRiderPill({ name }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (useUser().role !== 'provider' || !name) return null;
  return <Pill tone="waiting" label={t('youngRider.pill', { name })} />;
}

/** The same, with what follows from it. */
export function YoungRiderNotice({
  name,
  parent,
}: Props & { parent: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useUser().role !== 'provider' || !name) return null;
  return (
    <Notice
      tone="waiting"
      icon="people-outline"
      title={t('youngRider.notice', { name })}
      message={t('youngRider.heldBy', { parent })}
    />
  );
}
