import {
  LESSON_LIMITS,
  NOTE_KINDS,
  noteInputSchema,
  noteTime,
  type LessonNote,
  type NoteInput,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { useLessonNotes } from '../../../api/lessonNotes';
import { useLesson } from '../../../api/lessons';
import { useReplay } from '../../../api/replays';
import {
  Button,
  ChoiceField,
  Column,
  DeleteInSheet,
  ErrorNotice,
  IconButton,
  Pill,
  Row,
  Section,
  Sheet,
  Text,
  TextField,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useOpenReplay } from '../../../components/replays/marks';
import { NoteRow } from '../../../components/replays/NoteRow';
import { useTranslation } from '../../../i18n';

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

/** The provider's timestamped notes. Each plays in the replay, and an `editable` one takes words. */
export function Notes(props: { lessonId: string; editable: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { notes, error, refetch, unsent, refused, save, remove } = useLessonNotes(props.lessonId);
  // Before the two have met there is nothing to be missing.
  const missing = useLesson(props.lessonId).data?.metAt ? error : null;
  const replay = useReplay(props.lessonId).data;
  const play = useOpenReplay(props.lessonId, replay);
  const [editing, setEditing] = useState<LessonNote>();
  if (notes.length === 0 && !missing) return null;
  return (
    <Section title={t('lessons.notes.title')}>
      <ErrorNotice error={missing} onRetry={refetch} />
      {notes.map((note) => {
        const mark = replay?.marks.find(({ id }) => id === note.id);
        const plays = !!mark?.video;
        const edit = props.editable ? () => setEditing(note) : undefined;
        return (
          <Row key={note.id} gap="xs">
            <Column grow>
              <NoteRow note={note} plays={plays} onPress={plays ? () => play(note.id) : edit}>
                {refused.includes(note.id) ? (
                  <Pill tone="waiting" label={t('lessons.notes.refused')} />
                ) : (
                  mark && !plays && <Pill label={t('player.replay.notRecorded')} />
                )}
              </NoteRow>
            </Column>
            {plays && edit && (
              <IconButton
                icon="create-outline"
                label={t('player.replay.editNote', { time: noteTime(note.atSec) })}
                onPress={edit}
              />
            )}
          </Row>
        );
      })}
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
