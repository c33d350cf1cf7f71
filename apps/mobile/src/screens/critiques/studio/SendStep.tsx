import {
  MAX_HOMEWORK_ITEMS,
  MAX_SUMMARY_LENGTH,
  MIN_NARRATION_SEC,
  MIN_SUMMARY_LENGTH,
} from '@railside/domain/critiques';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, Notice, Screen, Section, Text, TextField, useZodForm } from '../../../components';
import { CritiquePlayer } from '../../../components/critiques/CritiquePlayer';
import { useEngineState } from '../../../components/player';
import { useCritiqueDrafts } from '../../../services/critiques/CritiqueDrafts';
import { useScreenAwake } from '../../../device/background/keepAwake';
import { useTranslation } from '../../../i18n';
import { notesSchema } from '../../../lib/narration/draft';
import { finishTake, recordedSec } from '../../../lib/narration/take';
import { Passage } from '../parts';
import { SendFooter } from './SendFooter';
import type { StudioWork } from './StudioGate';
import { MicrophoneNotice } from './VoiceStatus';

interface Props extends StudioWork {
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

export function SendStep({
  critique,
  video,
  draft,
  courier,
  microphoneDenied,
  onRecordMore,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id, riderName } = critique;
  const { outbox } = useCritiqueDrafts();
  const form = useZodForm(notesSchema, draft.state.get().notes);
  const homework = useWatch({ control: form.control, name: 'homework' });
  const voiced = useEngineState(draft.state, ({ take }) => recordedSec(take) >= MIN_NARRATION_SEC);
  const saveFailed = useEngineState(draft.state, ({ storage }) => storage === 'failed');
  const editable = useEngineState(courier.state, ({ phase }) => phase !== 'delivering');
  useScreenAwake();

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) === JSON.stringify(draft.state.get().notes)) return;
        outbox.type(id, draft, {
          summary: values.summary,
          homework: Array.from(values.homework, (line) => line ?? ''),
        });
      },
    });
    return () => {
      unsubscribe();
      outbox.doneTyping(id);
    };
  }, [form, draft, outbox, id]);

  const footer = (
    <>
      {!voiced && form.formState.isSubmitSuccessful && (
        <Notice tone="fault" message={t('critiques.errors.narration_too_short')} />
      )}
      <SendFooter
        draft={draft}
        courier={courier}
        onSend={form.handleSubmit(() => voiced && outbox.send(id, draft, riderName))}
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
