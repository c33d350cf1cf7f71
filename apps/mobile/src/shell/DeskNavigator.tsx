import {
  getFocusedRouteNameFromRoute,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { createContext, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '../components';
import { DeskContext, isWide, PaneWidth, type Desk } from '../components/layout/panes';
import { useLargestWindow } from '../device/ui/largestWindow';
import { useTranslation } from '../i18n';
import { arrange, type ListName } from '../navigation/desk';
import type { TabName } from '../navigation/routes';
import { makeStyles, useTheme } from '../theme';
import { Rail } from './Rail';
import { TAB_ICONS } from './tabIcons';

/** The tabs name themselves here once they show. Until then there is nothing for a rail to open. */
export const AnnounceTabs = createContext<(tabs: readonly TabName[]) => void>(() => undefined);

function NothingChosen({ list }: { list: ListName | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!list || list === 'You') return null;
  return (
    <View style={styles.nothing}>
      <EmptyState icon={TAB_ICONS[list]} title={t(`common.choose.${list}`)} />
    </View>
  );
}

/**
 * A native stack whose first screen, the tabs, can stand beside the others. Where the window can
 * ever be wide, the tabs are drawn outside the stack at every width, so that resizing only shows
 * and hides panes and no screen loses its state. On a phone this is the plain native stack.
 */
export function DeskNavigator(props: NativeStackNavigatorProps): ReactElement {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const theme = useTheme();
  const { size } = theme;
  const window = useWindowDimensions();
  const apart = isWide(useLargestWindow(), theme);
  const [tabs, setTabs] = useState<readonly TabName[]>([]);
  const styles = useStyles();

  const [root, ...screens] = state.routes;
  const home = root && descriptors[root.key];
  if (!root || !home) throw new Error('The stack has lost its tabs.');
  const under = tabs.find((name) => name === getFocusedRouteNameFromRoute(root)) ?? tabs[0];
  const panes = under && isWide(window, theme) ? arrange(tabs, under, screens) : { rail: false };
  const desk: Desk = { ...panes, tab: panes.list ?? under };
  const { rail, list } = desk;

  const roomy = window.width >= size.laptop;
  const width = window.width - (rail ? (roomy ? size.roomyRail : size.rail) : 0);
  const listWidth = list ? Math.min(size.listPane, Math.round(width * size.listShare)) : 0;
  const stacked = screens.length > 0;
  const standIn = { ...home, render: () => <NothingChosen list={list} /> };

  return render(
    <AnnounceTabs value={setTabs}>
      <DeskContext value={desk}>
        <View style={styles.desk}>
          {rail && <Rail tabs={tabs} current={desk.section} roomy={roomy} />}
          {apart && (
            <View
              style={
                list ? [styles.list, { width: listWidth }] : stacked ? styles.hidden : styles.fill
              }
            >
              <PaneWidth value={list ? listWidth : width}>{home.render()}</PaneWidth>
            </View>
          )}
          <View style={!apart || list || stacked ? styles.fill : styles.hidden}>
            <PaneWidth value={width - listWidth}>
              <NativeStackView
                state={state}
                navigation={navigation}
                descriptors={apart ? { ...descriptors, [root.key]: standIn } : descriptors}
                describe={describe}
              />
            </PaneWidth>
          </View>
        </View>
      </DeskContext>
    </AnnounceTabs>,
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  desk: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  list: { borderRightWidth: size.hairline, borderRightColor: colors.hairline },
  nothing: { flex: 1, padding: space.gutter },
}));
