import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { SwitchRow } from '../../components';
import { signInScope } from '../../device/storage/sessionVault';
import { useTranslation } from '../../i18n';

/** For any form that signs in. A phone shows nothing. */
export function SharedComputerField(): ReactElement | null {
  const { t } = useTranslation();
  const { sharedComputer } = signInScope;
  const [shared, setShared] = useState(false);
  // The form under this one has the same box.
  useFocusEffect(useCallback(() => setShared(!!sharedComputer?.get()), [sharedComputer]));
  if (!sharedComputer) return null;
  return (
    <SwitchRow
      label={t('account.shared.label')}
      hint={t(shared ? 'account.shared.on' : 'account.shared.off')}
      checkbox
      value={shared}
      onChange={(value) => {
        sharedComputer.set(value);
        setShared(value);
      }}
    />
  );
}
