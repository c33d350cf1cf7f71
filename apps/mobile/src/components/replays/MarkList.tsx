import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { highlightsOf } from '../../lib/player/highlights';
import { Button, type ButtonProps } from '../controls/Button';
import { Section } from '../layout/Section';
import { HIGHLIGHTS, type PlayableMark } from './marks';
import { NoteRow } from './NoteRow';

interface Props {
  marks: PlayableMark[];
  /** Takes a note's id, or `HIGHLIGHTS`. */
  onPlay: (play: string) => void;
}

export function HighlightsButton({
  marks,
  onPlay,
  ...look
}: Props & Pick<ButtonProps, 'variant' | 'grow'>): ReactElement | null {
  const { t } = useTranslation();
  if (marks.length === 0) return null;
  const seconds = highlightsOf(marks).reduce((sum, span) => sum + span.endSec - span.startSec, 0);
  return (
    <Button
      variant="secondary"
      {...look}
      icon="sparkles-outline"
      label={t('player.replay.highlights', { length: formatClock(Math.round(seconds)) })}
      onPress={() => onPlay(HIGHLIGHTS)}
    />
  );
}

/** The coach's marks, each of which plays. It begins with no more than `first` of them. */
export function MarkList({
  marks,
  onPlay,
  first = Infinity,
}: Props & { first?: number }): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  if (marks.length === 0) return null;
  return (
    <Section title={t('player.replay.marks')}>
      {marks.slice(0, shown).map(({ note }) => (
        <NoteRow plays key={note.id} note={note} onPress={() => onPlay(note.id)} />
      ))}
      {marks.length > shown && (
        <Button
          small
          variant="plain"
          label={t('common.showMore')}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Section>
  );
}
