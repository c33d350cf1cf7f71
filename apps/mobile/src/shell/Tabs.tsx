import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ProviderGate } from '../screens/providers/ProviderGate';
import { areas } from './areas';
import { PROVIDER_TABS, RIDER_TABS, type TabName, type TabParams } from '../navigation/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function Tabs({ names }: { names: readonly TabName[] }): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {names.map((name) => {
        const component = areas.find((area) => area.tabs?.[name])?.tabs?.[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}

export function RiderTabs(): ReactElement {
  return <Tabs names={RIDER_TABS} />;
}

export function ProviderTabs(): ReactElement {
  return (
    <ProviderGate>
      <Tabs names={PROVIDER_TABS} />
    </ProviderGate>
  );
}
