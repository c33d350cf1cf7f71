import { isOpenCritique, type Critique } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useDraftSummaries } from '../../services/critiques/CritiqueDrafts';
import { useTranslation } from '../../i18n';
import { sendStanding } from '../../lib/narration/outbox';
import { Pill } from '../display/Pill';

/** Says that this device has a draft of a critique, and whether it is on its way. */
export function DraftPill({ critique }: { critique: Critique }): ReactElement | null {
  const { t } = useTranslation();
  const draft = useDraftSummaries().drafts[critique.id];
  if (!draft || !isOpenCritique(critique.status)) return null;
  const standing = sendStanding(draft);
  if (standing === 'unsent') return <Pill tone="neutral" label={t('studio.draft.pill')} />;
  if (standing === 'waiting') return <Pill tone="waiting" label={t('studio.waiting.title')} />;
  if (standing === 'uncorrected') return null;
  return <Pill tone="fault" label={t('studio.draft.notSent')} />;
}
