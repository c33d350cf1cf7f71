import { useRoute } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardScrollView } from '../../device/ui/keyboard';
import { PROVIDER_TABS, RIDER_TABS } from '../../navigation/routes';
import { makeStyles } from '../../theme';
import { AccountHeader } from './AccountHeader';
import { useWidePage } from './Columns';
import { BackHeader } from './Header';
import { PageWidthContext, usePageWidth, type PageWidth } from './pageWidth';
import { DeskContext } from './panes';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';
import { useRefreshControl } from './useRefreshControl';

const TABS: readonly string[] = [...RIDER_TABS, ...PROVIDER_TABS];

interface Props extends PropsWithChildren {
  /** Beside the back chevron; on a tab, the page's large title. */
  title?: string;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** False where the children scroll by themselves (`PagedList`), or fill the screen. */
  scroll?: boolean;
  header?: boolean;
  /** Stays under the content: the screen's main button. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
}

/** The padded, centred column that a page's content sits in. */
export function usePageStyle(): ViewProps['style'] {
  return [useStyles().page, { maxWidth: usePageWidth() }];
}

/** A tab's large title. A tab made of a list puts this in the list's header. */
export function PageTitle({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <Text variant="title" style={styles.fill}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

function Page({
  title,
  actions,
  scroll = true,
  header = true,
  footer,
  onRefresh,
  children,
}: Props): ReactElement {
  const { name } = useRoute();
  const { rail, tab = name } = use(DeskContext);
  const page = usePageStyle();
  const twoColumns = useWidePage();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const styles = useStyles();
  const inTabs = TABS.includes(name);
  // A provider's set-up steps stand in for the tabs, and have nothing to go back to either.
  const root = inTabs || name === 'Tabs';
  const pageTitle = root && !!title && <PageTitle title={title} actions={actions} />;
  // The rail holds all that the account's header does.
  const bar = header && !(root && rail);
  const safe = {
    paddingTop: bar ? 0 : insets.top,
    paddingBottom: inTabs && !rail ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // A browser keeps other tabs' pages under this one, where the Tab key would still reach them.
    <View style={[styles.screen, inTabs && tab !== name && styles.hidden]}>
      {bar &&
        (root ? (
          <AccountHeader messages={inTabs} />
        ) : (
          <BackHeader title={title} actions={actions} />
        ))}
      <View style={[styles.fill, safe]}>
        {scroll ? (
          <KeyboardScrollView
            contentContainerStyle={page}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            tabIndex={0}
          >
            {pageTitle}
            {children}
          </KeyboardScrollView>
        ) : (
          <>
            {pageTitle && <View style={[page, styles.fixedTitle]}>{pageTitle}</View>}
            {children}
          </>
        )}
        {!!footer && (
          <View style={styles.rule}>
            <View style={[page, styles.footer]}>
              <Column style={twoColumns && styles.mainButton}>{footer}</Column>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

export function Screen({
  width = 'column',
  ...props
}: Props & { width?: PageWidth }): ReactElement {
  return (
    <PageWidthContext value={width}>
      <Page {...props} />
    </PageWidthContext>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  page: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: space.card,
    paddingBottom: space.form,
    gap: space.gap,
  },
  fixedTitle: { flexGrow: 0, paddingBottom: 0 },
  rule: { borderTopWidth: size.hairline, borderTopColor: colors.hairline },
  // A button as wide as two columns no longer looks like one.
  mainButton: { alignSelf: 'flex-end', width: size.sidePanel },
  footer: { flexGrow: 0, paddingTop: space.gap, paddingBottom: space.gap },
}));
