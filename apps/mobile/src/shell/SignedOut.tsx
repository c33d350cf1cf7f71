import type { ReactElement } from 'react';
import { serverAddress } from '../device/system/serverAddress';
import { ChooseRoleScreen } from '../screens/account/ChooseRoleScreen';
import { ForgotPasswordScreen } from '../screens/account/ForgotPasswordScreen';
import { ResetLinkRedirect, ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { ServerAddressScreen } from '../screens/account/ServerAddressScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import { useDownloadsSignedOut } from '../services/offline/downloads';
import { Navigation, Stack } from './Navigation';
import { DeleteAccountScreen } from './signedInApp';

export function SignedOut(): ReactElement {
  useDownloadsSignedOut();
  return (
    <Navigation first="Welcome">
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetLink" component={ResetLinkRedirect} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      {serverAddress.editable && (
        <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
      )}
    </Navigation>
  );
}

export function RoleChoice(): ReactElement {
  return (
    <Navigation first="ChooseRole">
      <Stack.Screen name="ChooseRole" component={ChooseRoleScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Navigation>
  );
}
