import '../i18n/allTexts';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { AccountProviders, CoachProviders, RiderProviders } from './AccountProviders';
import { MessagesProvider } from '../services/threads/MessagesProvider';
import { RememberedQueries } from '../services/account/RememberedQueries';
import { useDownloadsSignedIn } from '../services/offline/downloads';
import { useUser } from '../context/session';
import { areas } from './areas';
import { DeskNavigator } from './DeskNavigator';
import { forgetDestination, screensAtDestination } from './destination';
import { Navigation, Stack } from './Navigation';
import type { StackParams } from '../navigation/routes';
import { SeenItems } from './SeenItems';
import { ProviderTabs, RiderTabs } from './Tabs';
import { useNotificationTaps } from './useNotificationTaps';

export { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';

const screens = areas.flatMap((area) => Object.entries(area.screens ?? {}));

export function SignedIn(): ReactElement {
  const { role } = useUser();
  const [ready, setReady] = useState(false);
  const [opening] = useState(screensAtDestination);
  useEffect(forgetDestination, []);
  useNotificationTaps(ready);
  useDownloadsSignedIn();
  const RoleProviders = role === 'rider' ? RiderProviders : CoachProviders;
  return (
    <RememberedQueries>
      <AccountProviders>
        <RoleProviders>
          <MessagesProvider>
            <Navigation
              first="Tabs"
              navigator={DeskNavigator}
              opening={opening}
              onReady={() => setReady(true)}
            >
              <Stack.Screen name="Tabs" component={role === 'rider' ? RiderTabs : ProviderTabs} />
              {screens
                .filter(([, { only }]) => !only || only === role)
                .map(([name, { component, options }]) => (
                  <Stack.Screen
                    key={name}
                    name={name as keyof StackParams}
                    component={component as ComponentType}
                    options={options}
                  />
                ))}
            </Navigation>
            {ready && <SeenItems />}
          </MessagesProvider>
        </RoleProviders>
      </AccountProviders>
    </RememberedQueries>
  );
}
