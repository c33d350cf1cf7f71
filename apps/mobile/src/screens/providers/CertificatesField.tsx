import {
  MAX_CERTIFICATE_NAME,
  MAX_CERTIFICATES,
  type Application,
  type Certificate,
} from '@railside/domain/providers';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Column, Field, IconButton, ListRow } from '../../components';
import { DocumentPicker } from '../../components/media';
import type { NamedFile } from '../../device/media/documentPicker.types';
import { useTranslation } from '../../i18n';
import { sendDocument } from '../../services/uploads/documents';

type Form = UseFormReturn<Application, unknown, Application>;
type Attaching = UseMutationResult<void, Error, NamedFile>;

function change(form: Form, edit: (certificates: Certificate[]) => Certificate[]): void {
  form.setValue('certificates', edit(form.getValues('certificates') ?? []), { shouldDirty: true });
}

/** Sends a file and adds it to the form, whichever step is showing by then. */
export function useAttaching(form: Form): Attaching {
  return useMutation({
    async mutationFn(file: NamedFile) {
      const stored = await sendDocument(file);
      // A character may take two places, and must not be cut in half.
      const name = [...(file.name ?? '')].slice(0, MAX_CERTIFICATE_NAME / 2).join('');
      change(form, (others) => [...others, { ...stored, name }]);
    },
  });
}

interface Props {
  form: Form;
  attaching: Attaching;
}

export function CertificatesField({ form, attaching }: Props): ReactElement {
  const { t } = useTranslation();
  const certificates = useWatch({ control: form.control, name: 'certificates' }) ?? [];
  return (
    <Field
      optional
      label={t('providers.certificates.label')}
      hint={t('providers.certificates.hint', { limit: MAX_CERTIFICATES })}
    >
      <Column gap="sm">
        {certificates.map(({ key, format, name }, index) => {
          const title = name || t('providers.certificates.unnamed', { number: index + 1 });
          return (
            <ListRow
              key={key}
              icon={format === 'pdf' ? 'document-text-outline' : 'image-outline'}
              title={title}
              trailing={
                <IconButton
                  icon="close"
                  label={t('providers.certificates.remove', { name: title })}
                  onPress={() => change(form, (all) => all.filter((one) => one.key !== key))}
                />
              }
            />
          );
        })}
        {certificates.length < MAX_CERTIFICATES && (
          <DocumentPicker onPick={attaching.mutateAsync} />
        )}
      </Column>
    </Field>
  );
}
