import { useState, type ReactElement } from 'react';
import { Button, toast } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage } from '../account/parts';
import { ResetForm } from '../account/ResetForm';
import { SignOutDialog } from '../settings/SignOutDialog';

/** What a reset link opens where someone is already signed in. */
export function ResetLinkScreen({ navigation, route }: ScreenProps<'ResetLink'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { email = user.email, token } = route.params ?? {};
  const [leaving, setLeaving] = useState(false);

  function onSuccess(): void {
    toast.success(t('account.changePassword.done'));
    navigation.popToTop();
  }

  const own = email === user.email;
  const explanation = own
    ? t('account.changePassword.explain')
    : t('mail.otherAccount', { email: user.email });
  return (
    <AccountPage title={t('account.reset.title')} explanation={explanation}>
      {own ? (
        <ResetForm email={email} code={token} onSuccess={onSuccess} />
      ) : (
        <Button label={t('account.signOut')} onPress={() => setLeaving(true)} />
      )}
      {leaving && <SignOutDialog onClose={() => setLeaving(false)} />}
    </AccountPage>
  );
}
