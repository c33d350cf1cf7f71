import { LESSON_LIMITS, noteTime, type LessonNote } from '@railside/domain/lessons';
import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useLessonNotes } from '../../../api/lessonNotes';
import { Button, Input, Row, Sheet, Text } from '../../../components';
import { useTranslation } from '../../../i18n';

interface Props {
  lessonId: string;
  note: LessonNote;
  onClose: () => void;
}

/** Each key is saved as it is typed: a coach's eyes are on the horse. */
function NoteEditor({ lessonId, note, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { save, saveDraft, remove } = useLessonNotes(lessonId);
  const [text, setText] = useState(note.text);
  const [asking, setAsking] = useState(false);
  const type = (typed: string): void => {
    setText(typed);
    saveDraft({ ...note, text: typed.trim() });
  };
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
        onChangeText={type}
        onSubmitEditing={keep}
      />
      {asking && <Text role="alert">{t('call.panel.deleteNote')}</Text>}
      <Row>
        <Button
          grow
          variant={asking ? 'danger' : 'plainDanger'}
          label={t('common.delete')}
          onPress={asking || !text.trim() ? discard : () => setAsking(true)}
        />
        <Button grow label={t('common.save')} onPress={keep} />
      </Row>
    </Sheet>
  );
}

const EditNoteContext = createContext<((note: LessonNote) => void) | null>(null);

/** Sits above the call, so that a note which is being typed stays open when the call ends. */
export function NoteEditorHost({
  lessonId,
  children,
}: PropsWithChildren<{ lessonId: string }>): ReactElement {
  const [note, setNote] = useState<LessonNote | null>(null);
  return (
    <EditNoteContext value={setNote}>
      {children}
      {note && (
        <NoteEditor key={note.id} lessonId={lessonId} note={note} onClose={() => setNote(null)} />
      )}
    </EditNoteContext>
  );
}

export function useEditNote(): (note: LessonNote) => void {
  const edit = use(EditNoteContext);
  if (!edit) throw new Error('useEditNote needs NoteEditorHost above it.');
  return edit;
}
