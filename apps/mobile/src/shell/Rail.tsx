import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api/hooks';
import { useUnreadCount } from '../api/notifications';
import {
  Avatar,
  Column,
  HorseMark,
  Icon,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../components';
import { Badge } from '../components/display/Badge';
import { CreditPill, Identity, useMessagesLink } from '../components/layout/AccountHeader';
import { useUser } from '../context/session';
import { useTranslation } from '../i18n';
import { openTab, type TabName } from '../navigation/routes';
import { makeStyles, useTheme } from '../theme';
import { navigationRef } from './Navigation';
import { TAB_ICONS } from './tabIcons';

interface ItemProps {
  role: 'tab' | 'button';
  icon: IconName;
  label: string;
  /** What a screen reader says, where that is more than the label. */
  spoken?: string;
  count?: number;
  current: boolean;
  roomy: boolean;
  onPress: () => void;
}

function Item({
  role,
  icon,
  label,
  spoken,
  count = 0,
  current,
  roomy,
  onPress,
}: ItemProps): ReactElement {
  const styles = useStyles();
  const color = current ? 'ink' : 'idleTab';
  return (
    <View>
      <Touchable
        role={role}
        aria-label={spoken ?? label}
        aria-selected={role === 'tab' ? current : undefined}
        style={[styles.item, roomy ? styles.line : styles.stacked, current && styles.current]}
        onPress={onPress}
      >
        <Icon name={icon} color={color} />
        {(roomy || role === 'tab') && (
          <Text
            variant={roomy ? 'row' : 'caption'}
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={roomy ? 1.3 : 1}
          >
            {label}
          </Text>
        )}
      </Touchable>
      <View style={[styles.count, roomy ? styles.afterLabel : styles.overIcon]}>
        <Badge count={count} />
      </View>
    </View>
  );
}

interface Props {
  tabs: readonly TabName[];
  /** The tab or screen to mark. */
  current: string | undefined;
  /** Labels stand beside their icons, not under them. */
  roomy: boolean;
}

/** A wide window's tab bar and account header in one. */
export function Rail({ tabs, current, roomy }: Props): ReactElement {
  const { t } = useTranslation();
  const { gradients, size } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const user = useUser();
  const online = useOnline();
  const messages = useMessagesLink();
  const count = useUnreadCount();
  const styles = useStyles();
  const open = (name: 'Notifications' | 'Settings') => (): void =>
    navigationRef.navigate(name, undefined, { pop: true });
  return (
    <LinearGradient
      role="navigation"
      colors={gradients.chrome}
      style={[
        styles.rail,
        { width: roomy ? size.roomyRail : size.rail, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <ScrollView contentContainerStyle={[styles.content, roomy && styles.roomy]}>
        <Row gap="sm" justify={roomy ? undefined : 'center'} style={styles.brand}>
          <HorseMark size={size.iconLarge} color="accent" />
          {roomy && <Text variant="headline">{t('common.appName')}</Text>}
        </Row>
        <Column role="tablist" aria-orientation="vertical" gap="xs" style={styles.tabs}>
          {tabs.map((name) => (
            <Item
              key={name}
              role="tab"
              icon={TAB_ICONS[name]}
              label={t(`common.tabs.${name}`)}
              {...(name === 'Messages' && { spoken: messages.label, count: messages.count })}
              current={name === current}
              roomy={roomy}
              onPress={() => openTab(navigationRef, name)}
            />
          ))}
        </Column>
        {user.role === 'rider' && (
          <CreditPill short={!roomy} onPress={() => openTab(navigationRef, 'Wallet')} />
        )}
        <Item
          role="button"
          icon="notifications-outline"
          label={t('common.notifications')}
          spoken={
            count > 0 ? t('common.notificationsUnread', { count }) : t('common.notifications')
          }
          count={count}
          current={current === 'Notifications'}
          roomy={roomy}
          onPress={open('Notifications')}
        />
        <Item
          role="button"
          icon="settings-outline"
          label={t('common.settings')}
          current={current === 'Settings'}
          roomy={roomy}
          onPress={open('Settings')}
        />
        <Column align="center" gap="xs" style={[styles.account, roomy && styles.named]}>
          <Avatar name={user.displayName} size="avatarSmall" />
          {roomy && <Identity />}
          {!roomy && !online && (
            <Text variant="caption" color="waiting" center>
              {t('common.noSignal')}
            </Text>
          )}
        </Column>
      </ScrollView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  rail: { borderRightWidth: size.hairline, borderRightColor: colors.hairline },
  content: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.xs, paddingBottom: space.card },
  roomy: { paddingHorizontal: space.gap },
  brand: { minHeight: size.glove, paddingHorizontal: space.gap },
  tabs: { flexGrow: 1 },
  item: { alignItems: 'center', borderRadius: radius.field },
  stacked: { minHeight: size.header, gap: space.xs },
  line: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    minHeight: size.field,
    gap: space.card,
    paddingHorizontal: space.gap,
  },
  count: { position: 'absolute' },
  afterLabel: { top: space.form - size.hairline, right: space.form },
  overIcon: { top: space.gap, right: space.form },
  current: { backgroundColor: colors.track },
  account: {
    marginTop: space.sm,
    paddingTop: space.card,
    borderTopWidth: size.hairline,
    borderTopColor: colors.hairline,
  },
  named: { flexDirection: 'row', gap: space.gap, paddingHorizontal: space.xs },
}));
