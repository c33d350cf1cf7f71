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
  Section,
  Sheet,
  Text,
  TextField,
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
}

function NoteEditor({ note, onSave, onDelete }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(noteInputSchema, note);
  return (
    <>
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
      <Button label={t('common.save')} onPress={handleSubmit((changed) => onSave(changed))} />
      <DeleteInSheet question={t('call.panel.deleteNote')} onDelete={onDelete} />
    </>
  );
}

/** The provider's timestamped notes. An `editable` one opens, to put words to a bare mark. */
export function Notes(props: { lessonId: string; editable: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { notes, error, refetch, unsent, save, remove } = useLessonNotes(props.lessonId);
  // Before the two have met there is nothing to be missing.
  const missing = useLesson(props.lessonId).data?.metAt ? error : null;
  const styles = useStyles();
  const [editing, setEditing] = useState<LessonNote>();
  const close = (): void => setEditing(undefined);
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
        />
      ))}
      {unsent > 0 && (
        <Text variant="detail" color="secondary">
          {t('lessons.notes.unsent')}
        </Text>
      )}
      {editing && (
        <Sheet
          visible
          title={t('lessons.notes.at', { time: noteTime(editing.atSec) })}
          onClose={close}
        >
          <NoteEditor
            note={editing}
            onSave={(note) => {
              save({ ...note, id: editing.id });
              close();
            }}
            onDelete={() => {
              remove(editing.id);
              close();
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ size }) => ({ time: { minWidth: size.field } }));
