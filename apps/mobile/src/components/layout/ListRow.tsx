import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type ColorName } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from '../display/Icon';
import { Column, Row } from './Layout';
import { Text } from '../display/Text';

interface Props extends PropsWithChildren {
  title: string;
  /** The title is shown in full, however long. */
  wholeTitle?: boolean;
  subtitle?: string | null;
  icon?: IconName;
  iconColor?: ColorName;
  /** In place of an icon: an avatar, a checkbox. */
  leading?: ReactNode;
  /** A picture that fills the row's left edge. */
  thumbnail?: ReactNode;
  /** Replaces the chevron that a pressable row has, unless it has a thumbnail. */
  trailing?: ReactNode;
  /** `ruled` is unboxed, over a hairline; `light` is a person's card. */
  variant?: 'card' | 'ruled' | 'light';
  /** Its screen is open beside the list: see `useIsSelected`. */
  selected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** Children go under the subtitle: a pill, a progress bar. */
export function ListRow({
  title,
  wholeTitle,
  subtitle,
  icon,
  iconColor,
  leading,
  thumbnail,
  trailing,
  variant = 'card',
  selected,
  onPress,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const light = variant === 'light';
  const quiet = light ? 'secondaryOnLight' : 'secondary';
  return (
    <Card
      flush
      light={light}
      selected={selected}
      onPress={onPress}
      testID={testID}
      style={[styles.row, variant === 'ruled' && styles.ruled]}
    >
      {!!thumbnail && <View style={styles.thumbnail}>{thumbnail}</View>}
      <Row
        grow
        style={[styles.content, variant !== 'ruled' && styles.inset, !!thumbnail && styles.beside]}
      >
        {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
        <Column grow gap="xxs">
          <Text
            variant="row"
            color={light ? 'inkOnLight' : 'ink'}
            numberOfLines={wholeTitle ? undefined : 2}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="detail" color={quiet}>
              {subtitle}
            </Text>
          )}
          {!!children && (
            <Column gap="xs" style={styles.extra}>
              {children}
            </Column>
          )}
        </Column>
        {trailing ?? (onPress && !thumbnail && <Icon name="chevron-forward" color={quiet} />)}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row' },
  ruled: {
    backgroundColor: colors.clear,
    borderRadius: 0,
    borderBottomWidth: size.hairline,
    borderBottomColor: colors.hairline,
  },
  thumbnail: {
    width: size.thumbnail,
    minHeight: size.thumbnail - space.gap,
    backgroundColor: colors.panel,
  },
  content: { minHeight: size.header, paddingVertical: space.gap },
  inset: { paddingHorizontal: space.card },
  beside: { paddingHorizontal: space.gap },
  extra: { marginTop: space.xxs },
}));
