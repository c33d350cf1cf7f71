import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import {
  Fragment,
  useMemo,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { usePane } from '../components/layout/panes';
import { useTranslation } from '../i18n';
import { useTheme } from '../theme';
import { itemOf, screenPerItem } from '../navigation/items';
import { linkingFrom } from './linking';
import type { StackParams } from '../navigation/routes';

export const Stack = createNativeStackNavigator<StackParams>();

export const navigationRef = createNavigationContainerRef<StackParams>();

interface Props extends PropsWithChildren {
  first: keyof StackParams;
  navigator?: ComponentType<NativeStackNavigatorProps>;
  /** The screens to start with, in place of those that the address names. */
  opening?: InitialState;
  onReady?: () => void;
}

/** A stack of `Stack.Screen`s. Screens draw their own headers. */
export function Navigation({
  first,
  navigator: Navigator = Stack.Navigator as ComponentType<NativeStackNavigatorProps>,
  opening,
  onReady,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { wide } = usePane();
  const linking = useMemo(() => linkingFrom(first), [first]);
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } }),
    [colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={opening}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      <Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }}
        UNSTABLE_router={screenPerItem}
        // However a screen comes to another item, nothing typed for the last one stays in it.
        screenLayout={({ route, children: screen }) => (
          <Fragment key={itemOf(route.params)}>{screen}</Fragment>
        )}
      >
        {children}
      </Navigator>
    </NavigationContainer>
  );
}
