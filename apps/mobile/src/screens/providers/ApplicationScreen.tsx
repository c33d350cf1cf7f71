import { profileEditSchema, providersApi, type ProviderProfile } from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { useProfileAction } from '../../api/providers';
import {
  Button,
  Column,
  ErrorNotice,
  Text,
  toast,
  useDiscardGuard,
  useFormDraft,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { OwnProfileScreen } from './OwnProfileScreen';
import { DisciplinesField, PortraitField, ProfileTextField } from './ProfileFields';

function ProfileForm({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useZodForm(profileEditSchema, {
    disciplines: profile.disciplines,
    background: profile.background,
    photoKey: profile.photoKey ?? undefined,
  });
  const { control, formState, handleSubmit } = form;
  const guard = useDiscardGuard(formState.isDirty, useFormDraft('profile', form));
  const save = useProfileAction(providersApi.edit, () => {
    toast.success(t('common.saved'));
    guard.release();
    navigation.goBack();
  });
  return (
    <Column gap="gutter">
      <PortraitField control={control} name="photoKey" />
      <DisciplinesField control={control} name="disciplines" />
      <ProfileTextField control={control} name="background" />
      <Text variant="detail" color="secondary">
        {t('providers.edit.checkedStay')}
      </Text>
      <ErrorNotice error={save.error} />
      <Button
        label={t('common.save')}
        busy={save.isPending}
        onPress={handleSubmit((body) => save.mutate({ body }))}
      />
      {guard.dialog}
    </Column>
  );
}

/** The parts of the application that an approved provider may change. */
export function ApplicationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnProfileScreen title={t('providers.edit.title')}>
      {(profile) => <ProfileForm profile={profile} />}
    </OwnProfileScreen>
  );
}
