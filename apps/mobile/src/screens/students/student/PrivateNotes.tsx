import { privateNoteInputSchema, STUDENT_LIMITS, type Student } from '@railside/domain/students';
import { useState, type ReactElement } from 'react';
import { usePrivateNotes, type ShownNote } from '../../../api/privateNotes';
import {
  Button,
  Card,
  DeleteInSheet,
  Pill,
  QueryView,
  Row,
  Sheet,
  ShowMore,
  Text,
  TextField,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDay } from '../../../i18n/format';

const formSchema = privateNoteInputSchema.pick({ text: true });

interface SheetProps {
  userId: string;
  /** The note being edited, as it was when the sheet opened. */
  old?: ShownNote;
  onClose: () => void;
}

function NoteSheet({ userId, old, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { save, remove } = usePrivateNotes(userId);
  const form = useZodForm(formSchema, { text: old?.text ?? '' });
  const draft = useFormDraft(`private-note/${old?.id ?? userId}`, form);
  function finish(): void {
    draft.clear();
    onClose();
  }
  const submit = form.handleSubmit(async ({ text }) => {
    if (text !== old?.text || old.state === 'refused') await save(text, old);
    finish();
  });
  return (
    <Sheet visible title={t('students.notes.one')} onClose={onClose} onDiscard={draft.clear}>
      <TextField
        multiline
        hideLabel
        autoFocus
        control={form.control}
        name="text"
        label={t('students.notes.text')}
        limit={STUDENT_LIMITS.note}
      />
      <Button label={t('common.save')} busy={form.formState.isSubmitting} onPress={submit} />
      {old && (
        <DeleteInSheet
          question={t('students.notes.deleteQuestion')}
          onDelete={() => {
            remove(old.id);
            finish();
          }}
        />
      )}
    </Sheet>
  );
}

function NoteCard({ note, onPress }: { note: ShownNote; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { state } = note;
  return (
    <Card testID="private-note" onPress={onPress}>
      <Row wrap justify="space-between">
        <Text variant="caption" color="secondary">
          {formatDay(note.writtenAt)}
        </Text>
        {state !== 'saved' && (
          <Pill
            tone={state === 'unsent' ? 'waiting' : 'fault'}
            label={t(`students.notes.${state}`)}
          />
        )}
      </Row>
      <Text>{note.text}</Text>
    </Card>
  );
}

/** Notes can be written with no signal, even where the saved ones could not be loaded. */
export function PrivateNotes({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const { userId, displayName: name } = student;
  const { notes, query } = usePrivateNotes(userId);
  const [editing, setEditing] = useState<{ old?: ShownNote }>();
  return (
    <>
      <Text variant="detail" color="secondary">
        {t('students.notes.hint', { name })}
      </Text>
      <Button
        small
        variant="secondary"
        icon="add"
        label={t('students.notes.add')}
        onPress={() => setEditing({})}
      />
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} onPress={() => setEditing({ old: note })} />
      ))}
      <QueryView compact query={query}>
        {() => <ShowMore query={query} />}
      </QueryView>
      {editing && <NoteSheet userId={userId} {...editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
