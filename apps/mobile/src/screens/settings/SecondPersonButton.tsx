import type { ReactElement } from 'react';
import { useServerInfo } from '../../api/account';
import { Button } from '../../components';
import { signInScope } from '../../device/storage/sessionVault';
import { useTranslation } from '../../i18n';
import { leaveInThisTab } from '../../services/account/signOut';

/** In the demo, lets an account that is signed in to every tab meet a second person. */
export function SecondPersonButton(): ReactElement | null {
  const { t } = useTranslation();
  const demo = useServerInfo().data?.demo;
  if (!demo || !signInScope.spansTabs()) return null;
  return <Button small variant="plain" label={t('webApp.secondPerson')} onPress={leaveInThisTab} />;
}
