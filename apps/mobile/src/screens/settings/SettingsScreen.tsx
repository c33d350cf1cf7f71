import { displayNameSchema } from '@railside/domain/accounts';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useChangeProfile } from '../../api/account';
import {
  Avatar,
  Button,
  Column,
  Columns,
  ErrorNotice,
  ListRow,
  Screen,
  Section,
  Sheet,
  TextField,
  useZodForm,
} from '../../components';
import { UploadSettings } from '../../components/media';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Contact, INPUTS } from '../account/parts';
import { EmailSettingsRow } from '../mail/rows';
import { ReplaySettings } from '../recording';
import { InstallRow } from './InstallRow';
import { LanguageSettings } from './LanguageSettings';
import { NotificationPermission } from './NotificationPermission';
import { SecondPersonButton } from './SecondPersonButton';
import { SignOutDialog } from './SignOutDialog';
import { YoungRiderRow } from './YoungRiderRow';

const nameSchema = z.object({ displayName: displayNameSchema });

function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(nameSchema, { displayName: useUser().displayName });
  const change = useChangeProfile();
  const submit = (): Promise<void> =>
    handleSubmit((body) => change.mutate({ body }, { onSuccess: onClose }))();
  return (
    <Sheet visible title={t('account.settings.account')} onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label={t('account.name')}
        {...INPUTS.name}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={change.error} />
      <Button label={t('common.save')} busy={change.isPending} onPress={submit} />
    </Sheet>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [open, setOpen] = useState<'name' | 'signOut'>();
  const close = (): void => setOpen(undefined);
  return (
    <Screen title={t('account.settings.title')} width="wide">
      <Columns>
        <Column>
          <ListRow
            leading={<Avatar name={user.displayName} />}
            title={user.displayName}
            subtitle={user.email}
            onPress={() => setOpen('name')}
          />
          {user.role === 'rider' && <YoungRiderRow />}
          <LanguageSettings />
          <NotificationPermission />
          <InstallRow />
          <ListRow
            icon="calendar-outline"
            title={t('students.feed.title')}
            subtitle={t('students.feed.offTitle')}
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          {user.role === 'rider' && <UploadSettings />}
          {user.role === 'provider' && <ReplaySettings />}
        </Column>
        <Column>
          <Section title={t('account.settings.account')}>
            <Column gap="xxs">
              <EmailSettingsRow />
              <ListRow
                variant="ruled"
                icon="key-outline"
                title={t('account.settings.changePassword')}
                onPress={() => navigation.navigate('ChangePassword')}
              />
              <ListRow
                variant="ruled"
                icon="ban-outline"
                title={t('account.settings.blocked')}
                onPress={() => navigation.navigate('BlockedPeople')}
              />
              <ListRow
                variant="ruled"
                icon="document-text-outline"
                title={t('account.terms.title')}
                onPress={() => navigation.navigate('Terms')}
              />
              <ListRow
                variant="ruled"
                icon="download-outline"
                title={t('files.archive.title')}
                onPress={() => navigation.navigate('DownloadData')}
              />
              <ListRow
                variant="ruled"
                icon="trash-outline"
                iconColor="faultInk"
                title={t('account.deletion.title')}
                onPress={() => navigation.navigate('DeleteAccount')}
              />
            </Column>
          </Section>
          <Button
            variant="secondary"
            icon="log-out-outline"
            label={t('account.signOut')}
            onPress={() => setOpen('signOut')}
          />
          <SecondPersonButton />
          <Contact />
        </Column>
      </Columns>
      {open === 'name' && <NameSheet onClose={close} />}
      {open === 'signOut' && <SignOutDialog onClose={close} />}
    </Screen>
  );
}
