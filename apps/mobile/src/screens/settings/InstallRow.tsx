import { useSyncExternalStore, type ReactElement } from 'react';
import { ListRow, Notice } from '../../components';
import { installing } from '../../device/offline/install';
import { useTranslation } from '../../i18n';

/** Shows only in a browser that can put the app on the home screen. */
export function InstallRow(): ReactElement | null {
  const { t } = useTranslation();
  const { offer } = useSyncExternalStore(installing.subscribe, installing.get);
  if (!offer) return null;
  const about = { icon: 'phone-portrait-outline', title: t('webApp.install.title') } as const;
  return offer === 'shareMenu' ? (
    <Notice {...about} message={t('webApp.install.shareMenu')} />
  ) : (
    <ListRow {...about} subtitle={t('webApp.install.reason')} onPress={offer} />
  );
}
