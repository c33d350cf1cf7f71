import {
  BottomTabView,
  createBottomTabNavigator,
  type BottomTabNavigationEventMap,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {
  TabRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
} from '@react-navigation/native';
import { use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { DeskContext } from '../components/layout/panes';
import { PROVIDER_TABS, RIDER_TABS, type TabName, type TabParams } from '../navigation/routes';
import { ConfirmationGate } from '../screens/account/ConfirmationGate';
import { ProviderGate } from '../screens/providers/ProviderGate';
import { areas } from './areas';
import { AnnounceTabs } from './DeskNavigator';
import { TabBar } from './TabBar';
import { UpdateBar } from './UpdateBar';

const Tab = createBottomTabNavigator<TabParams>();

/** Bottom tabs that give way to the rail, and show whichever list belongs beside the open detail. */
function TabNavigator({ children }: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, { children, screenOptions: { headerShown: false } });
  const { rail, list } = use(DeskContext);
  const beside = state.routes.findIndex(({ name }) => name === list);
  return render(
    <BottomTabView
      state={beside < 0 ? state : { ...state, index: beside }}
      navigation={navigation}
      descriptors={descriptors}
      tabBar={(props) => (
        <>
          <UpdateBar />
          {!rail && <TabBar {...props} />}
        </>
      )}
    />,
  );
}

function Tabs({ names }: { names: readonly TabName[] }): ReactElement {
  const announce = use(AnnounceTabs);
  useLayoutEffect(() => {
    announce(names);
    return () => announce([]);
  }, [announce, names]);
  return (
    <TabNavigator>
      {names.map((name) => {
        const component = areas.find((area) => area.tabs?.[name])?.tabs?.[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </TabNavigator>
  );
}

export function RiderTabs(): ReactElement {
  return (
    <ConfirmationGate>
      <Tabs names={RIDER_TABS} />
    </ConfirmationGate>
  );
}

export function ProviderTabs(): ReactElement {
  return (
    <ConfirmationGate>
      <ProviderGate>
        <Tabs names={PROVIDER_TABS} />
      </ProviderGate>
    </ConfirmationGate>
  );
}
