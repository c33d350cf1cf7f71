import { SECOND } from '@railside/domain/core';
import { use, useEffect, useState, type ReactElement } from 'react';
import { signOut } from '../../services/account/signOut';
import { Dialog } from '../../components';
import { JournalContext } from '../../context/journal';
import { useTranslation } from '../../i18n';

/** A request in a dead spot must not hold up a sign-out for longer. */
const CHECK_LIMIT = 5 * SECOND;

type Check = 'running' | 'passed' | 'failed';

/** Syncs a rider's journal. That sends back whatever a restore lost, of which this may be the only copy. */
function useJournalCheck(): Check {
  const journal = use(JournalContext);
  const [check, setCheck] = useState<Check>(journal ? 'running' : 'passed');
  useEffect(() => {
    if (!journal) return undefined;
    const timer = setTimeout(() => setCheck('failed'), CHECK_LIMIT);
    void journal.sync().then(() => {
      clearTimeout(timer);
      setCheck(journal.status.stalled ? 'failed' : 'passed');
    });
    return () => clearTimeout(timer);
  }, [journal]);
  return check;
}

/** Signing out erases the device's copy, so this first checks that the server has it. */
export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const check = useJournalCheck();
  const unchecked = check === 'failed';
  return (
    <Dialog
      visible
      destructive={unchecked}
      title={t('account.settings.signOutTitle')}
      message={t(`account.settings.${unchecked ? 'signOutUnchecked' : 'signOutMessage'}`)}
      confirmLabel={t('account.signOut')}
      cancelLabel={t('account.settings.staySignedIn')}
      busy={check === 'running'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
