import {
  MAX_HOMEWORK_ITEMS,
  MAX_HOMEWORK_LENGTH,
  MAX_SUMMARY_LENGTH,
  MIN_NARRATION_SEC,
  MIN_SUMMARY_LENGTH,
  writeUpSchema,
  type CritiqueDetail,
  type CritiqueVideo,
} from '@railside/domain/critiques';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { isOffline } from '../../../api/client';
import {
  Button,
  ErrorNotice,
  Notice,
  ProgressBar,
  Screen,
  Section,
  Text,
  TextField,
  useZodForm,
} from '../../../components';
import { CritiquePlayer } from '../../../components/critiques/CritiquePlayer';
import { useEngineState } from '../../../components/player';
import { useScreenAwake } from '../../../device/keepAwake';
import { useTranslation } from '../../../i18n';
import { VoiceDamaged, type Courier } from '../../../lib/narration/courier';
import type { Draft } from '../../../lib/narration/draft';
import { finishTake, recordedSec } from '../../../lib/narration/take';
import { Passage } from '../parts';
import { useSubmit } from './useSubmit';
import { MicrophoneNotice } from './VoiceStatus';

/** Lines of homework left blank are simply not sent. */
const formSchema = writeUpSchema.extend({
  homework: z
    .array(z.string().trim().max(MAX_HOMEWORK_LENGTH))
    .transform((lines) => lines.filter(Boolean)),
});

interface Props {
  critique: CritiqueDetail;
  video: CritiqueVideo;
  draft: Draft;
  courier: Courier;
  microphoneDenied: boolean;
  onRecordMore: () => void;
}

function Preview({ draft, video }: Pick<Props, 'draft' | 'video'>): ReactElement {
  const take = useEngineState(draft.state, (state) => state.take);
  const preview = useMemo(
    () => ({
      narration: finishTake(take),
      voice: take.segments.map(({ id, durationSec }) => ({
        durationSec,
        link: () => draft.files.voiceUri(id),
      })),
    }),
    [take, draft],
  );
  return <CritiquePlayer video={video} {...preview} />;
}

function SendFailure({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof VoiceDamaged) {
    return (
      <Notice
        tone="fault"
        message={t('studio.send.damaged', { count: Math.ceil(error.lostSec) })}
      />
    );
  }
  if (!isOffline(error)) return <ErrorNotice error={error} />;
  return (
    <Notice
      tone="waiting"
      icon="cloud-offline-outline"
      title={t('common.offline')}
      message={t('studio.send.willResume')}
    />
  );
}

export function SendStep({
  critique,
  video,
  draft,
  courier,
  microphoneDenied,
  onRecordMore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, draft.state.get().notes);
  const homework = useWatch({ control: form.control, name: 'homework' });
  const submit = useSubmit(courier);
  const voiceSec = useEngineState(draft.state, ({ take }) => recordedSec(take));
  const saveFailed = useEngineState(draft.state, (state) => state.saveFailed);
  const sentSec = useEngineState(courier.state, (state) => state.sentSec);
  const voiced = voiceSec >= MIN_NARRATION_SEC;
  const editable = !submit.isPending;
  useScreenAwake();

  const { reset } = submit;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (JSON.stringify(values) === JSON.stringify(draft.state.get().notes)) return;
          void draft.saveNotes({ summary: values.summary, homework: [...values.homework] });
          // What was waiting for a signal is no longer what the provider means to send.
          reset();
        },
      }),
    [form, draft, reset],
  );

  const footer = (
    <>
      {!voiced && form.formState.isSubmitSuccessful && (
        <Notice tone="fault" message={t('critiques.errors.narration_too_short')} />
      )}
      <SendFailure error={submit.error} />
      {submit.isPending && (
        <ProgressBar value={Math.min(1, sentSec / voiceSec)} label={t('studio.send.sending')} />
      )}
      <Button
        label={t('studio.send.confirm')}
        busy={submit.isPending}
        onPress={form.handleSubmit((writeUp) => voiced && submit.mutate(writeUp))}
      />
    </>
  );

  return (
    <Screen title={t('studio.send.title')} footer={footer}>
      {voiced && <Preview draft={draft} video={video} />}
      {!voiced && microphoneDenied && <MicrophoneNotice onRetry={onRecordMore} />}
      {!voiced && !microphoneDenied && (
        <Notice tone="waiting" icon="mic-off-outline" message={t('studio.send.noVoice')} />
      )}
      <Button
        small
        variant="secondary"
        icon="mic-outline"
        label={t('studio.send.recordMore')}
        disabled={!editable}
        onPress={onRecordMore}
      />
      <Passage title={t('critiques.riderAsks')} text={critique.questions} />
      {saveFailed && <Notice tone="fault" message={t('studio.saveFailed')} />}
      <TextField
        control={form.control}
        name="summary"
        label={t('critiques.summary')}
        hint={t('studio.send.summaryHint', { limit: MIN_SUMMARY_LENGTH })}
        multiline
        editable={editable}
        limit={MAX_SUMMARY_LENGTH}
      />
      <Section title={t('critiques.homework')}>
        <Text variant="detail" color="secondary">
          {t('studio.send.homeworkHint')}
        </Text>
        {homework.map((_, index) => (
          <TextField
            key={index}
            control={form.control}
            name={`homework.${index}`}
            label={t('studio.send.item', { number: index + 1 })}
            editable={editable}
          />
        ))}
        {homework.length < MAX_HOMEWORK_ITEMS && (
          <Button
            small
            variant="secondary"
            icon="add"
            label={t('studio.send.addItem')}
            disabled={!editable}
            onPress={() => form.setValue('homework', [...homework, ''])}
          />
        )}
      </Section>
    </Screen>
  );
}
