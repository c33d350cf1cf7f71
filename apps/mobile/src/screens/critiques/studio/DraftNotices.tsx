import { isOpenCritique, type Critique } from '@railside/domain/critiques';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ApiError } from '../../../api/client';
import { useVoiceSentAhead } from '../../../api/drafts';
import { Button, Dialog, Notice, Text } from '../../../components';
import { useCritiqueDrafts, useDraftSummaries } from '../../../services/critiques/CritiqueDrafts';
import { useTranslation } from '../../../i18n';
import { errorMessage } from '../../../i18n/errors';
import { formatClock } from '../../../i18n/format';
import { notesText } from '../../../lib/narration/draft';
import { isLeftOver, sendStanding } from '../../../lib/narration/outbox';
import type { DraftSummary } from '../../../lib/narration/shelf';

/** What has come of a tap on Send. Nothing, if there has been none. */
export function SendNotice({
  draft,
  children,
}: PropsWithChildren<{ draft: DraftSummary }>): ReactElement | null {
  const { t } = useTranslation();
  const standing = sendStanding(draft);
  if (!draft.send || standing === 'unsent') return null;
  if (standing === 'waiting') {
    return (
      <Notice
        tone="waiting"
        icon="cloud-upload-outline"
        title={t('studio.waiting.title')}
        message={t('studio.waiting.message')}
      />
    );
  }
  const { status, riderName: name } = draft.send;
  const message =
    status.kind === 'refused'
      ? `${errorMessage(new ApiError(400, status.code, status.message, status.details))} ${t('studio.why.refused')}`
      : t(`studio.why.${standing}`, {
          seconds: status.kind === 'damaged' ? Math.ceil(status.lostSec) : 0,
        });
  const title = t(`studio.stopped.${standing === 'uncorrected' ? 'changes' : 'critique'}`, {
    name,
  });
  return (
    <Notice tone="fault" icon="alert-circle-outline" title={title} message={message}>
      {children}
    </Notice>
  );
}

function LeftOver({ id, draft }: { id: string; draft: DraftSummary }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useCritiqueDrafts();
  const [asking, setAsking] = useState(false);
  return (
    <SendNotice draft={draft}>
      <Text variant="detail" color="secondary" selectable>
        {notesText(draft.notes)}
      </Text>
      <Button
        small
        variant="secondary"
        label={t('studio.draft.discard')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('studio.draft.discardTitle')}
        message={t('studio.draft.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        onConfirm={() => outbox.discard(id)}
        onClose={() => setAsking(false)}
      />
    </SendNotice>
  );
}

/** For the queue: drafts whose critique closed first, and so is no longer on its list. */
export function LeftOverDrafts(): ReactElement[] {
  return Object.entries(useDraftSummaries().drafts).flatMap(([id, draft]) =>
    draft && isLeftOver(draft) ? [<LeftOver key={id} id={id} draft={draft} />] : [],
  );
}

/** For a device with no draft of its own. `otherwise` shows if the server knows of none either. */
export function DraftElsewhere({
  critiqueId,
  otherwise,
}: {
  critiqueId: string;
  otherwise: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const voice = useVoiceSentAhead(critiqueId);
  if (!voice) return otherwise;
  return (
    <Notice
      tone="waiting"
      icon={voice.recordedOn === 'web' ? 'browsers-outline' : 'phone-portrait-outline'}
      title={t(`studio.elsewhere.${voice.recordedOn ?? 'unknown'}`)}
      message={t('studio.elsewhere.message', { time: formatClock(voice.durationSec) })}
    />
  );
}

function ClosedDraft({ id, draft }: { id: string; draft: DraftSummary }): ReactElement | null {
  const { outbox } = useCritiqueDrafts();
  useEffect(() => void outbox.review().catch(console.warn), [outbox]);
  return isLeftOver(draft) ? <LeftOver id={id} draft={draft} /> : null;
}

/** For a critique's page: where its draft is, and whether it is on its way. */
export function DraftNotice({ critique }: { critique: Critique }): ReactElement | null {
  const { t } = useTranslation();
  const { drafts, read } = useDraftSummaries();
  const { id, status } = critique;
  const draft = drafts[id];
  if (draft && (!isOpenCritique(status) || isLeftOver(draft)))
    return <ClosedDraft id={id} draft={draft} />;
  if (!read || status !== 'in_review') return null;
  if (!draft) {
    const none = <Notice icon="mic-outline" message={t('studio.elsewhere.none')} />;
    return <DraftElsewhere critiqueId={id} otherwise={none} />;
  }
  if (sendStanding(draft) !== 'unsent') return <SendNotice draft={draft} />;
  return <Notice icon="mic-outline" message={t('studio.draft.here')} />;
}
