import {
  LESSON_LIMITS,
  NOTE_KINDS,
  noteTime,
  type LessonNote,
  type NoteKind,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useLessonNotes } from '../../../api/lessonNotes';
import {
  Button,
  Icon,
  Input,
  Row,
  Sheet,
  Text,
  Touchable,
  type IconName,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { NOTE_COLORS } from '../../lessons/lesson/Notes';
import { Labelled } from './Labelled';

const ICONS: Record<NoteKind, IconName> = {
  good: 'thumbs-up-outline',
  fix: 'build-outline',
  note: 'add',
};

interface EditorProps {
  lessonId: string;
  note: LessonNote;
  onClose: () => void;
}

/** Closing it in any way keeps what was typed: a coach's eyes are on the horse. */
function NoteEditor({ lessonId, note, onClose }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { save, remove } = useLessonNotes(lessonId);
  const [text, setText] = useState(note.text);
  const keep = (): void => {
    if (text.trim() !== note.text) save({ ...note, text: text.trim() });
    onClose();
  };
  const discard = (): void => {
    remove(note.id);
    onClose();
  };
  return (
    <Sheet visible title={t('lessons.notes.at', { time: noteTime(note.atSec) })} onClose={keep}>
      <Input
        autoFocus
        label={t('lessons.notes.text')}
        value={text}
        maxLength={LESSON_LIMITS.note}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={keep}
      />
      <Row>
        <Button grow variant="plainDanger" label={t('common.delete')} onPress={discard} />
        <Button grow label={t('common.save')} onPress={keep} />
      </Row>
    </Sheet>
  );
}

/** The newest first, so that the mark just made is in sight. */
export function Notes({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notes } = useLessonNotes(lessonId);
  const [editing, setEditing] = useState<LessonNote | null>(null);
  return (
    <Labelled label={t('lessons.notes.title')}>
      {notes.length === 0 && (
        <Text variant="detail" color="secondary">
          {t('call.panel.noNotes')}
        </Text>
      )}
      {[...notes].reverse().map((note) => (
        <Touchable key={note.id} onPress={() => setEditing(note)} style={styles.note}>
          <Text variant="label">
            <Text variant="label" color={NOTE_COLORS[note.kind]}>
              {noteTime(note.atSec)}
            </Text>
            {`  ${note.text || t(`lessons.notes.${note.kind}`)}`}
          </Text>
        </Touchable>
      ))}
      {editing && (
        <NoteEditor lessonId={lessonId} note={editing} onClose={() => setEditing(null)} />
      )}
    </Labelled>
  );
}

/** One tap stamps the moment. Only a plain note goes on to ask for words. */
export function NoteMarks({
  lessonId,
  secondsIn,
}: {
  lessonId: string;
  secondsIn: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notes, save } = useLessonNotes(lessonId);
  const [writing, setWriting] = useState<LessonNote | null>(null);
  function mark(kind: NoteKind): void {
    const note = { atSec: secondsIn, kind, text: '' };
    const id = save(note);
    if (kind === 'note') setWriting({ ...note, id });
  }
  return (
    <Row gap="sm">
      {NOTE_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={t('call.panel.mark', { kind: t(`lessons.notes.${kind}`) })}
          disabled={notes.length >= LESSON_LIMITS.notes}
          onPress={() => mark(kind)}
          style={styles.mark}
        >
          <Icon name={ICONS[kind]} color={NOTE_COLORS[kind]} />
          <Text variant="caption" color={NOTE_COLORS[kind]}>
            {t(`lessons.notes.${kind}`)}
          </Text>
        </Touchable>
      ))}
      {writing && (
        <NoteEditor lessonId={lessonId} note={writing} onClose={() => setWriting(null)} />
      )}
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
