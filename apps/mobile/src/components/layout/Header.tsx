import { useRoute } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../../api/notifications';
import { UserContext } from '../../context/session';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { IconButton } from '../controls/Button';
import { Text } from '../display/Text';
import { DeskContext } from './panes';
import { usePageWidth } from './pageWidth';

export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const { gradients } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const maxWidth = usePageWidth();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients.chrome}
      style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </LinearGradient>
  );
}

export function Bell(): ReactElement {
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

/** The header of every screen but the tabs. `actions` take the bell's place. */
export function BackHeader({
  title,
  actions,
}: {
  title?: string;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { key, name } = useRoute();
  const { rail, first } = use(DeskContext);
  const hasBell = !!use(UserContext)?.role && !rail && name !== 'Notifications';
  const hasBack = first?.key !== key;
  const styles = useStyles();
  return (
    <HeaderBar>
      {hasBack && (
        <IconButton
          icon="chevron-back"
          color="ink"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.title, !hasBack && styles.leading]}>
        {!!title && (
          <Text variant="button" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      {actions ?? (hasBell && <Bell />)}
    </HeaderBar>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  bar: { borderBottomWidth: size.hairline, borderBottomColor: colors.hairline },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    minHeight: size.header,
    paddingHorizontal: space.sm,
  },
  title: { flex: 1, paddingHorizontal: space.xs },
  leading: { paddingLeft: space.gap },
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
}));
