import { useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../api/hooks';
import { useUnreadCount } from '../../api/notifications';
import { useWallet } from '../../api/wallet';
import { UserContext, useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { Avatar } from '../display/Avatar';
import { IconButton } from '../controls/Button';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';
import { Touchable } from '../controls/Touchable';

function Bar({ children }: PropsWithChildren): ReactElement {
  const { gradients } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients.chrome}
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.content}>{children}</View>
    </LinearGradient>
  );
}

function Bell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadCount();
  const styles = useStyles();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t('common.notificationsUnread', { count }) : t('common.notifications')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {count > 0 && <View style={styles.unread} />}
    </View>
  );
}

function CreditPill(): ReactElement | null {
  const { t } = useTranslation();
  const { gradients, size } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const count = useWallet().data?.available;
  const styles = useStyles();
  if (count === undefined) return null;
  const label = t('common.credits', { count });
  return (
    <Touchable
      aria-label={label}
      onPress={() => openTab(navigation, 'Wallet')}
      style={styles.credits}
    >
      <LinearGradient colors={gradients.primary} start={[0, 0]} end={[1, 1]} style={styles.pill}>
        <Text variant="label" center maxFontSizeMultiplier={1.3}>
          {width / fontScale < size.narrow ? formatNumber(count) : label}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

/** The header of the tabs: who is signed in, and what they have to spend. */
export function AccountHeader(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useUser();
  const navigation = useAppNavigation();
  const online = useOnline();
  const styles = useStyles();
  return (
    <Bar>
      <Row grow gap="sm" style={styles.identity}>
        <Avatar name={displayName} size="avatarSmall" />
        <Column grow gap="xxs">
          <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {displayName}
          </Text>
          <Text
            variant="caption"
            color={online ? 'accent' : 'waiting'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {online ? t(`common.roles.${role ?? 'rider'}`) : t('common.noSignal')}
          </Text>
        </Column>
      </Row>
      <Bell />
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
      {role === 'rider' && <CreditPill />}
    </Bar>
  );
}

/** The header of every other screen. `actions` take the bell's place. */
export function BackHeader({
  title,
  actions,
}: {
  title?: string;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const hasBell = !!use(UserContext)?.role && name !== 'Notifications';
  const styles = useStyles();
  return (
    <Bar>
      <IconButton
        icon="chevron-back"
        color="ink"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {!!title && (
          <Text variant="button" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      {actions ?? (hasBell && <Bell />)}
    </Bar>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { borderBottomWidth: size.hairline, borderBottomColor: colors.hairline },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    minHeight: size.header,
    paddingHorizontal: space.sm,
  },
  identity: { paddingLeft: space.gap },
  title: { flex: 1, paddingHorizontal: space.xs },
  unread: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.round,
    backgroundColor: colors.fault,
    pointerEvents: 'none',
  },
  credits: { marginLeft: space.xs, marginRight: space.gap },
  pill: {
    borderRadius: radius.round,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm - space.xxs,
  },
}));
