import {
  LESSON_LIMITS,
  NOTE_KINDS,
  noteInputSchema,
  noteTime,
  type LessonNote,
  type NoteInput,
  type NoteKind,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useLessonNotes } from '../../../api/lessonNotes';
import { useLesson } from '../../../api/lessons';
import {
  Button,
  ChoiceField,
  DeleteInSheet,
  ErrorNotice,
  ListRow,
  Pill,
  Section,
  Sheet,
  Text,
  TextField,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { makeStyles, type ColorName } from '../../../theme';

export const NOTE_COLORS: Record<NoteKind, ColorName> = {
  good: 'good',
  fix: 'waiting',
  note: 'accent',
};

interface EditorProps {
  note: LessonNote;
  onSave: (note: NoteInput) => void;
  onDelete: () => void;
  onClose: () => void;
}

function NoteEditor({ note, onSave, onDelete, onClose }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(noteInputSchema, note);
  const { control, handleSubmit } = form;
  const draft = useFormDraft(`note/${note.id}`, form);
  function close(): void {
    draft.clear();
    onClose();
  }
  const title = t('lessons.notes.at', { time: noteTime(note.atSec) });
  return (
    <Sheet visible title={title} onClose={onClose} onDiscard={draft.clear}>
      <ChoiceField
        hideLabel
        control={control}
        name="kind"
        label={t('lessons.notes.kind')}
        options={NOTE_KINDS.map((value) => ({ value, label: t(`lessons.notes.${value}`) }))}
      />
      <TextField
        control={control}
        name="text"
        label={t('lessons.notes.text')}
        limit={LESSON_LIMITS.note}
      />
      <Button
        label={t('common.save')}
        onPress={handleSubmit((changed) => {
          onSave(changed);
          close();
        })}
      />
      <DeleteInSheet
        question={t('call.panel.deleteNote')}
        onDelete={() => {
          onDelete();
          close();
        }}
      />
    </Sheet>
  );
}

/** The provider's timestamped notes. An `editable` one opens, to put words to a bare mark. */
export function Notes(props: { lessonId: string; editable: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { notes, error, refetch, unsent, refused, save, remove } = useLessonNotes(props.lessonId);
  // Before the two have met there is nothing to be missing.
  const missing = useLesson(props.lessonId).data?.metAt ? error : null;
  const styles = useStyles();
  const [editing, setEditing] = useState<LessonNote>();
  if (notes.length === 0 && !missing) return null;
  return (
    <Section title={t('lessons.notes.title')}>
      <ErrorNotice error={missing} onRetry={refetch} />
      {notes.map((note) => (
        <ListRow
          key={note.id}
          leading={
            <Text variant="row" color={NOTE_COLORS[note.kind]} style={styles.time}>
              {noteTime(note.atSec)}
            </Text>
          }
          title={note.text || t(`lessons.notes.${note.kind}`)}
          subtitle={note.text && note.kind !== 'note' ? t(`lessons.notes.${note.kind}`) : null}
          onPress={props.editable ? () => setEditing(note) : undefined}
        >
          {refused.includes(note.id) && <Pill tone="waiting" label={t('lessons.notes.refused')} />}
        </ListRow>
      ))}
      {unsent > 0 && (
        <Text variant="detail" color="secondary">
          {t('lessons.notes.unsent')}
        </Text>
      )}
      {editing && (
        <NoteEditor
          note={editing}
          onSave={(note) => save({ ...note, id: editing.id })}
          onDelete={() => remove(editing.id)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ size }) => ({ time: { minWidth: size.field } }));
