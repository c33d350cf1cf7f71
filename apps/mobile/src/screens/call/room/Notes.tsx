import { SECOND } from '@railside/domain/core';
import { LESSON_LIMITS, NOTE_KINDS, noteTime, type NoteKind } from '@railside/domain/lessons';
import { useEffect, useState, type ReactElement } from 'react';
import { useLessonNotes } from '../../../api/lessonNotes';
import { Icon, Row, Text, Touchable, type IconName } from '../../../components';
import { NOTE_COLORS } from '../../../components/replays/marks';
import { useTranslation } from '../../../i18n';
import { makeStyles, useTheme } from '../../../theme';
import { Labelled } from './Labelled';
import { useEditNote } from './NoteEditor';

const ICONS: Record<NoteKind, IconName> = {
  good: 'thumbs-up-outline',
  fix: 'build-outline',
  note: 'add',
};

/** How long a button stays lit after it has marked a moment. */
const LIT_FOR_MS = 2 * SECOND;

/** The newest first. */
export function Notes({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notes } = useLessonNotes(lessonId);
  const edit = useEditNote();
  return (
    <Labelled label={t('lessons.notes.title')}>
      {notes.length === 0 && (
        <Text variant="detail" color="secondary">
          {t('call.panel.noNotes')}
        </Text>
      )}
      {[...notes].reverse().map((note) => (
        <Touchable key={note.id} onPress={() => edit(note)} style={styles.note}>
          <Text variant="label">
            <Text variant="label" color={NOTE_COLORS[note.kind]}>
              {noteTime(note.atSec)}
            </Text>
            {`  ${note.text || t(`lessons.notes.${note.kind}`)}`}
          </Text>
        </Touchable>
      ))}
    </Labelled>
  );
}

/**
 * One tap stamps the moment. The button itself answers, by lighting up and counting, because a long
 * caution or goal can push the list out of sight. Only a plain note goes on to ask for words.
 */
export function NoteMarks({
  lessonId,
  secondsIn,
}: {
  lessonId: string;
  secondsIn: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { notes, save } = useLessonNotes(lessonId);
  const edit = useEditNote();
  const [latest, setLatest] = useState<{ kind: NoteKind } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setLatest(null), LIT_FOR_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  function mark(kind: NoteKind): void {
    const note = { atSec: secondsIn, kind, text: '' };
    const id = save(note);
    setLatest({ kind });
    if (kind === 'note') edit({ ...note, id });
  }
  return (
    <Row gap="sm" align="stretch">
      {NOTE_KINDS.map((kind) => {
        const count = notes.filter((note) => note.kind === kind).length;
        const lit = latest?.kind === kind;
        const ink = lit ? 'inkOnLight' : NOTE_COLORS[kind];
        return (
          <Touchable
            key={kind}
            aria-label={t('call.panel.mark', { kind: t(`lessons.notes.${kind}`) })}
            disabled={notes.length >= LESSON_LIMITS.notes}
            onPress={() => mark(kind)}
            style={[styles.mark, lit && { backgroundColor: colors[NOTE_COLORS[kind]] }]}
          >
            <Row gap="xs">
              <Icon name={lit ? 'checkmark' : ICONS[kind]} color={ink} />
              {count > 0 && (
                <Text variant="row" color={ink}>
                  {count}
                </Text>
              )}
            </Row>
            <Text variant="caption" color={ink} center>
              {t(`lessons.notes.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  note: {
    paddingHorizontal: space.gap,
    paddingVertical: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  mark: {
    flex: 1,
    minHeight: size.button,
    alignItems: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
}));
