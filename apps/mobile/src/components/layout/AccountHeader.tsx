import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../api/hooks';
import { useUnreadMessages } from '../../api/threads';
import { useWallet } from '../../api/wallet';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { openTab, useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Avatar } from '../display/Avatar';
import { Badge } from '../display/Badge';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Bell, HeaderBar } from './Header';
import { Column } from './Layout';
import { usePane } from './panes';

/** The way to Messages: its label, and the count that the label holds. */
export function useMessagesLink(): { label: string; count: number } {
  const { t } = useTranslation();
  const count = useUnreadMessages();
  const label = count > 0 ? t('common.messagesUnread', { count }) : t('common.tabs.Messages');
  return { label, count };
}

function MessagesButton(): ReactElement {
  const navigation = useAppNavigation();
  const { label, count } = useMessagesLink();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={styles.disc}
      onPress={() => openTab(navigation, 'Messages')}
    >
      <View>
        <Icon name="chatbubbles-outline" />
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

function SettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <View style={styles.settings}>
      <Avatar name={useUser().displayName} size="avatarSmall" />
      {/* Over the avatar, so that its initials are no part of the button's name. */}
      <Touchable
        aria-label={t('common.settings')}
        style={[styles.disc, StyleSheet.absoluteFill]}
        onPress={() => navigation.navigate('Settings')}
      >
        <View style={styles.cog}>
          <Icon name="settings-outline" size={size.iconSmall} />
        </View>
      </Touchable>
    </View>
  );
}

/** What a rider has to spend. `short` leaves the word out. */
export function CreditPill({
  short,
  onPress,
}: {
  short: boolean;
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const count = useWallet().data?.available;
  const styles = useStyles();
  if (count === undefined) return null;
  const label = t('common.credits', { count });
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.credits}>
      <LinearGradient colors={gradients.primary} start={[0, 0]} end={[1, 1]} style={styles.pill}>
        <Text variant="label" center maxFontSizeMultiplier={1.3}>
          {short ? formatNumber(count) : label}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

/** Who is signed in, over their role, or over a warning while there is no signal. */
export function Identity(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useUser();
  const online = useOnline();
  return (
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
  );
}

/** The header of the tabs on a phone. A provider who is still setting up has no `messages`. */
export function AccountHeader({ messages }: { messages: boolean }): ReactElement {
  const { size } = useTheme();
  const { width, fontScale } = usePane();
  const navigation = useAppNavigation();
  const { role } = useUser();
  const styles = useStyles();
  return (
    <HeaderBar>
      <SettingsButton />
      <Identity />
      {messages && <MessagesButton />}
      <Bell />
      {role === 'rider' && (
        <View style={styles.wallet}>
          <CreditPill
            short={width / fontScale < size.narrow}
            onPress={() => openTab(navigation, 'Wallet')}
          />
        </View>
      )}
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  disc: { alignItems: 'center', borderRadius: radius.round },
  settings: { marginHorizontal: space.sm, padding: (size.touch - size.avatarSmall) / 2 },
  cog: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xxs,
    padding: size.hairline,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  wallet: { marginLeft: space.xs, marginRight: space.gap },
  credits: { borderRadius: radius.round },
  pill: {
    borderRadius: radius.round,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm - space.xxs,
  },
}));
