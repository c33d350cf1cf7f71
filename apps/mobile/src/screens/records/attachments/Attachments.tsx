import { useState, type ReactElement } from 'react';
import { useAttachments, useCare } from '../../../api/journal';
import { Column, Section, Text } from '../../../components';
import { DocumentPicker } from '../../../components/media';
import { careName } from '../../../components/records/labels';
import { useJournal } from '../../../context/journal';
import { useUser } from '../../../context/session';
import { useTranslation } from '../../../i18n';
import { formatDay, joinDetails } from '../../../i18n/format';
import type { AttachmentEntry, RideEntry } from '../../../lib/journal/types';
import { attach, type AttachedTo } from '../../../services/uploads/attachments';
import { AttachmentRow } from './AttachmentRow';

const SHOWN_AT_FIRST = 3;

interface Props {
  /** Newest first, as the journal lists them. */
  attachments: readonly AttachmentEntry[];
  to: AttachedTo;
  hint: string;
  onAdded?: (id: string) => void;
}

/** An entry's attachments in the order that they were added, and the buttons that add one. */
export function Attachments({ attachments, to, hint, onAdded }: Props): ReactElement {
  const user = useUser();
  const journal = useJournal();
  return (
    <Column gap="sm">
      {[...attachments].reverse().map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      <DocumentPicker onPick={(file) => attach(user.id, journal, file, to).then(onAdded)} />
      <Text variant="detail" color="secondary">
        {hint}
      </Text>
    </Column>
  );
}

/** A plain ride has no papers, so it is not asked for any. */
export function RideAttachments({ ride }: { ride: RideEntry }): ReactElement | null {
  const { t } = useTranslation();
  const attachments = useAttachments(ride.id);
  if (!ride.result && ride.type !== 'show' && attachments.length === 0) return null;
  return (
    <Section title={t('files.attachments')}>
      <Attachments
        attachments={attachments}
        to={{ rideId: ride.id, horseId: ride.horseId }}
        hint={t('files.rideHint')}
      />
    </Section>
  );
}

/** The attachments of all of a horse's care, so that a Coggins is at hand at the show gate. */
export function HorsePapers({ horseId }: { horseId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const entries = new Map(useCare(horseId).map((care) => [care.id, care]));
  const papers = useAttachments().filter(
    ({ careId, rideId, ...of }) =>
      of.horseId === horseId && !rideId && (!careId || entries.has(careId)),
  );
  if (papers.length === 0) return null;
  const shown = showAll ? papers : papers.slice(0, SHOWN_AT_FIRST);
  const seeAll = { label: t('common.seeAll'), onPress: () => setShowAll(true) };
  return (
    <Section title={t('files.papers')} action={shown.length < papers.length ? seeAll : undefined}>
      {shown.map((paper) => {
        const care = entries.get(paper.careId ?? '');
        const about = care && joinDetails(care.title || careName(care), formatDay(care.careDate));
        return <AttachmentRow key={paper.id} attachment={paper} about={about} />;
      })}
    </Section>
  );
}
