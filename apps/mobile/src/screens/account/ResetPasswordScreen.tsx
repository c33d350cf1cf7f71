import { useEffect, type ReactElement } from 'react';
import { useServerInfo } from '../../api/account';
import { Button } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage, Contact } from './parts';
import { ResetForm } from './ResetForm';
import { SharedComputerField } from './SharedComputerField';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email, token, sent } = route.params ?? {};
  const mail = useServerInfo().data?.mail ?? !!token;
  const explanation = t(`account.reset.${sent ? 'sent' : mail ? 'worksOnce' : 'explain'}`);
  return (
    <AccountPage long title={t('account.reset.title')} explanation={explanation}>
      {!token && <Contact />}
      <ResetForm email={email} code={token}>
        <SharedComputerField />
      </ResetForm>
      {mail && (
        <Button
          small
          variant="plain"
          label={t('account.reset.another')}
          onPress={() => navigation.popTo('ForgotPassword', { email })}
        />
      )}
    </AccountPage>
  );
}

/** Leaves the link's address, which the signed-in app would open again after the reset. */
export function ResetLinkRedirect({ navigation, route }: ScreenProps<'ResetLink'>): null {
  useEffect(() => navigation.replace('ResetPassword', route.params), [navigation, route.params]);
  return null;
}
