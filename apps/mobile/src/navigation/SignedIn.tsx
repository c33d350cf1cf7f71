import { Fragment, type ComponentType, type ReactElement } from 'react';
import { AccountProviders, RiderProviders } from '../context/AccountProviders';
import { useUser } from '../context/session';
import { areas } from './areas';
import { Navigation, Stack } from './Navigation';
import type { StackParams } from './routes';
import { ProviderTabs, RiderTabs } from './Tabs';

const screens = areas.flatMap((area) => Object.entries(area.screens ?? {}));

export function SignedIn(): ReactElement {
  const { role } = useUser();
  const RoleProviders = role === 'rider' ? RiderProviders : Fragment;
  return (
    <AccountProviders>
      <RoleProviders>
        <Navigation first="Tabs">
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
      </RoleProviders>
    </AccountProviders>
  );
}
