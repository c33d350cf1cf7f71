import {
  canWrapUp,
  LESSON_LIMITS,
  lessonsApi,
  wrapUpSchema,
  type Lesson,
  type WrapUp,
} from '@railside/domain/lessons';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useLessonAction } from '../../../api/lessons';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  Icon,
  Row,
  Section,
  Text,
  TextField,
  toast,
  useDiscardGuard,
  useZodForm,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useSide } from '../parts/labels';

/** The form has blank lines for homework, which are dropped. */
const formSchema = wrapUpSchema
  .extend({
    homework: z
      .array(z.literal('').or(wrapUpSchema.shape.homework.element).optional())
      .transform((items) => items.flatMap((item) => item || [])),
  })
  .refine(({ summary, homework }) => summary !== '' || homework.length > 0, {
    path: ['summary'],
    error: 'booking.wrapUp.empty',
  });

function WrapUpForm({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const name = lesson.riderName;
  const [lines, setLines] = useState(1);
  const { control, handleSubmit, formState } = useZodForm(formSchema, {
    summary: '',
    homework: [''],
  });
  const guard = useDiscardGuard(formState.isDirty);
  const send = useLessonAction(lessonsApi.wrapUp, () => toast.success(t('booking.wrapUp.sent')));
  const submit = handleSubmit((body) => send.mutate({ params: { id: lesson.id }, body }));
  return (
    <Section title={t('booking.wrapUp.title')}>
      <Card>
        <Text variant="detail" color="secondary">
          {t('booking.wrapUp.hint', { name })}
        </Text>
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
        {Array.from({ length: lines }, (_, index) => (
          <TextField
            key={index}
            hideLabel
            autoFocus={index > 0}
            control={control}
            name={`homework.${index}`}
            label={t('booking.wrapUp.item', { number: index + 1 })}
          />
        ))}
        {lines < LESSON_LIMITS.homeworkItems && (
          <Button
            small
            variant="plain"
            icon="add"
            label={t('booking.wrapUp.addItem')}
            onPress={() => setLines(lines + 1)}
          />
        )}
        <ErrorNotice error={send.error} onRetry={submit} />
        <Button label={t('booking.wrapUp.send', { name })} busy={send.isPending} onPress={submit} />
      </Card>
      {guard.dialog}
    </Section>
  );
}

function WrapUpCard({ wrapUp: { summary, homework } }: { wrapUp: WrapUp }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('booking.wrapUp.title')}>
      <Card>
        {!!summary && <Text selectable>{summary}</Text>}
        {homework.length > 0 && (
          <Text variant="label" color="accent">
            {t('booking.wrapUp.homework')}
          </Text>
        )}
        {homework.map((item, index) => (
          <Row key={index} gap="sm" align="flex-start">
            <Icon name="arrow-forward-circle-outline" />
            <Column grow>
              <Text>{item}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function WrapUpSection({
  lesson,
  now,
}: {
  lesson: Lesson;
  now: number;
}): ReactElement | null {
  const open = useSide() === 'provider' && !lesson.accessEnded && canWrapUp(lesson, now);
  if (lesson.wrapUp) return <WrapUpCard wrapUp={lesson.wrapUp} />;
  return open ? <WrapUpForm lesson={lesson} /> : null;
}
