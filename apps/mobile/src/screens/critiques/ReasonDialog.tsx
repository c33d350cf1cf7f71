import { critiquesApi, declineSchema, MAX_DECLINE_REASON_LENGTH } from '@railside/domain/critiques';
import type { ReactElement } from 'react';
import { useCritiqueAction } from '../../api/critiques';
import { Chip, Dialog, Row, TextField, useFormDraft, useZodForm } from '../../components';
import { useTranslation } from '../../i18n';
import type { CritiqueProps } from './parts';

const USUAL_REASONS = ['busy', 'video', 'discipline'] as const;

interface Props extends CritiqueProps {
  move: 'decline' | 'handBack';
  onClose: () => void;
}

/** Asks why a provider gives up a critique, then does so. Closing it keeps the reason as a draft. */
export function ReasonDialog({ critique, move, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, riderName: name, status } = critique;
  const form = useZodForm(declineSchema, { reason: '' });
  const draft = useFormDraft(`critique-reason/${id}`, form);
  const send = useCritiqueAction(critiquesApi[move], () => {
    draft.clear();
    onClose();
  });
  const consequences = [
    t('critiques.reason.message', { name }),
    status === 'in_review' && t('critiques.handBack.losesRecording'),
  ];
  return (
    <Dialog
      visible
      keepsText
      destructive
      title={t(`critiques.${move}.title`)}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t(`critiques.${move}.confirm`)}
      busy={send.isPending}
      error={send.error}
      onConfirm={form.handleSubmit((body) => send.mutate({ params: { id }, body }))}
      onClose={onClose}
    >
      <Row wrap gap="sm">
        {USUAL_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`critiques.reason.${reason}.label`)}
            onPress={() =>
              form.setValue('reason', t(`critiques.reason.${reason}.text`), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </Row>
      <TextField
        control={form.control}
        name="reason"
        label={t('critiques.reason.label')}
        multiline
        limit={MAX_DECLINE_REASON_LENGTH}
      />
    </Dialog>
  );
}
