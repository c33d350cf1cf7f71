import type { ReactElement } from 'react';
import { useServerInfo } from '../../api/account';
import { useMailSettingsIfAny } from '../../api/mail';
import { ListRow } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';

/** Shown while someone wants mail that cannot be sent to them. */
export function ConfirmEmailRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useMailSettingsIfAny();
  if (!settings || settings.confirmed || settings.topics.length === 0) return null;
  return (
    <ListRow
      icon="mail-unread-outline"
      iconColor="waiting"
      title={t('mail.confirm.title')}
      subtitle={t('mail.confirm.why')}
      onPress={() => navigation.navigate('ConfirmEmail')}
    />
  );
}

export function EmailSettingsRow(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!useServerInfo().data?.mail) return null;
  return (
    <ListRow
      variant="ruled"
      icon="mail-outline"
      title={t('account.email')}
      onPress={() => navigation.navigate('Email')}
    />
  );
}
