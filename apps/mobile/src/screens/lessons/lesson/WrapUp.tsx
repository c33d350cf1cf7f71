import {
  canWrapUp,
  LESSON_LIMITS,
  lessonsApi,
  wasTaught,
  wrapUpSchema,
  type Lesson,
  type WrapUp,
} from '@railside/domain/lessons';
import { useEffect, useState, type ReactElement } from 'react';
import { useLessonAction } from '../../../api/lessons';
import {
  Button,
  Card,
  Dialog,
  ErrorNotice,
  Notice,
  Section,
  Text,
  TextField,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../../components';
import { useDiscardQuestion } from '../../../components/overlays/Question';
import { useTranslation } from '../../../i18n';
import { changedFields } from '../../../lib/forms/formDrafts';
import { writtenLines } from '../../../lib/forms/writtenLines';
import { useSide } from '../parts/labels';
import { WrapUpText } from './WrapUpText';

/** The form has blank lines for homework, which are dropped. */
const formSchema = wrapUpSchema
  .extend({
    homework: writtenLines(LESSON_LIMITS.homeworkItem),
  })
  .refine(({ summary, homework }) => summary !== '' || homework.length > 0, {
    path: ['summary'],
    error: 'booking.wrapUp.empty',
  });

interface Props {
  lesson: Lesson;
  now: number;
}

const BLANK = { summary: '', homework: [''] };

/** Why a wrap-up can't be sent, if it can't. */
function obstacle(lesson: Lesson, now: number) {
  if (lesson.wrapUp) return 'alreadySent';
  if (lesson.refunded) return 'refunded';
  if (lesson.accessEnded) return 'accessEnded';
  if (canWrapUp(lesson, now)) return undefined;
  return wasTaught(lesson) ? 'closed' : 'notTaught';
}

/** What was typed stays, with the reason, once it can no longer be sent. */
function WrapUpForm({ lesson, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const name = lesson.riderName;
  const form = useZodForm(formSchema, BLANK);
  const { control, reset } = form;
  const draft = useFormDraft(`wrap-up/${lesson.id}`, form);
  const values = form.watch();
  const [added, setAdded] = useState<number>();
  const [discarding, setDiscarding] = useState(false);
  const question = useDiscardQuestion();

  // This is also how a wrap-up whose answer was lost is known to have arrived.
  const written = formSchema.safeParse(values).data;
  const arrived =
    !!written && !!lesson.wrapUp && Object.keys(changedFields(written, lesson.wrapUp)).length === 0;
  useEffect(() => {
    if (arrived) reset(BLANK);
  }, [arrived, reset]);

  const why = obstacle(lesson, now);
  const typed = !arrived && [values.summary, ...values.homework].some(Boolean);
  const guard = useDiscardGuard(typed && !why, draft);
  const send = useLessonAction(lessonsApi.wrapUp, () => toast.success(t('booking.wrapUp.sent')));
  const submit = form.handleSubmit((body) => send.mutate({ params: { id: lesson.id }, body }));
  if (why && !typed) return null;

  const lines = values.homework.length;
  function addLine(): void {
    setAdded(lines);
    form.setValue('homework', [...values.homework, '']);
  }
  return (
    <Section title={t(why ? 'booking.wrapUp.unsent' : 'booking.wrapUp.title')}>
      <Card>
        {why ? (
          <Notice
            tone="waiting"
            icon="lock-closed-outline"
            title={t(`booking.wrapUp.${why}`)}
            message={t('booking.wrapUp.kept', { name })}
          />
        ) : (
          <Text variant="detail" color="secondary">
            {t('booking.wrapUp.hint', { name })}
          </Text>
        )}
        <TextField
          multiline
          control={control}
          name="summary"
          label={t('booking.wrapUp.summary')}
          limit={LESSON_LIMITS.summary}
        />
        <Text variant="label" color="secondary">
          {t('booking.wrapUp.homework')}
        </Text>
        {values.homework.map((_, index) => (
          <TextField
            key={index}
            hideLabel
            autoFocus={index === added}
            control={control}
            name={`homework.${index}`}
            label={t('booking.wrapUp.item', { number: index + 1 })}
          />
        ))}
        {why ? (
          <Button
            small
            variant="plainDanger"
            label={question.confirmLabel}
            onPress={() => setDiscarding(true)}
          />
        ) : (
          <>
            {lines < LESSON_LIMITS.homeworkItems && (
              <Button
                small
                variant="plain"
                icon="add"
                label={t('booking.wrapUp.addItem')}
                onPress={addLine}
              />
            )}
            <ErrorNotice error={send.error} onRetry={submit} />
            <Button
              label={t('booking.wrapUp.send', { name })}
              busy={send.isPending}
              onPress={submit}
            />
          </>
        )}
      </Card>
      {guard.dialog}
      <Dialog
        visible={discarding}
        {...question}
        onClose={() => setDiscarding(false)}
        onConfirm={() => {
          setDiscarding(false);
          reset(BLANK);
        }}
      />
    </Section>
  );
}

function WrapUpCard({ wrapUp }: { wrapUp: WrapUp }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.wrapUp.title')}>
      <Card>
        <WrapUpText wrapUp={wrapUp} />
      </Card>
    </Section>
  );
}

export function WrapUpSection({ lesson, now }: Props): ReactElement {
  const coach = useSide() === 'provider';
  return (
    <>
      {lesson.wrapUp && <WrapUpCard wrapUp={lesson.wrapUp} />}
      {coach && <WrapUpForm lesson={lesson} now={now} />}
    </>
  );
}
